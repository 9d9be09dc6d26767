import {z} from 'zod';
import {CONNECTION_ERROR_CODES} from '../../gateways/connectionError.ts';
import {pageQuerySchema} from '../../http/schemas.ts';

export const INTEGRATION_KINDS = ['payment', 'pos', 'accounting'] as const;
export const integrationKindSchema = z.enum(INTEGRATION_KINDS).meta({id: 'IntegrationKind'});
export type IntegrationKind = z.infer<typeof integrationKindSchema>;

export type SyncKind = Exclude<IntegrationKind, 'payment'>;

const errorCodeSchema = z.enum(CONNECTION_ERROR_CODES);

export const integrationSchema = z
  .object({
    kind: integrationKindSchema,
    status: z.enum(['off', 'connected', 'error']),
    url: z.string().nullable(),
    webhookUrl: z.string().nullable(),
    lastSyncAt: z.string().nullable(),
    lastError: z.string().nullable(),
    lastErrorCode: errorCodeSchema.nullable(),
    pendingCount: z.number(),
    failedCount: z.number(),
    syncedCount: z.number(),
  })
  .meta({id: 'Integration'});
export type Integration = z.infer<typeof integrationSchema>;

export const savedIntegrationSchema = integrationSchema
  .extend({webhookSecret: z.string().optional()})
  .meta({id: 'SavedIntegration'});
export type SavedIntegration = z.infer<typeof savedIntegrationSchema>;

function hasNoCredentials(url: string): boolean {
  return !URL.canParse(url) || new URL(url).username + new URL(url).password === '';
}

export const saveIntegrationSchema = z
  .object({
    url: z
      .url({protocol: /^https?$/})
      .max(2000)
      .refine(hasNoCredentials, 'Expected a URL without a username or password')
      .nullish(),
    apiKey: z
      .string()
      .trim()
      .regex(/^[!-~]{1,2000}$/, 'Expected 1 to 2000 printable ASCII characters')
      .optional()
      .describe('POS and accounting. Omit it to keep the stored key while the origin of `url` is unchanged.'),
    keepSecret: z.boolean().optional().describe('Payment. Keeps the current webhook secret instead of issuing one.'),
  })
  .meta({id: 'SaveIntegrationInput'});
export type SaveIntegrationInput = z.infer<typeof saveIntegrationSchema>;

const syncStatusSchema = z.enum(['pending', 'synced', 'failed']);

const SYNC_RESOURCES = ['products', 'stock', 'sales', 'customers', 'invoices', 'credits', 'payments'] as const;
export type SyncResource = (typeof SYNC_RESOURCES)[number];

const GATEWAY_RESOURCES = ['checkouts', 'events'] as const;
export type GatewayResource = (typeof GATEWAY_RESOURCES)[number];

export const syncLogEntrySchema = z
  .object({
    id: z.number(),
    resource: z.enum([...SYNC_RESOURCES, ...GATEWAY_RESOURCES]),
    label: z.string(),
    status: syncStatusSchema,
    error: z.string().nullable(),
    errorCode: errorCodeSchema.nullable(),
    updatedAt: z.string(),
  })
  .meta({id: 'SyncLogEntry'});
export type SyncLogEntry = z.infer<typeof syncLogEntrySchema>;

export const syncLogQuerySchema = pageQuerySchema
  .pick({limit: true})
  .extend({status: syncStatusSchema.default('synced')});
export type SyncLogQuery = z.infer<typeof syncLogQuerySchema>;

export const retrySchema = z.object({entryId: z.number().int().optional().describe('Defaults to every failed entry.')});
