import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {getReturnableQty, listLineQuantities} from '../../../../server/src/domain/fulfillment';
import {LIMITS} from '../../../../server/src/domain/limits';
import {applyRequestExpiry, isRequestOpen} from '../../../../server/src/domain/payments';
import {IconBox} from '../../../components/Icon';
import {ConfirmSheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {TextField} from '../../../components/TextField';
import type {IconName} from '../../../device/deviceServices';
import {formatDocumentNumber} from '../../../features/documents/documentNumber';
import {cancelOrder} from '../../../features/orders/fulfillmentCommands';
import {selectOpenOrderWork} from '../../../features/orders/selectors';
import {useSubmitCommand} from '../../../hooks/useAction';
import {useFormatters} from '../../../hooks/useFormatters';
import {useNow} from '../../../hooks/useNow';
import {useAppSelector} from '../../../hooks/useStore';
import type {Order} from '../../../services/api.generated';
import {describeGoods} from '../formatting';
import {RestockChoice} from './RestockChoice';

function Consequence({icon, text}: {icon: IconName; text: string}) {
  return (
    <View className="flex-row items-center gap-3">
      <IconBox name={icon} tone="neutral" size={36} />
      <Text className="flex-1">{text}</Text>
    </View>
  );
}

export function CancelOrderSheet({order, onClose}: {order: Order; onClose(): void}) {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const submitCommand = useSubmitCommand();
  const now = useNow();
  const {jobs, supplies} = useAppSelector(state => selectOpenOrderWork(state, order.id));
  const [restock, setRestock] = useState(true);
  const [reason, setReason] = useState('');
  const reservedGoods = describeGoods(
    order.lines,
    listLineQuantities(order.lines, line => line.reservedQty),
    formatters,
  );
  const deliveredGoods = describeGoods(order.lines, listLineQuantities(order.lines, getReturnableQty), formatters);
  const openLinkCount = order.paymentRequests.filter(request => isRequestOpen(applyRequestExpiry(request, now))).length;
  const supplyNumbers = supplies.map(supply => formatDocumentNumber(supply, t)).join(', ');

  async function submitForm(): Promise<void> {
    const command = cancelOrder({
      orderId: order.id,
      restock,
      reason: reason.trim(),
      baseDeliveryCount: order.deliveries.length,
    });
    if (await submitCommand(command, t('orders.cancel.done'))) {
      onClose();
    }
  }

  return (
    <ConfirmSheet
      isDestructive
      title={t('orders.cancel.title', {number: formatDocumentNumber(order, t)})}
      message={t('orders.cancel.message')}
      confirmLabel={t('orders.actions.cancel')}
      cancelLabel={t('orders.cancel.keep')}
      onConfirm={submitForm}
      onClose={onClose}>
      <View className="gap-2">
        <Consequence icon="file-cancel-outline" text={t('orders.cancel.owesNothing')} />
        {order.paid > 0 && (
          <Consequence
            icon="cash-refund"
            text={t('orders.cancel.refundDue', {amount: formatters.formatMoney(order.paid)})}
          />
        )}
        {openLinkCount > 0 && (
          <Consequence icon="link-variant-off" text={t('orders.cancel.expiresLinks', {count: openLinkCount})} />
        )}
        {reservedGoods !== '' && (
          <Consequence icon="warehouse" text={t('orders.cancel.releases', {goods: reservedGoods})} />
        )}
        {jobs.length > 0 && (
          <Consequence icon="calendar-alert-outline" text={t('orders.cancel.flagsJobs', {count: jobs.length})} />
        )}
        {supplyNumbers !== '' && (
          <Consequence icon="truck-alert-outline" text={t('orders.cancel.flagsSupplies', {numbers: supplyNumbers})} />
        )}
        {deliveredGoods !== '' && (
          <Consequence icon="keyboard-return" text={t('orders.cancel.takesBack', {goods: deliveredGoods})} />
        )}
      </View>
      {deliveredGoods !== '' && <RestockChoice restock={restock} onChange={setRestock} />}
      <TextField
        label={t('orders.return.reason')}
        maxLength={LIMITS.textLength}
        value={reason}
        onChangeText={setReason}
        onSubmit={() => undefined}
      />
    </ConfirmSheet>
  );
}
