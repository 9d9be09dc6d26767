import type {LineQuantity} from '../../../server/src/domain/fulfillment';
import {defineCommand} from '../../sync/command';
import {findOrderNumber} from './describeOrder';
import {
  predictCancellation,
  predictChangeOrder,
  predictDelivery,
  predictPick,
  predictReturn,
  type ChangeDetails,
  type PickedLine,
  type ReturnDetails,
} from './predictions';

export const pickOrder = defineCommand<{orderId: string; lines: PickedLine[]}>({
  type: 'order.pick',
  buildRequest: ({orderId, lines}, {occurredAt}) => ({
    method: 'POST',
    url: `/orders/${orderId}/pick`,
    body: {lines: lines.length > 0 ? lines : undefined, occurredAt},
  }),
  getWrittenIds: ({orderId}) => [orderId],
  // The server answers with one of the two records, depending on the role.
  applyToRelated(view, {orderId, lines}, meta) {
    view.update('orders', orderId, order => predictPick(order, lines, meta));
    view.update('pickLists', orderId, pickList => predictPick(pickList, lines, meta));
  },
  describe: ({orderId}, records, t) => ({
    icon: 'dolly',
    title: t('orders.commands.pick', {number: findOrderNumber(records, orderId, t)}),
  }),
});

interface DeliveryPayload {
  id: string;
  orderId: string;
  locationId: string;
  /** Empty for an order without goods. */
  lines: (LineQuantity & {productId: string; baseDeliveredQty: number})[];
  allowChanged?: boolean;
}

export const deliverOrder = defineCommand<DeliveryPayload>({
  type: 'order.deliver',
  buildRequest: ({orderId, id, lines, allowChanged}, {occurredAt}) => ({
    method: 'POST',
    url: `/orders/${orderId}/deliver`,
    body: {id, lines: lines.length > 0 ? lines : undefined, allowChanged, occurredAt},
  }),
  getWrittenIds: ({orderId}) => [orderId],
  applyToRelated(view, delivery, meta) {
    view.update('orders', delivery.orderId, order => predictDelivery(order, delivery, meta));
    view.update('pickLists', delivery.orderId, pickList => predictDelivery(pickList, delivery, meta));
  },
  getStockDeltas: ({locationId, lines}) => lines.map(({productId, qty}) => ({productId, locationId, delta: -qty})),
  describe: ({orderId}, records, t) => ({
    icon: 'truck-delivery-outline',
    title: t('orders.commands.deliver', {number: findOrderNumber(records, orderId, t)}),
  }),
  getConfirmation: (delivery, problemCode, t) =>
    problemCode === 'delivery_changed'
      ? {label: t('orders.commands.deliverAnyway'), payload: {...delivery, allowChanged: true}}
      : undefined,
});

interface ReturnPayload extends ReturnDetails {
  orderId: string;
  lines: (ReturnDetails['lines'][number] & {productId: string})[];
}

export const returnGoods = defineCommand<ReturnPayload>({
  type: 'order.return',
  buildRequest: ({orderId, id, lines, restock, restockingFee, reason}, {occurredAt}) => ({
    method: 'POST',
    url: `/orders/${orderId}/returns`,
    body: {
      id,
      lines,
      restock,
      restockingFee,
      reason,
      occurredAt,
    },
  }),
  getWrittenIds: ({orderId}) => [orderId],
  apply: (view, details, meta) => view.update('orders', details.orderId, order => predictReturn(order, details, meta)),
  getStockDeltas: ({restock, locationId, lines}) =>
    restock ? lines.map(({productId, qty}) => ({productId, locationId, delta: qty})) : [],
  describe: ({orderId}, records, t) => ({
    icon: 'keyboard-return',
    title: t('orders.commands.return', {number: findOrderNumber(records, orderId, t)}),
  }),
});

export const createChangeOrder = defineCommand<ChangeDetails & {orderId: string}>({
  type: 'order.change',
  buildRequest: ({orderId, content, reason, signature, baseChangeOrderCount}, {occurredAt}) => ({
    method: 'POST',
    url: `/orders/${orderId}/change-orders`,
    body: {...content, reason, signature: signature ?? undefined, baseChangeOrderCount, occurredAt},
  }),
  getWrittenIds: ({orderId}) => [orderId],
  apply: (view, details, meta) =>
    view.update('orders', details.orderId, order => predictChangeOrder(order, details, meta)),
  describe: ({orderId}, records, t) => ({
    icon: 'file-edit-outline',
    title: t('orders.commands.change', {number: findOrderNumber(records, orderId, t)}),
  }),
});

export const cancelOrder = defineCommand<{
  orderId: string;
  restock: boolean;
  reason: string;
  baseDeliveryCount: number;
}>({
  type: 'order.cancel',
  buildRequest: ({orderId, ...body}, {occurredAt}) => ({
    method: 'POST',
    url: `/orders/${orderId}/cancel`,
    body: {...body, occurredAt},
  }),
  getWrittenIds: ({orderId}) => [orderId],
  apply: (view, details, meta) =>
    view.update('orders', details.orderId, order => predictCancellation(order, details, meta)),
  describe: ({orderId}, records, t) => ({
    icon: 'cancel',
    title: t('orders.commands.cancel', {number: findOrderNumber(records, orderId, t)}),
  }),
});
