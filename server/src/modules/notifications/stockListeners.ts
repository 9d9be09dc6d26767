import type {BusinessContext} from '../../context.ts';
import {isLowStock} from '../../domain/stock.ts';
import {findOrderHeader} from '../orders/queries.ts';
import {getProduct} from '../products/service.ts';
import {findPurchaseOrder} from '../purchaseOrders/queries.ts';
import {parseStockId} from '../stock/queries.ts';
import {findTransfer} from '../transfers/queries.ts';
import {findStockAvailability} from './queries.ts';
import {hasEnteredState, notifyUsers} from './service.ts';

/** Notifies when the stock falls to its reorder point, and again only after it has been above it. */
export function notifyLowStock(context: BusinessContext, stockId: string): void {
  const {productId, locationId} = parseStockId(stockId);
  const isLow = isLowStock(findStockAvailability(context, {productId, locationId}));
  if (hasEnteredState(context, stockId, 'lowStock', isLow ? 'low' : null)) {
    const details = {name: getProduct(context, productId).name};
    notifyUsers(context, {kind: 'lowStock', locationId, recordId: productId, details}, () => true);
  }
}

function notifyArrival(
  context: BusinessContext,
  kind: 'transferArrived' | 'purchaseOrderArrived',
  document: {id: string; number: string; orderId: string | null; createdBy: string},
  locationId: string,
): void {
  const order = document.orderId === null ? undefined : findOrderHeader(context, document.orderId);
  notifyUsers(
    context,
    {kind, locationId, recordId: document.id, details: {number: document.number}},
    user => user.id === document.createdBy || user.id === order?.salespersonId,
  );
}

export function notifyTransferArrival(context: BusinessContext, transferId: string): void {
  const transfer = findTransfer(context, transferId);
  if (transfer && hasEnteredState(context, transferId, 'transferArrived', transfer.receivedAt)) {
    notifyArrival(context, 'transferArrived', transfer, transfer.toLocationId);
  }
}

/** Notifies for each receipt, also a partial one. */
export function notifyPurchaseOrderArrival(context: BusinessContext, purchaseOrderId: string): void {
  const purchaseOrder = findPurchaseOrder(context, purchaseOrderId);
  if (
    purchaseOrder?.receipts.length &&
    hasEnteredState(context, purchaseOrderId, 'purchaseOrderArrived', String(purchaseOrder.receipts.length))
  ) {
    notifyArrival(context, 'purchaseOrderArrived', purchaseOrder, purchaseOrder.locationId);
  }
}
