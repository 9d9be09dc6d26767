import {z} from 'zod';
import {ROLES} from '../../domain/permissions.ts';
import {recordSchema, type Unversioned} from '../../http/schemas.ts';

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
