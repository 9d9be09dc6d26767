import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {isOpenQuoteStatus} from '../../../../server/src/domain/quotes';
import {addDaysToTime} from '../../../../server/src/domain/time';
import {Badge} from '../../../components/Badge';
import {useFormatters} from '../../../hooks/useFormatters';
import type {Quote} from '../../../services/api.generated';
import {DocumentListRow, type DocumentRowProps} from '../../shared/DocumentListRow';
import {QuoteBadges} from './QuoteBadges';

const EXPIRY_WARNING_DAYS = 5;

export const QuoteRow = memo(function QuoteRow({quote, now, ...rowProps}: DocumentRowProps & {quote: Quote}) {
  const {t} = useTranslation();
  const {formatShortDate} = useFormatters();
  const expiresSoon =
    isOpenQuoteStatus(quote.status) &&
    now <= quote.expiresAt &&
    quote.expiresAt <= addDaysToTime(now, EXPIRY_WARNING_DAYS);
  return (
    <DocumentListRow
      {...rowProps}
      document={quote}
      badges={
        <>
          <QuoteBadges quote={quote} now={now} />
          {expiresSoon && (
            <Badge tone="warning" label={t('quotes.expiresSoon', {date: formatShortDate(quote.expiresAt)})} />
          )}
        </>
      }
    />
  );
});
