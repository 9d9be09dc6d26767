import {z} from 'zod';
import {
  actionSchema,
  baseValuesSchema,
  idSchema,
  nameSchema,
  recordSchema,
  type Unversioned,
} from '../../http/schemas.ts';

export const taskSchema = recordSchema
  .extend({
    title: z.string(),
    locationId: z.string(),
    /** `null` for a checklist item that belongs to all assignees of its job. */
    assigneeId: z.string().nullable(),
    /** A calendar date (`yyyy-MM-dd`) at the location. */
    dueDate: z.string().nullable(),
    customerId: z.string().nullable(),
    customerName: z.string().nullable(),
    orderId: z.string().nullable(),
    appointmentId: z.string().nullable(),
    completedAt: z.string().nullable(),
    archived: z.boolean(),
    createdBy: z.string(),
    createdAt: z.string(),
  })
  .meta({id: 'Task'});
export type Task = Unversioned<typeof taskSchema>;

const taskFieldsSchema = z
  .object({
    title: nameSchema,
    assigneeId: idSchema.nullable(),
    dueDate: z.iso.date().nullable(),
    customerId: idSchema.nullable(),
    orderId: idSchema.nullable(),
  })
  .partial();

export const createTaskSchema = taskFieldsSchema
  .extend({
    ...actionSchema.shape,
    id: idSchema.optional(),
    title: nameSchema,
    locationId: idSchema,
    appointmentId: idSchema.nullable().optional(),
  })
  .meta({id: 'CreateTaskInput'});
export type CreateTaskInput = z.infer<typeof createTaskSchema>;

export const updateTaskSchema = taskFieldsSchema
  .extend({archived: z.boolean().optional(), base: baseValuesSchema})
  .meta({id: 'UpdateTaskInput'});
export type UpdateTaskInput = z.infer<typeof updateTaskSchema>;
