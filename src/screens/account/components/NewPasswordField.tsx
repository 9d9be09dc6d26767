import type {Control, FieldPath, FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {LIMITS} from '../../../../server/src/domain/limits';
import {FormTextField} from '../../../components/FormFields';

interface NewPasswordFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  label: string;
  onSubmit(): unknown;
}

export function NewPasswordField<Values extends FieldValues>(props: NewPasswordFieldProps<Values>) {
  const {t} = useTranslation();
  return (
    <FormTextField
      {...props}
      hint={t('common.validation.password', {limit: LIMITS.minPasswordLength})}
      secureTextEntry
      autoComplete="new-password"
      autoCapitalize="none"
    />
  );
}
