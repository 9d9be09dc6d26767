import {canAdvanceFulfillment, type Fulfillment} from './fulfillment.ts';
import {summarizePayments} from './payments.ts';

interface FulfillmentEvent {
  fulfillment: Fulfillment;
  at: string;
  by: string;
}

export function createUnfulfilledLine<Line>(line: Line) {
  return {...line, reservations: [], reservedQty: 0, pickedQty: 0, deliveredQty: 0, returnedQty: 0};
}

/** The fields that an order adds to its priced content at the time it is placed. */
export function createNewOrderState<Line>(content: {total: number; lines: readonly Line[]}, at: string, by: string) {
  const ledger = {total: content.total, payments: [], returns: [], paymentRequests: []};
  return {
    ...ledger,
    ...summarizePayments<never>(ledger, at),
    fulfillment: 'new' as const,
    timeline: [{fulfillment: 'new' as const, at, by}],
    externalId: null,
    lines: content.lines.map(createUnfulfilledLine),
    deliveries: [],
    changeOrders: [],
  };
}

/** Returns the order at `event.fulfillment`, or unchanged when it has already reached or passed that step. */
export function applyFulfillmentEvent<Order extends {fulfillment: Fulfillment; timeline: FulfillmentEvent[]}>(
  order: Order,
  event: FulfillmentEvent,
): Order {
  return canAdvanceFulfillment(order.fulfillment, event.fulfillment)
    ? {...order, fulfillment: event.fulfillment, timeline: [...order.timeline, event]}
    : order;
}
