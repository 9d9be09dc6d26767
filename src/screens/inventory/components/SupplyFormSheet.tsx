import type {ReactNode} from 'react';
import {useController, useFormState, type Control, type FieldPath} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {DateTimeField} from '../../../components/DateTimeField';
import {FormTextField} from '../../../components/FormFields';
import {Sheet} from '../../../components/Sheet';
import type {SupplyTermsValues} from '../supplyForms';

interface SupplyFormSheetProps<Values extends SupplyTermsValues> {
  title: string;
  control: Control<Values>;
  isDraft: boolean;
  onSave(): unknown;
  onClose(): void;
  /** The fields that only a draft shows. */
  children: ReactNode;
}

/** Ends with the expected date and the notes, which stay editable after a document is sent. */
export function SupplyFormSheet<Values extends SupplyTermsValues>({
  title,
  control,
  isDraft,
  onSave,
  onClose,
  children,
}: SupplyFormSheetProps<Values>) {
  const {t} = useTranslation();
  const {isDirty} = useFormState({control});
  const {field: expectedDate} = useController({control, name: 'expectedDate' as FieldPath<Values>});
  const saveLabel = t(isDraft ? 'supply.form.saveDraft' : 'common.save');
  return (
    <Sheet
      title={title}
      onClose={onClose}
      isDirty={isDirty}
      footer={<Button isLarge label={saveLabel} onPress={onSave} className="flex-1" />}>
      {isDraft && children}
      <DateTimeField
        mode="date"
        label={t('supply.expectedOn')}
        value={expectedDate.value}
        onChange={expectedDate.onChange}
      />
      <FormTextField
        control={control}
        name={'notes' as FieldPath<Values>}
        label={t('supply.notes')}
        placeholder={t('stock.optional')}
        multiline
      />
    </Sheet>
  );
}
