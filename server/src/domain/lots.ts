import {subtractDecimals, sumDecimals} from './decimal.ts';

/** A quantity of one dye lot. `lot` is `null` for stock that has no lot. */
export interface LotQty {
  lot: string | null;
  qty: number;
}

export interface LotBalance {
  lot: string | null;
  onHand: number;
  available: number;
}

/** Adds up the entries of each lot, in order of first appearance. */
export function mergeLotQtys(entries: readonly LotQty[]): LotQty[] {
  return [...new Set(entries.map(entry => entry.lot))].map(lot => ({
    lot,
    qty: sumDecimals(entries.filter(entry => entry.lot === lot).map(entry => entry.qty)),
  }));
}

/** Takes up to `qty` from `sources` in their order. */
export function takeFromLots(sources: readonly LotQty[], qty: number): LotQty[] {
  const takenLots: LotQty[] = [];
  let remainingQty = qty;
  for (const source of sources) {
    const takenQty = Math.min(source.qty, remainingQty);
    if (takenQty > 0) {
      takenLots.push({lot: source.lot, qty: takenQty});
      remainingQty = subtractDecimals(remainingQty, takenQty);
    }
  }
  return mergeLotQtys(takenLots);
}

/** Splits a decrease that names no lot: stock without a lot, the smallest unreserved lots, then reserved stock. */
export function allocateDecrease(lots: readonly LotBalance[], qty: number): LotQty[] {
  const sortedLots = [...lots].sort(
    (left, right) => Number(left.lot !== null) - Number(right.lot !== null) || left.available - right.available,
  );
  const unreservedStock = sortedLots.map(({lot, available}) => ({lot, qty: available}));
  const reservedStock = sortedLots.map(({lot, onHand, available}) => ({
    lot,
    qty: subtractDecimals(onHand, Math.max(0, available)),
  }));
  return takeFromLots([...unreservedStock, ...reservedStock, {lot: null, qty}], qty);
}

/** Returns one of `preferredLots` that covers `qty`, or else the smallest lot that does. */
export function findCoveringLot(
  lots: readonly LotBalance[],
  qty: number,
  preferredLots: readonly (string | null)[] = [],
): LotBalance | undefined {
  const coveringLots = lots.filter(lot => lot.available >= qty).sort((left, right) => left.available - right.available);
  return coveringLots.find(({lot}) => preferredLots.includes(lot)) ?? coveringLots[0];
}

/** Takes up to `qty` of available stock: one covering lot, or else the fewest lots, `preferredLots` first. */
export function allocateReservation(
  lots: readonly LotBalance[],
  qty: number,
  preferredLots: readonly (string | null)[],
): LotQty[] {
  const coveringLot = findCoveringLot(lots, qty, preferredLots);
  if (coveringLot) {
    return [{lot: coveringLot.lot, qty}];
  }
  const getRank = ({lot}: LotBalance) => Number(!preferredLots.includes(lot));
  const sources = [...lots]
    .sort((left, right) => getRank(left) - getRank(right) || right.available - left.available)
    .map(({lot, available}) => ({lot, qty: available}));
  return takeFromLots(sources, qty);
}
