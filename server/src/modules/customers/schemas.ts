import {z} from 'zod';
import {
  baseValuesSchema,
  emailSchema,
  idSchema,
  nameSchema,
  recordSchema,
  textSchema,
  timeSchema,
  type Unversioned,
} from '../../http/schemas.ts';

export const customerSchema = recordSchema
  .extend({
    name: z.string(),
    phone: z.string().nullable(),
    email: z.string().nullable(),
    address: z.string().nullable(),
    notes: z.string(),
    taxExempt: z.boolean(),
    createdAt: z.string(),
  })
  .meta({id: 'Customer'});
export type Customer = Unversioned<typeof customerSchema>;

const customerFieldsSchema = z
  .object({
    name: nameSchema,
    phone: nameSchema.nullable(),
    email: emailSchema.nullable(),
    address: textSchema.nullable(),
    notes: textSchema,
    taxExempt: z.boolean(),
  })
  .partial();

export const createCustomerSchema = customerFieldsSchema
  .extend({id: idSchema.optional(), name: nameSchema, occurredAt: timeSchema.optional()})
  .meta({id: 'CreateCustomerInput'});
export type CreateCustomerInput = z.infer<typeof createCustomerSchema>;

export const updateCustomerSchema = customerFieldsSchema
  .extend({base: baseValuesSchema})
  .meta({id: 'UpdateCustomerInput'});
export type UpdateCustomerInput = z.infer<typeof updateCustomerSchema>;
