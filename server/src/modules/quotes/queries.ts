import type {BusinessContext, RequestContext} from '../../context.ts';
import {recordChange} from '../../feed/changes.ts';
import type {Quote} from './schemas.ts';

/** A row of `quotes`. Its `status` is the stored one, never `expired`. */
export type QuoteHeader = Pick<
  Quote,
  'id' | 'number' | 'customerId' | 'locationId' | 'salespersonId' | 'status' | 'revision' | 'createdAt' | 'expiresAt'
>;

export function findQuoteHeader(context: BusinessContext, id: string): QuoteHeader | undefined {
  return context.database.findRow(
    `SELECT id, number, customer_id AS customerId, location_id AS locationId, salesperson_id AS salespersonId,
       status, revision, created_at AS createdAt, expires_at AS expiresAt
     FROM quotes WHERE id = ? AND business_id = ?`,
    [id, context.businessId],
  );
}

export function findRevisionContentId(context: BusinessContext, quoteId: string, revision: number): number | undefined {
  return context.database.findRow<{contentId: number}>(
    'SELECT content_id AS contentId FROM quote_revisions WHERE quote_id = ? AND revision = ?',
    [quoteId, revision],
  )?.contentId;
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
    'UPDATE quotes SET status = @status, revision = @revision, expires_at = @expiresAt WHERE id = @id AND business_id = @businessId',
    {...header, businessId: context.businessId},
  );
  recordChange(context, 'quotes', header.id);
}

export function insertRevision(context: RequestContext, quoteId: string, revision: number, contentId: number): void {
  context.database.run(
    'INSERT INTO quote_revisions (quote_id, revision, content_id, author_id, created_at) VALUES (?, ?, ?, ?, ?)',
    [quoteId, revision, contentId, context.user.id, context.now],
  );
}
