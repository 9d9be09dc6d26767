import type {BusinessContext} from '../../context.ts';
import {getQuoteStatus} from '../../domain/quotes.ts';
import {isAtUserLocation, type Collection} from '../../feed/collection.ts';
import {deriveToken} from '../../security/tokens.ts';
import {getContent} from '../documents/queries.ts';
import {findQuoteHeader, listRevisions} from './queries.ts';
import {quoteSchema, quoteWithoutCostSchema, type Quote} from './schemas.ts';

export function getLinkToken({runtime}: BusinessContext, revisionId: string): string {
  return deriveToken(runtime.settings.secretKey, 'quote-link', revisionId);
}

export function getQuoteLink(context: BusinessContext, revisionId: string): string {
  return `${context.runtime.settings.publicUrl}/q/${getLinkToken(context, revisionId)}`;
}

/** Returns the quote with the content of `revisionNumber`, by default the current revision. */
export function findQuote(context: BusinessContext, id: string, revisionNumber?: number): Quote | undefined {
  const header = findQuoteHeader(context, id);
  if (!header) {
    return undefined;
  }
  const revisions = listRevisions(context, id);
  const revision = revisions.find(candidate => candidate.revision === (revisionNumber ?? header.revision));
  if (!revision) {
    return undefined;
  }
  return {
    ...header,
    ...getContent(context, revision.contentId),
    status: getQuoteStatus(header, context.now),
    customerId: revision.customerId,
    revision: revision.revision,
    revisionId: revision.id,
    revisions: revisions.map(summary => ({...summary, isSuperseded: summary.revision > header.revision})),
    link: revision.linkTokenHash && getQuoteLink(context, revision.id),
    sentAt: revision.sentAt,
    sentChannel: revision.sentChannel,
    viewedAt: revision.viewedAt,
    acceptance: revision.acceptance,
    decline: revision.decline,
  };
}

export const quoteCollection: Collection<Quote> = {
  name: 'quotes',
  schema: quoteSchema,
  views: {admin: quoteSchema, sales: quoteWithoutCostSchema},
  findRecord: (context, id) => findQuote(context, id),
  isVisible: isAtUserLocation,
  openCondition: `EXISTS (SELECT 1 FROM quotes WHERE id = record_id AND status != 'converted' AND expires_at >= @historyStart)`,
};
