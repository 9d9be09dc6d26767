import type {BusinessContext, RequestContext} from '../../context.ts';
import type {StoredRow} from '../../database/database.ts';
import {hasPermission} from '../../domain/permissions.ts';
import {recordChange} from '../../feed/changes.ts';
import type {ListPosition} from '../../http/recordRoutes.ts';
import {parseRowidCursor, type PageQuery} from '../../http/schemas.ts';
import type {Task} from './schemas.ts';

export type TaskFields = Omit<Task, 'customerName'>;

/** `jobAssigneeIds` decides who may read the task, and is not part of a response. */
export type StoredTask = Task & {jobAssigneeIds: string[]};

const JOB_ASSIGNEES =
  'FROM appointment_assignees WHERE appointment_id = tasks.appointment_id AND assignee_index IS NOT NULL';

export function findTask(context: BusinessContext, id: string): StoredTask | undefined {
  const row = context.database.findRow<StoredRow<StoredTask, 'archived', 'jobAssigneeIds'>>(
    `SELECT id, title, location_id AS locationId, assignee_id AS assigneeId, due_date AS dueDate, customer_id AS customerId,
       order_id AS orderId, appointment_id AS appointmentId, completed_at AS completedAt, archived,
       created_by AS createdBy, created_at AS createdAt,
       (SELECT name FROM customers WHERE id = tasks.customer_id) AS customerName,
       (SELECT json_group_array(user_id) ${JOB_ASSIGNEES}) AS jobAssigneeIds
     FROM tasks WHERE id = ? AND business_id = ?`,
    [id, context.businessId],
  );
  return row && {...row, archived: row.archived === 1, jobAssigneeIds: JSON.parse(row.jobAssigneeIds)};
}

export function listTaskPositions(context: RequestContext, query: PageQuery): ListPosition[] {
  return context.database.listRows(
    `SELECT id, rowid AS cursor FROM tasks
     WHERE business_id = @businessId AND rowid < @cursor AND archived = 0
       AND location_id IN (SELECT value FROM json_each(@locationIds))
       AND (@isManager OR assignee_id = @userId OR @userId IN (SELECT user_id ${JOB_ASSIGNEES}))
     ORDER BY rowid DESC LIMIT @limit`,
    {
      businessId: context.businessId,
      userId: context.user.id,
      isManager: Number(hasPermission(context.user.role, 'schedule.manage')),
      locationIds: JSON.stringify(context.user.locationIds),
      cursor: parseRowidCursor(query.cursor),
      limit: query.limit,
    },
  );
}

export function listJobTasks(context: BusinessContext, appointmentId: string): {id: string}[] {
  return context.database.listRows('SELECT id FROM tasks WHERE appointment_id = ?', [appointmentId]);
}

export function listCustomerTasks(context: BusinessContext, customerId: string): {id: string}[] {
  return context.database.listRows('SELECT id FROM tasks WHERE customer_id = ?', [customerId]);
}

function buildParameters(context: BusinessContext, task: TaskFields): object {
  return {...task, archived: Number(task.archived), businessId: context.businessId};
}

export function insertTask(context: BusinessContext, task: TaskFields): void {
  context.database.run(
    `INSERT INTO tasks (id, business_id, location_id, title, assignee_id, due_date, customer_id, order_id, appointment_id,
       completed_at, archived, created_by, created_at)
     VALUES (@id, @businessId, @locationId, @title, @assigneeId, @dueDate, @customerId, @orderId, @appointmentId,
       @completedAt, @archived, @createdBy, @createdAt)`,
    buildParameters(context, task),
  );
  recordChange(context, 'tasks', task.id);
}

export function saveTask(context: BusinessContext, task: TaskFields): void {
  context.database.run(
    `UPDATE tasks SET title = @title, assignee_id = @assigneeId, due_date = @dueDate, customer_id = @customerId,
       order_id = @orderId, completed_at = @completedAt, archived = @archived
     WHERE id = @id AND business_id = @businessId`,
    buildParameters(context, task),
  );
  recordChange(context, 'tasks', task.id);
}
