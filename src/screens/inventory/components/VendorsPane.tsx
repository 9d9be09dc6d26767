import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {IconBox} from '../../../components/Icon';
import {ListRow} from '../../../components/ListRow';
import {SearchField} from '../../../components/SearchField';
import {searchVendors} from '../../../features/supply/search';
import {selectVendors} from '../../../features/supply/selectors';
import {useAppSelector} from '../../../hooks/useStore';
import type {Vendor} from '../../../services/api.generated';
import {RecordList} from '../../shared/RecordList';
import {SyncBadge} from '../../shared/SyncBadge';
import {VendorFormSheet} from './VendorFormSheet';

function VendorRow({vendor, isFirst, onPress}: {vendor: Vendor; isFirst: boolean; onPress(): void}) {
  const {t} = useTranslation();
  const {name, email, phone, manufacturers} = vendor;
  const suppliesOthers = manufacturers.some(manufacturer => manufacturer !== name);
  const details = [
    email,
    phone,
    !email && !phone && t('supply.vendor.noContact'),
    suppliesOthers && t('supply.vendor.supplies', {names: manufacturers.join(', ')}),
  ];
  return (
    <ListRow
      hasChevron
      isFirst={isFirst}
      leading={<IconBox name="factory" />}
      title={name}
      subtitle={details.filter(Boolean).join('\n')}
      trailing={<SyncBadge recordId={vendor.id} />}
      onPress={onPress}
    />
  );
}

export function VendorsPane() {
  const {t} = useTranslation();
  const [query, setQuery] = useState('');
  const [form, setForm] = useState<{vendor?: Vendor}>();
  const vendors = searchVendors(useAppSelector(selectVendors), query);
  const createAction = {label: t('supply.vendor.new'), onPress: () => setForm({})};
  return (
    <View className="flex-1 gap-3">
      <View className="flex-row gap-2">
        <SearchField placeholder={t('supply.vendor.search')} value={query} onChange={setQuery} className="flex-1" />
        <IconButton variant="primary" icon="plus" {...createAction} />
      </View>
      <Card className="flex-1">
        <RecordList
          data={vendors}
          partitionName="vendors"
          onClearFilters={query ? () => setQuery('') : undefined}
          emptyState={{
            icon: 'factory',
            title: t('supply.vendor.empty.title'),
            hint: t('supply.vendor.empty.hint'),
            action: createAction,
          }}
          renderItem={({item: vendor, index}) => (
            <VendorRow vendor={vendor} isFirst={index === 0} onPress={() => setForm({vendor})} />
          )}
        />
      </Card>
      {form && <VendorFormSheet vendor={form.vendor} onClose={() => setForm(undefined)} />}
    </View>
  );
}
