import {yupResolver} from '@hookform/resolvers/yup';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import * as yup from 'yup';
import {LIMITS} from '../../../../server/src/domain/limits';
import {Button} from '../../../components/Button';
import {FormTextField} from '../../../components/FormFields';
import {Notice} from '../../../components/Notice';
import {Sheet} from '../../../components/Sheet';
import {useWorkspace} from '../../../context/WorkspaceContext';
import {correctFields, listEditableFields, type EditableField} from '../../../features/sync/corrections';
import {describeRefusal} from '../../../features/sync/describeRefusal';
import {useRunAction} from '../../../hooks/useAction';
import type {OutboxEntry} from '../../../sync/outboxEntry';
import {
  createDecimalSchema,
  createRequiredEmailSchema,
  createRequiredTextSchema,
  parseDecimal,
} from '../../../utils/validation';
import {useEntryDescription} from '../useEntryDescription';

const MULTILINE_FIELDS = ['summary', 'text', 'note', 'notes'];

function createFieldSchema({name, value}: EditableField) {
  if (typeof value === 'number') {
    return createDecimalSchema({max: LIMITS.maxDocumentTotal, isZeroAllowed: true});
  }
  return name === 'email' ? createRequiredEmailSchema() : createRequiredTextSchema(LIMITS.textLength);
}

/** Corrects the typed values of a rejected entry. The entry keeps its position, so what depends on it follows. */
export function EditEntrySheet({entry, onClose}: {entry: OutboxEntry; onClose(): void}) {
  const {t} = useTranslation();
  const {engine} = useWorkspace();
  const runAction = useRunAction();
  const {title} = useEntryDescription(entry);
  const fields = listEditableFields(entry);
  const {control, handleSubmit, formState} = useForm<Record<string, string>>({
    resolver: yupResolver(yup.object(Object.fromEntries(fields.map(field => [field.name, createFieldSchema(field)])))),
    defaultValues: Object.fromEntries(fields.map(({name, value}) => [name, String(value)])),
  });

  function sendCorrection(texts: Record<string, string>): Promise<boolean> {
    const values = Object.fromEntries(
      fields.map(({name, value}) => [name, typeof value === 'number' ? parseDecimal(texts[name] ?? '') : texts[name]]),
    );
    return runAction(() => engine.retryEntry(entry, correctFields(entry, values)));
  }

  return (
    <Sheet
      title={title}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={<Button isLarge label={t('sync.edit.save')} onPress={handleSubmit(sendCorrection)} className="flex-1" />}>
      <Notice tone="danger" icon="alert-circle-outline" message={describeRefusal(entry.problem, t)} />
      {fields.map(({name, value}) => (
        <FormTextField
          key={name}
          control={control}
          name={name}
          label={t(`sync.fields.${name}`)}
          multiline={MULTILINE_FIELDS.includes(name)}
          keyboardType={typeof value === 'number' ? 'decimal-pad' : 'default'}
        />
      ))}
    </Sheet>
  );
}
