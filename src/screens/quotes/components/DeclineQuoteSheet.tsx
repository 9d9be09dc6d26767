import {yupResolver} from '@hookform/resolvers/yup';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {FormTextField} from '../../../components/FormFields';
import {Sheet} from '../../../components/Sheet';
import {declineQuote} from '../../../features/quotes/commands';
import {useSubmitCommand} from '../../../hooks/useAction';
import {declineSchema} from '../schemas';

export function DeclineQuoteSheet({quoteId, onClose}: {quoteId: string; onClose(): void}) {
  const {t} = useTranslation();
  const submitCommand = useSubmitCommand();
  const {control, handleSubmit, formState} = useForm({
    resolver: yupResolver(declineSchema),
    defaultValues: {reason: ''},
  });
  const submitForm = handleSubmit(async ({reason}) => {
    if (await submitCommand(declineQuote({quoteId, reason}), t('quotes.decline.saved'))) {
      onClose();
    }
  });
  return (
    <Sheet
      title={t('quotes.decline.title')}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={
        <Button isLarge variant="danger" label={t('quotes.actions.decline')} onPress={submitForm} className="flex-1" />
      }>
      <FormTextField control={control} name="reason" label={t('quotes.decline.reason')} multiline autoFocus />
    </Sheet>
  );
}
