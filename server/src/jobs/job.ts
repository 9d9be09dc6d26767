import type {BusinessContext} from '../context.ts';

export interface JobHandler<Payload = unknown> {
  type: string;
  /** `Infinity` retries until the job succeeds. */
  maxAttemptCount: number;
  /** Calls the outside system, with a timeout. A job may run twice when the server stops before it is marked finished. */
  run(context: BusinessContext, payload: Payload): Promise<void>;
  /** Runs in the transaction that marks the job as succeeded or finally failed. */
  onFinished?(context: BusinessContext, payload: Payload, status: 'succeeded' | 'failed'): void;
}

/** Stores a job in the current transaction. It runs after the commit. */
export function enqueueJob<Payload>(context: BusinessContext, handler: JobHandler<Payload>, payload: Payload): void {
  context.database.run(
    `INSERT INTO background_jobs (business_id, type, payload, status, run_at) VALUES (?, ?, ?, 'pending', ?)`,
    [context.businessId, handler.type, JSON.stringify(payload), context.now],
  );
}
