import {v7 as createId} from 'uuid';
import type {AuthenticatedUser, RequestContext} from '../../context.ts';
import {allocateDecrease, type LotQty} from '../../domain/lots.ts';
import {listShortages, type Shortage} from '../../domain/stock.ts';
import {listReceivedTransferGoods} from '../../domain/supply.ts';
import {clampOccurredAt} from '../../domain/time.ts';
import {mergeFieldEdits} from '../../feed/fieldEdits.ts';
import {assertLocationAccess, assertPermission} from '../../http/access.ts';
import {createFieldError, requireRecord} from '../../http/apiError.ts';
import {getLocation} from '../locations/service.ts';
import {getAvailableQty, postMovement} from '../stock/ledger.ts';
import {listStockLots} from '../stock/queries.ts';
import {createShortageError, getStockProduct} from '../stock/service.ts';
import {assertStatus, buildSupplyDraft, createReceiptChangedError, getLine, receiveGoods} from '../supply/service.ts';
import {findTransfer, insertTransfer, saveTransfer} from './queries.ts';
import type {
  CreateTransferInput,
  ReceiveTransferInput,
  SendTransferInput,
  Transfer,
  TransferLine,
  TransferLineInput,
  UpdateTransferInput,
} from './schemas.ts';

type TransferEnds = Pick<Transfer, 'fromLocationId' | 'toLocationId'>;

export function isAtEitherEnd(ends: TransferEnds, user: AuthenticatedUser): boolean {
  return user.locationIds.includes(ends.fromLocationId) || user.locationIds.includes(ends.toLocationId);
}

function assertAtEitherEnd(ends: TransferEnds, user: AuthenticatedUser): void {
  if (!user.locationIds.includes(ends.fromLocationId)) {
    assertLocationAccess(user, ends.toLocationId);
  }
}

function getTransfer(context: RequestContext, id: string): Transfer {
  const transfer = requireRecord(findTransfer(context, id), 'transfers', id);
  assertAtEitherEnd(transfer, context.user);
  return transfer;
}

function buildLine(
  context: RequestContext,
  {id = createId(), productId, qty, lot = null}: TransferLineInput,
): TransferLine {
  getStockProduct(context, productId);
  return {id, productId, qty, lot, sentLots: [], qtyReceived: 0};
}

export function createTransfer(context: RequestContext, input: CreateTransferInput): string {
  const {fromLocationId, toLocationId} = input;
  getLocation(context, fromLocationId);
  getLocation(context, toLocationId);
  assertAtEitherEnd(input, context.user);
  if (fromLocationId === toLocationId) {
    throw createFieldError('toLocationId', `Expected a location other than fromLocationId=${fromLocationId}`);
  }
  const draft = buildSupplyDraft(context, input, toLocationId);
  insertTransfer(context, {
    ...draft,
    fromLocationId,
    toLocationId,
    lines: input.lines.map(line => buildLine(context, line)),
  });
  return draft.id;
}

export function updateTransfer(context: RequestContext, id: string, input: UpdateTransferInput): string {
  const transfer = getTransfer(context, id);
  assertStatus(transfer, input.lines ? ['draft'] : ['draft', 'sent']);
  const lines = input.lines?.map(line => buildLine(context, line));
  saveTransfer(context, mergeFieldEdits(context, transfer, {...input, lines}));
  return id;
}

function listSourceShortages(context: RequestContext, {lines, fromLocationId: locationId}: Transfer): Shortage[] {
  const productShortages = listShortages(lines, productId => getAvailableQty(context, {productId, locationId}));
  if (productShortages.length > 0) {
    return productShortages;
  }
  const namedLots = new Set(lines.map(line => line.lot).filter(lot => lot !== null));
  return [...namedLots].flatMap(lot =>
    listShortages(
      lines.filter(line => line.lot === lot),
      productId => listStockLots(context, {productId, locationId}).find(balance => balance.lot === lot)?.available ?? 0,
    ).map(shortage => ({...shortage, lot})),
  );
}

