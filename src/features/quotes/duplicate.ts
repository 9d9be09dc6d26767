import {v4 as createId} from 'uuid';
import {extractDraftLine, extractTerms} from '../../../server/src/domain/documentContent';
import {buildDuplicateContent, listPriceChanges, type PriceChange} from '../../../server/src/domain/quotes';
import type {Quote} from '../../services/api.generated';
import type {RecordReader} from '../../sync/command';
import type {NewDocument} from '../documents/newDocument';

export interface QuoteDuplicate {
  /** The payload of `createQuote`. */
  document: NewDocument;
  total: number;
  priceChanges: PriceChange[];
}

/** A copy of the quote at the prices that this device has. */
export function prepareDuplicate(quote: Quote, records: RecordReader): QuoteDuplicate {
  const content = buildDuplicateContent(quote, productId => records.find('products', productId), createId);
  const {customerId, locationId} = quote;
  return {
    document: {
      ...extractTerms(content),
      lines: content.lines.map(extractDraftLine),
      id: createId(),
      customerId,
      locationId,
    },
    total: content.total,
    priceChanges: listPriceChanges(quote.lines, content.lines),
  };
}
