import type {BusinessContext} from '../../context.ts';
import {recordChange} from '../../feed/changes.ts';
import {refreshStockInTransit} from '../stock/queries.ts';

const TABLES_BY_COLLECTION = {transfers: 'transfers', purchaseOrders: 'purchase_orders'};
type SupplyCollectionName = keyof typeof TABLES_BY_COLLECTION;

/** The fields that a new transfer and a new purchase order share. */
export interface SupplyDraft {
  id: string;
  orderId: string | null;
  expectedAt: string | null;
  notes: string;
  createdAt: string;
  createdBy: string;
}

/** The columns of `supplyDocumentSchema`, for a query on `transfers` or `purchase_orders`. */
export const SUPPLY_DOCUMENT_COLUMNS = `id, number, status, order_id AS orderId,
  (SELECT number FROM orders WHERE orders.id = order_id) AS orderNumber,
  EXISTS (SELECT 1 FROM orders WHERE orders.id = order_id AND fulfillment = 'cancelled') AS isOrderCancelled,
  expected_at AS expectedAt, notes, created_at AS createdAt, created_by AS createdBy, sent_at AS sentAt, sent_by AS sentBy`;

/** The shared columns of an `INSERT`, and their values from a `SupplyDraft`, `businessId` and `number`. */
export const SUPPLY_DRAFT_COLUMNS =
  'id, business_id, number, order_id, status, expected_at, notes, created_at, created_by';
export const SUPPLY_DRAFT_VALUES = `@id, @businessId, @number, @orderId, 'draft', @expectedAt, @notes, @createdAt, @createdBy`;

/** The shared assignments of an `UPDATE`. */
export const SUPPLY_DOCUMENT_ASSIGNMENTS =
  'status = @status, expected_at = @expectedAt, notes = @notes, sent_at = @sentAt, sent_by = @sentBy';

/** Records the change of a saved document. After it was sent, also refreshes the stock in transit at `locationIds`. */
export function publishSupplyDocument(
  context: BusinessContext,
  collectionName: SupplyCollectionName,
  document: {id: string; sentAt: string | null; lines: {productId: string}[]},
  locationIds: string[],
): void {
  recordChange(context, collectionName, document.id);
  if (document.sentAt !== null) {
    for (const {productId} of document.lines) {
      locationIds.forEach(locationId => refreshStockInTransit(context, {productId, locationId}));
    }
  }
}

/** Gives the documents of a cancelled order a new version, so that devices receive `isOrderCancelled`. */
export function flagDocumentsOfCancelledOrder(
  context: BusinessContext,
  collectionName: SupplyCollectionName,
  orderId: string,
): void {
  const documents = context.database.listRows<{id: string}>(
    `SELECT id FROM ${TABLES_BY_COLLECTION[collectionName]}
     WHERE order_id = @orderId AND EXISTS (SELECT 1 FROM orders WHERE id = @orderId AND fulfillment = 'cancelled')`,
    {orderId},
  );
  documents.forEach(({id}) => recordChange(context, collectionName, id));
}
