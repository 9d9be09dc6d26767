import {
  extractDraftLine,
  extractTerms,
  measureLine,
  priceContent,
  type DraftContent,
  type DraftLine,
} from '../../../server/src/domain/documentContent';
import type {Room} from '../../../server/src/domain/measurements';
import {changesCreditedTerms} from '../../../server/src/domain/returns';
import type {Order} from '../../services/api.generated';
import {listMeasuredRooms} from '../cart/measurements';

/** Returns the line at a typed quantity, which is final: its rooms and its waste no longer explain it. */
export function applyTypedQty(line: DraftLine, qty: number): DraftLine {
  return qty === measureLine(line).qty ? line : {...line, requestedQty: qty, wastePercent: 0, rooms: []};
}

function serializeContent(content: DraftContent): string {
  return JSON.stringify([extractTerms(content), content.lines.map(line => extractDraftLine(measureLine(line)))]);
}

export function hasContentChanged(order: Order, content: DraftContent): boolean {
  return serializeContent(order) !== serializeContent(content);
}

/** The rooms that were added or measured again. The others may be older than those on the job site. */
export function listChangedRooms(order: Order, content: DraftContent): Room[] {
  const serializeRoom = ({id, name, rectangles}: Room) => JSON.stringify([id, name, rectangles]);
  const orderedRooms = listMeasuredRooms(order.lines).map(serializeRoom);
  return listMeasuredRooms(content.lines).filter(room => !orderedRooms.includes(serializeRoom(room)));
}

export type ChangeOrderError = 'noLines' | 'belowDiscount' | 'credited' | 'unchanged';

export function findChangeOrderError(order: Order, content: DraftContent): ChangeOrderError | undefined {
  if (content.lines.length === 0) {
    return 'noLines';
  }
  if ((content.discountAmount ?? 0) > priceContent(content).subtotal) {
    return 'belowDiscount';
  }
  if (changesCreditedTerms(order, content)) {
    return 'credited';
  }
  return hasContentChanged(order, content) ? undefined : 'unchanged';
}
