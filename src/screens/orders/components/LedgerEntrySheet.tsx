import {yupResolver} from '@hookform/resolvers/yup';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {v4 as createId} from 'uuid';
import {getBalanceDue, getRefundDue, MANUAL_PAYMENT_METHODS} from '../../../../server/src/domain/payments';
import {Button} from '../../../components/Button';
import {FormChips, FormSwitch, FormTextField} from '../../../components/FormFields';
import {Notice} from '../../../components/Notice';
import {Sheet} from '../../../components/Sheet';
import {recordPayment, recordRefund} from '../../../features/orders/paymentCommands';
import {useRecord} from '../../../features/records/hooks';
import {useSubmitCommand} from '../../../hooks/useAction';
import type {Order} from '../../../services/api.generated';
import {parseDecimal} from '../../../utils/validation';
import {createLedgerEntrySchema} from '../schemas';
import {AmountField} from './AmountField';

/** Records a payment, or a refund when `isRefund`. */
export function LedgerEntrySheet({order, isRefund, onClose}: {order: Order; isRefund: boolean; onClose(): void}) {
  const {t} = useTranslation();
  const submitCommand = useSubmitCommand();
  const email = useRecord('customers', order.customerId)?.email;
  const section = isRefund ? 'refund' : 'record';
  const defaultAmount = isRefund ? getRefundDue(order) : getBalanceDue(order);
  const {control, handleSubmit, formState} = useForm({
    resolver: yupResolver(createLedgerEntrySchema(isRefund ? order.paid : getBalanceDue(order))),
    defaultValues: {
      amount: defaultAmount > 0 ? defaultAmount.toFixed(2) : '',
      method: 'cash' as const,
      note: '',
      sendReceipt: Boolean(email),
    },
  });

  const submitForm = handleSubmit(async ({method, amount, ...values}) => {
    const entry = {...values, id: createId(), orderId: order.id, amount: parseDecimal(amount) ?? 0};
    const command = isRefund ? recordRefund(entry) : recordPayment({...entry, method});
    if (await submitCommand(command, t(`payments.${section}.saved`))) {
      onClose();
    }
  });

  return (
    <Sheet
      title={t(`payments.${section}.title`)}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={
        <Button
          isLarge
          label={t(`payments.${section}.title`)}
          isBusy={formState.isSubmitting}
          onPress={submitForm}
          className="flex-1"
        />
      }>
      {isRefund && <Notice message={t('payments.refund.hint')} />}
      <AmountField control={control} payableOrder={isRefund ? undefined : order} />
      {!isRefund && (
        <FormChips
          control={control}
          name="method"
          label={t('payments.method')}
          options={MANUAL_PAYMENT_METHODS.map(value => ({value, label: t(`payments.methods.${value}`)}))}
        />
      )}
      <FormTextField control={control} name="note" label={t(`payments.${section}.note`)} onSubmit={submitForm} />
      {email ? (
        <FormSwitch control={control} name="sendReceipt" label={t('payments.receipt.toggle')} hint={email} />
      ) : null}
    </Sheet>
  );
}
