import type {Task} from '../../services/api.generated';
import {defineCommand, type RecordReader} from '../../sync/command';
import type {FieldUpdate} from '../../sync/fieldUpdate';

declare module '../../sync/records' {
  interface RecordTypes {
    tasks: Task;
  }
}

export type TaskFields = Pick<Task, 'title' | 'assigneeId' | 'dueDate' | 'customerId' | 'orderId'>;

function findCustomerName(records: RecordReader, customerId: string | null): string | null {
  return (customerId && records.find('customers', customerId)?.name) ?? null;
}

function describeTask(records: RecordReader, id: string) {
  const title = records.find('tasks', id)?.title;
  return {title, context: title ? undefined : 'removed'};
}

export const createTask = defineCommand<TaskFields & Pick<Task, 'id' | 'locationId' | 'appointmentId'>>({
  type: 'task.create',
  buildRequest: (task, {occurredAt}) => ({method: 'POST', url: '/tasks', body: {...task, occurredAt}}),
  getWrittenIds: ({id}) => [id],
  apply: (view, task, {userId, occurredAt}) =>
    view.insert('tasks', {
      ...task,
      customerName: findCustomerName(view, task.customerId),
      completedAt: null,
      archived: false,
      createdBy: userId,
      createdAt: occurredAt,
    }),
  describe: ({title}, _records, t) => ({
    icon: 'checkbox-marked-circle-plus-outline',
    title: t('tasks.commands.change', {title}),
  }),
});

export const updateTask = defineCommand<FieldUpdate<TaskFields & Pick<Task, 'archived'>>>({
  type: 'task.update',
  buildRequest: ({id, fields, base}) => ({method: 'PATCH', url: `/tasks/${id}`, body: {...fields, base}}),
  getWrittenIds: ({id}) => [id],
  apply: (view, {id, fields}) =>
    view.update('tasks', id, () =>
      fields.customerId === undefined ? fields : {...fields, customerName: findCustomerName(view, fields.customerId)},
    ),
  describe: ({id}, records, t) => ({
    icon: 'pencil-outline',
    title: t('tasks.commands.change', describeTask(records, id)),
  }),
});

export const setTaskCompletion = defineCommand<{id: string; isCompleted: boolean}>({
  type: 'task.setCompletion',
  buildRequest: ({id, isCompleted}, {occurredAt}) => ({
    method: 'POST',
    url: `/tasks/${id}/${isCompleted ? 'complete' : 'reopen'}`,
    body: {occurredAt},
  }),
  getWrittenIds: ({id}) => [id],
  apply: (view, {id, isCompleted}, {occurredAt}) =>
    view.update('tasks', id, ({completedAt}) => ({completedAt: isCompleted ? (completedAt ?? occurredAt) : null})),
  describe: ({id}, records, t) => ({
    icon: 'checkbox-marked-circle-outline',
    title: t('tasks.commands.change', describeTask(records, id)),
  }),
});
