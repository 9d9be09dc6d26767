import {yupResolver} from '@hookform/resolvers/yup';
import {useNavigation} from '@react-navigation/native';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {PASSWORD_RESET_LIFETIME_MINUTES} from '../../../server/src/domain/settings';
import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {describeError} from '../../locales/describeError';
import type {ScreenProps} from '../../navigation/screenDefinition';
import {useRequestPasswordResetMutation} from '../../services/api.generated';
import {AuthLayout} from '../auth/components/AuthLayout';
import {UserEmailField} from './components/AccountFields';
import {forgotPasswordSchema} from './schemas';

export function ForgotPasswordScreen({route}: ScreenProps<'ForgotPassword'>) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [requestPasswordReset, {error, isSuccess, isLoading}] = useRequestPasswordResetMutation();
  const {control, handleSubmit} = useForm({resolver: yupResolver(forgotPasswordSchema), defaultValues: route.params});
  const submit = handleSubmit(body => requestPasswordReset({body}));
  return (
    <AuthLayout title={t('account.forgot.title')} subtitle={t('account.forgot.hint')}>
      <UserEmailField control={control} name="email" onSubmit={submit} />
      {error && <Notice tone="danger" icon="alert-circle-outline" message={describeError(error, t)} />}
      {isSuccess && (
        <Notice
          tone="success"
          icon="email-check-outline"
          message={t('account.forgot.sent', {minutes: PASSWORD_RESET_LIFETIME_MINUTES})}
        />
      )}
      <Button
        isLarge
        variant={isSuccess ? 'secondary' : 'primary'}
        label={t(isSuccess ? 'account.forgot.resend' : 'account.forgot.submit')}
        onPress={submit}
        isBusy={isLoading}
        className="mt-2"
      />
      <Button variant="link" label={t('auth.backToSignIn')} onPress={navigation.goBack} />
    </AuthLayout>
  );
}
