import {yupResolver} from '@hookform/resolvers/yup';
import {useState} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {v4 as createId} from 'uuid';
import {subtractDecimals} from '../../../../server/src/domain/decimal';
import {
  applyRequestExpiry,
  getBalanceDue,
  listExcessRequests,
  PAYMENT_LINK_DAYS,
} from '../../../../server/src/domain/payments';
import {Button} from '../../../components/Button';
import {FormChips} from '../../../components/FormFields';
import {Notice} from '../../../components/Notice';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {useRecord} from '../../../features/records/hooks';
import {useDisclosure} from '../../../hooks/useDisclosure';
import {useFormatters} from '../../../hooks/useFormatters';
import {useNow} from '../../../hooks/useNow';
import type {Order} from '../../../services/api.generated';
import {parseDecimal} from '../../../utils/validation';
import {CustomerFormSheet} from '../../customers/components/CustomerFormSheet';
import {OnlineOnly} from '../../shared/OnlineOnly';
import {createPaymentRequestSchema, MESSAGE_CHANNELS} from '../schemas';
import {usePaymentRequestActions} from '../usePaymentRequestActions';
import {AmountField} from './AmountField';

export function RequestPaymentSheet({order, onClose}: {order: Order; onClose(): void}) {
  const {t} = useTranslation();
  const {formatMoney} = useFormatters();
  const now = useNow();
  const customer = useRecord('customers', order.customerId);
  const {createRequest, isRunning} = usePaymentRequestActions(order);
  const customerForm = useDisclosure();
  // One id per form, so that a retry after a lost response cannot send a second link.
  const [requestId] = useState(() => createId());
  const balance = getBalanceDue(order);
  const {control, handleSubmit, formState} = useForm({
    resolver: yupResolver(createPaymentRequestSchema(balance)),
    defaultValues: {
      amount: balance.toFixed(2),
      channel: customer?.phone && !customer.email ? ('sms' as const) : ('email' as const),
    },
  });
  const [amountText, channel] = useWatch({control, name: ['amount', 'channel']});
  const address = channel === 'email' ? customer?.email : customer?.phone;
  const replacedRequests = listExcessRequests(
    order.paymentRequests.filter(({id}) => id !== requestId).map(request => applyRequestExpiry(request, now)),
    subtractDecimals(balance, parseDecimal(amountText) ?? 0),
  );

  const submitForm = handleSubmit(async values => {
    if (address && (await createRequest({id: requestId, amount: parseDecimal(values.amount) ?? 0, channel}))) {
      onClose();
    }
  });

  return (
    <Sheet
      title={t('payments.request.title')}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={
        <OnlineOnly reason={t('payments.request.needsConnection')} recordId={order.id} className="flex-1">
          {isDisabled => (
            <Button
              isLarge
              icon="send-outline"
              label={t('payments.request.send')}
              isDisabled={isDisabled || !address}
              isBusy={isRunning}
              onPress={submitForm}
            />
          )}
        </OnlineOnly>
      }>
      <AmountField control={control} payableOrder={order} onSubmit={Keyboard.dismiss} />
      <FormChips
        control={control}
        name="channel"
        label={t('payments.request.channel')}
        options={MESSAGE_CHANNELS.map(value => ({value, label: t(`payments.request.channels.${value}`)}))}
      />
      {address ? (
        <Text color="secondary">{t('payments.request.sendsTo', {address, days: PAYMENT_LINK_DAYS})}</Text>
      ) : (
        <Notice
          tone="danger"
          icon="alert-circle-outline"
          message={t(`payments.request.missing.${channel}`)}
          action={<Button variant="link" label={t('payments.request.addContact')} onPress={customerForm.open} />}
        />
      )}
      {replacedRequests.length > 0 && (
        <Notice
          tone="warning"
          icon="alert-outline"
          message={t('payments.request.replaces', {
            count: replacedRequests.length,
            amounts: replacedRequests.map(({amount}) => formatMoney(amount)).join(', '),
          })}
        />
      )}
      {customerForm.isOpen && customer && <CustomerFormSheet customer={customer} onClose={customerForm.close} />}
    </Sheet>
  );
}
