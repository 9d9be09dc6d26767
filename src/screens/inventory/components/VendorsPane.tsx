import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Badge} from '../../../components/Badge';
import {IconButton} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {IconBox} from '../../../components/Icon';
import {ListRow} from '../../../components/ListRow';
import {SearchField} from '../../../components/SearchField';
import {searchVendors} from '../../../features/supply/search';
import {selectVendors} from '../../../features/supply/selectors';
import {useAppSelector} from '../../../hooks/useStore';
import type {Vendor} from '../../../services/api.generated';
import {joinDetails} from '../../../utils/formatters';
import {RecordList} from '../../shared/RecordList';
import {SyncBadge} from '../../shared/SyncBadge';
import {VendorFormSheet} from './VendorFormSheet';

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
            <ListRow
              hasChevron
              isFirst={index === 0}
              leading={<IconBox name="factory" />}
              title={vendor.name}
              subtitle={joinDetails(vendor.email, vendor.phone) || t('supply.vendor.noContact')}
              badges={
                <>
                  {vendor.manufacturers.map(name => (
                    <Badge key={name} label={name} />
                  ))}
                  <SyncBadge recordId={vendor.id} />
                </>
              }
              onPress={() => setForm({vendor})}
            />
          )}
        />
      </Card>
      {form && <VendorFormSheet vendor={form.vendor} onClose={() => setForm(undefined)} />}
    </View>
  );
}
