import {yupResolver} from '@hookform/resolvers/yup';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {v4 as createId} from 'uuid';
import * as yup from 'yup';
import {LIMITS} from '../../../../server/src/domain/limits';
import {Button} from '../../../components/Button';
import {FormChips, FormTextField} from '../../../components/FormFields';
import {Sheet} from '../../../components/Sheet';
import {addCommEntry} from '../../../features/customers/commands';
import {useSubmitCommand} from '../../../hooks/useAction';
import {createRequiredTextSchema} from '../../../utils/validation';

const CHANNELS = ['note', 'call', 'sms', 'email'] as const;

const noteSchema = yup.object({
  channel: yup.string().oneOf(CHANNELS).required(),
  summary: createRequiredTextSchema(LIMITS.textLength),
});

type NoteFormValues = yup.InferType<typeof noteSchema>;

export function NoteFormSheet({customerId, onClose}: {customerId: string; onClose(): void}) {
  const {t} = useTranslation();
  const submitCommand = useSubmitCommand();
  const {control, handleSubmit, formState} = useForm<NoteFormValues>({
    resolver: yupResolver(noteSchema),
    defaultValues: {channel: 'note', summary: ''},
  });

  async function saveNote(values: NoteFormValues): Promise<void> {
    if (await submitCommand(addCommEntry({...values, id: createId(), customerId}))) {
      onClose();
    }
  }

  return (
    <Sheet
      title={t('customers.log.add')}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={<Button isLarge label={t('customers.log.save')} onPress={handleSubmit(saveNote)} className="flex-1" />}>
      <FormChips
        control={control}
        name="channel"
        label={t('customers.log.kind')}
        options={CHANNELS.map(value => ({value, label: t(`customers.channels.${value}`)}))}
      />
      <FormTextField
        control={control}
        name="summary"
        label={t('customers.log.summary')}
        placeholder={t('customers.log.placeholder')}
        multiline
        autoFocus
      />
    </Sheet>
  );
}
