import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Badge} from '../../../components/Badge';
import {Button} from '../../../components/Button';
import {SectionCard} from '../../../components/Card';
import {IconBox} from '../../../components/Icon';
import {ListRow} from '../../../components/ListRow';
import {Notice} from '../../../components/Notice';
import {ConfirmSheet} from '../../../components/Sheet';
import {RowSkeletons} from '../../../components/Skeleton';
import {useToast} from '../../../components/Toast';
import {selectIsOffline} from '../../../features/records/selectors';
import {useAction} from '../../../hooks/useAction';
import {useFormatters} from '../../../hooks/useFormatters';
import {useAppSelector} from '../../../hooks/useStore';
import {describeError} from '../../../locales/describeError';
import {useSignOutDeviceMutation, type SignedInDevice} from '../../../services/api.generated';

interface DevicesCardProps {
  devices: SignedInDevice[] | undefined;
  error: unknown;
  onReload(): unknown;
}

export function DevicesCard({devices, error, onReload}: DevicesCardProps) {
  const {t} = useTranslation();
  const {formatDayAndTime} = useFormatters();
  const {runAction} = useAction();
  const showToast = useToast();
  const isOffline = useAppSelector(selectIsOffline);
  const [signOutDevice] = useSignOutDeviceMutation();
  const [selectedDevice, setSelectedDevice] = useState<SignedInDevice>();

  async function signOut({id, deviceName}: SignedInDevice): Promise<void> {
    await signOutDevice({id}).unwrap();
    setSelectedDevice(undefined);
    showToast(t('account.devices.signedOut', {name: deviceName}));
    onReload();
  }

  return (
    <SectionCard title={t('account.devices.title')}>
      {error !== undefined && (
        <View className="px-4 pb-4">
          <Notice
            icon="cloud-off-outline"
            message={isOffline ? t('account.profile.offline') : describeError(error, t)}
            action={<Button variant="link" label={t('common.retry')} onPress={onReload} />}
          />
        </View>
      )}
      {!devices && error === undefined && <RowSkeletons rowCount={2} />}
      {devices?.map(device => (
        <ListRow
          key={device.id}
          leading={<IconBox name="tablet-cellphone" tone={device.isCurrent ? 'primary' : 'neutral'} size={36} />}
          title={device.deviceName}
          subtitle={t('account.devices.lastUsed', {time: formatDayAndTime(device.lastUsedAt)})}
          trailing={
            device.isCurrent ? (
              <Badge tone="success" label={t('account.devices.current')} />
            ) : (
              <Button
                variant="link"
                label={t('common.remove')}
                isDisabled={isOffline}
                onPress={() => setSelectedDevice(device)}
              />
            )
          }
        />
      ))}
      {selectedDevice && (
        <ConfirmSheet
          isDestructive
          title={t('account.devices.confirmTitle', {name: selectedDevice.deviceName})}
          message={t('account.devices.confirmMessage')}
          confirmLabel={t('account.devices.confirm')}
          onConfirm={() => runAction(() => signOut(selectedDevice))}
          onClose={() => setSelectedDevice(undefined)}
        />
      )}
    </SectionCard>
  );
}
