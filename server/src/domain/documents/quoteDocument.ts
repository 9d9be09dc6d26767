import type {DocumentContent} from '../documentContent.ts';
import {formatDate, formatTime} from '../formatting.ts';
import {getShortReference} from '../reference.ts';
import type {Signature} from '../signature.ts';
import type {Branding} from './branding.ts';
import type {PrintedDocument, SignatureBlock} from './layout.ts';
import {buildCustomerParties, buildSalesTable, type CustomerContact, type ThumbnailUrls} from './salesContent.ts';

interface PrintableQuote extends DocumentContent {
  id: string;
  /** Empty until the server assigns it. */
  number: string;
  revision: number;
  createdAt: string;
  expiresAt: string;
  acceptance: {signature: Signature; method: 'onSite' | 'link'; at: string} | null;
}

export interface QuoteDocumentSource {
  quote: PrintableQuote;
  business: Branding & {currency: string; terms: string};
  location: {name: string; address: string; timeZone: string};
  customer: CustomerContact;
  salespersonName: string | undefined;
  thumbnailUrls: ThumbnailUrls;
}

function buildSignatureBlock({acceptance}: PrintableQuote, timeZone: string): SignatureBlock {
  if (!acceptance) {
    return {signature: null, caption: 'Customer signature and date'};
  }
  const {signature, method, at} = acceptance;
  const signedAt = `${formatDate(at, timeZone)} at ${formatTime(at, timeZone)}`;
  return {signature, caption: `Signed ${method === 'link' ? 'online' : 'on site'} on ${signedAt}`};
}

/** The one template behind the quote's PDF and the customer's page. */
export function buildQuoteDocument(source: QuoteDocumentSource): PrintedDocument {
  const {quote, business, location, customer, salespersonName, thumbnailUrls} = source;
  const reference = getShortReference(quote.id);
  const facts = [
    {label: 'Date', value: formatDate(quote.createdAt, location.timeZone)},
    {label: 'Valid through', value: formatDate(quote.expiresAt, location.timeZone)},
    {label: 'Revision', value: quote.revision > 1 ? String(quote.revision) : ''},
    {label: 'Reference', value: quote.number ? reference : ''},
    {label: 'Prepared by', value: salespersonName ?? ''},
  ];
  return {
    branding: business,
    issuerDetails: [location.name, location.address],
    title: 'Quote',
    number: quote.number || `Ref ${reference}`,
    parties: buildCustomerParties('Prepared for', customer, quote.jobSiteAddress),
    facts: facts.filter(fact => fact.value),
    ...buildSalesTable(quote, business.currency, thumbnailUrls),
    notes: [
      {title: 'Notes', text: quote.notes},
      {title: 'Terms', text: business.terms},
    ],
    signatureBlock: buildSignatureBlock(quote, location.timeZone),
  };
}
