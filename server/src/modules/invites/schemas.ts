import {z} from 'zod';
import {emailSchema, idSchema, nameSchema, passwordSchema, recordSchema, type Unversioned} from '../../http/schemas.ts';
import {deviceNameSchema} from '../sessions/schemas.ts';
import {locationIdsSchema, roleSchema} from '../users/schemas.ts';

export const inviteSchema = recordSchema
  .extend({
    email: z.string(),
    role: roleSchema,
    locationIds: z.array(z.string()),
    status: z.enum(['pending', 'accepted', 'revoked']),
    expiresAt: z.string(),
    link: z.string(),
    isEmailed: z.boolean().describe('False when the server has no SMTP connection, so the Admin shares the link'),
  })
  .meta({id: 'Invite'});
export type Invite = Unversioned<typeof inviteSchema>;

export const createInviteSchema = z
  .object({
    id: idSchema.optional(),
    email: emailSchema,
    role: roleSchema,
    locationIds: locationIdsSchema,
  })
  .meta({id: 'CreateInviteInput'});
export type CreateInviteInput = z.infer<typeof createInviteSchema>;

export const acceptInviteSchema = z.object({
  token: z.string().max(200),
  name: nameSchema,
  password: passwordSchema,
  deviceName: deviceNameSchema,
});
export type AcceptInviteInput = z.infer<typeof acceptInviteSchema>;

export const invitePreviewSchema = z
  .object({businessName: z.string(), email: z.string(), role: roleSchema})
  .meta({id: 'InvitePreview'});
export type InvitePreview = z.infer<typeof invitePreviewSchema>;
