import {createBusinessContext, type BusinessContext, type Runtime} from '../../context.ts';
import type {QuoteDocumentSource} from '../../domain/documents/quoteDocument.ts';
import {getThumbnailUrl} from '../../domain/protocol.ts';
import {getQuoteStatus} from '../../domain/quotes.ts';
import type {Signature} from '../../domain/signature.ts';
import {hashToken} from '../../security/tokens.ts';
import {runTransaction} from '../../transaction.ts';
import {getBusiness} from '../businesses/queries.ts';
import {getCustomer} from '../customers/service.ts';
import {getContent} from '../documents/queries.ts';
import {getLocation} from '../locations/service.ts';
import {findProduct} from '../products/queries.ts';
import {recordAcceptance, recordDecline} from '../quotes/decisions.ts';
import {findLinkTarget, saveRevision, type QuoteHeader, type Revision} from '../quotes/queries.ts';
import {getQuoteHeader, getRevision} from '../quotes/service.ts';
import {findUser} from '../users/queries.ts';

export type LinkState = 'open' | 'replaced' | 'expired' | 'accepted' | 'declined' | 'converted';

/** What a token gives access to: one revision of one quote. */
export interface QuoteLink {
  context: BusinessContext;
  path: string;
  quote: QuoteHeader;
  revision: Revision;
  state: LinkState;
}

function getLinkState(quote: QuoteHeader, revision: Revision, now: string): LinkState {
  if (revision.revision !== quote.revision) {
    return 'replaced';
  }
  const status = getQuoteStatus(quote, now);
  return status === 'draft' || status === 'sent' ? 'open' : status;
}

export function findQuoteLink(runtime: Runtime, token: string): QuoteLink | undefined {
  const target = findLinkTarget(runtime.database, hashToken(token));
  if (!target) {
    return undefined;
  }
  const context = createBusinessContext(runtime, target.businessId);
  const quote = getQuoteHeader(context, target.quoteId);
  const revision = getRevision(context, quote, target);
  return {context, path: `/q/${token}`, quote, revision, state: getLinkState(quote, revision, context.now)};
}

export function getDocumentSource({context, quote, revision}: QuoteLink): QuoteDocumentSource {
  const content = getContent(context, revision.contentId);
  const thumbnailEntries = content.lines.map(({productId}) => {
    const imageUrl = productId && findProduct(context, productId)?.imageUrls[0];
    return [productId, imageUrl && getThumbnailUrl(imageUrl)];
  });
  return {
    quote: {...quote, ...content, revision: revision.revision, acceptance: revision.acceptance},
    business: getBusiness(context),
    location: getLocation(context, quote.locationId),
    customer: getCustomer(context, revision.customerId),
    salespersonName: findUser(context, quote.salespersonId)?.name,
    thumbnailUrls: Object.fromEntries(thumbnailEntries),
  };
}

export function markLinkViewed({context, revision}: QuoteLink): void {
  if (revision.viewedAt === null) {
    runTransaction(context, () => saveRevision(context, {...revision, viewedAt: context.now}));
  }
}

export function acceptByLink({context, quote, revision}: QuoteLink, signature: Signature): void {
  runTransaction(context, () =>
    recordAcceptance(context, quote, revision, {signature, method: 'link', at: context.now}),
  );
}

export function declineByLink({context, quote}: QuoteLink, reason: string): void {
  runTransaction(context, () => recordDecline(context, quote, reason, context.now));
}
