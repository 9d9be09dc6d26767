import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {ChipGroup} from '../../../components/Chips';
import {Sheet} from '../../../components/Sheet';
import {SwitchRow} from '../../../components/SwitchRow';
import {Text} from '../../../components/Text';
import {listFacetValues, type CatalogFilter} from '../../../features/catalog/search';
import {useRecords} from '../../../features/records/hooks';
import {useCanShowInternal} from '../../../features/session/hooks';

/** More collections than this are offered only after a manufacturer is chosen. */
const MAX_UNFILTERED_COLLECTION_COUNT = 40;

interface CatalogFilterSheetProps {
  filter: CatalogFilter;
  matchCount: number;
  onChange(filter: CatalogFilter): void;
  onClose(): void;
}

export function CatalogFilterSheet({filter, matchCount, onChange, onClose}: CatalogFilterSheetProps) {
  const {t} = useTranslation();
  const products = useRecords('products');
  const canEdit = useCanShowInternal('catalog.edit');
  const {manufacturer} = filter;
  const manufacturers = useMemo(() => listFacetValues(products, 'manufacturer').sort(), [products]);
  const collections = useMemo(
    () =>
      listFacetValues(
        products.filter(product => !manufacturer || product.manufacturer === manufacturer),
        'collection',
      ).sort(),
    [products, manufacturer],
  );
  const createOptions = (values: string[]) => [
    {value: undefined, label: t('common.all')},
    ...values.map(value => ({value, label: value})),
  ];

  return (
    <Sheet
      title={t('catalog.filters.open')}
      onClose={onClose}
      footer={
        <>
          <Button
            isLarge
            variant="secondary"
            label={t('catalog.filters.reset')}
            onPress={() => onChange({query: filter.query})}
          />
          <Button isLarge label={t('catalog.filters.show', {count: matchCount})} onPress={onClose} className="flex-1" />
        </>
      }>
      <View className="gap-1">
        <Text variant="label">{t('catalog.fields.manufacturer')}</Text>
        <ChipGroup
          isWrapped
          options={createOptions(manufacturers)}
          value={manufacturer}
          onChange={value => onChange({...filter, manufacturer: value, collection: undefined})}
        />
      </View>
      <View className="gap-1">
        <Text variant="label">{t('catalog.fields.collection')}</Text>
        {!manufacturer && collections.length > MAX_UNFILTERED_COLLECTION_COUNT ? (
          <Text color="secondary">{t('catalog.filters.chooseManufacturer')}</Text>
        ) : (
          <ChipGroup
            isWrapped
            options={createOptions(collections)}
            value={filter.collection}
            onChange={collection => onChange({...filter, collection})}
          />
        )}
      </View>
      {canEdit && (
        <SwitchRow
          label={t('catalog.filters.archived')}
          value={filter.isArchived ?? false}
          onChange={isArchived => onChange({...filter, isArchived})}
        />
      )}
    </Sheet>
  );
}
