import {memo} from 'react';
import {ScrollView, View} from 'react-native';
import {AfterFirstFrame} from '../../../components/AfterFirstFrame';
import {getQuoteState} from '../../../features/quotes/quoteState';
import {useRecord} from '../../../features/records/hooks';
import {useNow} from '../../../hooks/useNow';
import {useGetQuoteQuery} from '../../../services/api.generated';
import {UncachedDocument} from '../../shared/UncachedDocument';
import {QuoteActions} from './QuoteActions';
import {QuoteHeaderCard} from './QuoteHeaderCard';
import {QuoteHistoryCard} from './QuoteHistoryCard';
import {QuoteItemsCard} from './QuoteItemsCard';
import type {QuoteSheetName} from './QuoteSheet';
import {QuoteSignatureCard} from './QuoteSignatureCard';

interface QuoteDetailProps {
  quoteId: string;
  onOpenQuote(quoteId: string): void;
  onOpenSheet(name: QuoteSheetName): void;
}

export const QuoteDetail = memo(function QuoteDetail({quoteId, onOpenQuote, onOpenSheet}: QuoteDetailProps) {
  const quote = useRecord('quotes', quoteId);
  const query = useGetQuoteQuery({id: quoteId}, {skip: quote !== undefined});
  const now = useNow();
  if (!quote) {
    return <UncachedDocument kind="quotes" query={query} />;
  }
  const state = getQuoteState(quote, now);
  const canDecline = state.isNegotiable && state.status !== 'declined';
  return (
    <View className="flex-1 gap-3">
      <ScrollView contentContainerClassName="gap-3">
        <QuoteHeaderCard quote={quote} now={now} />
        <QuoteItemsCard quote={quote} canEdit={state.isNegotiable} />
        <AfterFirstFrame>
          {quote.acceptance && <QuoteSignatureCard acceptance={quote.acceptance} />}
          <QuoteHistoryCard quote={quote} onDecline={canDecline ? () => onOpenSheet('decline') : undefined} />
        </AfterFirstFrame>
      </ScrollView>
      <QuoteActions quote={quote} state={state} onOpenQuote={onOpenQuote} onOpenSheet={onOpenSheet} />
    </View>
  );
});
