import {z} from 'zod';
import {hasAtMostDecimals} from '../domain/decimal.ts';
import {LIMITS} from '../domain/limits.ts';

function createDecimalSchema(decimalCount: number): z.ZodNumber {
  return z
    .number()
    .refine(value => hasAtMostDecimals(value, decimalCount), `Expected at most ${decimalCount} decimals`);
}

export const decimalSchema = createDecimalSchema(LIMITS.decimalCount);
export const idSchema = z.uuid().toLowerCase();
export const nameSchema = z.string().trim().min(1).max(LIMITS.nameLength);
export const textSchema = z.string().trim().max(LIMITS.textLength);
export const emailSchema = z.string().trim().toLowerCase().max(LIMITS.nameLength).check(z.email());
export const passwordSchema = z.string().min(LIMITS.minPasswordLength).max(LIMITS.maxPasswordLength);
export const priceSchema = decimalSchema.min(0).max(LIMITS.maxPrice);
export const moneySchema = createDecimalSchema(2).min(0).max(LIMITS.maxDocumentTotal);
export const qtySchema = decimalSchema.positive().max(LIMITS.maxQty);
export const percentSchema = decimalSchema.min(0).max(100);
export const taxRateSchema = createDecimalSchema(LIMITS.taxRateDecimalCount).min(0).max(LIMITS.maxTaxRate);

/** Normalized to UTC with milliseconds, so that times compare as strings. */
export const timeSchema = z.iso
  .datetime({offset: true})
  .overwrite(time => (Number.isNaN(Date.parse(time)) ? time : new Date(time).toISOString()));

/** The values that the editor saw, by field. */
export const baseValuesSchema = z.record(z.string(), z.unknown()).optional();

/** The body of an action whose only field is the time at which the user performed it. */
export const actionSchema = z.object({occurredAt: timeSchema.optional()});

/** The fields of every record in a response. */
export const recordSchema = z.object({id: z.string(), version: z.number()});

export const pageQuerySchema = z.object({
  limit: z.coerce.number().int().min(1).max(LIMITS.pageSize).default(50),
  cursor: z.string().max(1000).optional(),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

/** The query of a list ordered by descending rowid, which is newest first. */
export const newestFirstQuerySchema = pageQuerySchema.extend({
  cursor: z
    .string()
    .regex(/^\d{1,15}$/)
    .optional(),
});

export function parseRowidCursor(cursor: string | undefined): number {
  return cursor === undefined ? Number.MAX_SAFE_INTEGER : Number(cursor);
}

/** A record as the queries return it, before the change feed adds its version. */
export type Unversioned<Schema extends z.ZodType> = Omit<z.infer<Schema>, 'version'>;
