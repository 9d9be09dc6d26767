import type {Collection} from '../../feed/collection.ts';
import {defineCommandRoute, defineGetRoute, defineListRoute} from '../../http/recordRoutes.ts';
import {actionSchema, newestFirstQuerySchema} from '../../http/schemas.ts';
import type {ServerModule} from '../../module.ts';
import {wasTaskAssigned} from './formerAssignees.ts';
import {findTask, listTaskPositions, type StoredTask} from './queries.ts';
import {createTaskSchema, taskSchema, updateTaskSchema} from './schemas.ts';
import {
  canReadTask,
  completeTask,
  createTask,
  publishCustomerTasks,
  publishJobTasks,
  reopenTask,
  updateTask,
} from './service.ts';

const collection: Collection<StoredTask> = {
  name: 'tasks',
  schema: taskSchema,
  views: {admin: taskSchema, sales: taskSchema, inventory: taskSchema, installer: taskSchema},
  findRecord: findTask,
  isVisible: canReadTask,
  wasVisible: wasTaskAssigned,
  openCondition: 'EXISTS (SELECT 1 FROM tasks WHERE id = record_id AND completed_at IS NULL AND archived = 0)',
};

export const tasksModule: ServerModule = {
  collections: [collection],
  changeListeners: {appointments: publishJobTasks, customers: publishCustomerTasks},
  routes: [
    defineListRoute({
      path: '/tasks',
      operationId: 'listTasks',
      summary: 'List the tasks that the caller may read, newest first',
      permission: 'account.use',
      collection,
      query: newestFirstQuerySchema,
      listPositions: (context, {query}) => listTaskPositions(context, query),
    }),
    defineGetRoute({
      path: '/tasks/:id',
      operationId: 'getTask',
      summary: 'Read a task',
      permission: 'account.use',
      collection,
    }),
    defineCommandRoute({
      method: 'post',
      path: '/tasks',
      operationId: 'createTask',
      summary: "Add a task, or an item of a job's checklist",
      status: 201,
      permission: 'schedule.manage',
      collection,
      body: createTaskSchema,
      execute: (context, {body}) => createTask(context, body),
    }),
    defineCommandRoute({
      method: 'patch',
      path: '/tasks/:id',
      operationId: 'updateTask',
      summary: 'Change or archive a task',
      permission: 'schedule.manage',
      collection,
      body: updateTaskSchema,
      execute: (context, {params, body}) => updateTask(context, params.id, body),
    }),
    defineCommandRoute({
      method: 'post',
      path: '/tasks/:id/complete',
      operationId: 'completeTask',
      summary: 'Mark a task as done',
      permission: 'account.use',
      collection,
      body: actionSchema,
      execute: (context, {params, body}) => completeTask(context, params.id, body.occurredAt),
    }),
    defineCommandRoute({
      method: 'post',
      path: '/tasks/:id/reopen',
      operationId: 'reopenTask',
      summary: 'Mark a task as not done',
      permission: 'account.use',
      collection,
      body: actionSchema,
      execute: (context, {params}) => reopenTask(context, params.id),
    }),
  ],
};
