import type {BusinessContext} from '../../context.ts';
import type {Database} from '../../database/database.ts';
import {recordChange} from '../../feed/changes.ts';
import type {Quote} from './schemas.ts';

/** A row of `quotes`. Its `status` is the stored one, never `expired`. */
export type QuoteHeader = Pick<
  Quote,
  'id' | 'number' | 'customerId' | 'locationId' | 'salespersonId' | 'status' | 'revision' | 'createdAt' | 'expiresAt'
>;

interface NewRevision {
  id: string;
  quoteId: string;
  revision: number;
  customerId: string;
  contentId: number;
  authorId: string;
  createdAt: string;
}

export interface Revision
  extends NewRevision, Pick<Quote, 'sentAt' | 'sentChannel' | 'viewedAt' | 'acceptance' | 'decline'> {
  total: number;
  linkTokenHash: string | null;
}

type RevisionRow = Omit<Revision, 'acceptance' | 'decline'> & {acceptance: string | null; decline: string | null};

export function findQuoteHeader(context: BusinessContext, id: string): QuoteHeader | undefined {
  return context.database.findRow(
    `SELECT id, number, customer_id AS customerId, location_id AS locationId, salesperson_id AS salespersonId,
       status, revision, created_at AS createdAt, expires_at AS expiresAt
     FROM quotes WHERE id = ? AND business_id = ?`,
    [id, context.businessId],
  );
}

export function insertQuoteHeader(context: BusinessContext, header: QuoteHeader): void {
  context.database.run(
    `INSERT INTO quotes (id, business_id, location_id, customer_id, salesperson_id, number, status, revision, created_at, expires_at)
     VALUES (@id, @businessId, @locationId, @customerId, @salespersonId, @number, @status, @revision, @createdAt, @expiresAt)`,
    {...header, businessId: context.businessId},
  );
  recordChange(context, 'quotes', header.id);
}

export function saveQuoteHeader(context: BusinessContext, header: QuoteHeader): void {
  context.database.run(
    `UPDATE quotes SET status = @status, revision = @revision, customer_id = @customerId, expires_at = @expiresAt
     WHERE id = @id AND business_id = @businessId`,
    {...header, businessId: context.businessId},
  );
  recordChange(context, 'quotes', header.id);
}

export function listRevisions(context: BusinessContext, quoteId: string): Revision[] {
  const rows = context.database.listRows<RevisionRow>(
    `SELECT quote_revisions.id, quote_id AS quoteId, revision, customer_id AS customerId, content_id AS contentId,
       author_id AS authorId, created_at AS createdAt, link_token_hash AS linkTokenHash, sent_at AS sentAt,
       sent_channel AS sentChannel, viewed_at AS viewedAt, acceptance, decline, total / 1e4 AS total
     FROM quote_revisions JOIN document_contents ON document_contents.id = content_id
     WHERE quote_id = ? ORDER BY revision`,
    [quoteId],
  );
  return rows.map(row => ({
    ...row,
    acceptance: row.acceptance && JSON.parse(row.acceptance),
    decline: row.decline && JSON.parse(row.decline),
  }));
}

export function insertRevision(context: BusinessContext, revision: NewRevision): void {
  context.database.run(
    `INSERT INTO quote_revisions (quote_id, revision, id, customer_id, content_id, author_id, created_at)
     VALUES (@quoteId, @revision, @id, @customerId, @contentId, @authorId, @createdAt)`,
    revision,
  );
}

/** Saves what happened to a revision. Its content never changes. */
export function saveRevision(context: BusinessContext, revision: Revision): void {
  context.database.run(
    `UPDATE quote_revisions SET link_token_hash = @linkTokenHash, sent_at = @sentAt, sent_channel = @sentChannel,
       viewed_at = @viewedAt, acceptance = @acceptance, decline = @decline
     WHERE id = @id`,
    {
      ...revision,
      acceptance: revision.acceptance && JSON.stringify(revision.acceptance),
      decline: revision.decline && JSON.stringify(revision.decline),
    },
  );
  recordChange(context, 'quotes', revision.quoteId);
}

/** Not scoped to a business: the token alone authorizes the customer's page. */
export function findLinkTarget(
  database: Database,
  tokenHash: string,
): {businessId: string; quoteId: string; revision: number} | undefined {
  return database.findRow(
    `SELECT business_id AS businessId, quote_id AS quoteId, quote_revisions.revision
     FROM quote_revisions JOIN quotes ON quotes.id = quote_id WHERE link_token_hash = ?`,
    [tokenHash],
  );
}
