import type {RequestContext} from '../../context.ts';
import {wasEverAssigned} from '../appointments/queries.ts';
import type {StoredTask} from './queries.ts';

/** True when the task was reassigned from the caller, or its job has ever been assigned to them. */
export function wasTaskAssigned(context: RequestContext, {id, appointmentId}: StoredTask): boolean {
  const sql = 'SELECT 1 FROM task_former_assignees WHERE task_id = ? AND user_id = ?';
  return (
    context.database.findRow(sql, [id, context.user.id]) !== undefined ||
    (appointmentId !== null && wasEverAssigned(context, appointmentId, context.user.id))
  );
}
