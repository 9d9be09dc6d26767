import {isOpenAppointmentStatus} from '../../../server/src/domain/appointments';
import {getDayRange} from '../../../server/src/domain/wallClock';
import type {Appointment} from '../../services/api.generated';

export const JOB_GROUP_NAMES = ['unfinished', 'today', 'upcoming', 'finished'] as const;
export type JobGroupName = (typeof JOB_GROUP_NAMES)[number];

const MAX_FINISHED_COUNT = 5;

/** Groups jobs, given earliest first. A job that ended before `today` and is still open is `unfinished`. */
export function groupJobs<Job extends Pick<Appointment, 'start' | 'end' | 'status'>>(
  jobs: readonly Job[],
  today: string,
  timeZone: string,
): Record<JobGroupName, Job[]> {
  const day = getDayRange(today, timeZone);
  const pastJobs = jobs.filter(job => job.end <= day.start);
  return {
    unfinished: pastJobs.filter(job => isOpenAppointmentStatus(job.status)),
    today: jobs.filter(job => job.end > day.start && job.start < day.end),
    upcoming: jobs.filter(job => job.start >= day.end),
    finished: pastJobs
      .filter(job => job.status === 'done')
      .slice(-MAX_FINISHED_COUNT)
      .reverse(),
  };
}
