import {z} from 'zod';
import {
  baseValuesSchema,
  emailSchema,
  idSchema,
  nameSchema,
  recordSchema,
  type Unversioned,
} from '../../http/schemas.ts';

const MAX_MANUFACTURER_COUNT = 200;

export const vendorWithoutContactSchema = recordSchema.extend({
  name: z.string(),
  /** The manufacturers whose products are ordered from this vendor. */
  manufacturers: z.array(z.string()),
});

export const vendorSchema = vendorWithoutContactSchema
  .extend({email: z.string().nullable().optional(), phone: z.string().nullable().optional()})
  .meta({id: 'Vendor'});
export type Vendor = Required<Unversioned<typeof vendorSchema>>;

const vendorFieldsSchema = z
  .object({
    name: nameSchema,
    email: emailSchema.nullable(),
    phone: nameSchema.nullable(),
    manufacturers: z.array(nameSchema).max(MAX_MANUFACTURER_COUNT),
  })
  .partial();

export const createVendorSchema = vendorFieldsSchema
  .extend({id: idSchema.optional(), name: nameSchema})
  .meta({id: 'CreateVendorInput'});
export type CreateVendorInput = z.infer<typeof createVendorSchema>;

export const updateVendorSchema = vendorFieldsSchema.extend({base: baseValuesSchema}).meta({id: 'UpdateVendorInput'});
export type UpdateVendorInput = z.infer<typeof updateVendorSchema>;
