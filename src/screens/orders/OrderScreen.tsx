import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {RowSkeletons} from '../../components/Skeleton';
import {useRecord} from '../../features/records/hooks';
import type {ScreenProps} from '../../navigation/screenDefinition';
import {useGetOrderQuery} from '../../services/api.generated';
import {Screen} from '../shared/Screen';
import {OrderDetail} from './components/OrderDetail';

export function OrderScreen({route}: ScreenProps<'Order'>) {
  const {t} = useTranslation();
  const {orderId} = route.params;
  const order = useRecord('orders', orderId);
  // An order older than the cache is fetched on demand; the response enters the cache.
  const {isError, refetch} = useGetOrderQuery({id: orderId}, {skip: order !== undefined});
  return (
    <Screen title={t('orders.order')}>
      {order && <OrderDetail key={order.id} order={order} />}
      {!order && !isError && <RowSkeletons />}
      {!order && isError && (
        <EmptyState
          icon="cloud-off-outline"
          tone="warning"
          title={t('orders.unavailable.title')}
          hint={t('orders.unavailable.hint')}
          action={{label: t('common.retry'), onPress: refetch}}
        />
      )}
    </Screen>
  );
}
