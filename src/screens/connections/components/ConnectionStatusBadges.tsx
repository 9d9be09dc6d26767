import {useTranslation} from 'react-i18next';
import {Badge} from '../../../components/Badge';
import type {Integration} from '../../../services/api.generated';

export const CONNECTION_ICONS = {
  payment: 'credit-card-outline',
  pos: 'cash-register',
  accounting: 'calculator-variant-outline',
} as const;

const STATUS_TONES = {off: 'neutral', connected: 'success', error: 'danger'} as const;

export function ConnectionStatusBadges({integration: {status, failedCount}}: {integration: Integration}) {
  const {t} = useTranslation();
  return (
    <>
      <Badge tone={STATUS_TONES[status]} label={t(`connections.statuses.${status}`)} />
      {status !== 'off' && failedCount > 0 && (
        <Badge tone="warning" label={t('connections.failedCount', {count: failedCount})} />
      )}
    </>
  );
}
