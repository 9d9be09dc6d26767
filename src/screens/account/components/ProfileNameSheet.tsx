import {yupResolver} from '@hookform/resolvers/yup';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Sheet} from '../../../components/Sheet';
import {useToast} from '../../../components/Toast';
import {useAction} from '../../../hooks/useAction';
import {useUpdateProfileMutation} from '../../../services/api.generated';
import {OnlineSubmitButton} from '../../shared/OnlineSubmitButton';
import {profileNameSchema} from '../schemas';
import {UserNameField} from './AccountFields';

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
        <OnlineSubmitButton
          offlineReason={t('account.profile.offline')}
          label={t('common.save')}
          onPress={save}
          isBusy={isRunning}
        />
      }>
      <UserNameField control={control} name="name" onSubmit={save} />
    </Sheet>
  );
}
