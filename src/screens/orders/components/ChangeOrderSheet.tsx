import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {subtractDecimals} from '../../../../server/src/domain/decimal';
import {LIMITS} from '../../../../server/src/domain/limits';
import {Button} from '../../../components/Button';
import {FigureRow} from '../../../components/FigureRow';
import {Notice} from '../../../components/Notice';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {TextField} from '../../../components/TextField';
import {createChangeOrder} from '../../../features/orders/fulfillmentCommands';
import {useRecord} from '../../../features/records/hooks';
import {useSubmitCommand} from '../../../hooks/useAction';
import {useDisclosure} from '../../../hooks/useDisclosure';
import {useFormatters} from '../../../hooks/useFormatters';
import {useLayout} from '../../../hooks/useLayout';
import type {Order, OrderLine, Signature} from '../../../services/api.generated';
import {joinDetails} from '../../../utils/formatters';
import {ProductPickerSheet} from '../../shared/ProductPickerSheet';
import {SignatureSheet} from '../../shared/SignatureSheet';
import {formatDifference} from '../formatting';
import {useChangeOrderDraft} from '../useChangeOrderDraft';
import {QuantityRow} from './QuantityRow';

export function ChangeOrderSheet({order, onClose}: {order: Order; onClose(): void}) {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const {isPhone} = useLayout();
  const submitCommand = useSubmitCommand();
  const customer = useRecord('customers', order.customerId);
  const draft = useChangeOrderDraft(order);
  const [reason, setReason] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const productPicker = useDisclosure();
  const signatureSheet = useDisclosure();
  const {formatMoney, formatStock} = formatters;
  const isReasonMissing = reason.trim() === '';

  function validate(): boolean {
    setIsSubmitted(true);
    return !isReasonMissing && !draft.formError && draft.rows.every(row => !row.error);
  }

  async function save(signature: Signature | null): Promise<void> {
    const {content, baseChangeOrderCount} = draft;
    const command = createChangeOrder({
      orderId: order.id,
      content,
      baseChangeOrderCount,
      reason: reason.trim(),
      signature,
    });
    if (await submitCommand(command, t('orders.change.saved'))) {
      onClose();
    }
  }

  function describeLine(line: OrderLine | undefined): string {
    if (!line) {
      return t('orders.change.added');
    }
    return joinDetails(
      t('orders.change.ordered', {quantity: formatStock(line.qty, line)}),
      line.deliveredQty > 0 && t('orders.items.delivered', {quantity: formatStock(line.deliveredQty, line)}),
    );
  }

  const totals = (
    <View className="gap-1 rounded-button bg-muted p-4">
      <FigureRow label={t('orders.change.previousTotal')} value={formatMoney(draft.previousTotal)} />
      <FigureRow label={t('orders.change.newTotal')} value={formatMoney(draft.total)} />
      <FigureRow
        label={t('orders.change.difference')}
        value={formatDifference(subtractDecimals(draft.total, draft.previousTotal), formatters)}
        variant="title"
      />
    </View>
  );
  return (
    <Sheet
      isWide
      title={t('orders.actions.change')}
      isDirty={draft.isChanged || reason !== ''}
      onClose={onClose}
      footer={
        <>
          <Button
            isLarge
            variant="secondary"
            label={t('orders.change.sign')}
            onPress={() => validate() && signatureSheet.open()}
            className="flex-1"
          />
          <Button isLarge label={t('orders.change.save')} onPress={() => validate() && save(null)} className="flex-1" />
        </>
      }>
      <Text color="secondary">{t('orders.change.hint')}</Text>
      {draft.rows.map(({line, orderLine, quantityText, priceText, error}) => (
        <QuantityRow
          key={line.id}
          line={line}
          caption={describeLine(orderLine)}
          text={quantityText}
          error={error}
          onChangeText={text => draft.editLine(line.id, {quantityText: text})}>
          <TextField
            isLabelHidden
            selectTextOnFocus
            icon="tag-outline"
            label={t('orders.change.priceLabel', {name: line.name})}
            keyboardType="decimal-pad"
            suffix={t(`orders.change.per.${line.unit}`)}
            editable={!orderLine?.returnedQty}
            value={priceText}
            onChangeText={text => draft.editLine(line.id, {priceText: text})}
            className={isPhone ? '' : 'ml-2 w-44'}
          />
        </QuantityRow>
      ))}
      <Button
        variant="tinted"
        icon="plus"
        label={t('orders.change.addProduct')}
        onPress={productPicker.open}
        className="self-start"
      />
      <TextField
        label={t('orders.change.reason')}
        placeholder={t('orders.change.reasonPlaceholder')}
        maxLength={LIMITS.textLength}
        value={reason}
        error={isSubmitted && isReasonMissing ? t('common.validation.required') : undefined}
        onChangeText={setReason}
        onSubmit={validate}
      />
      {isSubmitted && draft.formError ? (
        <Notice tone="danger" icon="alert-circle-outline" message={draft.formError} />
      ) : null}
      {totals}
      {productPicker.isOpen && (
        <ProductPickerSheet
          onClose={productPicker.close}
          onSelect={product => {
            productPicker.close();
            draft.addProduct(product);
          }}
        />
      )}
      {signatureSheet.isOpen && (
        <SignatureSheet
          title={t('orders.change.signTitle')}
          signerName={customer?.name ?? ''}
          confirmLabel={t('orders.change.save')}
          onSign={save}
          onClose={signatureSheet.close}>
          <Text>{reason}</Text>
          {totals}
        </SignatureSheet>
      )}
    </Sheet>
  );
}
