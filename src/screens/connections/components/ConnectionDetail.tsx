import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {Card} from '../../../components/Card';
import {EmptyState} from '../../../components/EmptyState';
import {Notice} from '../../../components/Notice';
import {selectIsOffline} from '../../../features/records/selectors';
import {useDisclosure} from '../../../hooks/useDisclosure';
import {useAppSelector} from '../../../hooks/useStore';
import type {Integration, SavedIntegration} from '../../../services/api.generated';
import {ConnectionCard} from './ConnectionCard';
import {ConnectionFormSheet} from './ConnectionFormSheet';
import {CONNECTION_ICONS} from './ConnectionStatusBadges';
import {SyncLogCard} from './SyncLogCard';
import {WebhookCard} from './WebhookCard';

export function ConnectionDetail({integration, onChange}: {integration: Integration; onChange(): unknown}) {
  const {t} = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  const formSheet = useDisclosure();
  const [issuedSecret, setIssuedSecret] = useState<string>();
  const {kind, status} = integration;

  function handleSaved({webhookSecret}: SavedIntegration): void {
    setIssuedSecret(secret => webhookSecret ?? secret);
    onChange();
  }

  return (
    <>
      <ScrollView contentContainerClassName="grow gap-4">
        {isOffline && <Notice icon="cloud-off-outline" message={t('connections.offlineActions')} />}
        {status === 'off' ? (
          <Card className="grow">
            <EmptyState
              icon={CONNECTION_ICONS[kind]}
              title={t(`connections.kinds.${kind}.title`)}
              hint={t(`connections.kinds.${kind}.description`)}
              action={{
                label: t('connections.connect'),
                icon: 'link-variant',
                isDisabled: isOffline,
                onPress: formSheet.open,
              }}
            />
          </Card>
        ) : (
          <>
            <ConnectionCard integration={integration} onEdit={formSheet.open} onChange={onChange} />
            {kind === 'payment' && (
              <WebhookCard integration={integration} issuedSecret={issuedSecret} onSaved={handleSaved} />
            )}
            <SyncLogCard integration={integration} onChange={onChange} />
          </>
        )}
      </ScrollView>
      {formSheet.isOpen && (
        <ConnectionFormSheet integration={integration} onSaved={handleSaved} onClose={formSheet.close} />
      )}
    </>
  );
}
