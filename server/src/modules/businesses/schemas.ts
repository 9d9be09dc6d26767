import {z} from 'zod';
import {HEX_COLOR_PATTERN} from '../../domain/color.ts';
import {SETTINGS_LIMITS} from '../../domain/settings.ts';
import {
  baseValuesSchema,
  emailSchema,
  nameSchema,
  passwordSchema,
  percentSchema,
  recordSchema,
  taxRateSchema,
  textSchema,
  type Unversioned,
} from '../../http/schemas.ts';
import {timeZoneSchema} from '../locations/schemas.ts';
import {deviceNameSchema} from '../sessions/schemas.ts';

export const businessSchema = recordSchema
  .extend({
    name: z.string(),
    currency: z.string(),
    ownerId: z.string(),
    color: z.string(),
    logoUrl: z.string().nullable(),
    terms: z.string(),
    paymentInstructions: z.string(),
    quoteExpiryDays: z.number(),
    depositPercent: z.number(),
    paymentTermsDays: z.number().describe('Days from an invoice’s date to its due date'),
    wastePresets: z.array(z.object({name: z.string(), percent: z.number()})),
    isSetupDismissed: z.boolean(),
  })
  .meta({id: 'Business'});
export type Business = Unversioned<typeof businessSchema>;

export const businessBrandingSchema = businessSchema.pick({
  id: true,
  version: true,
  name: true,
  currency: true,
  color: true,
  logoUrl: true,
});

export const currencySchema = z.string().regex(/^[A-Z]{3}$/);

export const registerBusinessSchema = z.object({
  businessName: nameSchema,
  locationName: nameSchema,
  name: nameSchema,
  email: emailSchema,
  password: passwordSchema,
  timeZone: timeZoneSchema,
  currency: currencySchema.default('USD'),
  taxRate: taxRateSchema.default(0),
  deviceName: deviceNameSchema,
});
export type RegisterBusinessInput = z.infer<typeof registerBusinessSchema>;

export const updateBusinessSchema = z
  .object({
    name: nameSchema,
    currency: currencySchema,
    color: z.string().regex(HEX_COLOR_PATTERN).describe('Stored darkened if white text on it would be unreadable'),
    terms: textSchema,
    paymentInstructions: textSchema,
    quoteExpiryDays: z.number().int().min(1).max(SETTINGS_LIMITS.maxQuoteExpiryDays),
    depositPercent: percentSchema,
    paymentTermsDays: z.number().int().min(0).max(SETTINGS_LIMITS.maxPaymentTermsDays),
    wastePresets: z
      .array(z.object({name: nameSchema, percent: percentSchema}))
      .max(SETTINGS_LIMITS.maxWastePresetCount),
    isSetupDismissed: z.boolean(),
    base: baseValuesSchema,
  })
  .partial()
  .meta({id: 'UpdateBusinessInput'});
export type UpdateBusinessInput = z.infer<typeof updateBusinessSchema>;
