import {z} from 'zod';
import {LIMITS} from '../../domain/limits.ts';
import {emailSchema, nameSchema} from '../../http/schemas.ts';
import {userSchema} from '../users/schemas.ts';

export const deviceNameSchema = nameSchema.optional();

export const loginSchema = z.object({
  email: emailSchema,
  password: z.string().max(LIMITS.maxPasswordLength),
  deviceName: deviceNameSchema,
});
export type LoginInput = z.infer<typeof loginSchema>;

export const refreshTokenSchema = z.object({refreshToken: z.string().max(200)});

export const sessionTokensSchema = z
  .object({accessToken: z.string(), refreshToken: z.string(), user: userSchema.omit({version: true})})
  .meta({id: 'SessionTokens'});
export type SessionTokens = z.infer<typeof sessionTokensSchema>;
