import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {shallowEqual} from 'react-redux';
import {IconButton} from '../../components/Button';
import {Card} from '../../components/Card';
import {ChipGroup} from '../../components/Chips';
import {SearchField} from '../../components/SearchField';
import {ORDER_FILTERS, selectMatchingOrders, type OrderFilter} from '../../features/orders/selectors';
import {useRecord} from '../../features/records/hooks';
import {selectCurrentLocationId} from '../../features/session/selectors';
import {useLayout} from '../../hooks/useLayout';
import {useAppSelector} from '../../hooks/useStore';
import {useOpenTab} from '../../navigation/useOpenTab';
import {RecordList} from '../shared/RecordList';
import {Screen} from '../shared/Screen';
import {SplitView} from '../shared/SplitView';
import {OlderOrdersButton} from './components/OlderOrdersButton';
import {OrderDetail} from './components/OrderDetail';
import {OrderRow} from './components/OrderRow';

export function OrdersScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const {hasTwoPanes, isPhone} = useLayout();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<OrderFilter>('all');
  const [selectedId, setSelectedId] = useState<string>();
  const locationId = useAppSelector(selectCurrentLocationId);
  const orders = useAppSelector(state => selectMatchingOrders(state, filter, query), shallowEqual);
  const selectedOrder = useRecord('orders', selectedId);
  const shownOrder = selectedOrder?.locationId === locationId ? selectedOrder : orders[0];
  const isFiltered = filter !== 'all' || query !== '';
  const createAction = {label: t('orders.create'), onPress: () => openTab('Catalog')};

  // The shown order stays selected when a new one arrives or when an action moves it out of the filter.
  if (shownOrder && shownOrder.id !== selectedId) {
    setSelectedId(shownOrder.id);
  }

  function applyCriteria(nextFilter: OrderFilter, nextQuery: string): void {
    setFilter(nextFilter);
    setQuery(nextQuery);
    setSelectedId(undefined);
  }

  function openOrder(orderId: string): void {
    setSelectedId(orderId);
    if (!hasTwoPanes) {
      navigation.navigate('Order', {orderId});
    }
  }

  const olderOrdersButton = <OlderOrdersButton key={locationId + query} locationId={locationId} query={query.trim()} />;
  const list = (
    <>
      <View className="flex-row gap-2">
        <SearchField
          placeholder={t('orders.search')}
          value={query}
          onChange={text => applyCriteria(filter, text)}
          className="flex-1"
        />
        <IconButton variant="primary" icon="plus" {...createAction} />
      </View>
      <ChipGroup
        options={ORDER_FILTERS.map(value => ({value, label: t(`orders.filters.${value}`)}))}
        value={filter}
        onChange={value => applyCriteria(value, query)}
      />
      <Card className={`flex-1 ${isPhone ? 'mb-3' : ''}`}>
        <RecordList
          partitionName="orders"
          data={orders}
          extraData={selectedId}
          emptyState={{
            icon: 'package-variant-closed',
            title: t('orders.empty.title'),
            hint: t('orders.empty.hint'),
            action: createAction,
          }}
          onClearFilters={isFiltered ? () => applyCriteria('all', '') : undefined}
          ListFooterComponent={olderOrdersButton}
          renderItem={({item, index}) => (
            <OrderRow
              order={item}
              isFirst={index === 0}
              isSelected={hasTwoPanes && item.id === selectedId}
              onPress={() => openOrder(item.id)}
            />
          )}
        />
        {isFiltered && orders.length === 0 && olderOrdersButton}
      </Card>
    </>
  );
  return (
    <Screen title={t('orders.title')}>
      <SplitView list={list} detail={shownOrder && <OrderDetail key={shownOrder.id} order={shownOrder} />} />
    </Screen>
  );
}
