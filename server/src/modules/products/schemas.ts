import {z} from 'zod';
import {
  baseValuesSchema,
  idSchema,
  nameSchema,
  pageQuerySchema,
  priceSchema,
  qtySchema,
  recordSchema,
  type Unversioned,
} from '../../http/schemas.ts';

export const unitSchema = z.enum(['sqft', 'unit']);
export const productKindSchema = z.enum(['goods', 'service']);

export const productWithoutCostSchema = recordSchema.extend({
  sku: z.string(),
  name: z.string(),
  manufacturer: z.string(),
  collection: z.string().nullable(),
  category: z.string(),
  kind: productKindSchema,
  unit: unitSchema,
  price: z.number(),
  coveragePerBox: z.number().nullable(),
  rollWidth: z.number().nullable(),
  taxable: z.boolean(),
  barcode: z.string().nullable(),
  specs: z.record(z.string(), z.string()),
  imageUrls: z.array(z.string()),
  archived: z.boolean(),
  externalId: z.string().nullable(),
});

export const productSchema = productWithoutCostSchema
  .extend({cost: z.number().nullable().optional()})
  .meta({id: 'Product'});
export type Product = Required<Unversioned<typeof productSchema>>;

const requiredFieldsSchema = z.object({
  sku: nameSchema,
  name: nameSchema,
  manufacturer: nameSchema,
  category: nameSchema,
  unit: unitSchema,
  price: priceSchema,
});

const optionalFieldsSchema = z
  .object({
    collection: nameSchema.nullable(),
    kind: productKindSchema,
    cost: priceSchema.nullable(),
    coveragePerBox: qtySchema.nullable(),
    rollWidth: qtySchema.nullable(),
    taxable: z.boolean(),
    barcode: nameSchema.nullable(),
    specs: z.record(nameSchema, nameSchema),
    archived: z.boolean(),
    externalId: nameSchema.nullable(),
  })
  .partial();

export const createProductSchema = requiredFieldsSchema
  .extend({...optionalFieldsSchema.shape, id: idSchema.optional()})
  .meta({id: 'CreateProductInput'});
export type CreateProductInput = z.infer<typeof createProductSchema>;

export const updateProductSchema = requiredFieldsSchema
  .partial()
  .extend({...optionalFieldsSchema.shape, base: baseValuesSchema})
  .meta({id: 'UpdateProductInput'});
export type UpdateProductInput = z.infer<typeof updateProductSchema>;

export const productQuerySchema = pageQuerySchema.extend({
  search: z.string().max(200).default(''),
  archived: z.enum(['true', 'false']).default('false'),
});
export type ProductQuery = z.infer<typeof productQuerySchema>;
