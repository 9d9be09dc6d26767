import {z} from 'zod';
import {ROLES} from '../../domain/permissions.ts';
import {idSchema, recordSchema, type Unversioned} from '../../http/schemas.ts';

export const roleSchema = z.enum(ROLES).meta({id: 'Role'});

export const userSchema = recordSchema
  .extend({
    businessId: z.string(),
    email: z.string(),
    name: z.string(),
    role: roleSchema,
    locationIds: z.array(z.string()),
    isActive: z.boolean(),
  })
  .meta({id: 'User'});
export type User = Unversioned<typeof userSchema>;

export const locationIdsSchema = z.array(idSchema).min(1).max(200);

export const updateUserSchema = z
  .object({role: roleSchema, locationIds: locationIdsSchema, isActive: z.boolean()})
  .partial()
  .meta({id: 'UpdateUserInput'});
export type UpdateUserInput = z.infer<typeof updateUserSchema>;
