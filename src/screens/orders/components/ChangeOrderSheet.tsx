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
import type {Order, Signature} from '../../../services/api.generated';
import {joinDetails} from '../../../utils/formatters';
import {SignatureSheet} from '../../shared/SignatureSheet';
import {describeTerms, formatDifference} from '../formatting';
import {useChangeOrderDraft} from '../useChangeOrderDraft';
import {ChangeOrderItems} from './ChangeOrderItems';

export function ChangeOrderSheet({order, onClose}: {order: Order; onClose(): void}) {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const submitCommand = useSubmitCommand();
  const customer = useRecord('customers', order.customerId);
  const draft = useChangeOrderDraft(order);
  const [reason, setReason] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const signatureSheet = useDisclosure();
  const {formatMoney} = formatters;
  const {total} = draft.editor.content;
  const isReasonMissing = reason.trim() === '';

  function validate(): boolean {
    setIsSubmitted(true);
    return !isReasonMissing && !draft.formError && draft.rows.every(row => !row.error);
  }

  async function save(signature: Signature | null): Promise<void> {
    const command = createChangeOrder({
      orderId: order.id,
      content: draft.draftContent,
      baseChangeOrderCount: draft.baseChangeOrderCount,
      reason: reason.trim(),
      signature,
    });
    if (await submitCommand(command, t('orders.change.saved'))) {
      onClose();
    }
  }

  const totals = (
    <View className="gap-1 rounded-button bg-muted p-4">
      <FigureRow label={t('orders.change.previousTotal')} value={formatMoney(draft.previousTotal)} />
      <FigureRow
        label={joinDetails(t('orders.change.newTotal'), describeTerms(draft.editor.content, formatters, t))}
        value={formatMoney(total)}
      />
      <FigureRow
        label={t('orders.change.difference')}
        value={formatDifference(subtractDecimals(total, draft.previousTotal), formatters)}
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
      <ChangeOrderItems draft={draft} />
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
        <Notice tone="danger" icon="alert-circle-outline" message={t(`orders.change.${draft.formError}`)} />
      ) : null}
      {totals}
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
