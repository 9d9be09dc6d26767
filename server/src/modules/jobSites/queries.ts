import type {BusinessContext} from '../../context.ts';
import type {StoredRow} from '../../database/database.ts';
import {recordChange} from '../../feed/changes.ts';
import type {JobSite} from './schemas.ts';

export function findJobSite(context: BusinessContext, id: string): JobSite | undefined {
  const row = context.database.findRow<StoredRow<JobSite, never, 'rooms'>>(
    'SELECT id, customer_id AS customerId, address, rooms FROM job_sites WHERE id = ? AND business_id = ?',
    [id, context.businessId],
  );
  return row && {...row, rooms: JSON.parse(row.rooms)};
}

export function upsertJobSite(context: BusinessContext, jobSite: JobSite): void {
  context.database.run(
    `INSERT INTO job_sites (id, business_id, customer_id, address, rooms) VALUES (@id, @businessId, @customerId, @address, @rooms)
     ON CONFLICT DO UPDATE SET rooms = excluded.rooms`,
    {...jobSite, businessId: context.businessId, rooms: JSON.stringify(jobSite.rooms)},
  );
  recordChange(context, 'jobSites', jobSite.id);
}
