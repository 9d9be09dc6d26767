import path from 'node:path';
import {z} from 'zod';

function splitList(text: string): string[] {
  return text
    .split(',')
    .map(item => item.trim())
    .filter(Boolean);
}

const proxyAddressSchema = z.union([
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);

// `true` is refused: it would let any client choose its own address with X-Forwarded-For.
const trustProxySchema = z.union([
  z.coerce.number().int().min(0),
  z
    .string()
    .refine(
      text => splitList(text).every(item => proxyAddressSchema.safeParse(item).success),
      'Expected a proxy count, or a list of addresses, subnets or "loopback"',
    ),
]);

const environmentSchema = z
  .object({
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65535).default(4000),
    DATA_DIRECTORY: z.string().default('data'),
    BACKUP_DIRECTORY: z.string().optional(),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error']).default('info'),
    PUBLIC_URL: z.url({protocol: /^https?$/}).optional(),
    SECRET_KEY: z.string().min(32),
    REGISTRATION_MODE: z.enum(['first-business', 'open']).default('first-business'),
    SMTP_URL: z.url({protocol: /^smtps?$/}).optional(),
    MAIL_FROM: z.email().optional(),
    TRUST_PROXY: trustProxySchema.optional(),
    ALLOWED_PRIVATE_HOSTS: z.string().default('').transform(splitList),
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
  })
  .transform(environment => ({
    ...environment,
    BACKUP_DIRECTORY: environment.BACKUP_DIRECTORY ?? path.join(environment.DATA_DIRECTORY, 'backups'),
    PUBLIC_URL: (environment.PUBLIC_URL ?? `http://${environment.HOST}:${environment.PORT}`).replace(/\/$/, ''),
  }));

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
