import {subDays} from 'date-fns/subDays';
import {v7 as createId} from 'uuid';
import type {BusinessContext} from '../../context.ts';
import {ConnectionError} from '../../gateways/connectionError.ts';
import {ApiError} from '../../http/apiError.ts';
import {callConnection, pingConnection} from '../integrations/connections.ts';
import {createSyncJob} from '../integrations/jobs.ts';
import {finishSyncRecord, listPendingRecords, type PendingRecord} from '../integrations/syncQueries.ts';
import {processEvent} from './events.ts';
import {findLastLookupTime, isEventApplied, listCheckoutRequestIds, updateLastLookupTime} from './queries.ts';
import {lookupResponseSchema} from './schemas.ts';
import {createCheckout, getPaymentLinkById} from './service.ts';

/** A bank transfer settles days after its checkout. */
const LOOKUP_WINDOW_DAYS = 14;
const LOOKUP_BATCH_SIZE = 100;
/** Each retried checkout is one call, so a run takes only a few. */
const RETRY_BATCH_SIZE = 10;

/** A refused event is in the log, and must not stop the others. */
function processEventOrSkip(context: BusinessContext, eventId: string, event: unknown): void {
  try {
    processEvent(context, eventId, event);
  } catch (error) {
    if (!(error instanceof ApiError)) {
      throw error;
    }
  }
}

/** The window ends at the last successful lookup, so an outage of any length skips no checkout. */
async function recoverLostEvents(context: BusinessContext): Promise<void> {
  const startTime = subDays(findLastLookupTime(context) ?? 0, LOOKUP_WINDOW_DAYS).toISOString();
  const requestIds = listCheckoutRequestIds(context, startTime);
  if (requestIds.length === 0) {
    await pingConnection(context, 'payment');
  }
  for (let startIndex = 0; startIndex < requestIds.length; startIndex += LOOKUP_BATCH_SIZE) {
    const {events} = await callConnection(context, 'payment', {
      body: {type: 'payment.lookup', paymentRequestIds: requestIds.slice(startIndex, startIndex + LOOKUP_BATCH_SIZE)},
      idempotencyKey: createId(),
      responseSchema: lookupResponseSchema,
    });
    for (const event of events.filter(({id}) => !isEventApplied(context, id))) {
      processEventOrSkip(context, event.id, event);
    }
  }
  updateLastLookupTime(context);
}

/** `createCheckout` logs a failure. A link that can no longer be paid needs no checkout. */
async function retryCheckout(context: BusinessContext, record: PendingRecord): Promise<void> {
  const link = getPaymentLinkById(context, record.recordId);
  if (!link.isPayable) {
    finishSyncRecord(context, record.id, null);
    return;
  }
  try {
    await createCheckout(link);
  } catch (error) {
    if (!(error instanceof ConnectionError)) {
      throw error;
    }
  }
}

export const gatewaySyncJob = createSyncJob('payment', async context => {
  await recoverLostEvents(context);
  const events = listPendingRecords(context, 'events', RETRY_BATCH_SIZE);
  for (const {recordId, payload} of events) {
    processEventOrSkip(context, recordId, JSON.parse(payload));
  }
  const checkouts = listPendingRecords(context, 'checkouts', RETRY_BATCH_SIZE);
  for (const record of checkouts) {
    await retryCheckout(context, record);
  }
  return {hasMore: Math.max(events.length, checkouts.length) === RETRY_BATCH_SIZE};
});
