import {subtractDecimals, sumDecimals} from './decimal.ts';
import {isStockLine, type DraftLine} from './documentContent.ts';

export const FULFILLMENT_STEPS = ['new', 'reserved', 'picked', 'delivered', 'installed'] as const;
export const FULFILLMENT_STATUSES = [...FULFILLMENT_STEPS, 'cancelled'] as const;
export type Fulfillment = (typeof FULFILLMENT_STATUSES)[number];

const NEXT_STATUSES: Record<Fulfillment, readonly Fulfillment[]> = {
  new: ['reserved', 'picked', 'delivered', 'installed', 'cancelled'],
  reserved: ['picked', 'delivered', 'installed', 'cancelled'],
  picked: ['delivered', 'installed', 'cancelled'],
  delivered: ['installed', 'cancelled'],
  installed: ['cancelled'],
  cancelled: [],
};

export function canAdvanceFulfillment(current: Fulfillment, next: Fulfillment): boolean {
  return NEXT_STATUSES[current].includes(next);
}

export interface LineProgress extends Pick<DraftLine, 'id' | 'productId' | 'kind'> {
  qty: number;
  reservedQty: number;
  /** Cumulative: it includes `deliveredQty`. */
  pickedQty: number;
  /** Cumulative: a return does not lower it. */
  deliveredQty: number;
  returnedQty: number;
}

export interface LineQuantity {
  lineId: string;
  qty: number;
}

export function getUnpickedQty(line: LineProgress): number {
  return isStockLine(line) ? Math.max(0, subtractDecimals(line.qty, line.pickedQty)) : 0;
}

export function getUndeliveredQty(line: LineProgress): number {
  return isStockLine(line) ? Math.max(0, subtractDecimals(line.qty, line.deliveredQty)) : 0;
}

export function getReturnableQty(line: LineProgress): number {
  return subtractDecimals(line.deliveredQty, line.returnedQty);
}

/** The reserved quantity that has not been picked yet. */
export function getPickableQty(line: LineProgress): number {
  return subtractDecimals(sumDecimals([line.reservedQty, line.deliveredQty]), line.pickedQty);
}

export function hasUndeliveredGoods(lines: readonly LineProgress[]): boolean {
  return lines.some(line => getUndeliveredQty(line) > 0);
}

/** Returns one entry per line whose `getQty` is above 0. */
export function listLineQuantities<Line extends {id: string}>(
  lines: readonly Line[],
  getQty: (line: Line) => number,
): LineQuantity[] {
  return lines.map(line => ({lineId: line.id, qty: getQty(line)})).filter(({qty}) => qty > 0);
}

export function sumLineQuantities(quantities: readonly LineQuantity[], lineId: string): number {
  return sumDecimals(quantities.filter(quantity => quantity.lineId === lineId).map(({qty}) => qty));
}

export type FulfillmentAction = 'reserve' | 'pick' | 'deliver';

interface FulfillableOrder {
  fulfillment: Fulfillment;
  lines: readonly LineProgress[];
}

/** The next step depends on the lines' quantities, because a change order never moves `fulfillment` back. */
export function getNextFulfillmentAction({fulfillment, lines}: FulfillableOrder): FulfillmentAction | null {
  if (fulfillment === 'cancelled') {
    return null;
  }
  if (lines.some(line => getPickableQty(line) > 0)) {
    return 'pick';
  }
  if (lines.some(line => line.reservedQty > 0)) {
    return 'deliver';
  }
  if (hasUndeliveredGoods(lines)) {
    return 'reserve';
  }
  return canAdvanceFulfillment(fulfillment, 'delivered') ? 'deliver' : null;
}

/** True when some stock line is behind the step that `fulfillment` names. */
export function hasGoodsOutstanding({fulfillment, lines}: FulfillableOrder): boolean {
  switch (fulfillment) {
    case 'reserved':
      return lines.some(line => getUndeliveredQty(line) > line.reservedQty);
    case 'picked':
      return lines.some(line => getUnpickedQty(line) > 0);
    case 'delivered':
    case 'installed':
      return hasUndeliveredGoods(lines);
    default:
      return false;
  }
}
