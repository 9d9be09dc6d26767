import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {SearchField} from '../../../components/SearchField';
import {searchCustomers} from '../../../features/customers/search';
import {selectCustomersByName} from '../../../features/customers/selectors';
import {useAppSelector} from '../../../hooks/useStore';
import {useImportAction} from '../../import/useImportAction';
import {RecordList} from '../../shared/RecordList';
import {CustomerRow} from './CustomerRow';

interface CustomerListProps {
  selectedId?: string;
  onSelect(customerId: string): void;
  onQueryChange?(query: string): void;
  /** Adds a button beside the search field and to the empty state. */
  onCreate?(): void;
}

/** The search field and the customers that match it. */
export function CustomerList({selectedId, onSelect, onQueryChange, onCreate}: CustomerListProps) {
  const {t} = useTranslation();
  const [query, setQuery] = useState('');
  const allCustomers = useAppSelector(selectCustomersByName);
  const customers = useMemo(() => searchCustomers(allCustomers, query), [allCustomers, query]);
  const importAction = useImportAction('customers');
  const createAction = onCreate && {label: t('customers.new'), onPress: onCreate};

  function changeQuery(text: string): void {
    setQuery(text);
    onQueryChange?.(text);
  }

  return (
    <View className="flex-1 gap-3">
      <View className="flex-row gap-2">
        <SearchField placeholder={t('customers.search')} value={query} onChange={changeQuery} className="flex-1" />
        {createAction && <IconButton variant="primary" icon="plus" {...createAction} />}
      </View>
      <Card className="flex-1">
        <RecordList
          partitionName="customers"
          data={customers}
          onClearFilters={query ? () => changeQuery('') : undefined}
          emptyState={{
            icon: 'account-multiple-outline',
            title: t('customers.empty.title'),
            hint: t('customers.empty.hint'),
            action: createAction && {...createAction, icon: 'plus'},
            secondaryAction: createAction && importAction,
          }}
          renderItem={({item: customer, index}) => (
            <CustomerRow
              customer={customer}
              isFirst={index === 0}
              isSelected={customer.id === selectedId}
              onSelect={onSelect}
            />
          )}
        />
      </Card>
    </View>
  );
}
