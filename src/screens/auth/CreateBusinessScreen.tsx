import {yupResolver} from '@hookform/resolvers/yup';
import {useNavigation} from '@react-navigation/native';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {FormTextField} from '../../components/FormFields';
import {Notice} from '../../components/Notice';
import {useDevice} from '../../context/DeviceContext';
import {useRegisterBusinessMutation} from '../../services/api.generated';
import {parseTaxPercent} from '../../utils/validation';
import {NewPasswordField, UserEmailField, UserNameField} from '../account/components/AccountFields';
import {AuthLayout} from './components/AuthLayout';
import {createBusinessSchema} from './schemas';
import {useSignIn} from './useSignIn';

const DEFAULT_VALUES = {businessName: '', locationName: '', taxPercent: '', name: '', email: '', password: ''};

export function CreateBusinessScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {deviceName} = useDevice();
  const [registerBusiness] = useRegisterBusinessMutation();
  const {signIn, errorMessage} = useSignIn();
  const {control, handleSubmit, formState} = useForm({
    resolver: yupResolver(createBusinessSchema),
    defaultValues: DEFAULT_VALUES,
  });
  const submit = handleSubmit(({taxPercent, ...values}) => {
    const {timeZone} = Intl.DateTimeFormat().resolvedOptions();
    return signIn(() =>
      registerBusiness({body: {...values, taxRate: parseTaxPercent(taxPercent), timeZone, deviceName}}).unwrap(),
    );
  });

  return (
    <AuthLayout title={t('auth.createBusiness')} subtitle={t('auth.createBusinessHint')}>
      <FormTextField control={control} name="businessName" label={t('auth.businessName')} autoCapitalize="words" />
      <View className="flex-row gap-3">
        <FormTextField
          control={control}
          name="locationName"
          label={t('auth.locationName')}
          placeholder={t('auth.locationPlaceholder')}
          autoCapitalize="words"
          className="flex-[2]"
        />
        <FormTextField
          control={control}
          name="taxPercent"
          label={t('auth.taxRate')}
          suffix="%"
          placeholder="0"
          inputMode="decimal"
          className="flex-1"
        />
      </View>
      <UserNameField control={control} name="name" />
      <UserEmailField control={control} name="email" />
      <NewPasswordField control={control} name="password" label={t('auth.password')} onSubmit={submit} />
      {errorMessage && <Notice tone="danger" icon="alert-circle-outline" message={errorMessage} />}
      <Button
        isLarge
        label={t('auth.submitBusiness')}
        onPress={submit}
        isBusy={formState.isSubmitting}
        className="mt-2"
      />
      <Button variant="link" label={t('auth.backToSignIn')} onPress={navigation.goBack} />
    </AuthLayout>
  );
}
