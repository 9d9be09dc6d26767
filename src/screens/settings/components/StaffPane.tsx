import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Avatar} from '../../../components/Avatar';
import {Badge} from '../../../components/Badge';
import {Button} from '../../../components/Button';
import {Card, SectionCard} from '../../../components/Card';
import {IconBox} from '../../../components/Icon';
import {ListRow} from '../../../components/ListRow';
import {Text} from '../../../components/Text';
import {selectCurrentUser, selectLocations} from '../../../features/session/selectors';
import {selectPendingInvites, selectStaff} from '../../../features/settings/selectors';
import {useDisclosure} from '../../../hooks/useDisclosure';
import {useFormatters} from '../../../hooks/useFormatters';
import {useNow} from '../../../hooks/useNow';
import {useAppSelector} from '../../../hooks/useStore';
import {OnlineOnly} from '../../shared/OnlineOnly';
import type {Access} from '../schemas';
import {InviteFormSheet} from './InviteFormSheet';
import {PendingInviteSheet} from './PendingInviteSheet';
import {StaffMemberSheet} from './StaffMemberSheet';

function AccessBadges({role, locationIds}: Access) {
  const {t} = useTranslation();
  const locations = useAppSelector(selectLocations);
  const assignedLocations = locations.filter(location => role === 'admin' || locationIds.includes(location.id));
  const hasAllLocations = locations.length > 1 && assignedLocations.length === locations.length;
  return (
    <>
      <Badge tone="primary" label={t(`common.roles.${role}`)} />
      {hasAllLocations ? (
        <Badge label={t('staff.allLocations')} />
      ) : (
        assignedLocations.map(location => <Badge key={location.id} label={location.name} />)
      )}
    </>
  );
}

export function StaffPane() {
  const {t} = useTranslation();
  const {formatDay} = useFormatters();
  const now = useNow();
  const currentUser = useAppSelector(selectCurrentUser);
  const staff = useAppSelector(selectStaff);
  const invites = useAppSelector(selectPendingInvites);
  const inviteForm = useDisclosure();
  const [selectedId, setSelectedId] = useState<string>();
  const selectedUser = staff.find(user => user.id === selectedId);
  const selectedInvite = invites.find(invite => invite.id === selectedId);
  const clearSelection = () => setSelectedId(undefined);

  return (
    <>
      <Card>
        <OnlineOnly reason={t('staff.offline')} className="p-4">
          {isDisabled => (
            <View className="flex-row items-center gap-3">
              <Text role="heading" variant="title" className="flex-1">
                {t('staff.count', {count: staff.filter(user => user.isActive).length})}
              </Text>
              <Button
                icon="account-plus-outline"
                label={t('staff.invite.open')}
                onPress={inviteForm.open}
                isDisabled={isDisabled}
              />
            </View>
          )}
        </OnlineOnly>
        {staff.map(user => (
          <ListRow
            key={user.id}
            hasChevron
            leading={<Avatar name={user.name} size={40} />}
            title={user.id === currentUser.id ? t('staff.you', {name: user.name}) : user.name}
            subtitle={user.email}
            badges={
              user.isActive ? (
                <AccessBadges {...user} />
              ) : (
                <Badge tone="danger" icon="account-off-outline" label={t('staff.deactivated')} />
              )
            }
            onPress={() => setSelectedId(user.id)}
          />
        ))}
      </Card>
      {invites.length > 0 && (
        <SectionCard title={t('staff.invite.pending')}>
          {invites.map(invite => (
            <ListRow
              key={invite.id}
              hasChevron
              leading={<IconBox name="email-outline" tone={invite.expiresAt < now ? 'warning' : 'info'} />}
              title={invite.email}
              subtitle={
                invite.expiresAt < now
                  ? t('staff.invite.expired')
                  : t('staff.invite.expires', {day: formatDay(invite.expiresAt)})
              }
              badges={<AccessBadges {...invite} />}
              onPress={() => setSelectedId(invite.id)}
            />
          ))}
        </SectionCard>
      )}
      {inviteForm.isOpen && <InviteFormSheet onSharingNeeded={setSelectedId} onClose={inviteForm.close} />}
      {selectedUser && <StaffMemberSheet user={selectedUser} onClose={clearSelection} />}
      {selectedInvite && <PendingInviteSheet invite={selectedInvite} onClose={clearSelection} />}
    </>
  );
}
