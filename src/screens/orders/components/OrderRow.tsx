import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {hasGoodsOutstanding} from '../../../../server/src/domain/fulfillment';
import {Badge} from '../../../components/Badge';
import {isAwaitingHandover} from '../../../features/orders/selectors';
import type {Order} from '../../../services/api.generated';
import {DocumentListRow, type DocumentRowProps} from '../../shared/DocumentListRow';
import {SyncBadge} from '../../shared/SyncBadge';
import {FulfillmentBadge, PaymentBadge} from './OrderBadges';

export const OrderRow = memo(function OrderRow({order, now, ...rowProps}: DocumentRowProps & {order: Order}) {
  const {t} = useTranslation();
  return (
    <DocumentListRow
      {...rowProps}
      document={order}
      badges={
        <>
          <FulfillmentBadge fulfillment={order.fulfillment} />
          <PaymentBadge order={order} now={now} />
          {(hasGoodsOutstanding(order) || isAwaitingHandover(order)) && (
            <Badge tone="warning" icon="alert-outline" label={t('orders.goodsOutstanding')} />
          )}
          <SyncBadge recordId={order.id} />
        </>
      }
    />
  );
});
