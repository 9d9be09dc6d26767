import {createBusinessContext, type Runtime} from '../context.ts';
import {finishJob, type PendingJob} from './finishJob.ts';
import type {JobHandler} from './job.ts';
import {isJobQueuePaused} from './queuePause.ts';

const POLL_INTERVAL_MS = 500;
const FIRST_RETRY_DELAY_MS = 5_000;
const MAX_RETRY_DELAY_MS = 15 * 60_000;

export interface JobRunner {
  /** Resolves when no job is due. */
  runDueJobs(): Promise<void>;
  start(): void;
  stop(): Promise<void>;
}

function findDueJob(runtime: Runtime, type: string): PendingJob | undefined {
  return runtime.database.findRow<PendingJob>(
    `SELECT id, business_id AS businessId, payload, attempt_count AS attemptCount FROM background_jobs
     WHERE status = 'pending' AND type = ? AND run_at <= ? ORDER BY run_at, id LIMIT 1`,
    [type, runtime.clock.now().toISOString()],
  );
}

function scheduleRetry(runtime: Runtime, job: PendingJob, lastError: string): void {
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 4 ** job.attemptCount, MAX_RETRY_DELAY_MS);
  runtime.database.run(
    'UPDATE background_jobs SET attempt_count = attempt_count + 1, run_at = ?, last_error = ? WHERE id = ?',
    [new Date(runtime.clock.now().getTime() + delayMs).toISOString(), lastError, job.id],
  );
}

async function runJob(runtime: Runtime, handler: JobHandler, job: PendingJob): Promise<void> {
  try {
    await handler.run(createBusinessContext(runtime, job.businessId), JSON.parse(job.payload));
  } catch (error) {
    const lastError = error instanceof Error ? error.message : String(error);
    runtime.logger.warn({jobId: job.id, type: handler.type, lastError}, 'Background job failed');
    if (job.attemptCount + 1 < handler.maxAttemptCount) {
      scheduleRetry(runtime, job, lastError);
    } else {
      finishJob(runtime, handler, job, lastError);
    }
    return;
  }
  finishJob(runtime, handler, job, null);
}

/** Runs jobs of one type in sequence and types in parallel, so that one outage does not delay other systems. */
export function createJobRunner(runtime: Runtime): JobRunner {
  const handlers = runtime.modules.flatMap(serverModule => serverModule.jobHandlers ?? []);
  const activeRunsByType = new Map<string, Promise<void>>();
  let pollTimer: NodeJS.Timeout | undefined;
  let isStopped = false;

  async function runJobsOfType(handler: JobHandler): Promise<void> {
    if (isJobQueuePaused(runtime.database)) {
      return;
    }
    for (let job = findDueJob(runtime, handler.type); job && !isStopped; job = findDueJob(runtime, handler.type)) {
      await runJob(runtime, handler, job);
    }
  }

  async function runDueJobs(): Promise<void> {
    for (const handler of handlers.filter(({type}) => !activeRunsByType.has(type))) {
      const activeRun = runJobsOfType(handler)
        .catch((error: unknown) => runtime.logger.error({err: error, type: handler.type}, 'Job runner failed'))
        .finally(() => activeRunsByType.delete(handler.type));
      activeRunsByType.set(handler.type, activeRun);
    }
    await Promise.all(activeRunsByType.values());
  }

  return {
    runDueJobs,
    start() {
      pollTimer = setInterval(runDueJobs, POLL_INTERVAL_MS);
    },
    async stop() {
      isStopped = true;
      clearInterval(pollTimer);
      await Promise.all(activeRunsByType.values());
    },
  };
}
