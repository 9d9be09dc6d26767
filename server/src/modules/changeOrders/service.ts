import type {RequestContext} from '../../context.ts';
import {subtractDecimals} from '../../domain/decimal.ts';
import {hasUndeliveredGoods} from '../../domain/fulfillment.ts';
import {changesCreditedTerms} from '../../domain/returns.ts';
import {ApiError, createFieldError} from '../../http/apiError.ts';
import {insertContent, type StoredContent} from '../documents/queries.ts';
import type {LineInput} from '../documents/schemas.ts';
import {buildContent} from '../documents/service.ts';
import type {Order} from '../orders/schemas.ts';
import {advanceFulfillment, assertNotCancelled, getAssignedOrder, getOrder} from '../orders/service.ts';
import {getPostingTime} from '../reports/closing.ts';
import {insertChangeOrder} from './queries.ts';
import {releaseExcessGoods, reserveAddedGoods} from './reservations.ts';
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
  for (const {id, deliveredQty} of order.lines) {
    const qty = content.lines.find(line => line.id === id)?.qty ?? 0;
    if (qty < deliveredQty) {
      throw new ApiError(409, 'below_delivered', `qty=${qty} is below deliveredQty=${deliveredQty} for lineId=${id}`);
    }
  }
}

function assertKeepsCredits(order: Order, content: StoredContent): void {
  if (changesCreditedTerms(order, content)) {
    const detail = `orderId=${order.id} has returned goods, whose unitPrice, taxable, discount and taxRate are final`;
    throw new ApiError(409, 'already_credited', detail);
  }
  const credited = subtractDecimals(order.total, order.amountOwed);
  if (content.total < credited) {
    throw new ApiError(409, 'already_credited', `total=${content.total} is below credited=${credited}`);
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
  assertKeepsCredits(order, content);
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
  const changedOrder = getOrder(context, orderId);
  reserveAddedGoods(context, order, changedOrder);
  if (order.deliveries.length > 0 && !hasUndeliveredGoods(changedOrder.lines)) {
    advanceFulfillment(context, order, 'delivered', at);
  }
  return orderId;
}
