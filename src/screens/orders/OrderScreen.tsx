import {useTranslation} from 'react-i18next';
import {useRecord} from '../../features/records/hooks';
import type {ScreenProps} from '../../navigation/screenDefinition';
import {useGetOrderQuery} from '../../services/api.generated';
import {Screen} from '../shared/Screen';
import {UncachedDocument} from '../shared/UncachedDocument';
import {OrderDetail} from './components/OrderDetail';

export function OrderScreen({route}: ScreenProps<'Order'>) {
  const {t} = useTranslation();
  const {orderId} = route.params;
  const order = useRecord('orders', orderId);
  const query = useGetOrderQuery({id: orderId}, {skip: order !== undefined});
  return (
    <Screen title={t('orders.order')}>
      {order ? <OrderDetail key={order.id} order={order} /> : <UncachedDocument kind="orders" query={query} />}
    </Screen>
  );
}
