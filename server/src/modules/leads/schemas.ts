import {z} from 'zod';
import {LEAD_STAGES} from '../../domain/leads.ts';
import {
  actionSchema,
  baseValuesSchema,
  idSchema,
  moneySchema,
  nameSchema,
  newestFirstQuerySchema,
  recordSchema,
  textSchema,
  type Unversioned,
} from '../../http/schemas.ts';

const leadStageSchema = z.enum(LEAD_STAGES).meta({id: 'LeadStage'});

export const leadSchema = recordSchema
  .extend({
    customerId: z.string(),
    locationId: z.string(),
    salespersonId: z.string(),
    stage: leadStageSchema,
    source: z.string(),
    /** An estimate, until the total of the linked quote or order replaces it. */
    value: z.number(),
    notes: z.string(),
    lostReason: z.string().nullable(),
    quoteId: z.string().nullable(),
    orderId: z.string().nullable(),
    /** The first product of the linked quote or order. */
    productId: z.string().nullable(),
    stageChangedAt: z.string(),
    createdAt: z.string(),
    updatedAt: z.string(),
  })
  .meta({id: 'Lead'});
export type Lead = Unversioned<typeof leadSchema>;

const leadFieldsSchema = z.object({source: nameSchema, value: moneySchema, notes: textSchema}).partial();

export const createLeadSchema = leadFieldsSchema
  .extend({
    ...actionSchema.shape,
    id: idSchema.optional(),
    customerId: idSchema,
    locationId: idSchema,
    source: nameSchema,
  })
  .meta({id: 'CreateLeadInput'});
export type CreateLeadInput = z.infer<typeof createLeadSchema>;

export const updateLeadSchema = leadFieldsSchema.extend({base: baseValuesSchema}).meta({id: 'UpdateLeadInput'});
export type UpdateLeadInput = z.infer<typeof updateLeadSchema>;

export const moveLeadSchema = actionSchema
  .extend({stage: leadStageSchema, lostReason: nameSchema.optional()})
  .meta({id: 'MoveLeadInput'});
export type MoveLeadInput = z.infer<typeof moveLeadSchema>;

export const leadQuerySchema = newestFirstQuerySchema.extend({locationId: idSchema.optional()});
export type LeadQuery = z.infer<typeof leadQuerySchema>;
