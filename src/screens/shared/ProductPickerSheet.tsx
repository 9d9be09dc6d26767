import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {SearchField} from '../../components/SearchField';
import {Sheet} from '../../components/Sheet';
import {Text} from '../../components/Text';
import {searchCatalog} from '../../features/catalog/search';
import {selectCatalogIndex} from '../../features/catalog/selectors';
import {useFormatters} from '../../hooks/useFormatters';
import {useAppSelector} from '../../hooks/useStore';
import type {Product} from '../../services/api.generated';
import {joinDetails} from '../../utils/formatters';
import {RecordList} from './RecordList';
import {ProductThumbnail} from './Thumbnail';

interface ProductPickerSheetProps {
  onSelect(product: Product): void;
  onClose(): void;
  isGoodsOnly?: boolean;
  isServicesOnly?: boolean;
}

/** Calls `onClose` before `onSelect`. */
export function ProductPickerSheet({onSelect, onClose, isGoodsOnly, isServicesOnly}: ProductPickerSheetProps) {
  const {t} = useTranslation();
  const {formatUnitPrice} = useFormatters();
  const [query, setQuery] = useState('');
  const index = useAppSelector(selectCatalogIndex);
  const kind = isGoodsOnly ? 'goods' : isServicesOnly ? 'service' : undefined;
  const products = useMemo(() => searchCatalog(index, {query, kind}), [index, query, kind]);
  const subject = isServicesOnly ? 'service' : 'product';
  return (
    <Sheet isFilled title={t(`catalog.picker.${subject}.title`)} onClose={onClose}>
      <SearchField placeholder={t('catalog.search')} value={query} onChange={setQuery} />
      <Card className="flex-1">
        <RecordList
          data={products}
          partitionName="products"
          emptyState={{
            icon: 'view-grid-outline',
            title: t(`catalog.picker.${subject}.empty`),
            hint: t('catalog.empty.hintForStaff'),
          }}
          onClearFilters={query ? () => setQuery('') : undefined}
          renderItem={({item, index: rowIndex}) => (
            <ListRow
              isFirst={rowIndex === 0}
              title={item.name}
              subtitle={joinDetails(item.manufacturer, item.sku)}
              leading={<ProductThumbnail productId={item.id} />}
              trailing={
                <Text variant="strong">{formatUnitPrice(item.price) + t(`catalog.perUnitShort.${item.unit}`)}</Text>
              }
              onPress={() => {
                onClose();
                onSelect(item);
              }}
            />
          )}
        />
      </Card>
    </Sheet>
  );
}
