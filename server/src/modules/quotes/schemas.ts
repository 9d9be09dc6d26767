import {z} from 'zod';
import {QUOTE_STATUSES} from '../../domain/quotes.ts';
import {
  actionSchema,
  emailSchema,
  idSchema,
  nameSchema,
  textSchema,
  timeSchema,
  type Unversioned,
} from '../../http/schemas.ts';
import {
  contentInputSchema,
  lineSchema,
  lineWithoutCostSchema,
  salesDocumentInputSchema,
  salesDocumentSchema,
} from '../documents/schemas.ts';
import {messageChannelSchema} from '../messages/schemas.ts';
import {signatureSchema} from '../signatures/schemas.ts';

const revisionSummarySchema = z
  .object({
    id: z.string(),
    revision: z.number(),
    total: z.number(),
    authorId: z.string(),
    createdAt: z.string(),
    /** The customer accepted or ordered an earlier revision. */
    isSuperseded: z.boolean(),
  })
  .meta({id: 'QuoteRevision'});

const acceptanceSchema = z
  .object({signature: signatureSchema, method: z.enum(['onSite', 'link']), at: z.string()})
  .meta({id: 'QuoteAcceptance'});
export type Acceptance = z.infer<typeof acceptanceSchema>;

export const quoteWithoutCostSchema = salesDocumentSchema.extend({
  status: z.enum(QUOTE_STATUSES),
  revision: z.number(),
  revisionId: z.string(),
  revisions: z.array(revisionSummarySchema),
  expiresAt: z.string(),
  /** The customer's page, once this revision was sent or its link was activated. */
  link: z.string().nullable(),
  sentAt: z.string().nullable(),
  /** `shared` when the requested channel is not connected, so the app has to share `link`. */
  sentChannel: z.enum(['email', 'sms', 'shared']).nullable(),
  viewedAt: z.string().nullable(),
  acceptance: acceptanceSchema.nullable(),
  decline: z.object({reason: z.string(), at: z.string()}).nullable(),
  lines: z.array(lineWithoutCostSchema),
});

export const quoteSchema = quoteWithoutCostSchema.extend({lines: z.array(lineSchema)}).meta({id: 'Quote'});
export type Quote = Unversioned<typeof quoteSchema>;

export const quoteAtRevisionSchema = quoteWithoutCostSchema.omit({version: true}).meta({id: 'QuoteAtRevision'});

export const createQuoteSchema = salesDocumentInputSchema
  .extend({expiresAt: timeSchema.optional()})
  .meta({id: 'CreateQuoteInput'});
export type CreateQuoteInput = z.infer<typeof createQuoteSchema>;

export const reviseQuoteSchema = contentInputSchema
  .extend({revisionId: idSchema.optional(), customerId: idSchema.optional(), occurredAt: timeSchema.optional()})
  .meta({id: 'ReviseQuoteInput'});
export type ReviseQuoteInput = z.infer<typeof reviseQuoteSchema>;

/** Names the revision that the user saw, by id or by number. The default is the current one. */
const revisionActionSchema = actionSchema.extend({
  revisionId: idSchema.optional(),
  revision: z.int().min(1).optional(),
});
export type RevisionAction = z.infer<typeof revisionActionSchema>;

export const convertQuoteSchema = revisionActionSchema.meta({id: 'ConvertQuoteInput'});

export const acceptQuoteSchema = revisionActionSchema
  .extend({
    signature: signatureSchema,
    allowSuperseded: z
      .boolean()
      .optional()
      .describe('Stores the signature although another revision was accepted or ordered'),
  })
  .meta({id: 'AcceptQuoteInput'});
export type AcceptQuoteInput = z.infer<typeof acceptQuoteSchema>;

export const declineQuoteSchema = actionSchema.extend({reason: textSchema.min(1)}).meta({id: 'DeclineQuoteInput'});
export type DeclineQuoteInput = z.infer<typeof declineQuoteSchema>;

export const sendQuoteSchema = z
  .object({
    channel: messageChannelSchema,
    message: textSchema.optional(),
    requireConnected: z
      .boolean()
      .optional()
      .describe('Answers 409 channel_not_connected instead of marking the quote as shared'),
    /** Saved on the customer before sending. */
    contact: z.object({email: emailSchema.optional(), phone: nameSchema.optional()}).optional(),
  })
  .meta({id: 'SendQuoteInput'});
export type SendQuoteInput = z.infer<typeof sendQuoteSchema>;

export const duplicateQuoteSchema = z.object({id: idSchema.optional()});
