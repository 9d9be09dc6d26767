import {z} from 'zod';
import {emailSchema, passwordSchema} from '../../http/schemas.ts';
import {deviceNameSchema} from '../sessions/schemas.ts';

export const forgotPasswordSchema = z.object({email: emailSchema});

export const resetPasswordSchema = z.object({
  token: z.string().max(200),
  password: passwordSchema,
  deviceName: deviceNameSchema,
});
export type ResetPasswordInput = z.infer<typeof resetPasswordSchema>;
