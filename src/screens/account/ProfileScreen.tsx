import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {Avatar} from '../../components/Avatar';
import {Badge} from '../../components/Badge';
import {Card, SectionCard} from '../../components/Card';
import {ChipGroup} from '../../components/Chips';
import {IconBox} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {Text} from '../../components/Text';
import {selectAssignedLocations, selectCurrentUser} from '../../features/session/selectors';
import {useAction} from '../../hooks/useAction';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useAppSelector} from '../../hooks/useStore';
import {useListSignedInDevicesQuery} from '../../services/api.generated';
import {APPEARANCES, useThemeSettings} from '../../theme/ThemeProvider';
import {Screen} from '../shared/Screen';
import {SignOutButton} from '../shared/SignOutButton';
import {ChangePasswordSheet} from './components/ChangePasswordSheet';
import {DevicesCard} from './components/DevicesCard';
import {ProfileNameSheet} from './components/ProfileNameSheet';

export function ProfileScreen() {
  const {t} = useTranslation();
  const user = useAppSelector(selectCurrentUser);
  const locations = useAppSelector(selectAssignedLocations);
  const {appearance, changeAppearance} = useThemeSettings();
  const {data: devices, error, refetch} = useListSignedInDevicesQuery();
  const {runAction} = useAction();
  const nameSheet = useDisclosure();
  const passwordSheet = useDisclosure();

  return (
    <Screen title={t('account.profile.title')}>
      <ScrollView contentContainerClassName="w-full max-w-[720px] gap-4 self-center pb-4">
        <Card>
          <View className="flex-row items-start gap-4 p-4">
            <Avatar name={user.name} size={64} />
            <View className="flex-1 gap-0.5">
              <Text variant="title" numberOfLines={2}>
                {user.name}
              </Text>
              <Text color="secondary">{user.email}</Text>
              <View className="mt-1 flex-row flex-wrap gap-1.5">
                <Badge tone="primary" label={t(`common.roles.${user.role}`)} />
                {locations.map(location => (
                  <Badge key={location.id} label={location.name} />
                ))}
              </View>
            </View>
          </View>
          <ListRow
            hasChevron
            leading={<IconBox name="account-outline" size={36} />}
            title={t('account.profile.changeName')}
            onPress={nameSheet.open}
          />
          <ListRow
            hasChevron
            leading={<IconBox name="lock-outline" size={36} />}
            title={t('account.password.title')}
            onPress={passwordSheet.open}
          />
        </Card>
        <SectionCard title={t('account.theme.title')}>
          <View className="px-4 pb-3">
            <ChipGroup
              isWrapped
              options={APPEARANCES.map(value => ({value, label: t(`account.theme.${value}`)}))}
              value={appearance}
              onChange={value => runAction(() => changeAppearance(value))}
            />
          </View>
        </SectionCard>
        <DevicesCard devices={devices?.items} error={error} onReload={refetch} />
        <SignOutButton />
      </ScrollView>
      {nameSheet.isOpen && <ProfileNameSheet name={user.name} onClose={nameSheet.close} />}
      {passwordSheet.isOpen && <ChangePasswordSheet onChanged={refetch} onClose={passwordSheet.close} />}
    </Screen>
  );
}
