import {yupResolver} from '@hookform/resolvers/yup';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FormTextField} from '../../../components/FormFields';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {useToast} from '../../../components/Toast';
import {describeError} from '../../../locales/describeError';
import {useChangePasswordMutation} from '../../../services/api.generated';
import {getProblem} from '../../../services/requestError';
import {OnlineSubmitButton} from '../../shared/OnlineSubmitButton';
import {changePasswordSchema} from '../schemas';
import {NewPasswordField} from './AccountFields';

export function ChangePasswordSheet({onChanged, onClose}: {onChanged(): unknown; onClose(): void}) {
  const {t} = useTranslation();
  const showToast = useToast();
  const [changePassword, {isLoading}] = useChangePasswordMutation();
  const {control, handleSubmit, formState, setError} = useForm({
    resolver: yupResolver(changePasswordSchema),
    defaultValues: {currentPassword: '', newPassword: ''},
  });
  const save = handleSubmit(async body => {
    const {error} = await changePassword({body});
    if (!error) {
      onClose();
      onChanged();
      showToast(t('account.password.saved'));
    } else if (getProblem(error).code === 'wrong_password') {
      setError('currentPassword', {message: describeError(error, t)});
    } else {
      showToast(describeError(error, t), {tone: 'danger'});
    }
  });
  return (
    <Sheet
      title={t('account.password.title')}
      onClose={onClose}
      isDirty={formState.isDirty}
      footer={
        <OnlineSubmitButton
          offlineReason={t('account.profile.offline')}
          label={t('common.save')}
          onPress={save}
          isBusy={isLoading}
        />
      }>
      <Text color="secondary">{t('account.reset.hint')}</Text>
      <FormTextField
        control={control}
        name="currentPassword"
        label={t('account.password.current')}
        secureTextEntry
        autoComplete="current-password"
        autoCapitalize="none"
      />
      <NewPasswordField control={control} name="newPassword" label={t('account.newPassword')} onSubmit={save} />
    </Sheet>
  );
}
