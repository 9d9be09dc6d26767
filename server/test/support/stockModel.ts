import fc from 'fast-check';
import {expect} from 'vitest';
import {multiplyDecimals} from '../../src/domain/decimal.ts';

/** The model counts whole boxes. The server sees square feet, which binary floating point cannot represent. */
export const COVERAGE_PER_BOX = 23.77;
export const convertToQty = boxCount => multiplyDecimals(boxCount, COVERAGE_PER_BOX);

const sumField = (records, field) => records.reduce((sum, record) => sum + record[field], 0);

/** Predicts the stock of one product at two locations, without the server's code. */
export class StockModel {
  onHand = [0, 0];
  orders = [];
  transfers = [];
  purchaseOrders = [];

  getReserved(locationIndex) {
    return sumField(
      this.orders.filter(order => order.locationIndex === locationIndex),
      'reserved',
    );
  }

  getAvailable(locationIndex) {
    return this.onHand[locationIndex] - this.getReserved(locationIndex);
  }

  getIncoming(locationIndex) {
    const openDocuments = [...this.transfers, ...this.purchaseOrders].filter(document => document.isOpen);
    return sumField(
      openDocuments.filter(document => document.locationIndex === locationIndex),
      'remaining',
    );
  }

  receive({locationIndex, order}, boxCount) {
    this.onHand[locationIndex] += boxCount;
    if (order) {
      order.reserved += Math.min(boxCount, getUnreserved(order));
    }
  }
}

const getUnreserved = order => (order.isCancelled ? 0 : order.ordered - order.reserved - order.delivered);
const selectRecord = (records, selector) => records[selector % records.length];

async function expectOutcome(request, isAccepted) {
  const response = await request;
  expect(response.ok ? 'accepted' : response.status, response.text).toBe(isAccepted ? 'accepted' : 409);
  return response;
}

/** A supply document is raised for an order at its location when the step asks for that and one exists. */
function selectLinkedOrder(model, {locationIndex, selector, flag}) {
  return flag
    ? selectRecord(
        model.orders.filter(order => order.locationIndex === locationIndex),
        selector,
      )
    : undefined;
}

const STOCK_OPERATIONS = {
  async increase(model, {client, productId, locationIds}, {locationIndex, boxCount, lot}) {
    await client.create('/stock/movements', {
      productId,
      locationId: locationIds[locationIndex],
      delta: convertToQty(boxCount * 2),
      lot,
      note: 'Found',
    });
    model.onHand[locationIndex] += boxCount * 2;
  },
  async decrease(model, {client, productId, locationIds}, {locationIndex, boxCount, lot}) {
    await client.create('/stock/movements', {
      productId,
      locationId: locationIds[locationIndex],
      delta: -convertToQty(boxCount),
      lot,
      note: 'Lost',
    });
    model.onHand[locationIndex] -= boxCount;
  },
  async count(model, {client, productId, locationIds}, {locationIndex, boxCount}) {
    await client.create('/stock/counts', {
      productId,
      locationId: locationIds[locationIndex],
      qty: convertToQty(boxCount),
      note: 'Count',
    });
    model.onHand[locationIndex] = boxCount;
  },
};