function postAtSource(
  context: RequestContext,
  transfer: Transfer,
  line: TransferLine,
  direction: 'out' | 'back',
  at: string,
): void {
  const key = {productId: line.productId, locationId: transfer.fromLocationId};
  for (const {lot, qty} of line.sentLots) {
    postMovement(context, {
      ...key,
      lot,
      at,
      delta: direction === 'out' ? -qty : qty,
      reason: 'transfer',
      refId: transfer.id,
    });
  }
}

function chooseSentLots(context: RequestContext, transfer: Transfer, {productId, lot, qty}: TransferLine): LotQty[] {
  return lot === null
    ? allocateDecrease(listStockLots(context, {productId, locationId: transfer.fromLocationId}), qty)
    : [{lot, qty}];
}

export function sendTransfer(context: RequestContext, id: string, {allowNegative}: SendTransferInput): string {
  const transfer = getTransfer(context, id);
  assertLocationAccess(context.user, transfer.fromLocationId);
  assertStatus(transfer, ['draft']);
  if (allowNegative) {
    assertPermission(context.user, 'stock.oversell');
  }
  const shortages = listSourceShortages(context, transfer);
  if (shortages.length > 0 && !allowNegative) {
    throw createShortageError(shortages);
  }
  // Lines that name a lot go first, so that the other lines cannot take their stock.
  for (const line of transfer.lines.toSorted((left, right) => Number(left.lot === null) - Number(right.lot === null))) {
    line.sentLots = chooseSentLots(context, transfer, line);
    postAtSource(context, transfer, line, 'out', context.now);
  }
  saveTransfer(context, {...transfer, status: 'sent', sentAt: context.now, sentBy: context.user.id});
  return id;
}

function buildReceivedLines(transfer: Transfer, receiptLines: ReceiveTransferInput['lines'] = []): TransferLine[] {
  for (const {lineId, qty} of receiptLines) {
    const sentQty = getLine(transfer, lineId).qty;
    if (qty > sentQty) {
      throw createFieldError('lines', `qty=${qty} exceeds the sent qty=${sentQty} of lineId=${lineId}`);
    }
  }
  return transfer.lines.map(line => ({
    ...line,
    qtyReceived: receiptLines.find(({lineId}) => lineId === line.id)?.qty ?? line.qty,
  }));
}

export function receiveTransfer(context: RequestContext, id: string, input: ReceiveTransferInput): string {
  const transfer = getTransfer(context, id);
  assertLocationAccess(context.user, transfer.toLocationId);
  if (transfer.status === 'cancelled' && transfer.sentAt !== null) {
    if (!input.allowChanged) {
      throw createReceiptChangedError(`number=${transfer.number} has status=cancelled`);
    }
    // The cancellation returned the goods to the source.
    transfer.lines.forEach(line => postAtSource(context, transfer, line, 'out', context.now));
  } else {
    assertStatus(transfer, ['sent']);
  }
  const lines = buildReceivedLines(transfer, input.lines);
  const isShort = lines.some(line => line.qtyReceived < line.qty);
  if (isShort && !input.shortReason) {
    throw createFieldError('shortReason', 'Expected a reason, because less arrived than was sent');
  }
  const at = clampOccurredAt(input.occurredAt, context.now);
  receiveGoods(context, transfer, {
    locationId: transfer.toLocationId,
    reason: 'transfer',
    at,
    goods: listReceivedTransferGoods(lines),
    allowMixedLots: input.allowMixedLots,
  });
  const shortReason = isShort ? (input.shortReason ?? null) : null;
  saveTransfer(context, {
    ...transfer,
    lines,
    shortReason,
    status: 'received',
    receivedAt: at,
    receivedBy: context.user.id,
  });
  return id;
}

/** Cancelling a sent transfer returns its goods to the source. A second cancellation changes nothing. */
export function cancelTransfer(context: RequestContext, id: string, occurredAt?: string): string {
  const transfer = getTransfer(context, id);
  assertStatus(transfer, ['draft', 'sent', 'cancelled']);
  if (transfer.status === 'sent') {
    assertLocationAccess(context.user, transfer.fromLocationId);
    const at = clampOccurredAt(occurredAt, context.now);
    transfer.lines.forEach(line => postAtSource(context, transfer, line, 'back', at));
  }
  saveTransfer(context, {...transfer, status: 'cancelled'});
  return id;
}
