import {yupResolver} from '@hookform/resolvers/yup';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {INVITE_LIFETIME_DAYS} from '../../../../server/src/domain/settings';
import {FormTextField} from '../../../components/FormFields';
import {Sheet} from '../../../components/Sheet';
import {useToast} from '../../../components/Toast';
import {selectCurrentLocationId} from '../../../features/session/selectors';
import {useAppSelector} from '../../../hooks/useStore';
import {describeError} from '../../../locales/describeError';
import {useCreateInviteMutation, type Role} from '../../../services/api.generated';
import {getProblem} from '../../../services/requestError';
import {OnlineSubmitButton} from '../../shared/OnlineSubmitButton';
import {inviteSchema} from '../schemas';
import {AccessFields} from './AccessFields';

interface InviteFormSheetProps {
  /** Called for an invitation that the server could not email. */
  onSharingNeeded(inviteId: string): void;
  onClose(): void;
}

export function InviteFormSheet({onSharingNeeded, onClose}: InviteFormSheetProps) {
  const {t} = useTranslation();
  const showToast = useToast();
  const locationId = useAppSelector(selectCurrentLocationId);
  const [createInvite, {isLoading}] = useCreateInviteMutation();
  const {control, handleSubmit, formState, setError} = useForm({
    resolver: yupResolver(inviteSchema),
    defaultValues: {email: '', access: {role: 'sales' as Role, locationIds: [locationId]}},
  });
  const {field, fieldState} = useController({control, name: 'access'});

  function showRefusal(error: unknown): void {
    if (getProblem(error).code === 'email_taken') {
      setError('email', {message: describeError(error, t)});
    } else {
      showToast(describeError(error, t), {tone: 'danger'});
    }
  }

  const send = handleSubmit(async ({email, access}) => {
    const {data: invite, error} = await createInvite({createInviteInput: {email, ...access}});
    if (!invite) {
      showRefusal(error);
      return;
    }
    onClose();
    if (invite.isEmailed) {
      showToast(t('staff.invite.sent', {email}));
    } else {
      onSharingNeeded(invite.id);
    }
  });
  return (
    <Sheet
      title={t('staff.invite.title')}
      onClose={onClose}
      isDirty={formState.isDirty}
      footer={
        <OnlineSubmitButton
          offlineReason={t('staff.offline')}
          icon="send-outline"
          label={t('staff.invite.send')}
          onPress={send}
          isBusy={isLoading}
        />
      }>
      <FormTextField
        control={control}
        name="email"
        label={t('auth.email')}
        hint={t('staff.invite.emailHint', {days: INVITE_LIFETIME_DAYS})}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <AccessFields value={field.value} onChange={field.onChange} error={fieldState.error?.message} />
    </Sheet>
  );
}
