import {useTranslation} from 'react-i18next';
import {isOpenQuoteStatus} from '../../../../server/src/domain/quotes';
import {addDaysToTime} from '../../../../server/src/domain/time';
import {Badge} from '../../../components/Badge';
import {ListRow} from '../../../components/ListRow';
import {Text} from '../../../components/Text';
import {formatDocumentNumber} from '../../../features/documents/documentNumber';
import {useRecord} from '../../../features/records/hooks';
import {useFormatters} from '../../../hooks/useFormatters';
import type {Quote} from '../../../services/api.generated';
import {joinDetails} from '../../../utils/formatters';
import {QuoteBadges} from './QuoteBadges';

const EXPIRY_WARNING_DAYS = 5;

interface QuoteRowProps {
  quote: Quote;
  now: string;
  isFirst: boolean;
  isSelected: boolean;
  onPress(): void;
}

export function QuoteRow({quote, now, ...rowProps}: QuoteRowProps) {
  const {t} = useTranslation();
  const {formatDay, formatMoney, formatShortDate} = useFormatters();
  const customer = useRecord('customers', quote.customerId);
  const expiresSoon =
    isOpenQuoteStatus(quote.status) &&
    now <= quote.expiresAt &&
    quote.expiresAt <= addDaysToTime(now, EXPIRY_WARNING_DAYS);
  return (
    <ListRow
      {...rowProps}
      title={customer?.name ?? ''}
      subtitle={joinDetails(formatDocumentNumber(quote, t), formatDay(quote.createdAt))}
      trailing={
        <Text variant="strong" isTabular>
          {formatMoney(quote.total)}
        </Text>
      }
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
}
