import type {BusinessContext} from '../../context.ts';
import {recordChange} from '../../feed/changes.ts';

const TABLES_BY_COLLECTION = {transfers: 'transfers', purchaseOrders: 'purchase_orders'};

/** The columns of `supplyDocumentSchema`, for a query on `transfers` or `purchase_orders`. */
export const SUPPLY_DOCUMENT_COLUMNS = `id, number, status, order_id AS orderId,
  (SELECT number FROM orders WHERE orders.id = order_id) AS orderNumber,
  EXISTS (SELECT 1 FROM orders WHERE orders.id = order_id AND fulfillment = 'cancelled') AS isOrderCancelled,
  expected_at AS expectedAt, notes, created_at AS createdAt, created_by AS createdBy, sent_at AS sentAt, sent_by AS sentBy`;

/** Gives the documents of a cancelled order a new version, so that devices receive `isOrderCancelled`. */
export function flagDocumentsOfCancelledOrder(
  context: BusinessContext,
  collectionName: keyof typeof TABLES_BY_COLLECTION,
  orderId: string,
): void {
  const documents = context.database.listRows<{id: string}>(
    `SELECT id FROM ${TABLES_BY_COLLECTION[collectionName]}
     WHERE order_id = @orderId AND EXISTS (SELECT 1 FROM orders WHERE id = @orderId AND fulfillment = 'cancelled')`,
    {orderId},
  );
  documents.forEach(({id}) => recordChange(context, collectionName, id));
}
