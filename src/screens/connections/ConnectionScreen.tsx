import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import type {ScreenProps} from '../../navigation/screenDefinition';
import {QueryPlaceholder} from '../shared/QueryPlaceholder';
import {Screen} from '../shared/Screen';
import {ConnectionDetail} from './components/ConnectionDetail';
import {useIntegrations} from './useIntegrations';

export function ConnectionScreen({route}: ScreenProps<'Connection'>) {
  const {t} = useTranslation();
  const {integrations, error, refetch} = useIntegrations();
  const integration = integrations?.find(({kind}) => kind === route.params.kind);

  return (
    <Screen title={t('connections.title')}>
      {integration ? (
        <ConnectionDetail integration={integration} onChange={refetch} />
      ) : (
        <Card className="flex-1">
          <QueryPlaceholder error={error} offlineTitle={t('connections.offline')} onRetry={refetch} />
        </Card>
      )}
    </Screen>
  );
}
