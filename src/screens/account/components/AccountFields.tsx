import type {Control, FieldPath, FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {LIMITS} from '../../../../server/src/domain/limits';
import {FormTextField} from '../../../components/FormFields';

interface AccountFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  placeholder?: string;
  onSubmit?(): unknown;
}

export function UserNameField<Values extends FieldValues>(props: AccountFieldProps<Values>) {
  const {t} = useTranslation();
  return <FormTextField {...props} label={t('auth.yourName')} autoComplete="name" autoCapitalize="words" />;
}

export function UserEmailField<Values extends FieldValues>(props: AccountFieldProps<Values>) {
  const {t} = useTranslation();
  return (
    <FormTextField {...props} label={t('auth.email')} inputMode="email" autoComplete="email" autoCapitalize="none" />
  );
}

export function NewPasswordField<Values extends FieldValues>(props: AccountFieldProps<Values> & {label: string}) {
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
