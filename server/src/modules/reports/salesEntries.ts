import type {BusinessContext} from '../../context.ts';
import type {SalesEntryKind} from '../../domain/reports.ts';
import {multiplyToCents} from './cents.ts';
import {calculateCreditedShares, calculateInvoicedShares, subtractShares, type LineShare} from './lineShares.ts';
import {mapPages} from './pages.ts';
import {
  getContentRow,
  iterateChangeOrders,
  iterateCounterSales,
  iterateCredits,
  iterateOrders,
  listCounterSaleLines,
  listCreditsThrough,
  type CreditRow,
  type OrderRow,
} from './salesQueries.ts';
import type {LocationScope} from './scope.ts';

/**
 * One event that changed the sales, at its own time. It is computed only from rows that are never
 * updated, so later events do not change it. The entries of an order sum to its `amountOwed`.
 */
export interface SalesEntry {
  kind: SalesEntryKind;
  /** `SO-1001`, `SO-1001-C1` for a change order, `SO-1001-R1` for a credit, or the POS's id of a counter sale. */
  number: string;
  at: string;
  /** `null` for a counter sale. */
  order: OrderRow | null;
  shares: LineShare[];
  /** The restocking fee, which is not taxed. */
  feeCents: number;
}

export interface OrderEntry extends SalesEntry {
  order: OrderRow;
}

function getInvoicedShares(context: BusinessContext, contentId: number): LineShare[] {
  return calculateInvoicedShares(getContentRow(context, contentId));
}

function getCreditedShares(context: BusinessContext, credits: readonly CreditRow[]) {
  const lastCredit = credits.at(-1);
  return lastCredit
    ? calculateCreditedShares(getContentRow(context, lastCredit.contentId), credits)
    : {shares: [], feeCents: 0};
}

/** Yields the orders of the period, then its change orders, then its returns and cancellations. */
export async function* iterateOrderEntries(
  context: BusinessContext,
  scope: LocationScope,
): AsyncGenerator<OrderEntry[]> {
  yield* mapPages(iterateOrders(context, scope), (order): OrderEntry => {
    const shares = getInvoicedShares(context, order.contentId);
    return {kind: 'order', number: order.number, at: order.at, order, shares, feeCents: 0};
  });
  yield* mapPages(iterateChangeOrders(context, scope), (order): OrderEntry => {
    const {number, changeNumber, at, contentId, previousContentId} = order;
    const shares = subtractShares(getInvoicedShares(context, contentId), getInvoicedShares(context, previousContentId));
    return {kind: 'changeOrder', number: `${number}-C${changeNumber}`, at, order, shares, feeCents: 0};
  });
  yield* mapPages(iterateCredits(context, scope), (order): OrderEntry => {
    const credits = listCreditsThrough(context, order.orderId, order.rowid);
    const before = getCreditedShares(context, credits.slice(0, -1));
    const after = getCreditedShares(context, credits);
    return {
      kind: order.kind,
      number: `${order.number}-R${credits.length}`,
      at: order.at,
      order,
      shares: subtractShares(before.shares, after.shares),
      feeCents: after.feeCents - before.feeCents,
    };
  });
}

/** Yields the entries of orders, then the counter sales. */
export async function* iterateSalesEntries(
  context: BusinessContext,
  scope: LocationScope,
): AsyncGenerator<SalesEntry[]> {
  yield* iterateOrderEntries(context, scope);
  yield* mapPages(iterateCounterSales(context, scope), ({rowid, externalId, at}): SalesEntry => {
    const shares = listCounterSaleLines(context, rowid).map(line => ({
      line,
      taxRate: 0,
      qty: line.qty,
      netCents: line.amountCents,
      discountCents: 0,
      taxCents: line.taxCents,
      costCents: multiplyToCents(line.qty, line.cost ?? 0),
    }));
    return {kind: 'counterSale', number: externalId, at, order: null, shares, feeCents: 0};
  });
}
