import type {BusinessContext, RequestContext} from '../../context.ts';
import {extendQuoteExpiry} from '../../domain/quotes.ts';
import {clampOccurredAt} from '../../domain/time.ts';
import {getBusiness} from '../businesses/queries.ts';
import {getLocation} from '../locations/service.ts';
import {saveQuoteHeader, saveRevision, type QuoteHeader, type Revision} from './queries.ts';
import type {Acceptance, AcceptQuoteInput, DeclineQuoteInput} from './schemas.ts';
import {
  assertNotExpired,
  assertNotLocked,
  assertRevisionAvailable,
  getAssignedQuoteHeader,
  getRevision,
  isRevisionSuperseded,
} from './service.ts';

/** Makes `revision` the current one, which supersedes any later one. The first signature is kept. */
export function recordAcceptance(
  context: BusinessContext,
  quote: QuoteHeader,
  revision: Revision,
  acceptance: Acceptance,
): void {
  assertRevisionAvailable(quote, revision);
  if (revision.acceptance) {
    return;
  }
  assertNotExpired(quote, acceptance.at);
  const {timeZone} = getLocation(context, quote.locationId);
  saveRevision(context, {...revision, acceptance, decline: null});
  saveQuoteHeader(context, {
    ...quote,
    status: quote.status === 'converted' ? 'converted' : 'accepted',
    revision: revision.revision,
    customerId: revision.customerId,
    expiresAt: extendQuoteExpiry(quote.expiresAt, acceptance.at, getBusiness(context).quoteExpiryDays, timeZone),
  });
}

export function recordDecline(context: BusinessContext, quote: QuoteHeader, reason: string, at: string): void {
  assertNotLocked(quote);
  saveRevision(context, {...getRevision(context, quote), decline: {reason, at}});
  saveQuoteHeader(context, {...quote, status: 'declined'});
}

export function acceptQuote(context: RequestContext, id: string, input: AcceptQuoteInput): string {
  const quote = getAssignedQuoteHeader(context, id);
  const revision = getRevision(context, quote, input);
  const at = clampOccurredAt(input.occurredAt, context.now);
  const acceptance: Acceptance = {signature: input.signature, method: 'onSite', at};
  if (input.allowSuperseded && isRevisionSuperseded(quote, revision)) {
    saveRevision(context, {...revision, acceptance: revision.acceptance ?? acceptance});
  } else {
    recordAcceptance(context, quote, revision, acceptance);
  }
  return id;
}

export function declineQuote(context: RequestContext, id: string, input: DeclineQuoteInput): string {
  recordDecline(
    context,
    getAssignedQuoteHeader(context, id),
    input.reason,
    clampOccurredAt(input.occurredAt, context.now),
  );
  return id;
}