const SUPPLY_OPERATIONS = {
  async sendTransfer(model, {client, productId, locationIds}, step) {
    const {locationIndex, boxCount} = step;
    const sourceIndex = 1 - locationIndex;
    const order = selectLinkedOrder(model, step);
    const {id, lines} = await client.create('/transfers', {
      fromLocationId: locationIds[sourceIndex],
      toLocationId: locationIds[locationIndex],
      orderId: order?.id,
      lines: [{productId, qty: convertToQty(boxCount)}],
    });
    const isAccepted = model.getAvailable(sourceIndex) >= boxCount;
    await expectOutcome(client.post(`/transfers/${id}/send`), isAccepted);
    if (isAccepted) {
      model.onHand[sourceIndex] -= boxCount;
      model.transfers.push({id, lineId: lines[0].id, locationIndex, order, remaining: boxCount, isOpen: true});
    }
  },
  async receiveTransfer(model, {client}, {selector, boxCount}) {
    const transfer = selectRecord(model.transfers, selector);
    if (transfer) {
      const receivedCount = Math.min(boxCount, transfer.remaining);
      const body = {
        lines: [{lineId: transfer.lineId, qty: convertToQty(receivedCount)}],
        shortReason: 'Damaged',
        allowMixedLots: true,
      };
      await expectOutcome(client.post(`/transfers/${transfer.id}/receive`, body), transfer.isOpen);
      model.receive(transfer, transfer.isOpen ? receivedCount : 0);
      transfer.isOpen = false;
    }
  },
  async cancelTransfer(model, {client}, {selector}) {
    const transfer = selectRecord(model.transfers, selector);
    if (transfer?.isOpen) {
      await client.create(`/transfers/${transfer.id}/cancel`);
      model.onHand[1 - transfer.locationIndex] += transfer.remaining;
      transfer.isOpen = false;
    }
  },
  async sendPurchaseOrder(model, {client, productId, locationIds, vendorId}, step) {
    const {locationIndex, boxCount} = step;
    const order = selectLinkedOrder(model, step);
    const {id, lines} = await client.create('/purchase-orders', {
      vendorId,
      locationId: locationIds[locationIndex],
      orderId: order?.id,
      lines: [{productId, qtyOrdered: convertToQty(boxCount)}],
    });
    await client.create(`/purchase-orders/${id}/send`);
    model.purchaseOrders.push({id, lineId: lines[0].id, locationIndex, order, remaining: boxCount, isOpen: true});
  },
  async receivePurchaseOrder(model, {client}, {selector, boxCount, lot, flag: isConfirmed}) {
    const purchaseOrder = selectRecord(model.purchaseOrders, selector);
    if (purchaseOrder) {
      const lines = [{lineId: purchaseOrder.lineId, qty: convertToQty(boxCount), lot}];
      const body = {lines, allowOverReceipt: isConfirmed, allowChanged: isConfirmed, allowMixedLots: true};
      const isAccepted = isConfirmed || (purchaseOrder.isOpen && boxCount <= purchaseOrder.remaining);
      await expectOutcome(client.post(`/purchase-orders/${purchaseOrder.id}/receive`, body), isAccepted);
      if (isAccepted) {
        model.receive(purchaseOrder, boxCount);
        purchaseOrder.remaining = Math.max(0, purchaseOrder.remaining - boxCount);
        purchaseOrder.hasReceipt = true;
      }
    }
  },
  async endPurchaseOrder(model, {client}, {selector}) {
    const purchaseOrder = selectRecord(model.purchaseOrders, selector);
    if (purchaseOrder) {
      await client.create(`/purchase-orders/${purchaseOrder.id}/${purchaseOrder.hasReceipt ? 'close' : 'cancel'}`);
      purchaseOrder.isOpen = false;
    }
  },
};

async function placeOrder(model, {client, productId, locationIds, customerId}, {locationIndex, boxCount}) {
  const {id, lines} = await client.create('/orders', {
    customerId,
    locationId: locationIds[locationIndex],
    lines: [{productId, requestedQty: convertToQty(boxCount)}],
  });
  model.orders.push({
    id,
    lineId: lines[0].id,
    locationIndex,
    ordered: boxCount,
    reserved: 0,
    delivered: 0,
    returned: 0,
  });
}

/** Runs `operation` on one of the orders that are not cancelled, which it places first when there is none. */
const withOpenOrder = operation => async (model, system, step) => {
  const listOpenOrders = () => model.orders.filter(order => !order.isCancelled);
  if (listOpenOrders().length === 0) {
    await placeOrder(model, system, step);
  }
  await operation(model, system.client, selectRecord(listOpenOrders(), step.selector), step);
};

