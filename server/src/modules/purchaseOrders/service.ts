import {v7 as createId} from 'uuid';
import type {RequestContext} from '../../context.ts';
import {applyReceipt, isClosedShort} from '../../domain/supply.ts';
import {clampOccurredAt} from '../../domain/time.ts';
import {mergeFieldEdits} from '../../feed/fieldEdits.ts';
import {assertLocationAccess, assertPermission} from '../../http/access.ts';
import {ApiError, createFieldError, requireRecord} from '../../http/apiError.ts';
import {getAssignedLocation} from '../locations/service.ts';
import {isChannelConnected, queueMessage} from '../messages/service.ts';
import {getStockProduct} from '../stock/service.ts';
import {assertStatus, buildSupplyDraft, createReceiptChangedError, getLine, receiveGoods} from '../supply/service.ts';
import {getVendor} from '../vendors/service.ts';
import {findPurchaseOrder, insertPurchaseOrder, savePurchaseOrder} from './queries.ts';
import type {
  CreatePurchaseOrderInput,
  PurchaseOrder,
  PurchaseOrderLine,
  PurchaseOrderLineInput,
  ReceivePurchaseOrderInput,
  UpdatePurchaseOrderInput,
} from './schemas.ts';
import {buildVendorEmail} from './vendorEmail.ts';

function getPurchaseOrder(context: RequestContext, id: string): PurchaseOrder {
  const purchaseOrder = requireRecord(findPurchaseOrder(context, id), 'purchaseOrders', id);
  assertLocationAccess(context.user, purchaseOrder.locationId);
  return purchaseOrder;
}

function buildLine(context: RequestContext, input: PurchaseOrderLineInput): PurchaseOrderLine {
  const product = getStockProduct(context, input.productId);
  if (input.unitCost !== undefined) {
    assertPermission(context.user, 'cost.read');
  }
  const {id = createId(), productId, qtyOrdered, unitCost = product.cost} = input;
  return {id, productId, qtyOrdered, qtyReceived: 0, unitCost};
}

export function createPurchaseOrder(context: RequestContext, input: CreatePurchaseOrderInput): string {
  const {locationId, vendorId = null} = input;
  getAssignedLocation(context, locationId);
  if (vendorId !== null) {
    getVendor(context, vendorId);
  }
  const draft = buildSupplyDraft(context, input, locationId);
  insertPurchaseOrder(context, {
    ...draft,
    vendorId,
    locationId,
    lines: input.lines.map(line => buildLine(context, line)),
  });
  return draft.id;
}

export function updatePurchaseOrder(context: RequestContext, id: string, input: UpdatePurchaseOrderInput): string {
  const purchaseOrder = getPurchaseOrder(context, id);
  const needsDraft = input.lines !== undefined || input.vendorId !== undefined;
  assertStatus(purchaseOrder, needsDraft ? ['draft'] : ['draft', 'sent', 'partial']);
  if (input.vendorId) {
    getVendor(context, input.vendorId);
  }
  const lines = input.lines?.map(line => buildLine(context, line));
  savePurchaseOrder(context, mergeFieldEdits(context, purchaseOrder, {...input, lines}));
  return id;
}

export function sendPurchaseOrder(context: RequestContext, id: string): string {
  const purchaseOrder = getPurchaseOrder(context, id);
  assertStatus(purchaseOrder, ['draft']);
  if (purchaseOrder.vendorId === null) {
    throw createFieldError('vendorId', `number=${purchaseOrder.number} has no vendor`, 'missing_vendor');
  }
  const emailedTo = isChannelConnected(context, 'email') ? getVendor(context, purchaseOrder.vendorId).email : null;
  if (emailedTo !== null) {
    queueMessage(context, {...buildVendorEmail(context, purchaseOrder), channel: 'email', to: emailedTo});
  }
  savePurchaseOrder(context, {
    ...purchaseOrder,
    status: 'sent',
    sentAt: context.now,
    sentBy: context.user.id,
    emailedTo,
  });
  return id;
}

function assertUnchanged(purchaseOrder: PurchaseOrder, receiptLines: ReceivePurchaseOrderInput['lines']): void {
  if (purchaseOrder.status === 'cancelled' || isClosedShort(purchaseOrder)) {
    throw createReceiptChangedError(`number=${purchaseOrder.number} was cancelled or closed short`);
  }
  for (const {lineId, baseQtyReceived} of receiptLines) {
    const {qtyReceived} = getLine(purchaseOrder, lineId);
    if (baseQtyReceived !== undefined && baseQtyReceived !== qtyReceived) {
      throw createReceiptChangedError(
        `qtyReceived=${qtyReceived} differs from baseQtyReceived=${baseQtyReceived} for lineId=${lineId}`,
      );
    }
  }
}

function assertWithinOrderedQty({id, qtyReceived, qtyOrdered}: PurchaseOrderLine): void {
  if (qtyReceived > qtyOrdered) {
    throw new ApiError(
      409,
      'over_receipt',
      `qtyReceived=${qtyReceived} exceeds qtyOrdered=${qtyOrdered} for lineId=${id}`,
    );
  }
}

export function receivePurchaseOrder(context: RequestContext, id: string, input: ReceivePurchaseOrderInput): string {
  const purchaseOrder = getPurchaseOrder(context, id);
  if (purchaseOrder.sentAt === null) {
    throw new ApiError(409, 'invalid_transition', `number=${purchaseOrder.number} was never sent`);
  }
  if (!input.allowChanged) {
    assertUnchanged(purchaseOrder, input.lines);
  }
  const receivedOrder = applyReceipt(purchaseOrder, input.lines);
  const goods = input.lines.map(({lineId, qty, lot = null}) => {
    const line = getLine(receivedOrder, lineId);
    if (!input.allowOverReceipt) {
      assertWithinOrderedQty(line);
    }
    return {productId: line.productId, lot, qty};
  });
  receiveGoods(context, purchaseOrder, {
    locationId: purchaseOrder.locationId,
    reason: 'receipt',
    at: clampOccurredAt(input.occurredAt, context.now),
    goods,
    allowMixedLots: input.allowMixedLots,
  });
  savePurchaseOrder(context, receivedOrder);
  return id;
}

/** A second cancellation changes nothing. */
export function cancelPurchaseOrder(context: RequestContext, id: string): string {
  const purchaseOrder = getPurchaseOrder(context, id);
  assertStatus(purchaseOrder, ['draft', 'sent', 'cancelled']);
  savePurchaseOrder(context, {...purchaseOrder, status: 'cancelled'});
  return id;
}

/** Ends a partly received purchase order, whose remainder is then no longer incoming. */
export function closePurchaseOrder(context: RequestContext, id: string): string {
  const purchaseOrder = getPurchaseOrder(context, id);
  assertStatus(purchaseOrder, ['partial', 'received']);
  savePurchaseOrder(context, {...purchaseOrder, status: 'received'});
  return id;
}
