import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {v4 as createId} from 'uuid';
import {subtractDecimals} from '../../../../server/src/domain/decimal';
import {getUndeliveredQty} from '../../../../server/src/domain/fulfillment';
import {LIMITS} from '../../../../server/src/domain/limits';
import {getBalanceDue, MANUAL_PAYMENT_METHODS, type ManualPaymentMethod} from '../../../../server/src/domain/payments';
import {Button} from '../../../components/Button';
import {ChipGroup} from '../../../components/Chips';
import {FigureRow} from '../../../components/FigureRow';
import {Sheet} from '../../../components/Sheet';
import {SwitchRow} from '../../../components/SwitchRow';
import {Text} from '../../../components/Text';
import {TextField} from '../../../components/TextField';
import {useToast} from '../../../components/Toast';
import {recordPayment} from '../../../features/orders/paymentCommands';
import {useRecord} from '../../../features/records/hooks';
import {selectIsOffline} from '../../../features/records/selectors';
import {useSubmitCommand} from '../../../hooks/useAction';
import {useFormatters} from '../../../hooks/useFormatters';
import {useAppSelector} from '../../../hooks/useStore';
import type {Order} from '../../../services/api.generated';
import {parseDecimal, validateDecimal} from '../../../utils/validation';
import {OnlineOnly} from '../../shared/OnlineOnly';
import {describeGoods} from '../formatting';
import {useFulfillment, type ReservationRefusal} from '../useFulfillment';
import {CounterSaleResultSheet, type TakenPayment} from './CounterSaleResultSheet';
import {RefusalNotice} from './RefusalNotice';

interface CounterSaleFormProps {
  order: Order;
  onPaid(payment: TakenPayment): void;
  onClose(): void;
}

function CounterSaleForm({order, onPaid, onClose}: CounterSaleFormProps) {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const submitCommand = useSubmitCommand();
  const isOffline = useAppSelector(selectIsOffline);
  const email = useRecord('customers', order.customerId)?.email;
  const [method, setMethod] = useState<ManualPaymentMethod>('cash');
  const [tenderedText, setTenderedText] = useState('');
  const [sendReceipt, setSendReceipt] = useState(Boolean(email));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const selections = order.lines
    .map(line => ({line, lineId: line.id, qty: getUndeliveredQty(line)}))
    .filter(({qty}) => qty > 0);
  const fulfillment = useFulfillment(order, 'deliver', selections);

  const amount = getBalanceDue(order);
  const hasTendered = method === 'cash' && tenderedText !== '';
  const change = hasTendered ? subtractDecimals(parseDecimal(tenderedText) ?? 0, amount) : 0;
  const tenderedError = hasTendered
    ? (validateDecimal(tenderedText, {max: LIMITS.maxDocumentTotal, decimalCount: 2}) ??
      (change < 0 ? t('orders.counterSale.tenderedTooLow') : undefined))
    : undefined;

  async function takePayment(): Promise<void> {
    const payment = recordPayment({id: createId(), orderId: order.id, method, amount, note: '', sendReceipt});
    if (amount === 0 || (await submitCommand(payment))) {
      onPaid({amount, change});
    }
  }

  /** The stock check comes first, so that a shortage takes no money. */
  async function completeSale(confirmedRefusal?: ReservationRefusal): Promise<void> {
    setIsSubmitted(true);
    if (!tenderedError && (await fulfillment.submitStep(confirmedRefusal))) {
      await takePayment();
    }
  }

  async function takePaymentOnly(): Promise<void> {
    setIsSubmitted(true);
    if (!tenderedError) {
      await takePayment();
    }
  }

  const renderButtons = (isDisabled: boolean) => (
    <View className="grow gap-2">
      <Button
        isLarge
        label={t('orders.counterSale.complete')}
        isDisabled={isDisabled}
        isBusy={fulfillment.isRunning}
        onPress={completeSale}
      />
      {fulfillment.needsConnection && (
        <Button
          isLarge
          variant={isOffline ? 'primary' : 'secondary'}
          label={t('orders.counterSale.paymentOnly')}
          isDisabled={fulfillment.isRunning}
          onPress={takePaymentOnly}
        />
      )}
    </View>
  );
  const footer = fulfillment.needsConnection ? (
    <OnlineOnly reason={t('orders.counterSale.needsConnection')} recordId={order.id} className="flex-1">
      {renderButtons}
    </OnlineOnly>
  ) : (
    renderButtons(false)
  );
  return (
    <Sheet title={t('orders.actions.counterSale')} onClose={onClose} footer={footer}>
      {fulfillment.refusal && <RefusalNotice refusal={fulfillment.refusal} onConfirm={completeSale} />}
      <View className="gap-1 rounded-button bg-muted p-4">
        <FigureRow label={t('orders.counterSale.due')} value={formatters.formatMoney(amount)} variant="display" />
        <Text variant="caption">{describeGoods(order.lines, selections, formatters)}</Text>
      </View>
      <View>
        <Text variant="strong">{t('payments.method')}</Text>
        <ChipGroup
          isWrapped
          options={MANUAL_PAYMENT_METHODS.map(value => ({value, label: t(`payments.methods.${value}`)}))}
          value={method}
          onChange={setMethod}
        />
      </View>
      {method === 'cash' && (
        <TextField
          label={t('orders.counterSale.tendered')}
          keyboardType="decimal-pad"
          value={tenderedText}
          error={isSubmitted ? tenderedError : undefined}
          onChangeText={setTenderedText}
          onSubmit={() => setIsSubmitted(true)}
        />
      )}
      {change > 0 && (
        <FigureRow label={t('orders.counterSale.change')} value={formatters.formatMoney(change)} variant="title" />
      )}
      {email ? (
        <SwitchRow label={t('payments.receipt.toggle')} hint={email} value={sendReceipt} onChange={setSendReceipt} />
      ) : null}
    </Sheet>
  );
}

interface CounterSaleSheetProps {
  orderId: string;
  /** False for a sale from the cart, whose order is already placed but not shown. */
  isOrderShown?: boolean;
  onClose(): void;
}

/** Takes the balance and hands over all goods in one step. The order may still be queued. */
export function CounterSaleSheet({orderId, isOrderShown, onClose}: CounterSaleSheetProps) {
  const {t} = useTranslation();
  const showToast = useToast();
  const order = useRecord('orders', orderId);
  const [takenPayment, setTakenPayment] = useState<TakenPayment>();

  function closeUnpaid(): void {
    showToast(t('orders.counterSale.leftUnpaid'), {tone: 'warning'});
    onClose();
  }

  if (!order) {
    return null;
  }
  return takenPayment ? (
    <CounterSaleResultSheet order={order} payment={takenPayment} onClose={onClose} />
  ) : (
    <CounterSaleForm order={order} onPaid={setTakenPayment} onClose={isOrderShown ? onClose : closeUnpaid} />
  );
}
