import {yupResolver} from '@hookform/resolvers/yup';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {useDevice} from '../../context/DeviceContext';
import type {AccountLink} from '../../features/account/accountLink';
import {useResetPasswordMutation} from '../../services/api.generated';
import {AuthLayout} from '../auth/components/AuthLayout';
import {NewPasswordField} from './components/AccountFields';
import {LinkFooter} from './components/LinkFooter';
import {resetPasswordSchema} from './schemas';
import {useLinkSignIn} from './useLinkSignIn';

export function ResetPasswordScreen({link}: {link: AccountLink}) {
  const {t} = useTranslation();
  const {deviceName} = useDevice();
  const [resetPassword] = useResetPasswordMutation();
  const {signIn, errorMessage} = useLinkSignIn(link);
  const {control, handleSubmit, formState} = useForm({
    resolver: yupResolver(resetPasswordSchema),
    defaultValues: {password: ''},
  });
  const submit = handleSubmit(({password}) =>
    signIn(() => resetPassword({body: {password, token: link.token, deviceName}}).unwrap()),
  );
  return (
    <AuthLayout title={t('account.reset.title')} subtitle={t('account.reset.hint')}>
      <NewPasswordField control={control} name="password" label={t('account.newPassword')} onSubmit={submit} />
      {errorMessage && <Notice tone="danger" icon="alert-circle-outline" message={errorMessage} />}
      <Button
        isLarge
        label={t('account.reset.submit')}
        onPress={submit}
        isBusy={formState.isSubmitting}
        className="mt-2"
      />
      <LinkFooter link={link} />
    </AuthLayout>
  );
}
