import {useTranslation} from 'react-i18next';
import type {QuoteStatus} from '../../../../server/src/domain/quotes';
import {Badge} from '../../../components/Badge';
import type {Tone} from '../../../theme/tones';

const STATUS_TONES: Record<QuoteStatus, Tone> = {
  draft: 'neutral',
  sent: 'info',
  accepted: 'success',
  declined: 'danger',
  expired: 'warning',
  converted: 'primary',
};

export function QuoteStatusBadge({status}: {status: QuoteStatus}) {
  const {t} = useTranslation();
  return <Badge label={t(`quotes.status.${status}`)} tone={STATUS_TONES[status]} />;
}
