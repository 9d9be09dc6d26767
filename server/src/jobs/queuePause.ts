import type {Runtime} from '../context.ts';
import type {Database} from '../database/database.ts';
import {finishJob, type PendingJob} from './finishJob.ts';
import type {JobHandler} from './job.ts';

export interface PendingJobCount {
  type: string;
  jobCount: number;
}

export function isJobQueuePaused(database: Database): boolean {
  return database.findRow('SELECT 1 FROM job_queue_pause') !== undefined;
}

export function pauseJobQueue(database: Database): PendingJobCount[] {
  database.run('DELETE FROM job_queue_pause');
  database.run('INSERT INTO job_queue_pause SELECT coalesce(max(id), 0) FROM background_jobs');
  return database.listRows(
    `SELECT type, count(*) AS jobCount FROM background_jobs WHERE status = 'pending' GROUP BY type`,
  );
}

function getJobHandler(runtime: Runtime, type: string): JobHandler {
  const handlers = runtime.modules.flatMap(serverModule => serverModule.jobHandlers ?? []);
  const handler = handlers.find(candidate => candidate.type === type);
  if (!handler) {
    throw new Error(`type=${type} is not one of ${handlers.map(candidate => candidate.type).join(', ')}`);
  }
  return handler;
}

/** Fails the restored jobs of `discardedTypes`, then lets the queue run. Returns the number of discarded jobs. */
export function resumeJobQueue(runtime: Runtime, discardedTypes: readonly string[]): number {
  let discardedCount = 0;
  for (const handler of discardedTypes.map(type => getJobHandler(runtime, type))) {
    const jobs = runtime.database.listRows<PendingJob>(
      `SELECT id, business_id AS businessId, payload, attempt_count AS attemptCount FROM background_jobs
       WHERE status = 'pending' AND type = ? AND id <= (SELECT last_restored_job_id FROM job_queue_pause)`,
      [handler.type],
    );
    jobs.forEach(job => finishJob(runtime, handler, job, 'Discarded after a restore'));
    discardedCount += jobs.length;
  }
  runtime.database.run('DELETE FROM job_queue_pause');
  return discardedCount;
}
