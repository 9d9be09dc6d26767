import {z} from 'zod';
import {REPORT_NAMES, SALES_ENTRY_KINDS} from '../../domain/reports.ts';
import {idSchema, newestFirstQuerySchema} from '../../http/schemas.ts';

export const dateSchema = z.iso.date().regex(/^20/, 'Expected a year from 2000 to 2099');

export const periodQuerySchema = z.object({
  from: dateSchema.optional().describe("The first day, in each location's time zone. Defaults to the first record."),
  to: dateSchema.optional().describe('The last day. Defaults to the latest record.'),
  locationId: idSchema.optional().describe("Defaults to all of the user's locations."),
});
export type PeriodQuery = z.infer<typeof periodQuerySchema>;

const groupKeySchema = z.string().max(500).optional().describe('The key of one group. Defaults to all groups.');

/** The date, the amount and the key of a page's last record. */
export const RECORD_CURSOR_PATTERN = /^([\d-]*)_(-?\d+(?:\.\d+)?)_(.+)$/s;

export const recordsQuerySchema = periodQuerySchema.extend({
  limit: newestFirstQuerySchema.shape.limit,
  cursor: z.string().max(500).regex(RECORD_CURSOR_PATTERN).optional(),
  group: groupKeySchema,
});
export type RecordsQuery = z.infer<typeof recordsQuerySchema>;

export const reportExportQuerySchema = periodQuerySchema.extend({
  rows: z.enum(['groups', 'records']).default('groups'),
  group: groupKeySchema,
});

const figuresSchema = z.object({
  amount: z.number().describe('Sales, margin, won value, balance, payments, tax or stock at cost.'),
  baseAmount: z.number().describe('Sales before tax, quoted value, order value or stock at retail; 0 for payments.'),
  recordCount: z.number(),
  rate: z.number().nullable().describe('The margin or the win rate as a fraction; otherwise null.'),
});
export type Figures = z.infer<typeof figuresSchema>;

const groupSchema = figuresSchema.extend({key: z.string(), label: z.string()}).meta({id: 'ReportGroup'});
export type ReportGroup = z.infer<typeof groupSchema>;

export const reportSchema = z
  .object({
    name: z.enum(REPORT_NAMES),
    total: figuresSchema.meta({id: 'ReportFigures'}),
    groups: z.array(groupSchema),
  })
  .meta({id: 'Report'});
export type Report = z.infer<typeof reportSchema>;

export const reportRecordSchema = z
  .object({
    key: z.string(),
    type: z.enum([...SALES_ENTRY_KINDS, 'payment', 'quote', 'product']),
    id: z.string().nullable().describe('The order, quote or product to open; null for a counter sale.'),
    number: z.string().describe('A document number or a SKU.'),
    name: z.string().describe('A customer or a product.'),
    locationName: z.string(),
    date: z.string().nullable(),
    dueDate: z.string().nullable().describe('Set in the receivables report.'),
    outcome: z.enum(['won', 'open', 'lost']).nullable(),
    amount: z.number(),
    baseAmount: z.number(),
  })
  .meta({id: 'ReportRecord'});
export type ReportRecord = z.infer<typeof reportRecordSchema>;

export const periodClosingSchema = z
  .object({closedThrough: z.string().nullable().describe('The last date of the closed period.')})
  .meta({id: 'PeriodClosing'});

export const closePeriodSchema = z.object({closedThrough: dateSchema}).meta({id: 'ClosePeriodInput'});
