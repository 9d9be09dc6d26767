import {yupResolver} from '@hookform/resolvers/yup';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {PASSWORD_RESET_LIFETIME_MINUTES} from '../../../../server/src/domain/settings';
import {Button} from '../../../components/Button';
import {Notice} from '../../../components/Notice';
import {ConfirmSheet, Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {useToast} from '../../../components/Toast';
import {useDevice} from '../../../context/DeviceContext';
import {selectIsOffline} from '../../../features/records/selectors';
import {useAction} from '../../../hooks/useAction';
import {useDisclosure} from '../../../hooks/useDisclosure';
import {useAppSelector} from '../../../hooks/useStore';
import {
  useCreatePasswordResetLinkMutation,
  useUpdateUserMutation,
  type UpdateUserInput,
  type User,
} from '../../../services/api.generated';
import {OnlineSubmitButton} from '../../shared/OnlineSubmitButton';
import {accessSchema} from '../schemas';
import {AccessFields} from './AccessFields';

export function StaffMemberSheet({user, onClose}: {user: User; onClose(): void}) {
  const {t} = useTranslation();
  const {shareSheet} = useDevice();
  const {runAction} = useAction();
  const showToast = useToast();
  const isOffline = useAppSelector(selectIsOffline);
  const [updateUser, {isLoading}] = useUpdateUserMutation();
  const [createResetLink] = useCreatePasswordResetLinkMutation();
  const deactivatePrompt = useDisclosure();
  const {id, name, role, locationIds, isActive} = user;
  const {control, handleSubmit, formState} = useForm({
    resolver: yupResolver(accessSchema),
    defaultValues: {access: {role, locationIds}},
  });
  const {field, fieldState} = useController({control, name: 'access'});

  async function submitUpdate(updateUserInput: UpdateUserInput, successMessage: string): Promise<void> {
    if (await runAction(() => updateUser({id, updateUserInput}).unwrap())) {
      onClose();
      showToast(successMessage);
    }
  }

  async function shareResetLink(): Promise<void> {
    const {link} = await createResetLink({id}).unwrap();
    await shareSheet.shareText({message: t('staff.resetMessage', {link, minutes: PASSWORD_RESET_LIFETIME_MINUTES})});
  }

  const save = handleSubmit(({access}) => submitUpdate({...access, isActive: true}, t('staff.saved', {name})));
  return (
    <Sheet
      title={name}
      onClose={onClose}
      isDirty={formState.isDirty}
      footer={
        <OnlineSubmitButton
          offlineReason={t('staff.offline')}
          label={t(isActive ? 'common.save' : 'staff.reactivate')}
          onPress={save}
          isBusy={isLoading}
        />
      }>
      <Text color="secondary">{user.email}</Text>
      {!isActive && <Notice tone="warning" icon="account-off-outline" message={t('staff.deactivatedHint')} />}
      <AccessFields value={field.value} onChange={field.onChange} error={fieldState.error?.message} />
      {isActive && (
        <View className="flex-row flex-wrap gap-2">
          <Button
            variant="secondary"
            icon="lock-reset"
            label={t('staff.shareResetLink')}
            onPress={() => runAction(shareResetLink)}
            isDisabled={isOffline}
            className="grow"
          />
          <Button
            variant="danger"
            icon="account-off-outline"
            label={t('staff.deactivate')}
            onPress={deactivatePrompt.open}
            isDisabled={isOffline}
            className="grow"
          />
        </View>
      )}
      {deactivatePrompt.isOpen && (
        <ConfirmSheet
          isDestructive
          title={t('staff.deactivateTitle', {name})}
          message={t('staff.deactivateMessage')}
          confirmLabel={t('staff.deactivate')}
          onConfirm={() => submitUpdate({isActive: false}, t('staff.wasDeactivated', {name}))}
          onClose={deactivatePrompt.close}
        />
      )}
    </Sheet>
  );
}