const ORDER_OPERATIONS = {
  placeOrder,
  reserve: withOpenOrder(async (model, client, order, {flag: allowNegative}) => {
    const isAccepted = allowNegative || getUnreserved(order) <= Math.max(0, model.getAvailable(order.locationIndex));
    await expectOutcome(client.post(`/orders/${order.id}/reserve`, {allowNegative, allowMixedLots: true}), isAccepted);
    order.reserved += isAccepted ? getUnreserved(order) : 0;
  }),
  reservePartly: withOpenOrder(async (model, client, order) => {
    const boxCount = Math.min(getUnreserved(order), Math.max(0, model.getAvailable(order.locationIndex)));
    const request = client.post(`/orders/${order.id}/reserve`, {allowPartial: true, allowMixedLots: true});
    await expectOutcome(request, boxCount > 0 || getUnreserved(order) === 0);
    order.reserved += boxCount;
  }),
  deliver: withOpenOrder(async (model, client, order, step) => {
    const boxCount = Math.min(step.boxCount, order.reserved);
    if (boxCount > 0) {
      await client.create(`/orders/${order.id}/deliver`, {
        lines: [{lineId: order.lineId, qty: convertToQty(boxCount)}],
      });
      model.onHand[order.locationIndex] -= boxCount;
      order.reserved -= boxCount;
      order.delivered += boxCount;
    }
  }),
  changeOrder: withOpenOrder(async (model, client, order, {boxCount}) => {
    const body = {reason: 'Measured again', lines: [{id: order.lineId, requestedQty: convertToQty(boxCount)}]};
    const isAccepted = boxCount >= order.delivered;
    const wasCovered = getUnreserved(order) === 0;
    const response = await expectOutcome(client.post(`/orders/${order.id}/change-orders`, body), isAccepted);
    if (isAccepted) {
      order.ordered = boxCount;
      order.reserved = Math.min(order.reserved, boxCount - order.delivered);
      // Added goods are reserved in full when one matching lot covers them. The model does not track lots.
      const canReserve = wasCovered && getUnreserved(order) <= model.getAvailable(order.locationIndex);
      if (canReserve && response.body.lines[0].reservedQty > convertToQty(order.reserved)) {
        order.reserved += getUnreserved(order);
      }
    }
  }),
  returnGoods: withOpenOrder(async (model, client, order, step) => {
    const boxCount = Math.max(1, Math.min(step.boxCount, order.delivered - order.returned));
    const body = {restock: step.flag, lines: [{lineId: order.lineId, qty: convertToQty(boxCount)}]};
    const isAccepted = order.delivered > order.returned;
    await expectOutcome(client.post(`/orders/${order.id}/returns`, body), isAccepted);
    if (isAccepted) {
      order.returned += boxCount;
      model.onHand[order.locationIndex] += step.flag ? boxCount : 0;
    }
  }),
  cancelOrder: withOpenOrder(async (model, client, order, {flag: restock}) => {
    await client.create(`/orders/${order.id}/cancel`, {restock});
    model.onHand[order.locationIndex] += restock ? order.delivered - order.returned : 0;
    order.reserved = 0;
    order.isCancelled = true;
  }),
};

/** Each operation sends a request, checks that the server accepts or refuses it as predicted, and updates the model. */
export const OPERATIONS = {...STOCK_OPERATIONS, ...SUPPLY_OPERATIONS, ...ORDER_OPERATIONS};

/** The operations that others depend on are listed again, so that sequences reach deliveries and returns. */
const OPERATION_NAMES = [...Object.keys(OPERATIONS), 'increase', 'reserve', 'deliver', 'deliver', 'returnGoods'];

export const stepArbitrary = fc.record({
  operation: fc.constantFrom(...OPERATION_NAMES),
  locationIndex: fc.constantFrom(0, 1),
  boxCount: fc.integer({min: 1, max: 12}),
  lot: fc.constantFrom(null, 'A', 'B'),
  selector: fc.nat(20),
  flag: fc.boolean(),
});
