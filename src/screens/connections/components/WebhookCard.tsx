import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, IconButton} from '../../../components/Button';
import {SectionCard} from '../../../components/Card';
import {Notice} from '../../../components/Notice';
import {ConfirmSheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {useDevice} from '../../../context/DeviceContext';
import {selectIsOffline} from '../../../features/records/selectors';
import {useAction} from '../../../hooks/useAction';
import {useDisclosure} from '../../../hooks/useDisclosure';
import {useAppSelector} from '../../../hooks/useStore';
import {useSaveIntegrationMutation, type Integration, type SavedIntegration} from '../../../services/api.generated';
import {LabeledValue} from './LabeledValue';

interface WebhookCardProps {
  integration: Integration;
  /** Known only right after the server issued it. */
  issuedSecret: string | undefined;
  onSaved(integration: SavedIntegration): void;
}

function SharedValue({label, value, shareLabel}: {label: string; value: string; shareLabel: string}) {
  const {shareSheet} = useDevice();
  const {runAction} = useAction();
  return (
    <LabeledValue
      label={label}
      value={value}
      action={
        <IconButton
          icon="share-variant-outline"
          label={shareLabel}
          onPress={() => runAction(() => shareSheet.shareText({message: value}))}
        />
      }
    />
  );
}

export function WebhookCard({integration: {kind, url, webhookUrl}, issuedSecret, onSaved}: WebhookCardProps) {
  const {t} = useTranslation();
  const {runAction} = useAction();
  const isOffline = useAppSelector(selectIsOffline);
  const replacePrompt = useDisclosure();
  const [saveIntegration] = useSaveIntegrationMutation();

  async function replaceSecret(): Promise<void> {
    onSaved(await saveIntegration({kind, saveIntegrationInput: {url}}).unwrap());
    replacePrompt.close();
  }

  return (
    <SectionCard title={t('connections.webhook.title')}>
      <View className="gap-4 px-4 pb-4">
        <Text color="secondary">{t('connections.webhook.hint')}</Text>
        <SharedValue
          label={t('connections.webhook.url')}
          value={webhookUrl ?? ''}
          shareLabel={t('connections.webhook.shareUrl')}
        />
        {issuedSecret ? (
          <>
            <SharedValue
              label={t('connections.webhook.secret')}
              value={issuedSecret}
              shareLabel={t('connections.webhook.shareSecret')}
            />
            <Notice tone="warning" icon="key-outline" message={t('connections.webhook.shownOnce')} />
          </>
        ) : (
          <LabeledValue
            label={t('connections.webhook.secret')}
            value={t('connections.webhook.hidden')}
            action={
              <Button
                variant="secondary"
                label={t('connections.webhook.replace')}
                isDisabled={isOffline}
                onPress={replacePrompt.open}
              />
            }
          />
        )}
      </View>
      {replacePrompt.isOpen && (
        <ConfirmSheet
          isDestructive
          title={t('connections.webhook.replaceTitle')}
          message={t('connections.webhook.replaceMessage')}
          confirmLabel={t('connections.webhook.replace')}
          onConfirm={() => runAction(replaceSecret)}
          onClose={replacePrompt.close}
        />
      )}
    </SectionCard>
  );
}
