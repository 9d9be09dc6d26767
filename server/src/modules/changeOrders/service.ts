import type {RequestContext} from '../../context.ts';
import {subtractDecimals, sumDecimals} from '../../domain/decimal.ts';
import {hasUndeliveredGoods} from '../../domain/fulfillment.ts';
import {ApiError, createFieldError} from '../../http/apiError.ts';
import {insertContent, type StoredContent} from '../documents/queries.ts';
import type {LineInput} from '../documents/schemas.ts';
import {buildContent} from '../documents/service.ts';
import {savePickedQty} from '../fulfillment/queries.ts';
import type {Order} from '../orders/schemas.ts';
import {advanceFulfillment, assertNotCancelled, getAssignedOrder, getOrder} from '../orders/service.ts';
import {getPostingTime} from '../reports/closing.ts';
import {releaseLineReservations} from '../reservations/ledger.ts';
import {insertChangeOrder} from './queries.ts';
import type {CreateChangeOrderInput} from './schemas.ts';

function mergeLineInput(order: Order, input: LineInput): LineInput {
  const line = order.lines.find(({id}) => id === input.id);
  if (!line) {
    return input;
  }
  if (input.productId !== undefined && input.productId !== line.productId) {
    throw createFieldError('lines', `lineId=${line.id} cannot change to productId=${input.productId}`);
  }
  // Rooms would override a new requestedQty.
  return {...line, rooms: input.requestedQty === line.requestedQty ? line.rooms : [], ...input};
}

function buildChangedContent(context: RequestContext, order: Order, input: CreateChangeOrderInput): StoredContent {
  const {discountPercent, discountAmount, jobSiteAddress, notes} = order;
  const hasNewDiscount = input.discountPercent !== undefined || input.discountAmount !== undefined;
  const content = buildContent(
    context,
    {
      ...(hasNewDiscount ? {} : {discountPercent, discountAmount}),
      jobSiteAddress,
      notes,
      ...input,
      lines: input.lines.map(line => mergeLineInput(order, line)),
    },
    order.taxRate,
  );
  const lines = content.lines.map(line => {
    const previousLine = order.lines.find(({id}) => id === line.id);
    return previousLine ? {...line, kind: previousLine.kind, cost: previousLine.cost ?? null} : line;
  });
  return {...content, lines};
}

function assertKeepsDeliveredGoods(order: Order, content: StoredContent): void {
  for (const {id, deliveredQty, returnedQty, unitPrice} of order.lines) {
    const changedLine = content.lines.find(line => line.id === id);
    const qty = changedLine?.qty ?? 0;
    if (qty < deliveredQty) {
      throw new ApiError(409, 'below_delivered', `qty=${qty} is below deliveredQty=${deliveredQty} for lineId=${id}`);
    }
    if (returnedQty > 0 && changedLine?.unitPrice !== unitPrice) {
      throw new ApiError(409, 'already_credited', `lineId=${id} was credited at unitPrice=${unitPrice}`);
    }
  }
  const credited = subtractDecimals(order.total, order.amountOwed);
  if (content.total < credited) {
    throw new ApiError(409, 'already_credited', `total=${content.total} is below credited=${credited}`);
  }
}

/** Added quantities stay unreserved: reserving them may need a decision about a shortage or a lot. */
function releaseExcessGoods(context: RequestContext, order: Order, content: StoredContent): void {
  for (const line of order.lines) {
    const qty = content.lines.find(({id}) => id === line.id)?.qty ?? 0;
    const excessQty = subtractDecimals(sumDecimals([line.reservedQty, line.deliveredQty]), qty);
    if (excessQty > 0) {
      releaseLineReservations(context, order.id, line.id, excessQty);
      savePickedQty(context, order.id, {lineId: line.id, qty: Math.min(line.pickedQty, qty)});
    }
  }
}

export function createChangeOrder(context: RequestContext, orderId: string, input: CreateChangeOrderInput): string {
  const order = getAssignedOrder(context, orderId);
  assertNotCancelled(order);
  const changeOrderCount = order.changeOrders.length;
  if ((input.baseChangeOrderCount ?? changeOrderCount) !== changeOrderCount) {
    const detail = `baseChangeOrderCount=${input.baseChangeOrderCount} differs from changeOrderCount=${changeOrderCount}`;
    throw new ApiError(409, 'order_changed', detail);
  }
  const content = buildChangedContent(context, order, input);
  assertKeepsDeliveredGoods(order, content);
  releaseExcessGoods(context, order, content);

  const at = getPostingTime(context, order.locationId, input.occurredAt);
  insertChangeOrder(context, orderId, {
    number: changeOrderCount + 1,
    contentId: insertContent(context, content),
    reason: input.reason,
    signature: input.signature ?? null,
    at,
    by: context.user.id,
  });
  if (order.deliveries.length > 0 && !hasUndeliveredGoods(getOrder(context, orderId).lines)) {
    advanceFulfillment(context, order, 'delivered', at);
  }
  return orderId;
}
