import {memo} from 'react';
import {ScrollView} from 'react-native';
import {AfterFirstFrame} from '../../../components/AfterFirstFrame';
import type {Order} from '../../../services/api.generated';
import {HistoryCard} from './HistoryCard';
import {ItemsCard} from './ItemsCard';
import {OrderHeaderCard} from './OrderHeaderCard';
import {OrderJobsCard} from './OrderJobs';
import {PaymentCard} from './PaymentCard';

export const OrderDetail = memo(function OrderDetail({order}: {order: Order}) {
  return (
    <ScrollView
      contentContainerClassName="gap-3"
      showsVerticalScrollIndicator={false}
      keyboardShouldPersistTaps="handled">
      <OrderHeaderCard order={order} />
      <ItemsCard order={order} />
      <AfterFirstFrame>
        <PaymentCard order={order} />
        <OrderJobsCard orderId={order.id} />
        <HistoryCard order={order} />
      </AfterFirstFrame>
    </ScrollView>
  );
});
