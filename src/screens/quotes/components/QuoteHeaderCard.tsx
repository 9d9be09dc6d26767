import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Notice} from '../../../components/Notice';
import {Text} from '../../../components/Text';
import {formatDocumentNumber} from '../../../features/documents/documentNumber';
import {useRecord} from '../../../features/records/hooks';
import {useFormatters} from '../../../hooks/useFormatters';
import type {Quote} from '../../../services/api.generated';
import {joinDetails} from '../../../utils/formatters';
import {QuoteBadges} from './QuoteBadges';

export function QuoteHeaderCard({quote, now}: {quote: Quote; now: string}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatDate} = useFormatters();
  const customer = useRecord('customers', quote.customerId);
  const validity =
    quote.status === 'converted'
      ? t('quotes.preparedOn', {date: formatDate(quote.createdAt)})
      : t(now > quote.expiresAt ? 'quotes.expiredOn' : 'quotes.validThrough', {date: formatDate(quote.expiresAt)});

  return (
    <Card className="gap-1 p-4">
      <View className="flex-row flex-wrap items-center gap-1.5">
        <Text variant="label" className="grow">
          {joinDetails(
            formatDocumentNumber(quote, t),
            quote.revision > 1 && t('quotes.revisionNumber', {revision: quote.revision}),
          )}
        </Text>
        <QuoteBadges quote={quote} now={now} />
      </View>
      <View className="flex-row items-center gap-3">
        <View className="flex-1 gap-0.5">
          <Text role="heading" variant="title" numberOfLines={2}>
            {customer?.name}
          </Text>
          <Text color="secondary">{joinDetails(validity, quote.jobSiteAddress)}</Text>
        </View>
        <IconButton
          icon="account-outline"
          label={t('quotes.openCustomer')}
          onPress={() => navigation.navigate('Customer', {customerId: quote.customerId})}
        />
      </View>
      {quote.decline && (
        <View className="mt-2">
          <Notice
            tone="warning"
            icon="message-text-outline"
            message={t('quotes.decline.notice', {reason: quote.decline.reason})}
          />
        </View>
      )}
    </Card>
  );
}
