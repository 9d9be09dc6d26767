import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {getNextFulfillmentAction} from '../../../../server/src/domain/fulfillment';
import {getBalanceDue, getRefundDue} from '../../../../server/src/domain/payments';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Notice} from '../../../components/Notice';
import {Text} from '../../../components/Text';
import {formatDocumentNumber} from '../../../features/documents/documentNumber';
import {isAwaitingHandover} from '../../../features/orders/selectors';
import {useRecord} from '../../../features/records/hooks';
import {useFormatters} from '../../../hooks/useFormatters';
import {useLayout} from '../../../hooks/useLayout';
import type {Order} from '../../../services/api.generated';
import {joinDetails} from '../../../utils/formatters';
import {ScheduleInstallButton} from '../../calendar/components/ScheduleInstallButton';
import {ReserveButton} from '../../inventory/components/ReserveButton';
import {OnlineOnlyNotice} from '../../shared/OnlineOnly';
import {SyncBadge} from '../../shared/SyncBadge';
import type {GoodsAction} from '../useFulfillment';
import {FulfillmentTimeline} from './FulfillmentTimeline';
import {FulfillSheet} from './FulfillSheet';
import {JobProblemNotice} from './OrderJobs';
import {OrderMenu} from './OrderMenu';

/** With more lines, or on a phone, the payment card starts below the screen, so the header repeats its amount. */
const MAX_LINES_ABOVE_PAYMENT = 4;

function OpenAmount({order}: {order: Order}) {
  const {t} = useTranslation();
  const {formatMoney} = useFormatters();
  if (getRefundDue(order) > 0) {
    return <Text color="danger">{t('payments.summary.refundDue', {amount: formatMoney(getRefundDue(order))})}</Text>;
  }
  if (getBalanceDue(order) === 0) {
    return <Text color="secondary">{t(order.paid > 0 ? 'payments.paidInFull' : 'payments.nothingOwed')}</Text>;
  }
  return <Text color="secondary">{t('payments.summary.balance', {amount: formatMoney(getBalanceDue(order))})}</Text>;
}

export function OrderHeaderCard({order}: {order: Order}) {
  const {t} = useTranslation();
  const {isPhone} = useLayout();
  const customer = useRecord('customers', order.customerId);
  const quote = useRecord('quotes', order.quoteId);
  const [goodsAction, setGoodsAction] = useState<GoodsAction>();
  const nextAction = getNextFulfillmentAction(order);
  // Reserve stock then carries an explanation, which does not fit beside the name.
  const showsOpenAmount = isPhone || order.lines.length > MAX_LINES_ABOVE_PAYMENT;
  const canScheduleInstall = order.fulfillment !== 'cancelled' && order.fulfillment !== 'installed';

  const actions = (canScheduleInstall || nextAction !== null) && (
    <View className={isPhone ? 'flex-col-reverse gap-2' : 'flex-row items-end gap-2'}>
      {canScheduleInstall && <ScheduleInstallButton order={order} />}
      {nextAction === 'reserve' && <ReserveButton order={order} isNoticeHidden={!isPhone} />}
      {(nextAction === 'pick' || nextAction === 'deliver') && (
        <Button label={t(`orders.actions.${nextAction}`)} onPress={() => setGoodsAction(nextAction)} />
      )}
    </View>
  );
  return (
    <Card className={`gap-4 ${isPhone ? 'p-4' : 'p-5'}`}>
      <View className="flex-row items-start gap-2">
        <View className="flex-1 items-start">
          <Text variant="label">
            {joinDetails(
              formatDocumentNumber(order, t),
              quote && t('orders.fromQuote', {number: formatDocumentNumber(quote, t)}),
            )}
          </Text>
          <Text role="heading" variant="title" numberOfLines={2}>
            {customer?.name}
          </Text>
          {showsOpenAmount && <OpenAmount order={order} />}
          <SyncBadge recordId={order.id} />
        </View>
        <View className="flex-row items-end gap-2">
          {!isPhone && actions}
          <OrderMenu order={order} onSelectGoodsAction={setGoodsAction} />
        </View>
      </View>
      <FulfillmentTimeline timeline={order.timeline} />
      <JobProblemNotice orderId={order.id} />
      {isAwaitingHandover(order) && (
        <Notice
          tone="warning"
          icon="truck-delivery-outline"
          message={t('orders.awaitingHandover')}
          action={
            <Button variant="link" label={t('orders.actions.deliver')} onPress={() => setGoodsAction('deliver')} />
          }
        />
      )}
      {isPhone && actions}
      {!isPhone && nextAction === 'reserve' && (
        <OnlineOnlyNotice reason={t('stock.reserve.offline')} recordId={order.id} />
      )}
      {goodsAction && <FulfillSheet goods={order} action={goodsAction} onClose={() => setGoodsAction(undefined)} />}
    </Card>
  );
}
