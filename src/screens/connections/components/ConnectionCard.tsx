import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {IconBox} from '../../../components/Icon';
import {Notice} from '../../../components/Notice';
import {ConfirmSheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {useToast} from '../../../components/Toast';
import {selectIsOffline} from '../../../features/records/selectors';
import {useAction} from '../../../hooks/useAction';
import {useDisclosure} from '../../../hooks/useDisclosure';
import {useFormatters} from '../../../hooks/useFormatters';
import {useAppSelector} from '../../../hooks/useStore';
import {
  useDisconnectIntegrationMutation,
  useSyncIntegrationMutation,
  useTestIntegrationMutation,
  type Integration,
} from '../../../services/api.generated';
import {CONNECTION_ICONS, ConnectionStatusBadges} from './ConnectionStatusBadges';
import {LabeledValue} from './LabeledValue';

interface ConnectionCardProps {
  integration: Integration;
  onEdit(): void;
  onChange(): unknown;
}

export function ConnectionCard({integration, onEdit, onChange}: ConnectionCardProps) {
  const {t} = useTranslation();
  const {formatDayAndTime} = useFormatters();
  const {runAction} = useAction();
  const showToast = useToast();
  const isOffline = useAppSelector(selectIsOffline);
  const disconnectPrompt = useDisclosure();
  const [testIntegration, {isLoading: isTesting}] = useTestIntegrationMutation();
  const [syncIntegration, {isLoading: isSyncing}] = useSyncIntegrationMutation();
  const [disconnectIntegration] = useDisconnectIntegrationMutation();
  const {kind, url, lastSyncAt, lastErrorCode, lastError} = integration;
  const title = t(`connections.kinds.${kind}.title`);

  async function testConnection(): Promise<void> {
    const result = await testIntegration({kind}).unwrap();
    if (result.lastErrorCode) {
      showToast(t(`connections.errors.${result.lastErrorCode}`), {tone: 'danger'});
    } else {
      showToast(t('connections.testPassed'));
    }
    onChange();
  }

  async function startSync(): Promise<void> {
    await syncIntegration({kind}).unwrap();
    showToast(t('connections.syncStarted'));
  }

  async function disconnect(): Promise<void> {
    await disconnectIntegration({kind}).unwrap();
    disconnectPrompt.close();
    showToast(t('connections.disconnected'));
    onChange();
  }

  return (
    <Card className="gap-4 p-4">
      <View className="flex-row items-center gap-3">
        <IconBox name={CONNECTION_ICONS[kind]} size={52} />
        <View className="flex-1 gap-1">
          <Text role="heading" variant="title">
            {title}
          </Text>
          <View className="flex-row flex-wrap gap-1.5">
            <ConnectionStatusBadges integration={integration} />
          </View>
        </View>
      </View>
      {lastErrorCode && (
        <Notice
          tone="danger"
          icon="alert-circle-outline"
          message={t(kind === 'payment' ? 'connections.paymentError' : 'connections.syncError', {
            cause: t(`connections.errors.${lastErrorCode}`),
          })}
        />
      )}
      <LabeledValue label={t('connections.address')} value={url ?? t('connections.noCheckout')} />
      <LabeledValue
        label={t('connections.lastSync')}
        value={lastSyncAt ? formatDayAndTime(lastSyncAt) : t('connections.never')}
      />
      {lastError && <LabeledValue label={t('connections.lastError')} value={lastError} />}
      <View className="flex-row flex-wrap gap-2">
        {url && (
          <Button
            icon="sync"
            label={t('connections.syncNow')}
            isBusy={isSyncing}
            isDisabled={isOffline}
            onPress={() => runAction(startSync)}
            className="grow basis-32"
          />
        )}
        {url && (
          <Button
            variant="secondary"
            icon="lan-connect"
            label={t('connections.test')}
            isBusy={isTesting}
            isDisabled={isOffline}
            onPress={() => runAction(testConnection)}
            className="grow basis-32"
          />
        )}
        <Button
          variant="secondary"
          icon="pencil-outline"
          label={t('common.edit')}
          isDisabled={isOffline}
          onPress={onEdit}
          className="grow basis-32"
        />
        <Button
          variant="danger"
          icon="link-variant-off"
          label={t('connections.disconnect')}
          isDisabled={isOffline}
          onPress={disconnectPrompt.open}
          className="grow basis-32"
        />
      </View>
      {disconnectPrompt.isOpen && (
        <ConfirmSheet
          isDestructive
          title={t('connections.disconnectTitle')}
          message={t(`connections.kinds.${kind}.disconnect`)}
          confirmLabel={t('connections.disconnect')}
          onConfirm={() => runAction(disconnect)}
          onClose={disconnectPrompt.close}
        />
      )}
    </Card>
  );
}
