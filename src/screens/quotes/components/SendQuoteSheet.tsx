import {yupResolver} from '@hookform/resolvers/yup';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {FormChips, FormTextField} from '../../../components/FormFields';
import {Sheet} from '../../../components/Sheet';
import {type Customer, type Quote} from '../../../services/api.generated';
import {OnlineOnly} from '../../shared/OnlineOnly';
import {sendSchema, type SendValues} from '../schemas';
import {useSendQuote} from '../useSendQuote';

export function SendQuoteSheet({quote, customer, onClose}: {quote: Quote; customer: Customer; onClose(): void}) {
  const {t} = useTranslation();
  const {sendQuote, isRunning} = useSendQuote(quote.id, customer, onClose);
  const {control, handleSubmit, formState} = useForm<SendValues>({
    resolver: yupResolver(sendSchema),
    defaultValues: {
      channel: customer.phone && !customer.email ? 'sms' : 'email',
      email: customer.email ?? '',
      phone: customer.phone ?? '',
      message: '',
    },
  });
  const channel = useWatch({control, name: 'channel'});
  const contactField = channel === 'email' ? 'email' : 'phone';
  const {dirtyFields} = formState;

  return (
    <Sheet
      title={t('quotes.send.title')}
      isDirty={Boolean(dirtyFields.message ?? dirtyFields.email ?? dirtyFields.phone)}
      onClose={onClose}
      footer={
        <OnlineOnly reason={t('quotes.notices.offline')} recordId={quote.id} className="flex-1">
          {isDisabled => (
            <Button
              isLarge
              icon="send-outline"
              label={t('quotes.send.confirm')}
              isDisabled={isDisabled}
              isBusy={isRunning}
              onPress={handleSubmit(sendQuote)}
            />
          )}
        </OnlineOnly>
      }>
      <FormChips
        control={control}
        name="channel"
        label={t('quotes.send.channel')}
        options={[
          {value: 'email', label: t('quotes.send.email')},
          {value: 'sms', label: t('quotes.send.sms')},
        ]}
      />
      <FormTextField
        key={contactField}
        control={control}
        name={contactField}
        label={t(`quotes.send.${contactField}Field`)}
        hint={t('quotes.send.contactHint')}
        keyboardType={channel === 'email' ? 'email-address' : 'phone-pad'}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="message"
        label={t('quotes.send.message')}
        hint={t('quotes.send.messageHint')}
        multiline
      />
    </Sheet>
  );
}
