import type {RequestContext} from '../../context.ts';
import {formatDate, formatMoney} from '../../domain/formatting.ts';
import {isQuoteLocked} from '../../domain/quotes.ts';
import {ApiError} from '../../http/apiError.ts';
import {hashToken} from '../../security/tokens.ts';
import {getBusiness} from '../businesses/queries.ts';
import {getCustomer, updateCustomer} from '../customers/service.ts';
import {getLocation} from '../locations/service.ts';
import type {MessageContent} from '../messages/schemas.ts';
import {isChannelConnected, sendCustomerMessage} from '../messages/service.ts';
import {getLinkToken, getQuoteLink} from './collection.ts';
import {saveQuoteHeader, saveRevision, type QuoteHeader, type Revision} from './queries.ts';
import type {SendQuoteInput} from './schemas.ts';
import {assertNotExpired, getAssignedQuoteHeader, getRevision} from './service.ts';

function buildMessage(context: RequestContext, quote: QuoteHeader, revision: Revision, note?: string): MessageContent {
  const business = getBusiness(context);
  const total = formatMoney(revision.total, business.currency);
  const lastDay = formatDate(quote.expiresAt, getLocation(context, quote.locationId).timeZone);
  const isCopy = isQuoteLocked(quote.status);
  const summary = isCopy
    ? `Here is your copy of quote ${quote.number} for ${total}.`
    : `Your quote ${quote.number} comes to ${total} and is valid through ${lastDay}.`;
  return {
    subject: `Quote ${quote.number} from ${business.name}`,
    paragraphs: note ? [note, summary] : [summary],
    link: {label: isCopy ? 'View your quote' : 'Review and sign', url: getQuoteLink(context, revision.id)},
  };
}

/** Makes the current revision's link work, so that the app can share it before the quote counts as sent. */
export function activateQuoteLink(context: RequestContext, id: string): string {
  const quote = getAssignedQuoteHeader(context, id);
  if (!isQuoteLocked(quote.status)) {
    assertNotExpired(quote, context.now);
  }
  const revision = getRevision(context, quote);
  saveRevision(context, {...revision, linkTokenHash: hashToken(getLinkToken(context, revision.id))});
  return id;
}

/** Sends the link to the current revision. This reopens a declined quote; an accepted one goes out as a copy. */
export function sendQuote(context: RequestContext, id: string, input: SendQuoteInput): string {
  const quote = getAssignedQuoteHeader(context, id);
  if (input.requireConnected && !isChannelConnected(context, input.channel)) {
    throw new ApiError(409, 'channel_not_connected', `channel=${input.channel} is not configured on this server`);
  }
  activateQuoteLink(context, id);
  if (!isQuoteLocked(quote.status)) {
    saveQuoteHeader(context, {...quote, status: 'sent'});
  }
  if (input.contact) {
    updateCustomer(context, quote.customerId, input.contact);
  }
  const revision = getRevision(context, quote);
  const message = buildMessage(context, quote, revision, input.message);
  const deliveryStatus = sendCustomerMessage(context, getCustomer(context, quote.customerId), input.channel, message);
  saveRevision(context, {
    ...revision,
    sentAt: context.now,
    sentChannel: deliveryStatus === 'shared' ? 'shared' : input.channel,
    decline: null,
  });
  return id;
}
