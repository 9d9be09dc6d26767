import {z} from 'zod';

const environmentSchema = z
  .object({
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65535).default(4000),
    DATA_DIRECTORY: z.string().default('data'),
    PUBLIC_URL: z.url({protocol: /^https?$/}).optional(),
    SECRET_KEY: z.string().min(32),
    REGISTRATION_MODE: z.enum(['first-business', 'open']).default('first-business'),
    SMTP_URL: z.url({protocol: /^smtps?$/}).optional(),
    MAIL_FROM: z.email().optional(),
    TRUST_PROXY: z.union([z.coerce.number().int().min(0), z.string()]).optional(),
    ALLOWED_PRIVATE_HOSTS: z.string().default(''),
    SMS_GATEWAY_URL: z.url({protocol: /^https?$/}).optional(),
    SMS_GATEWAY_AUTHORIZATION: z.string().optional(),
    SMS_GATEWAY_ENCODING: z.enum(['form', 'json']).default('json'),
    SMS_GATEWAY_TO_FIELD: z.string().default('to'),
    SMS_GATEWAY_TEXT_FIELD: z.string().default('text'),
    SMS_GATEWAY_EXTRA_FIELDS: z.string().default(''),
  })
  .refine(environment => !environment.SMTP_URL || environment.MAIL_FROM, {
    path: ['MAIL_FROM'],
    message: 'Required when SMTP_URL is set',
  });

export type Config = z.infer<typeof environmentSchema>;

export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const result = environmentSchema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value)),
  );
  if (!result.success) {
    throw new Error(`Invalid environment variables:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}
