import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {IconBox} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {Text} from '../../components/Text';
import {useLayout} from '../../hooks/useLayout';
import type {IntegrationKind} from '../../services/api.generated';
import {QueryPlaceholder} from '../shared/QueryPlaceholder';
import {Screen} from '../shared/Screen';
import {SplitView} from '../shared/SplitView';
import {ConnectionDetail} from './components/ConnectionDetail';
import {CONNECTION_ICONS, ConnectionStatusBadges} from './components/ConnectionStatusBadges';
import {useIntegrations} from './useIntegrations';

export function ConnectionsScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {hasTwoPanes} = useLayout();
  const {integrations, error, refetch} = useIntegrations();
  const [selectedKind, setSelectedKind] = useState<IntegrationKind>('payment');
  const selectedIntegration = integrations?.find(({kind}) => kind === selectedKind);

  function openConnection(kind: IntegrationKind): void {
    setSelectedKind(kind);
    if (!hasTwoPanes) {
      navigation.navigate('Connection', {kind});
    }
  }

  const list = (
    <>
      <Card>
        {integrations?.map((integration, index) => (
          <ListRow
            key={integration.kind}
            isFirst={index === 0}
            isSelected={hasTwoPanes && integration === selectedIntegration}
            hasChevron={!hasTwoPanes}
            title={t(`connections.kinds.${integration.kind}.title`)}
            subtitle={t(`connections.kinds.${integration.kind}.summary`)}
            leading={<IconBox name={CONNECTION_ICONS[integration.kind]} />}
            badges={<ConnectionStatusBadges integration={integration} />}
            onPress={() => openConnection(integration.kind)}
          />
        ))}
      </Card>
      <Text variant="caption" className="px-4">
        {t('connections.optional')}
      </Text>
    </>
  );

  return (
    <Screen title={t('connections.title')}>
      {selectedIntegration ? (
        <SplitView
          list={list}
          detail={<ConnectionDetail key={selectedKind} integration={selectedIntegration} onChange={refetch} />}
        />
      ) : (
        <Card className="flex-1">
          <QueryPlaceholder error={error} offlineTitle={t('connections.offline')} onRetry={refetch} />
        </Card>
      )}
    </Screen>
  );
}
