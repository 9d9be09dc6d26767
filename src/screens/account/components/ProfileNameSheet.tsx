import {yupResolver} from '@hookform/resolvers/yup';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {FormTextField} from '../../../components/FormFields';
import {Sheet} from '../../../components/Sheet';
import {useToast} from '../../../components/Toast';
import {useAction} from '../../../hooks/useAction';
import {useUpdateProfileMutation} from '../../../services/api.generated';
import {OnlineOnly} from '../../shared/OnlineOnly';
import {profileNameSchema} from '../schemas';

export function ProfileNameSheet({name, onClose}: {name: string; onClose(): void}) {
  const {t} = useTranslation();
  const {runAction, isRunning} = useAction();
  const showToast = useToast();
  const [updateProfile] = useUpdateProfileMutation();
  const {control, handleSubmit, formState} = useForm({resolver: yupResolver(profileNameSchema), defaultValues: {name}});
  const save = handleSubmit(async body => {
    if (await runAction(() => updateProfile({body}).unwrap())) {
      onClose();
      showToast(t('account.profile.nameSaved'));
    }
  });
  return (
    <Sheet
      title={t('account.profile.changeName')}
      onClose={onClose}
      isDirty={formState.isDirty}
      footer={
        <OnlineOnly reason={t('account.profile.offline')} className="flex-1">
          {isDisabled => (
            <Button isLarge label={t('common.save')} onPress={save} isBusy={isRunning} isDisabled={isDisabled} />
          )}
        </OnlineOnly>
      }>
      <FormTextField
        control={control}
        name="name"
        label={t('auth.yourName')}
        autoComplete="name"
        autoCapitalize="words"
        onSubmit={save}
      />
    </Sheet>
  );
}
