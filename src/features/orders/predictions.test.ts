import {priceContent, type DraftLine} from '../../../server/src/domain/documentContent';
import type {Order} from '../../services/api.generated';
import {predictNewOrder} from './newOrder';
import {predictCancellation, predictChangeOrder, predictDelivery, predictPayment, predictReturn} from './predictions';

const META = {userId: 'user-1', occurredAt: '2027-02-20T15:00:00.000Z'};
const TERMS = {discountPercent: 10, discountAmount: null, taxRate: 0.08, jobSiteAddress: null, notes: ''};
const CASH = {id: 'payment-1', method: 'cash', amount: 200, note: ''} as const;
const DELIVERY = {id: 'delivery-1', lines: [{lineId: 'line-1', qty: 80}]};
const LINE: DraftLine = {
  id: 'line-1',
  productId: 'product-1',
  sku: 'FL-100',
  name: 'Oak Plank',
  kind: 'goods',
  unit: 'sqft',
  coveragePerBox: 20,
  rollWidth: null,
  rollDirection: null,
  listPrice: 5,
  unitPrice: 5,
  taxable: true,
  requestedQty: 200,
  wastePercent: 0,
  rooms: [],
};

/** A $972 order for 10 boxes. */
function createReservedOrder(): Order {
  const order = predictNewOrder(
    {find: () => undefined},
    {
      ...priceContent({...TERMS, lines: [LINE]}),
      id: 'order-1',
      quoteId: null,
      customerId: 'customer-1',
      locationId: 'location-1',
      salespersonId: META.userId,
      createdAt: META.occurredAt,
    },
  );
  return {...order, version: 1, fulfillment: 'reserved', lines: order.lines.map(line => ({...line, reservedQty: 200}))};
}

test('shows $200, not $400, when the order already holds the queued payment', () => {
  const paidOrder = predictPayment(createReservedOrder(), CASH, META);

  expect(predictPayment(paidOrder, CASH, META)).toMatchObject({paid: 200, paymentStatus: 'partial'});
});

test('applies a queued delivery once', () => {
  const deliveredOrder = predictDelivery(createReservedOrder(), DELIVERY, META);

  expect(predictDelivery(deliveredOrder, DELIVERY, META).lines).toMatchObject([{deliveredQty: 80, reservedQty: 120}]);
});

test('credits a queued return, less its fee', () => {
  const deliveredOrder = predictDelivery(createReservedOrder(), DELIVERY, META);
  const lines = [{lineId: 'line-1', lot: null, qty: 20}];
  const details = {id: 'return-1', locationId: 'location-1', lines, restock: true, restockingFee: 10, reason: ''};

  expect(predictReturn(deliveredOrder, details, META).amountOwed).toBe(884.8);
});

test('leaves nothing owed after a queued cancellation', () => {
  const cancelledOrder = predictCancellation(createReservedOrder(), {restock: true, reason: ''}, META);

  expect(cancelledOrder).toMatchObject({fulfillment: 'cancelled', amountOwed: 0});
});

test('lowers the reservation with a queued change order', () => {
  const content = {...TERMS, lines: [{...LINE, requestedQty: 100}]};
  const details = {content, baseChangeOrderCount: 0, reason: 'Remeasured', signature: null};

  expect(predictChangeOrder(createReservedOrder(), details, META).lines).toMatchObject([{reservedQty: 100}]);
});
