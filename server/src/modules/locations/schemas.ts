import {z} from 'zod';
import {isValidTimeZone} from '../../domain/time.ts';
import {
  baseValuesSchema,
  idSchema,
  nameSchema,
  recordSchema,
  taxRateSchema,
  textSchema,
  type Unversioned,
} from '../../http/schemas.ts';

export const timeZoneSchema = nameSchema.refine(isValidTimeZone, 'Expected an IANA time zone');

export const locationSchema = recordSchema
  .extend({
    businessId: z.string(),
    name: z.string(),
    address: z.string(),
    taxRate: z.number(),
    timeZone: z.string(),
    createdAt: z.string(),
  })
  .meta({id: 'Location'});
export type Location = Unversioned<typeof locationSchema>;

export const createLocationSchema = z
  .object({
    id: idSchema.optional(),
    name: nameSchema,
    address: textSchema.default(''),
    taxRate: taxRateSchema,
    timeZone: timeZoneSchema,
  })
  .meta({id: 'CreateLocationInput'});
export type CreateLocationInput = z.infer<typeof createLocationSchema>;

export const updateLocationSchema = z
  .object({
    name: nameSchema,
    address: textSchema,
    taxRate: taxRateSchema,
    timeZone: timeZoneSchema,
    base: baseValuesSchema,
  })
  .partial()
  .meta({id: 'UpdateLocationInput'});
export type UpdateLocationInput = z.infer<typeof updateLocationSchema>;
