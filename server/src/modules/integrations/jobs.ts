import type {BusinessContext} from '../../context.ts';
import {ConnectionError} from '../../gateways/connectionError.ts';
import type {JobHandler} from '../../jobs/job.ts';
import {findIntegrationRow, updateLastError, updateLastSync} from './queries.ts';
import type {IntegrationKind} from './schemas.ts';
import {findSyncState, replaceScheduledJob, updateSyncState} from './syncQueries.ts';

/** The gateway reports results by webhook, so its sync is only a fallback. */
export const SYNC_INTERVALS_MS = {payment: 5 * 60_000, pos: 60_000, accounting: 60_000};
const FIRST_RETRY_DELAY_MS = 5_000;
const MAX_RETRY_DELAY_MS = 15 * 60_000;
const MAX_RETRY_AFTER_MS = 60 * 60_000;
const JOB_TYPES: Record<IntegrationKind, string> = {
  payment: 'syncPayment',
  pos: 'syncPos',
  accounting: 'syncAccounting',
};

/** Does a bounded amount of work, so that one business does not delay the others. */
type Exchange = (context: BusinessContext) => Promise<{hasMore: boolean}>;

export function scheduleSync(context: BusinessContext, kind: IntegrationKind, delayMs = 0): void {
  const runAt = new Date(context.runtime.clock.now().getTime() + delayMs).toISOString();
  replaceScheduledJob(context, JOB_TYPES[kind], runAt);
}

function getRetryDelayMs(error: ConnectionError, previousFailureCount: number): number {
  const backoffMs = Math.min(FIRST_RETRY_DELAY_MS * 4 ** previousFailureCount, MAX_RETRY_DELAY_MS);
  return Math.max(backoffMs, Math.min(error.retryAfterMs ?? 0, MAX_RETRY_AFTER_MS));
}

async function runSync(context: BusinessContext, kind: IntegrationKind, exchange: Exchange): Promise<void> {
  const state = findSyncState(context, kind);
  if (!state || !findIntegrationRow(context, kind)?.url) {
    return;
  }
  // Scheduled first, so that neither a crash nor an unexpected error ends the recurring job.
  scheduleSync(context, kind, SYNC_INTERVALS_MS[kind]);
  try {
    const {hasMore} = await exchange(context);
    updateLastSync(context, kind);
    updateSyncState(context, kind, {consecutiveFailureCount: 0});
    if (hasMore) {
      scheduleSync(context, kind);
    }
  } catch (error) {
    if (!(error instanceof ConnectionError)) {
      throw error;
    }
    updateLastError(context, kind, error);
    updateSyncState(context, kind, {consecutiveFailureCount: state.consecutiveFailureCount + 1});
    scheduleSync(context, kind, getRetryDelayMs(error, state.consecutiveFailureCount));
  }
}

/** A recurring job that records the connection's status, and backs off while `exchange` throws a `ConnectionError`. */
export function createSyncJob(kind: IntegrationKind, exchange: Exchange): JobHandler {
  return {type: JOB_TYPES[kind], maxAttemptCount: Infinity, run: context => runSync(context, kind, exchange)};
}
