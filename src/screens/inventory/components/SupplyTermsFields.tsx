import {useController, type Control, type FieldPath} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {DateTimeField} from '../../../components/DateTimeField';
import {FormTextField} from '../../../components/FormFields';

/** The expected date and the notes, which stay editable after a document is sent. */
export function SupplyTermsFields<Values extends {expectedDate: string; notes: string}>({
  control,
}: {
  control: Control<Values>;
}) {
  const {t} = useTranslation();
  const {field} = useController({control, name: 'expectedDate' as FieldPath<Values>});
  return (
    <>
      <DateTimeField mode="date" label={t('supply.expectedOn')} value={field.value} onChange={field.onChange} />
      <FormTextField
        control={control}
        name={'notes' as FieldPath<Values>}
        label={t('supply.notes')}
        placeholder={t('stock.optional')}
        multiline
      />
    </>
  );
}
