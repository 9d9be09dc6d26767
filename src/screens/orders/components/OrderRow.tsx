import {useTranslation} from 'react-i18next';
import {hasGoodsOutstanding} from '../../../../server/src/domain/fulfillment';
import {Badge} from '../../../components/Badge';
import {ListRow} from '../../../components/ListRow';
import {Text} from '../../../components/Text';
import {formatDocumentNumber} from '../../../features/documents/documentNumber';
import {useRecord} from '../../../features/records/hooks';
import {useFormatters} from '../../../hooks/useFormatters';
import type {Order} from '../../../services/api.generated';
import {joinDetails} from '../../../utils/formatters';
import {SyncBadge} from '../../shared/SyncBadge';
import {FulfillmentBadge, PaymentBadge} from './OrderBadges';

interface OrderRowProps {
  order: Order;
  isFirst?: boolean;
  isSelected?: boolean;
  onPress(): void;
}

export function OrderRow({order, ...rowProps}: OrderRowProps) {
  const {t} = useTranslation();
  const {formatDay, formatMoney} = useFormatters();
  const customer = useRecord('customers', order.customerId);
  return (
    <ListRow
      {...rowProps}
      title={customer?.name ?? ''}
      subtitle={joinDetails(formatDocumentNumber(order, t), formatDay(order.createdAt))}
      trailing={
        <Text variant="strong" isTabular>
          {formatMoney(order.total)}
        </Text>
      }
      badges={
        <>
          <FulfillmentBadge fulfillment={order.fulfillment} />
          <PaymentBadge order={order} />
          {hasGoodsOutstanding(order) && (
            <Badge tone="warning" icon="alert-outline" label={t('orders.goodsOutstanding')} />
          )}
          <SyncBadge recordId={order.id} />
        </>
      }
    />
  );
}
