import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Notice} from '../../../components/Notice';
import {ConfirmSheet, Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {useToast} from '../../../components/Toast';
import {useDevice} from '../../../context/DeviceContext';
import {useAction} from '../../../hooks/useAction';
import {useDisclosure} from '../../../hooks/useDisclosure';
import {useNow} from '../../../hooks/useNow';
import {useResendInviteMutation, useRevokeInviteMutation, type Invite} from '../../../services/api.generated';
import {OnlineOnly} from '../../shared/OnlineOnly';

export function PendingInviteSheet({invite, onClose}: {invite: Invite; onClose(): void}) {
  const {t} = useTranslation();
  const {shareSheet} = useDevice();
  const {runAction} = useAction();
  const showToast = useToast();
  const isExpired = invite.expiresAt < useNow();
  const [resendInvite, {isLoading: isResending}] = useResendInviteMutation();
  const [revokeInvite] = useRevokeInviteMutation();
  const revokePrompt = useDisclosure();
  const {id, email, isEmailed} = invite;

  async function resend(): Promise<void> {
    await resendInvite({id}).unwrap();
    showToast(isEmailed ? t('staff.invite.sent', {email}) : t('staff.invite.renewed'));
  }

  async function revoke(): Promise<void> {
    await revokeInvite({id}).unwrap();
    onClose();
    showToast(t('staff.invite.revoked'));
  }

  const share = () => shareSheet.shareText({message: t('staff.invite.shareMessage', {link: invite.link})});
  return (
    <Sheet title={t('staff.invite.detailTitle')} onClose={onClose}>
      <Text color="secondary">{t('staff.invite.summary', {email, role: t(`common.roles.${invite.role}`)})}</Text>
      {!isEmailed && <Notice tone="warning" icon="email-off-outline" message={t('staff.invite.notEmailed')} />}
      <OnlineOnly reason={t('staff.offline')}>
        {isDisabled => (
          <>
            <Button
              isLarge
              variant={isEmailed || isExpired ? 'primary' : 'secondary'}
              icon="refresh"
              label={t(isEmailed ? 'staff.invite.resend' : 'staff.invite.renew')}
              onPress={() => runAction(resend)}
              isBusy={isResending}
              isDisabled={isDisabled}
            />
            {!isExpired && (
              <Button
                isLarge
                variant={isEmailed ? 'secondary' : 'primary'}
                icon="share-variant-outline"
                label={t('staff.invite.share')}
                onPress={() => runAction(share)}
              />
            )}
            <Button
              isLarge
              variant="danger"
              label={t('staff.invite.revoke')}
              onPress={revokePrompt.open}
              isDisabled={isDisabled}
            />
          </>
        )}
      </OnlineOnly>
      {revokePrompt.isOpen && (
        <ConfirmSheet
          isDestructive
          title={t('staff.invite.revokeTitle')}
          message={t('staff.invite.revokeMessage', {email})}
          confirmLabel={t('staff.invite.revokeConfirm')}
          onConfirm={() => runAction(revoke)}
          onClose={revokePrompt.close}
        />
      )}
    </Sheet>
  );
}
