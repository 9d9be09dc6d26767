import {yupResolver} from '@hookform/resolvers/yup';
import {useForm} from 'react-hook-form';
import * as yup from 'yup';
import {LIMITS} from '../../../server/src/domain/limits';
import {Button} from '../../components/Button';
import {ChipGroup} from '../../components/Chips';
import {FormTextField} from '../../components/FormFields';
import {Sheet} from '../../components/Sheet';
import {createRequiredTextSchema} from '../../utils/validation';

interface TextPromptSheetProps {
  title: string;
  label: string;
  confirmLabel: string;
  /** Common answers, entered with one tap. */
  suggestions?: string[];
  isMultiline?: boolean;
  /** The sheet closes when it resolves to true. */
  onSubmit(text: string): Promise<boolean>;
  onClose(): void;
}

/** Asks for one required text, such as a reason or a note. */
export function TextPromptSheet({
  title,
  label,
  confirmLabel,
  suggestions,
  isMultiline,
  onSubmit,
  onClose,
}: TextPromptSheetProps) {
  const {control, handleSubmit, formState, setValue, watch} = useForm({
    resolver: yupResolver(
      yup.object({text: createRequiredTextSchema(isMultiline ? LIMITS.textLength : LIMITS.nameLength)}),
    ),
    defaultValues: {text: ''},
  });
  const save = handleSubmit(async ({text}) => {
    if (await onSubmit(text)) {
      onClose();
    }
  });
  return (
    <Sheet
      title={title}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={<Button isLarge label={confirmLabel} onPress={save} className="flex-1" />}>
      {suggestions && (
        <ChipGroup
          isWrapped
          options={suggestions.map(suggestion => ({value: suggestion, label: suggestion}))}
          value={watch('text')}
          onChange={text => setValue('text', text, {shouldDirty: true, shouldValidate: true})}
        />
      )}
      <FormTextField
        control={control}
        name="text"
        label={label}
        multiline={isMultiline}
        autoFocus={!suggestions}
        onSubmit={save}
      />
    </Sheet>
  );
}
