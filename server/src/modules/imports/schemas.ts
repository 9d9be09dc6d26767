import {z} from 'zod';
import {IMPORT_ENCODINGS, IMPORT_FIELDS, IMPORT_LIMITS} from '../../domain/imports.ts';
import {decimalSchema, idSchema, nameSchema} from '../../http/schemas.ts';
import {unitSchema} from '../products/schemas.ts';

const fieldSchema = z.enum([...IMPORT_FIELDS.products, ...IMPORT_FIELDS.customers]).meta({id: 'ImportField'});

export const mappingSchema = z
  .strictObject({
    sheetName: z.string(),
    headerRowNumber: z.number().int().min(1),
    columnFields: z.array(fieldSchema.nullable()).max(IMPORT_LIMITS.columnCount).describe('By column index'),
    encoding: z.enum(IMPORT_ENCODINGS),
    decimalSeparator: z.enum(['.', ',']),
    repeatEmptyCells: z.boolean(),
    markupPercent: decimalSchema
      .min(0)
      .max(IMPORT_LIMITS.maxMarkupPercent)
      .describe('Takes the file’s price as the cost, unless the row has a cost, and marks it up'),
    defaultManufacturer: nameSchema,
    defaultCategory: nameSchema,
    locationId: idSchema.describe('Receives the opening stock. Defaults to the first location'),
  })
  .partial()
  .meta({id: 'ImportMapping'});
export type ImportMapping = z.infer<typeof mappingSchema>;

function parseJsonField(text: string, refinement: z.RefinementCtx): unknown {
  try {
    return JSON.parse(text);
  } catch {
    refinement.addIssue('Expected JSON');
    return z.NEVER;
  }
}

export const importRequestSchema = z.object({
  id: idSchema.optional().describe('Names the import in GET /imports/{id}/progress'),
  mapping: z.string().transform(parseJsonField).pipe(mappingSchema).optional().describe('An ImportMapping as JSON'),
  dryRun: z.enum(['true', 'false']).optional(),
});
export type ImportRequest = z.infer<typeof importRequestSchema>;

const rowIssueSchema = z
  .object({
    rowNumber: z.number(),
    code: z.enum([
      'missing_value',
      'not_a_number',
      'ambiguous_number',
      'out_of_range',
      'too_long',
      'unknown_value',
      'invalid_email',
      'invalid_phone',
      'scientific_notation',
      'unreadable_character',
      'formula_error',
      'duplicate',
      'extra_cells',
      'unit_mismatch',
      'box_and_roll',
      'service_with_stock',
      'unit_locked',
      'rounded',
      'stock_kept',
    ]),
    detail: z.string(),
    rowLabel: z.string().describe('The SKU or name in the row, or empty'),
    field: fieldSchema.optional(),
    column: z.string().optional(),
    value: z.string().optional(),
    firstRowNumber: z.number().optional(),
  })
  .meta({id: 'ImportRowIssue'});
export type RowIssue = z.infer<typeof rowIssueSchema>;

const previewRowSchema = z
  .object({
    rowNumber: z.number(),
    action: z.enum(['create', 'update', 'unchanged']),
    name: z.string(),
    product: z
      .object({
        sku: z.string(),
        unit: unitSchema,
        price: z.number(),
        previousPrice: z.number().nullable(),
        cost: z.number().nullable(),
        coveragePerBox: z.number().nullable(),
        openingStock: z.number().nullable(),
      })
      .optional(),
    customer: z
      .object({email: z.string().nullable(), phone: z.string().nullable(), address: z.string().nullable()})
      .optional(),
  })
  .meta({id: 'ImportPreviewRow'});
export type PreviewRow = z.infer<typeof previewRowSchema>;

const textReadingSchema = z
  .object({encoding: z.enum(IMPORT_ENCODINGS), words: z.array(z.string())})
  .meta({id: 'ImportTextReading'});
export type TextReading = z.infer<typeof textReadingSchema>;

/** `mapping` is the one that was used, with the proposed values filled in. */
export const importResultSchema = z
  .object({
    mapping: mappingSchema,
    sheetNames: z.array(z.string()).describe('Empty for a text file'),
    readings: z
      .array(textReadingSchema)
      .describe('The accented words under each possible encoding, the used one first. Empty when the file is Unicode'),
    columns: z.array(z.object({title: z.string(), samples: z.array(z.string())})),
    createdCount: z.number(),
    updatedCount: z.number(),
    unchangedCount: z.number(),
    skippedCount: z.number().describe('Repeated headers, group titles and footnotes'),
    errorCount: z.number(),
    noticeCount: z.number(),
    errors: z.array(rowIssueSchema).describe('The first 1,000 refused rows'),
    notices: z.array(rowIssueSchema).describe('The first 1,000 remarks on accepted rows'),
    rows: z.array(previewRowSchema).describe('The first 50 rows of each action'),
  })
  .meta({id: 'ImportResult'});
export type ImportResult = z.infer<typeof importResultSchema>;

export const importProgressSchema = z
  .object({processedCount: z.number(), totalCount: z.number()})
  .meta({id: 'ImportProgress'});
export type ImportProgress = z.infer<typeof importProgressSchema>;
