import {yupResolver} from '@hookform/resolvers/yup';
import {useNavigation} from '@react-navigation/native';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {FormTextField} from '../../components/FormFields';
import {Notice} from '../../components/Notice';
import {useDevice} from '../../context/DeviceContext';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useLogInMutation} from '../../services/api.generated';
import {UserEmailField} from '../account/components/AccountFields';
import {PasteLinkSheet} from '../account/components/PasteLinkSheet';
import {AuthLayout} from './components/AuthLayout';
import {ServerAddressSheet} from './components/ServerAddressSheet';
import {signInSchema} from './schemas';
import {useSignIn} from './useSignIn';

export function SignInScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {deviceName} = useDevice();
  const [logIn] = useLogInMutation();
  const {signIn, errorMessage, serverUrl, wasRevoked} = useSignIn();
  const serverSheet = useDisclosure();
  const linkSheet = useDisclosure();
  const {control, handleSubmit, formState, getValues} = useForm({
    resolver: yupResolver(signInSchema),
    defaultValues: {email: '', password: ''},
  });
  const submit = handleSubmit(values => signIn(() => logIn({body: {...values, deviceName}}).unwrap()));

  function openForgotPassword(): void {
    if (serverUrl) {
      navigation.navigate('ForgotPassword', {email: getValues('email')});
    } else {
      serverSheet.open();
    }
  }

  return (
    <AuthLayout hasPicture title={t('auth.appName')} subtitle={t('auth.tagline')}>
      {wasRevoked && !errorMessage && <Notice tone="info" message={t('auth.sessionEnded')} />}
      <UserEmailField control={control} name="email" placeholder={t('auth.emailPlaceholder')} />
      <FormTextField
        control={control}
        name="password"
        label={t('auth.password')}
        secureTextEntry
        autoComplete="current-password"
        autoCapitalize="none"
        onSubmit={submit}
      />
      {errorMessage && <Notice tone="danger" icon="alert-circle-outline" message={errorMessage} />}
      <Button isLarge label={t('auth.signIn')} onPress={submit} isBusy={formState.isSubmitting} className="mt-2" />
      <Button
        isLarge
        variant="secondary"
        label={t('auth.createBusiness')}
        onPress={() => navigation.navigate('CreateBusiness')}
      />
      <View className="flex-row flex-wrap justify-between gap-x-4">
        <Button variant="link" label={t('account.forgot.open')} onPress={openForgotPassword} />
        <Button variant="link" label={t('account.invite.open')} onPress={linkSheet.open} />
      </View>
      <Button
        variant="plain"
        icon="server-outline"
        label={serverUrl.replace(/^https?:\/\//, '') || t('auth.server.set')}
        onPress={serverSheet.open}
      />
      {serverSheet.isOpen && <ServerAddressSheet serverUrl={serverUrl} onClose={serverSheet.close} />}
      {linkSheet.isOpen && <PasteLinkSheet onClose={linkSheet.close} />}
    </AuthLayout>
  );
}
