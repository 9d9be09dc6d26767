import {useTranslation} from 'react-i18next';
import {getRefundDue, summarizePayments} from '../../../../server/src/domain/payments';
import {Badge} from '../../../components/Badge';
import type {Fulfillment, Order, PaymentStatus} from '../../../services/api.generated';
import type {Tone} from '../../../theme/tones';

const FULFILLMENT_TONES: Record<Fulfillment, Tone> = {
  new: 'info',
  reserved: 'primary',
  picked: 'primary',
  delivered: 'success',
  installed: 'success',
  cancelled: 'neutral',
};

const PAYMENT_TONES: Record<PaymentStatus, Tone> = {
  unpaid: 'neutral',
  requested: 'info',
  partial: 'warning',
  paid: 'success',
  failed: 'danger',
};

export function FulfillmentBadge({fulfillment}: {fulfillment: Fulfillment}) {
  const {t} = useTranslation();
  return <Badge tone={FULFILLMENT_TONES[fulfillment]} label={t(`orders.fulfillment.${fulfillment}`)} />;
}

export function PaymentBadge({order, now}: {order: Order; now: string}) {
  const {t} = useTranslation();
  // A link expires without a change on the server.
  const {paymentStatus} = summarizePayments(order, now);
  if (getRefundDue(order) > 0) {
    return <Badge tone="danger" label={t('payments.status.refundDue')} />;
  }
  return order.amountOwed === 0 ? null : (
    <Badge tone={PAYMENT_TONES[paymentStatus]} label={t(`payments.status.${paymentStatus}`)} />
  );
}
