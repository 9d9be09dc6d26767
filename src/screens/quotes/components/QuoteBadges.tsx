import {useTranslation} from 'react-i18next';
import {getQuoteStatus} from '../../../../server/src/domain/quotes';
import {Badge} from '../../../components/Badge';
import type {Quote} from '../../../services/api.generated';
import {SyncBadge} from '../../shared/SyncBadge';
import {QuoteStatusBadge} from './QuoteStatusBadge';

export function QuoteBadges({quote, now}: {quote: Quote; now: string}) {
  const {t} = useTranslation();
  const status = getQuoteStatus(quote, now);
  return (
    <>
      <QuoteStatusBadge status={status} />
      {status === 'sent' && quote.viewedAt !== null && (
        <Badge tone="primary" icon="eye-outline" label={t('quotes.viewed')} />
      )}
      <SyncBadge recordId={quote.id} />
    </>
  );
}
