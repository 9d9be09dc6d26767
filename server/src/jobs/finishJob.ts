import {createBusinessContext, type Runtime} from '../context.ts';
import {runTransaction} from '../transaction.ts';
import type {JobHandler} from './job.ts';

export interface PendingJob {
  id: number;
  businessId: string;
  payload: string;
  attemptCount: number;
}

/** Marks `job` as succeeded when `lastError` is null, and as failed otherwise. */
export function finishJob(runtime: Runtime, handler: JobHandler, job: PendingJob, lastError: string | null): void {
  const context = createBusinessContext(runtime, job.businessId);
  const status = lastError === null ? 'succeeded' : 'failed';
  runTransaction(context, () => {
    // The payload is erased because it may hold a link token.
    context.database.run(
      `UPDATE background_jobs
       SET status = ?, attempt_count = attempt_count + 1, last_error = ?, finished_at = ?, payload = 'null' WHERE id = ?`,
      [status, lastError, context.now, job.id],
    );
    handler.onFinished?.(context, JSON.parse(job.payload), status);
  });
}
