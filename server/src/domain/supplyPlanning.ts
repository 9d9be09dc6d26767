import {multiplyDecimals, subtractDecimals, sumDecimals} from './decimal.ts';
import {findCoveringLot, type LotBalance} from './lots.ts';
import {roundDownToBoxes, roundUpToBoxes, type ProductQty} from './stock.ts';

/** A reorder brings stock up to this multiple of the reorder point. */
const REORDER_TARGET_FACTOR = 2;

export interface PlanningLevel {
  available: number;
  reorderPoint: number | null;
  lots: readonly LotBalance[];
  /** Earliest first. */
  arrivals: readonly {qty: number; orderId: string | null; expectedAt: string | null}[];
}

export type Coverage =
  | {kind: 'singleLot'; lot: string | null}
  | {kind: 'mixedLots'}
  | {kind: 'due'; shortQty: number; expectedAt: string | null}
  | {kind: 'short'; shortQty: number};

/** The arrivals that no order has a claim on. */
export function listUnclaimedArrivals(level: PlanningLevel | undefined): PlanningLevel['arrivals'] {
  return level?.arrivals.filter(arrival => arrival.orderId === null) ?? [];
}

/** Tells whether one lot covers `qty`, or else which arrival completes it. */
export function assessCoverage(level: PlanningLevel | undefined, qty: number): Coverage {
  let projectedQty = level?.available ?? 0;
  if (level && projectedQty >= qty) {
    const coveringLot = findCoveringLot(level.lots, qty);
    return coveringLot ? {kind: 'singleLot', lot: coveringLot.lot} : {kind: 'mixedLots'};
  }
  const shortQty = subtractDecimals(qty, Math.max(0, projectedQty));
  for (const {qty: arrivingQty, expectedAt} of listUnclaimedArrivals(level)) {
    projectedQty = sumDecimals([projectedQty, arrivingQty]);
    if (projectedQty >= qty) {
      return {kind: 'due', shortQty, expectedAt};
    }
  }
  return {kind: 'short', shortQty};
}

/** Returns 0 when available, incoming and already drafted stock together exceed the reorder point. */
export function calculateReorderQty(level: PlanningLevel, draftedQty: number, coveragePerBox: number | null): number {
  const arrivingQtys = listUnclaimedArrivals(level).map(arrival => arrival.qty);
  const projectedQty = sumDecimals([level.available, draftedQty, ...arrivingQtys]);
  if (level.reorderPoint === null || projectedQty > level.reorderPoint) {
    return 0;
  }
  const minimumTargetQty = sumDecimals([level.reorderPoint, coveragePerBox ?? 1]);
  const targetQty = Math.max(multiplyDecimals(level.reorderPoint, REORDER_TARGET_FACTOR), minimumTargetQty);
  return roundUpToBoxes(subtractDecimals(targetQty, projectedQty), coveragePerBox);
}

interface PlanningVendor {
  id: string;
  name: string;
  manufacturers: readonly string[];
}

export interface VendorGroup<Item> {
  vendorId: string | null;
  /** The vendor's name, or the manufacturer's when no vendor supplies it. */
  name: string;
  items: Item[];
}

export function findVendorOfManufacturer(
  vendors: readonly PlanningVendor[],
  manufacturer: string,
): PlanningVendor | undefined {
  const isMatch = (name: string) => name.toLowerCase() === manufacturer.toLowerCase();
  return vendors.find(vendor => vendor.manufacturers.some(isMatch)) ?? vendors.find(vendor => isMatch(vendor.name));
}

/** One group for each purchase order to draft. */
export function groupByVendor<Item extends {product: {manufacturer: string}}>(
  items: readonly Item[],
  vendors: readonly PlanningVendor[],
): VendorGroup<Item>[] {
  const groups = new Map<string, VendorGroup<Item>>();
  for (const item of items) {
    const {manufacturer} = item.product;
    const vendor = findVendorOfManufacturer(vendors, manufacturer);
    const key = vendor?.id ?? manufacturer;
    const group = groups.get(key) ?? {vendorId: vendor?.id ?? null, name: vendor?.name ?? manufacturer, items: []};
    group.items.push(item);
    groups.set(key, group);
  }
  return [...groups.values()];
}

/** What an order lacks of one product. */
export interface SupplyNeed extends ProductQty {
  coveragePerBox: number | null;
  /** The lots that the order already has, which the new goods should match. */
  preferredLots: (string | null)[];
}

export interface TransferPlan {
  fromLocationId: string;
  lines: (ProductQty & {lot: string | null; mixesLots: boolean})[];
  /** The sum over all needs of the covered fraction. */
  coveredShare: number;
}

type FindLevel = (productId: string, locationId: string) => PlanningLevel | undefined;

function planTransferFrom(fromLocationId: string, needs: readonly SupplyNeed[], findLevel: FindLevel): TransferPlan {
  const plan: TransferPlan = {fromLocationId, lines: [], coveredShare: 0};
  for (const {productId, qty: neededQty, coveragePerBox, preferredLots} of needs) {
    const level = findLevel(productId, fromLocationId);
    const available = Math.max(0, level?.available ?? 0);
    const qty = available >= neededQty ? neededQty : roundDownToBoxes(available, coveragePerBox);
    if (level && qty > 0) {
      const coveringLot = findCoveringLot(level.lots, qty, preferredLots);
      const mixesLots = !coveringLot || (preferredLots.length > 0 && !preferredLots.includes(coveringLot.lot));
      plan.lines.push({productId, qty, lot: coveringLot?.lot ?? null, mixesLots});
      plan.coveredShare += qty / neededQty;
    }
  }
  return plan;
}

/** Picks the location that covers most of `needs`, and among those the one that mixes the fewest lots. */
export function planBestTransfer(
  needs: readonly SupplyNeed[],
  locationIds: readonly string[],
  findLevel: FindLevel,
): TransferPlan | undefined {
  const countMixedLines = (plan: TransferPlan) => plan.lines.filter(line => line.mixesLots).length;
  return locationIds
    .map(locationId => planTransferFrom(locationId, needs, findLevel))
    .filter(plan => plan.lines.length > 0)
    .sort((left, right) => right.coveredShare - left.coveredShare || countMixedLines(left) - countMixedLines(right))[0];
}
