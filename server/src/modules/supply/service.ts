import {v7 as createId} from 'uuid';
import type {RequestContext} from '../../context.ts';
import type {ReceivedGoods} from '../../domain/reservations.ts';
import type {SupplyStatus} from '../../domain/supply.ts';
import {clampOccurredAt} from '../../domain/time.ts';
import {assertPermission} from '../../http/access.ts';
import {ApiError, createFieldError} from '../../http/apiError.ts';
import {getAssignedOrder} from '../orders/service.ts';
import {reserveReceivedGoods} from '../reservations/service.ts';
import {postMovement} from '../stock/ledger.ts';
import type {SupplyDraft} from './queries.ts';
import type {NewSupplyDocument} from './schemas.ts';

export function assertStatus(document: {number: string; status: SupplyStatus}, statuses: SupplyStatus[]): void {
  if (!statuses.includes(document.status)) {
    const detail = `number=${document.number} has status=${document.status}; expected ${statuses.join(' or ')}`;
    throw new ApiError(409, 'invalid_transition', detail);
  }
}

export function createReceiptChangedError(detail: string): ApiError {
  return new ApiError(409, 'receipt_changed', `${detail}; confirm with allowChanged=true`);
}

export function getLine<Line extends {id: string}>(document: {number: string; lines: Line[]}, lineId: string): Line {
  const line = document.lines.find(({id}) => id === lineId);
  if (!line) {
    throw createFieldError('lines', `number=${document.number} has no line with id=${lineId}`);
  }
  return line;
}

/** Returns the shared fields of a draft that delivers to `locationId`. A Sales user may draft only for an order. */
export function buildSupplyDraft(context: RequestContext, input: NewSupplyDocument, locationId: string): SupplyDraft {
  const {id = createId(), orderId = null, expectedAt = null, notes = ''} = input;
  if (orderId === null) {
    assertPermission(context.user, 'stock.manage');
  } else if (getAssignedOrder(context, orderId).locationId !== locationId) {
    throw createFieldError('orderId', `orderId=${orderId} is not at locationId=${locationId}`);
  }
  const createdAt = clampOccurredAt(input.occurredAt, context.now);
  return {id, orderId, expectedAt, notes, createdAt, createdBy: context.user.id};
}

interface Receipt {
  locationId: string;
  reason: 'transfer' | 'receipt';
  at: string;
  goods: ReceivedGoods[];
  allowMixedLots?: boolean;
}

/** Adds received goods to stock and reserves them for the document's order. */
export function receiveGoods(
  context: RequestContext,
  {id: refId, orderId}: {id: string; orderId: string | null},
  {locationId, reason, at, goods, allowMixedLots = false}: Receipt,
): void {
  for (const {productId, lot, qty} of goods) {
    postMovement(context, {productId, locationId, lot, delta: qty, reason, at, refId, isForOrder: orderId !== null});
  }
  if (orderId !== null) {
    reserveReceivedGoods(context, orderId, goods, allowMixedLots);
  }
}
