import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextInput} from 'react-native';
import {View} from 'react-native';
import {subtractDecimals} from '../../../../server/src/domain/decimal';
import {LIMITS} from '../../../../server/src/domain/limits';
import {Button} from '../../../components/Button';
import {Notice} from '../../../components/Notice';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {TextField} from '../../../components/TextField';
import {saveJobSite} from '../../../features/jobSites/commands';
import {listChangedRooms} from '../../../features/orders/changeOrderDraft';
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
  const reasonRef = useRef<TextInput>(null);
  const signatureSheet = useDisclosure();
  const {formatMoney} = formatters;
  const {total} = draft.editor.content;
  const contentError =
    draft.rows.find(row => row.error)?.error ?? (draft.formError && t(`orders.change.${draft.formError}`));
  const isReasonMissing = reason.trim() === '';

  function validateForm(): boolean {
    setIsSubmitted(true);
    if (isReasonMissing && !contentError) {
      reasonRef.current?.focus();
    }
    return !isReasonMissing && !contentError;
  }

  async function saveChangedRooms(): Promise<boolean> {
    const rooms = listChangedRooms(order, draft.draftContent);
    const address = draft.draftContent.jobSiteAddress ?? customer?.address ?? '';
    return (
      rooms.length === 0 ||
      submitCommand(saveJobSite({customerId: order.customerId, address, rooms, removedRoomIds: []}))
    );
  }

  async function saveChangeOrder(signature: Signature | null): Promise<void> {
    const command = createChangeOrder({
      orderId: order.id,
      content: draft.draftContent,
      baseChangeOrderCount: draft.baseChangeOrderCount,
      reason: reason.trim(),
      signature,
    });
    if ((await saveChangedRooms()) && (await submitCommand(command, t('orders.change.saved')))) {
      onClose();
    }
  }

  const totals = (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <Text variant="strong">{t('orders.change.newTotal', {total: formatMoney(total)})}</Text>
        <Text variant="caption">
          {joinDetails(
            t('orders.change.previousTotal', {total: formatMoney(draft.previousTotal)}),
            describeTerms(draft.editor.content, formatters, t),
          )}
        </Text>
      </View>
      <View className="items-end">
        <Text variant="label">{t('orders.change.difference')}</Text>
        <Text variant="title" isTabular>
          {formatDifference(subtractDecimals(total, draft.previousTotal), formatters)}
        </Text>
      </View>
    </View>
  );

  return (
    <Sheet
      isWide
      title={t('orders.actions.change')}
      isDirty={draft.isChanged || reason !== ''}
      onClose={onClose}
      footer={
        <View className="flex-1 gap-3">
          {isSubmitted && contentError ? (
            <Notice tone="danger" icon="alert-circle-outline" message={contentError} />
          ) : null}
          {totals}
          <View className="flex-row gap-2">
            <Button
              isLarge
              variant="secondary"
              label={t('orders.change.sign')}
              onPress={() => validateForm() && signatureSheet.open()}
              className="flex-1"
            />
            <Button
              isLarge
              label={t('orders.change.save')}
              onPress={() => validateForm() && saveChangeOrder(null)}
              className="flex-1"
            />
          </View>
        </View>
      }>
      <Text color="secondary">{t('orders.change.hint')}</Text>
      <ChangeOrderItems draft={draft} />
      <TextField
        ref={reasonRef}
        label={t('orders.change.reason')}
        placeholder={t('orders.change.reasonPlaceholder')}
        maxLength={LIMITS.textLength}
        value={reason}
        error={isSubmitted && isReasonMissing ? t('common.validation.required') : undefined}
        onChangeText={setReason}
        onSubmit={validateForm}
      />
      {signatureSheet.isOpen && (
        <SignatureSheet
          title={t('orders.change.signTitle')}
          signerName={customer?.name ?? ''}
          confirmLabel={t('orders.change.save')}
          onSign={saveChangeOrder}
          onClose={signatureSheet.close}>
          <Text>{reason}</Text>
          <View className="rounded-button bg-muted p-4">{totals}</View>
        </SignatureSheet>
      )}
    </Sheet>
  );
}
