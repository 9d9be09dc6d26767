import type {BusinessContext, RequestContext} from '../../context.ts';
import type {StoredRow} from '../../database/database.ts';
import {recordChange} from '../../feed/changes.ts';
import type {ListPosition} from '../../http/recordRoutes.ts';
import {parseRowidCursor} from '../../http/schemas.ts';
import {allocateDocumentNumber} from '../documents/queries.ts';
import {
  publishSupplyDocument,
  SUPPLY_DOCUMENT_ASSIGNMENTS,
  SUPPLY_DOCUMENT_COLUMNS,
  SUPPLY_DRAFT_COLUMNS,
  SUPPLY_DRAFT_VALUES,
  type SupplyDraft,
} from '../supply/queries.ts';
import type {SupplyQuery} from '../supply/schemas.ts';
import type {GoodsReceipt, PurchaseOrder, PurchaseOrderLine} from './schemas.ts';

type NewPurchaseOrder = SupplyDraft & Pick<PurchaseOrder, 'vendorId' | 'locationId' | 'lines'>;

export function findPurchaseOrder({database, businessId}: BusinessContext, id: string): PurchaseOrder | undefined {
  const row = database.findRow<StoredRow<Omit<PurchaseOrder, 'lines' | 'receipts'>, 'isOrderCancelled'>>(
    `SELECT ${SUPPLY_DOCUMENT_COLUMNS}, vendor_id AS vendorId, location_id AS locationId, emailed_to AS emailedTo
     FROM purchase_orders WHERE id = ? AND business_id = ?`,
    [id, businessId],
  );
  if (!row) {
    return undefined;
  }
  const lines = database.listRows<PurchaseOrderLine>(
    `SELECT id, product_id AS productId, qty_ordered / 1e4 AS qtyOrdered, qty_received / 1e4 AS qtyReceived, unit_cost / 1e4 AS unitCost
     FROM purchase_order_lines WHERE purchase_order_id = ? ORDER BY rowid`,
    [id],
  );
  const receipts = database.listRows<GoodsReceipt>(
    `SELECT product_id AS productId, delta / 1e4 AS qty, lot, occurred_at AS at, user_id AS "by"
     FROM stock_movements WHERE ref_id = ? AND reason = 'receipt' ORDER BY rowid`,
    [id],
  );
  return {...row, isOrderCancelled: row.isOrderCancelled === 1, lines, receipts};
}

export function listPurchaseOrderPositions(context: RequestContext, query: SupplyQuery): ListPosition[] {
  const locationIds = query.locationId ? [query.locationId] : context.user.locationIds;
  return context.database.listRows(
    `SELECT id, rowid AS cursor FROM purchase_orders
     WHERE business_id = ? AND rowid < ? AND location_id IN (SELECT value FROM json_each(?))
     ORDER BY rowid DESC LIMIT ?`,
    [context.businessId, parseRowidCursor(query.cursor), JSON.stringify(locationIds), query.limit],
  );
}

function replaceLines({database}: BusinessContext, purchaseOrderId: string, lines: PurchaseOrderLine[]): void {
  database.run('DELETE FROM purchase_order_lines WHERE purchase_order_id = ?', [purchaseOrderId]);
  for (const line of lines) {
    database.run(
      `INSERT INTO purchase_order_lines (purchase_order_id, id, product_id, qty_ordered, qty_received, unit_cost)
       VALUES (@purchaseOrderId, @id, @productId, round(@qtyOrdered * 1e4), round(@qtyReceived * 1e4), round(@unitCost * 1e4))`,
      {...line, purchaseOrderId},
    );
  }
}

export function insertPurchaseOrder(context: BusinessContext, purchaseOrder: NewPurchaseOrder): void {
  context.database.run(
    `INSERT INTO purchase_orders (${SUPPLY_DRAFT_COLUMNS}, vendor_id, location_id)
     VALUES (${SUPPLY_DRAFT_VALUES}, @vendorId, @locationId)`,
    {...purchaseOrder, businessId: context.businessId, number: allocateDocumentNumber(context, 'PO')},
  );
  replaceLines(context, purchaseOrder.id, purchaseOrder.lines);
  recordChange(context, 'purchaseOrders', purchaseOrder.id);
}

/** Saves the purchase order and refreshes the incoming stock of its products. */
export function savePurchaseOrder(context: BusinessContext, purchaseOrder: PurchaseOrder): void {
  context.database.run(
    `UPDATE purchase_orders SET ${SUPPLY_DOCUMENT_ASSIGNMENTS}, vendor_id = @vendorId, emailed_to = @emailedTo
     WHERE id = @id AND business_id = @businessId`,
    {...purchaseOrder, businessId: context.businessId},
  );
  replaceLines(context, purchaseOrder.id, purchaseOrder.lines);
  publishSupplyDocument(context, 'purchaseOrders', purchaseOrder, [purchaseOrder.locationId]);
}
