import {z} from 'zod';
import {LIMITS} from '../../domain/limits.ts';
import {nameSchema, passwordSchema} from '../../http/schemas.ts';

export const updateProfileSchema = z.object({name: nameSchema});

export const changePasswordSchema = z.object({
  currentPassword: z.string().max(LIMITS.maxPasswordLength),
  newPassword: passwordSchema,
});
export type ChangePasswordInput = z.infer<typeof changePasswordSchema>;

export const signedInDeviceSchema = z
  .object({id: z.string(), deviceName: z.string(), lastUsedAt: z.string(), isCurrent: z.boolean()})
  .meta({id: 'SignedInDevice'});
export type SignedInDevice = z.infer<typeof signedInDeviceSchema>;
