import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {v4 as createId} from 'uuid';
import {subtractDecimals} from '../../../../server/src/domain/decimal';
import {isStockLine} from '../../../../server/src/domain/documentContent';
import {LIMITS} from '../../../../server/src/domain/limits';
import {calculateRestockingFee, calculateReturnValue, listReturnableLots} from '../../../../server/src/domain/returns';
import {Button} from '../../../components/Button';
import {FigureRow} from '../../../components/FigureRow';
import {Notice} from '../../../components/Notice';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {TextField} from '../../../components/TextField';
import {returnGoods} from '../../../features/orders/fulfillmentCommands';
import {useSubmitCommand} from '../../../hooks/useAction';
import {useFormatters} from '../../../hooks/useFormatters';
import type {Order} from '../../../services/api.generated';
import {joinDetails} from '../../../utils/formatters';
import {parseDecimal, validateDecimal} from '../../../utils/validation';
import {useQuantityRows} from '../useQuantityRows';
import {QuantityRow} from './QuantityRow';
import {RestockChoice} from './RestockChoice';

function listQuantitySources(order: Order) {
  return order.lines.filter(isStockLine).flatMap(line =>
    listReturnableLots(order, line.id).map(({lot, qty}) => ({
      key: `${line.id} ${lot}`,
      line,
      lot,
      maxQty: qty,
      defaultQty: 0,
    })),
  );
}

export function ReturnSheet({order, onClose}: {order: Order; onClose(): void}) {
  const {t} = useTranslation();
  const {formatMoney, formatStock} = useFormatters();
  const submitCommand = useSubmitCommand();
  const form = useQuantityRows(listQuantitySources(order));
  const [restock, setRestock] = useState(true);
  const [feeText, setFeeText] = useState('');
  const [reason, setReason] = useState('');

  const lines = form.filledRows.map(({line, lot, qty}) => ({lineId: line.id, productId: line.productId, lot, qty}));
  const feeError = validateDecimal(feeText || '0', {max: 100, isZeroAllowed: true});
  const returnValue = calculateReturnValue(order, lines);
  const restockingFee = feeError ? 0 : calculateRestockingFee(returnValue, parseDecimal(feeText) ?? 0);

  async function submitForm(): Promise<void> {
    const command = returnGoods({
      id: createId(),
      orderId: order.id,
      locationId: order.locationId,
      lines,
      restock,
      restockingFee,
      reason: reason.trim(),
    });
    if (form.validateForm() && !feeError && (await submitCommand(command, t('orders.return.saved')))) {
      onClose();
    }
  }

  return (
    <Sheet
      title={t('orders.actions.return')}
      isDirty={form.isDirty || feeText !== '' || reason !== ''}
      onClose={onClose}
      footer={<Button isLarge label={t('orders.return.save')} onPress={submitForm} className="flex-1" />}>
      <Text color="secondary">{t('orders.return.hint')}</Text>
      {form.rows.map(({key, line, lot, maxQty, text, error, setText}) => (
        <QuantityRow
          key={key}
          line={line}
          caption={joinDetails(
            t('orders.return.returnable', {quantity: formatStock(maxQty, line)}),
            lot && t('orders.items.lot', {lots: lot}),
          )}
          text={text}
          error={error}
          onChangeText={setText}
        />
      ))}
      {form.formError ? <Notice tone="danger" icon="alert-circle-outline" message={form.formError} /> : null}
      <RestockChoice restock={restock} onChange={setRestock} />
      <View className="flex-row gap-3">
        <TextField
          label={t('orders.return.fee')}
          keyboardType="decimal-pad"
          placeholder="0"
          suffix="%"
          value={feeText}
          error={feeError}
          onChangeText={setFeeText}
          className="w-32"
        />
        <TextField
          label={t('orders.return.reason')}
          maxLength={LIMITS.textLength}
          value={reason}
          onChangeText={setReason}
          onSubmit={submitForm}
          className="flex-1"
        />
      </View>
      <View className="gap-1 rounded-button bg-muted p-4">
        <FigureRow label={t('orders.return.value')} value={formatMoney(returnValue)} />
        {restockingFee > 0 && <FigureRow label={t('orders.return.fee')} value={formatMoney(-restockingFee)} />}
        <FigureRow
          label={t('orders.return.credit')}
          value={formatMoney(subtractDecimals(returnValue, restockingFee))}
          variant="title"
        />
      </View>
    </Sheet>
  );
}
