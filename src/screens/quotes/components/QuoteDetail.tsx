import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {Card} from '../../../components/Card';
import {EmptyState} from '../../../components/EmptyState';
import {RowSkeletons} from '../../../components/Skeleton';
import {getQuoteState} from '../../../features/quotes/quoteState';
import {useRecord} from '../../../features/records/hooks';
import {useNow} from '../../../hooks/useNow';
import {describeError} from '../../../locales/describeError';
import {useGetQuoteQuery} from '../../../services/api.generated';
import {QuoteActions} from './QuoteActions';
import {QuoteHeaderCard} from './QuoteHeaderCard';
import {QuoteHistoryCard} from './QuoteHistoryCard';
import {QuoteItemsCard} from './QuoteItemsCard';
import type {QuoteSheetName} from './QuoteSheet';
import {QuoteSignatureCard} from './QuoteSignatureCard';

/** Fetches a quote that the device does not hold. The response enters the cache, which replaces this view. */
function UncachedQuote({quoteId}: {quoteId: string}) {
  const {t} = useTranslation();
  const {error, isFetching, refetch} = useGetQuoteQuery({id: quoteId});
  return (
    <Card className="flex-1">
      {error ? (
        <EmptyState
          icon="file-alert-outline"
          tone="warning"
          title={t('quotes.missing.title')}
          hint={describeError(error, t)}
          action={{label: t('common.retry'), onPress: refetch, isBusy: isFetching}}
        />
      ) : (
        <RowSkeletons />
      )}
    </Card>
  );
}

interface QuoteDetailProps {
  quoteId: string;
  onOpenQuote(quoteId: string): void;
  onOpenSheet(name: QuoteSheetName): void;
}

export function QuoteDetail({quoteId, onOpenQuote, onOpenSheet}: QuoteDetailProps) {
  const quote = useRecord('quotes', quoteId);
  const now = useNow();
  if (!quote) {
    return <UncachedQuote quoteId={quoteId} />;
  }
  const state = getQuoteState(quote, now);
  const canDecline = state.isNegotiable && state.status !== 'declined';
  return (
    <View className="flex-1 gap-3">
      <ScrollView contentContainerClassName="gap-3">
        <QuoteHeaderCard quote={quote} now={now} />
        <QuoteItemsCard quote={quote} canEdit={state.isNegotiable} />
        {quote.acceptance && <QuoteSignatureCard acceptance={quote.acceptance} />}
        <QuoteHistoryCard quote={quote} onDecline={canDecline ? () => onOpenSheet('decline') : undefined} />
      </ScrollView>
      <QuoteActions quote={quote} state={state} onOpenQuote={onOpenQuote} onOpenSheet={onOpenSheet} />
    </View>
  );
}
