import type {BusinessContext} from '../../context.ts';
import {ConnectionError} from '../../gateways/connectionError.ts';
import type {JobHandler} from '../../jobs/job.ts';
import {pingConnection} from './connections.ts';
import {pullCounterSales} from './counterSales.ts';
import {enqueueChangedRecords, sendNextBatch} from './outboundSync.ts';
import {updateLastError, updateLastSync} from './queries.ts';
import type {SyncKind} from './schemas.ts';
import {findSyncState, replaceScheduledJob, updateSyncState} from './syncQueries.ts';

const SYNC_INTERVAL_MS = 60_000;
const FIRST_RETRY_DELAY_MS = 5_000;
const MAX_RETRY_DELAY_MS = 15 * 60_000;
const MAX_RETRY_AFTER_MS = 60 * 60_000;
const JOB_TYPES: Record<SyncKind, string> = {pos: 'syncPos', accounting: 'syncAccounting'};

export function scheduleSync(context: BusinessContext, kind: SyncKind, delayMs = 0): void {
  const runAt = new Date(context.runtime.clock.now().getTime() + delayMs).toISOString();
  replaceScheduledJob(context, JOB_TYPES[kind], runAt);
}

function getRetryDelayMs(error: ConnectionError, previousFailureCount: number): number {
  const backoffMs = Math.min(FIRST_RETRY_DELAY_MS * 4 ** previousFailureCount, MAX_RETRY_DELAY_MS);
  return Math.max(backoffMs, Math.min(error.retryAfterMs ?? 0, MAX_RETRY_AFTER_MS));
}

/** Exchanges at most one batch each way, so that a large catalog does not delay other businesses. */
async function exchangeBatch(context: BusinessContext, kind: SyncKind): Promise<{hasMore: boolean}> {
  // Sales come first, so that the stock sent afterwards includes them.
  if (kind === 'pos' && (await pullCounterSales(context))) {
    return {hasMore: true};
  }
  await enqueueChangedRecords(context, kind);
  const hasSentBatch = await sendNextBatch(context, kind);
  if (kind === 'accounting' && !hasSentBatch) {
    // Without a call, an idle connection's status would say nothing about the outside system.
    await pingConnection(context, kind);
  }
  return {hasMore: hasSentBatch};
}

async function runSync(context: BusinessContext, kind: SyncKind): Promise<void> {
  const state = findSyncState(context, kind);
  if (!state) {
    return;
  }
  // Scheduled first, so that neither a crash nor an unexpected error ends the recurring job.
  scheduleSync(context, kind, SYNC_INTERVAL_MS);
  try {
    const {hasMore} = await exchangeBatch(context, kind);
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

export const SYNC_JOBS: JobHandler[] = [
  {type: JOB_TYPES.pos, maxAttemptCount: Infinity, run: context => runSync(context, 'pos')},
  {type: JOB_TYPES.accounting, maxAttemptCount: Infinity, run: context => runSync(context, 'accounting')},
];
