import {yupResolver} from '@hookform/resolvers/yup';
import {useEffect} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {IconBox} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {RowSkeletons} from '../../components/Skeleton';
import {useDevice} from '../../context/DeviceContext';
import type {AccountLink} from '../../features/account/accountLink';
import {describeError} from '../../locales/describeError';
import {useAcceptInviteMutation, usePreviewInviteMutation, type InvitePreview} from '../../services/api.generated';
import {getProblem} from '../../services/requestError';
import {joinDetails} from '../../utils/formatters';
import {AuthLayout} from '../auth/components/AuthLayout';
import {NewPasswordField, UserNameField} from './components/AccountFields';
import {LinkFooter} from './components/LinkFooter';
import {acceptInviteSchema} from './schemas';
import {useLinkSignIn} from './useLinkSignIn';

function AcceptInviteForm({link, invite}: {link: AccountLink; invite: InvitePreview}) {
  const {t} = useTranslation();
  const {deviceName} = useDevice();
  const [acceptInvite] = useAcceptInviteMutation();
  const {signIn, errorMessage} = useLinkSignIn(link);
  const {control, handleSubmit, formState} = useForm({
    resolver: yupResolver(acceptInviteSchema),
    defaultValues: {name: '', password: ''},
  });
  const submit = handleSubmit(values =>
    signIn(() => acceptInvite({body: {...values, token: link.token, deviceName}}).unwrap()),
  );
  return (
    <>
      <Card>
        <ListRow
          isFirst
          leading={<IconBox name="storefront-outline" />}
          title={invite.businessName}
          subtitle={joinDetails(t(`common.roles.${invite.role}`), invite.email)}
        />
      </Card>
      <UserNameField control={control} name="name" />
      <NewPasswordField control={control} name="password" label={t('auth.password')} onSubmit={submit} />
      {errorMessage && <Notice tone="danger" icon="alert-circle-outline" message={errorMessage} />}
      <Button
        isLarge
        label={t('account.invite.submit')}
        onPress={submit}
        isBusy={formState.isSubmitting}
        className="mt-2"
      />
    </>
  );
}

export function AcceptInviteScreen({link}: {link: AccountLink}) {
  const {t} = useTranslation();
  const {token} = link;
  const [previewInvite, {data: invite, error}] = usePreviewInviteMutation();
  useEffect(() => {
    void previewInvite({body: {token}});
  }, [previewInvite, token]);

  return (
    <AuthLayout title={t('account.invite.title')} subtitle={error ? undefined : t('account.invite.hint')}>
      {invite && <AcceptInviteForm link={link} invite={invite} />}
      {!invite && !error && <RowSkeletons rowCount={3} />}
      {error && <Notice tone="danger" icon="alert-circle-outline" message={describeError(error, t)} />}
      {error && getProblem(error).code !== 'invalid_invite' && (
        <Button isLarge label={t('common.retry')} onPress={() => previewInvite({body: {token}})} />
      )}
      <LinkFooter link={link} />
    </AuthLayout>
  );
}
