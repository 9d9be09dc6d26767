import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Avatar} from '../../../components/Avatar';
import {Card} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {SearchField} from '../../../components/SearchField';
import {searchCustomers} from '../../../features/customers/search';
import {selectCustomersByName} from '../../../features/customers/selectors';
import {useAppSelector} from '../../../hooks/useStore';
import {RecordList} from '../../shared/RecordList';
import {SyncBadge} from '../../shared/SyncBadge';

interface CustomerListProps {
  selectedId?: string;
  onSelect(customerId: string): void;
  onQueryChange?(query: string): void;
}

/** The search field and the customers that match it. */
export function CustomerList({selectedId, onSelect, onQueryChange}: CustomerListProps) {
  const {t} = useTranslation();
  const [query, setQuery] = useState('');
  const allCustomers = useAppSelector(selectCustomersByName);
  const customers = useMemo(() => searchCustomers(allCustomers, query), [allCustomers, query]);

  function changeQuery(text: string): void {
    setQuery(text);
    onQueryChange?.(text);
  }

  return (
    <View className="flex-1 gap-3">
      <SearchField placeholder={t('customers.search')} value={query} onChange={changeQuery} />
      <Card className="flex-1">
        <RecordList
          partitionName="customers"
          data={customers}
          extraData={selectedId}
          onClearFilters={query ? () => changeQuery('') : undefined}
          emptyState={{
            icon: 'account-multiple-outline',
            title: t('customers.empty.title'),
            hint: t('customers.empty.hint'),
          }}
          renderItem={({item: customer, index}) => (
            <ListRow
              isFirst={index === 0}
              isSelected={customer.id === selectedId}
              title={customer.name}
              subtitle={customer.phone ?? customer.email ?? customer.address}
              leading={<Avatar name={customer.name} size={40} />}
              trailing={<SyncBadge recordId={customer.id} />}
              onPress={() => onSelect(customer.id)}
            />
          )}
        />
      </Card>
    </View>
  );
}
