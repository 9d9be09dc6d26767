import {subtractDecimals, sumDecimals} from './decimal.ts';
import {allocateReservation, mergeLotQtys, type LotQty} from './lots.ts';
import {getUnreservedQty, type MixedLine, type ProductQty, type ReservableLine} from './stock.ts';

interface LottedLine extends ReservableLine {
  id: string;
  reservations: readonly LotQty[];
}

/** The fields that an order and its pick list share. */
interface LottedOrder {
  fulfillment: string;
  lines: readonly LottedLine[];
  deliveries: readonly {lines: readonly (LotQty & {lineId: string})[]}[];
}

export type ReceivedGoods = ProductQty & LotQty;

/** The lots to reserve for one order line. */
export interface LineAllocation {
  lineId: string;
  productId: string;
  lots: LotQty[];
}

/** Returns the lots that are delivered or reserved for `line`. */
export function listLineLots(order: LottedOrder, line: LottedLine): LotQty[] {
  const deliveredLots = order.deliveries.flatMap(({lines}) => lines).filter(({lineId}) => lineId === line.id);
  return mergeLotQtys([...deliveredLots, ...line.reservations]);
}

/** Returns the resulting lots of each line to which its allocation adds a second or further lot. */
export function listLotMixes(order: LottedOrder, allocations: readonly LineAllocation[]): MixedLine[] {
  const linesById = new Map(order.lines.map(line => [line.id, line]));
  return allocations.flatMap(allocation => {
    const line = linesById.get(allocation.lineId);
    const currentLots = line ? listLineLots(order, line) : [];
    const lots = mergeLotQtys([...currentLots, ...allocation.lots]);
    return lots.length > Math.max(1, currentLots.length) ? [{...allocation, lots}] : [];
  });
}

function allocateReceivedLots(received: LotQty[], qty: number, currentLots: LotQty[], allowMixedLots: boolean) {
  const currentLotNames = currentLots.map(({lot}) => lot);
  const balances = received.map(({lot, qty: available}) => ({lot, onHand: available, available}));
  if (allowMixedLots) {
    return allocateReservation(balances, qty, currentLotNames);
  }
  if (currentLots.length === 0) {
    return allocateReservation(balances, qty, []).slice(0, 1);
  }
  const matchingBalances = balances.filter(({lot}) => currentLotNames.includes(lot));
  return allocateReservation(matchingBalances, qty, currentLotNames);
}

/**
 * Allocates `receivedGoods` to what the order still lacks. Without `allowMixedLots` a line takes only
 * the lots that it already has, or a single lot when it has none.
 */
export function allocateReceivedGoods(
  order: LottedOrder,
  receivedGoods: readonly ReceivedGoods[],
  allowMixedLots: boolean,
): LineAllocation[] {
  const allocations: LineAllocation[] = [];

  function listRemainingLots(productId: string): LotQty[] {
    const allocatedLots = allocations.filter(entry => entry.productId === productId).flatMap(({lots}) => lots);
    return mergeLotQtys(receivedGoods.filter(goods => goods.productId === productId)).map(({lot, qty}) => ({
      lot,
      qty: subtractDecimals(qty, sumDecimals(allocatedLots.filter(entry => entry.lot === lot).map(entry => entry.qty))),
    }));
  }

  for (const line of order.fulfillment === 'cancelled' ? [] : order.lines) {
    const {id: lineId, productId} = line;
    const qty = getUnreservedQty(line);
    if (productId !== null && qty > 0) {
      const lots = allocateReceivedLots(listRemainingLots(productId), qty, listLineLots(order, line), allowMixedLots);
      allocations.push({lineId, productId, lots});
    }
  }
  return allocations.filter(({lots}) => lots.length > 0);
}
