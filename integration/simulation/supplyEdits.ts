import {randomUUID} from 'node:crypto';
import {isAwaitingReceipt} from '../../server/src/domain/supply.ts';
import {adjustStock} from '../../src/features/stock/commands.ts';
import {createPurchaseOrder, receivePurchaseOrder} from '../../src/features/supply/purchaseOrderCommands.ts';
import {buildTransferLine, createTransfer, receiveTransfer} from '../../src/features/supply/transferCommands.ts';

/** Sending needs a connection, so the Admin does it outside the outbox. */
export async function sendSupplyDrafts({dealer}) {
  for (const path of ['/transfers', '/purchase-orders']) {
    for (const {id} of (await dealer.listItems(path)).filter(({status}) => status === 'draft')) {
      await dealer.sendAsAdmin('POST', `${path}/${id}/send`, {});
    }
  }
}

/** Adds a stocked warehouse and a vendor, with a transfer and a purchase order on their way to the showroom. */
export async function seedSupply(dealer) {
  const create = (path, body) => dealer.sendAsAdmin('POST', path, body);
  const {locationId} = dealer;
  const productId = dealer.product.id;
  const {id: warehouseId} = await create('/locations', {name: 'Warehouse', taxRate: 0, timeZone: 'America/New_York'});
  const {id: vendorId} = await create('/vendors', {name: 'Mill'});
  await create('/stock/movements', {productId, locationId: warehouseId, delta: 1000, note: 'Opening stock'});
  await create('/transfers', {fromLocationId: warehouseId, toLocationId: locationId, lines: [{productId, qty: 10}]});
  await create('/purchase-orders', {vendorId, locationId, lines: [{productId, qtyOrdered: 30}]});
  await sendSupplyDrafts({dealer});
  return {warehouseId, vendorId};
}

function buildDraft(marker) {
  return {id: randomUUID(), orderId: null, expectedAt: null, notes: marker};
}

export const SUPPLY_EDITS = {
  adjustStock({dealer: {product, locationId}, random, marker}) {
    const adjustment = {id: randomUUID(), productId: product.id, locationId, lot: null, note: marker};
    const delta = random.pickItem([-30, -5, 10, 25]);
    // A decrease posts one movement for each lot that it takes from.
    const adjustments = `(SELECT note FROM stock_movements GROUP BY note HAVING sum(delta) = ${delta} * 1e4)`;
    return {command: adjustStock({...adjustment, delta}), effect: [adjustments, 'note', marker]};
  },

  createTransfer({dealer: {product, locationId, warehouseId}, marker}) {
    const lines = [buildTransferLine({id: randomUUID(), productId: product.id, qty: 10, lot: null})];
    return {
      command: createTransfer({...buildDraft(marker), fromLocationId: warehouseId, toLocationId: locationId, lines}),
      effect: ['transfers', 'notes', marker],
    };
  },

  receiveTransfer({dealer: {locationId}, pickRecord}) {
    const transfer = pickRecord('transfers', ({status}) => status === 'sent');
    const lines = transfer?.lines.map(({id, productId, qty}) => ({lineId: id, productId, qty}));
    return (
      transfer && {
        command: receiveTransfer({id: transfer.id, locationId, lines, shortReason: ''}),
        effect: ['stock_movements', 'delta > 0 AND ref_id', transfer.id],
        isShared: true,
      }
    );
  },

  createPurchaseOrder({dealer: {product, locationId, vendorId}, marker}) {
    const lines = [{id: randomUUID(), productId: product.id, qtyOrdered: 30, qtyReceived: 0}];
    return {
      command: createPurchaseOrder({...buildDraft(marker), vendorId, locationId, lines}),
      effect: ['purchase_orders', 'notes', marker],
    };
  },

  receivePurchaseOrder({dealer: {locationId}, marker, pickRecord}) {
    const purchaseOrder = pickRecord('purchaseOrders', isAwaitingReceipt);
    const lines = purchaseOrder?.lines.map(({id, productId, qtyReceived}) => {
      return {lineId: id, productId, qty: 10, lot: marker, baseQtyReceived: qtyReceived};
    });
    return (
      purchaseOrder && {
        command: receivePurchaseOrder({id: purchaseOrder.id, locationId, lines, allowOverReceipt: false}),
        effect: ['stock_movements', "reason = 'receipt' AND lot", marker],
      }
    );
  },
};
