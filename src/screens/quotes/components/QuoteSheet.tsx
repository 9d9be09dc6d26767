import {useRecord} from '../../../features/records/hooks';
import {DeclineQuoteSheet} from './DeclineQuoteSheet';
import {QuotePdfSheet} from './QuotePdfSheet';
import {SendQuoteSheet} from './SendQuoteSheet';
import {SignQuoteSheet} from './SignQuoteSheet';

export type QuoteSheetName = 'send' | 'pdf' | 'sign' | 'decline';

/** Screens mount this outside the detail pane, which unmounts when a tablet is rotated to portrait. */
export function QuoteSheet({name, quoteId, onClose}: {name: QuoteSheetName; quoteId: string; onClose(): void}) {
  const quote = useRecord('quotes', quoteId);
  const customer = useRecord('customers', quote?.customerId);
  if (!quote || !customer) {
    return null;
  }
  switch (name) {
    case 'send':
      return <SendQuoteSheet quote={quote} customer={customer} onClose={onClose} />;
    case 'pdf':
      return <QuotePdfSheet quote={quote} onClose={onClose} />;
    case 'sign':
      return <SignQuoteSheet quote={quote} signerName={customer.name} onClose={onClose} />;
    case 'decline':
      return <DeclineQuoteSheet quoteId={quoteId} onClose={onClose} />;
  }
}
