import {useNavigation} from '@react-navigation/native';
import {useCallback, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ChipGroup} from '../../components/Chips';
import {searchDocuments} from '../../features/documents/selectors';
import {ORDER_FILTERS, selectFilteredOrders, type OrderFilter} from '../../features/orders/selectors';
import {useRecord} from '../../features/records/hooks';
import {createRecordReader} from '../../features/records/selectors';
import {selectCurrentLocationId} from '../../features/session/selectors';
import {useLayout} from '../../hooks/useLayout';
import {useNow} from '../../hooks/useNow';
import {useAppSelector, useAppStore} from '../../hooks/useStore';
import {useOpenTab} from '../../navigation/useOpenTab';
import {DocumentListFrame} from '../shared/DocumentListFrame';
import {RecordList} from '../shared/RecordList';
import {Screen} from '../shared/Screen';
import {SplitView} from '../shared/SplitView';
import {useListSelection} from '../shared/useListSelection';
import {OlderOrdersButton} from './components/OlderOrdersButton';
import {OrderDetail} from './components/OrderDetail';
import {OrderRow} from './components/OrderRow';

function useOrderList(filter: OrderFilter, query: string) {
  const store = useAppStore();
  const orders = useAppSelector(state => selectFilteredOrders(state, filter));
  return useMemo(() => searchDocuments(orders, query, createRecordReader(store.getState())), [orders, query, store]);
}

export function OrdersScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const {hasTwoPanes} = useLayout();
  const now = useNow();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<OrderFilter>('all');
  const locationId = useAppSelector(selectCurrentLocationId);
  const orders = useOrderList(filter, query);
  const {selectedId, selectId} = useListSelection(orders[0]?.id, `${locationId} ${filter} ${query}`);
  const selectedOrder = useRecord('orders', selectedId);
  const isFiltered = filter !== 'all' || query !== '';
  const createAction = {label: t('orders.create'), onPress: () => openTab('Catalog')};

  const openOrder = useCallback(
    (orderId: string) => {
      selectId(orderId);
      if (!hasTwoPanes) {
        navigation.navigate('Order', {orderId});
      }
    },
    [selectId, hasTwoPanes, navigation],
  );

  function clearFilters(): void {
    setFilter('all');
    setQuery('');
  }

  const filterOptions = ORDER_FILTERS.map(value => ({value, label: t(`orders.filters.${value}`)}));
  const olderOrdersButton = <OlderOrdersButton key={locationId + query} locationId={locationId} query={query.trim()} />;
  const list = (
    <DocumentListFrame
      search={{placeholder: t('orders.search'), value: query, onChange: setQuery}}
      createAction={createAction}
      filterChips={<ChipGroup options={filterOptions} value={filter} onChange={setFilter} />}>
      <RecordList
        partitionName="orders"
        data={orders}
        emptyState={{
          icon: 'package-variant-closed',
          title: t('orders.empty.title'),
          hint: t('orders.empty.hint'),
          action: {...createAction, icon: 'plus'},
        }}
        onClearFilters={isFiltered ? clearFilters : undefined}
        ListFooterComponent={olderOrdersButton}
        renderItem={({item, index}) => (
          <OrderRow
            order={item}
            now={now}
            isFirst={index === 0}
            isSelected={hasTwoPanes && item.id === selectedId}
            onSelect={openOrder}
          />
        )}
      />
      {isFiltered && orders.length === 0 && olderOrdersButton}
    </DocumentListFrame>
  );

  return (
    <Screen title={t('orders.title')}>
      <SplitView list={list} detail={selectedOrder && <OrderDetail key={selectedOrder.id} order={selectedOrder} />} />
    </Screen>
  );
}
