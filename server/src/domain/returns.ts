import Big from 'big.js';
import {roundToCents, subtractDecimals, sumDecimals} from './decimal.ts';
import {sumLineQuantities, type LineQuantity} from './fulfillment.ts';
import type {PriceableLine, PricingTerms} from './pricing.ts';

interface ReturnableOrder extends PricingTerms {
  lines: readonly (PriceableLine & {id: string; returnedQty: number})[];
  returns: readonly {credit: number; restockingFee: number}[];
}

interface LotQuantity extends LineQuantity {
  lot: string | null;
}

type GoodsHistory = Record<'deliveries' | 'returns', readonly {lines: readonly LotQuantity[]}[]>;

/** The delivered quantity of a line that has not been returned, by lot. */
export function listReturnableLots({deliveries, returns}: GoodsHistory, lineId: string): LotQuantity[] {
  const entries = [
    ...deliveries.flatMap(({lines}) => lines),
    ...returns.flatMap(({lines}) => lines).map(line => ({...line, qty: -line.qty})),
  ].filter(entry => entry.lineId === lineId);
  return [...new Set(entries.map(entry => entry.lot))]
    .map(lot => ({lineId, lot, qty: sumDecimals(entries.filter(entry => entry.lot === lot).map(({qty}) => qty))}))
    .filter(({qty}) => qty > 0);
}

/** The rounded price of everything returned, `quantities` included, with its share of the discount and its tax. */
function calculateCumulativeValue(order: ReturnableOrder, quantities: readonly LineQuantity[]): Big {
  let subtotal = new Big(0);
  let returnedWithTax = new Big(0);
  for (const line of order.lines) {
    const returnedQty = new Big(line.returnedQty).plus(sumLineQuantities(quantities, line.id));
    const taxFactor = new Big(line.taxable ? order.taxRate : 0).plus(1);
    subtotal = subtotal.plus(new Big(line.qty).times(line.unitPrice));
    returnedWithTax = returnedWithTax.plus(returnedQty.times(line.unitPrice).times(taxFactor));
  }
  const discount = order.discountPercent ? subtotal.times(order.discountPercent).div(100) : (order.discountAmount ?? 0);
  const net = subtotal.minus(discount);
  // Division is the only inexact operation, so it comes last.
  return net.lte(0) ? new Big(0) : roundToCents(returnedWithTax.times(net).div(subtotal));
}

/**
 * The value of a return before its restocking fee. It is the cumulative value minus that of the
 * earlier returns, so the sum does not depend on the number of steps.
 */
export function calculateReturnValue(order: ReturnableOrder, quantities: readonly LineQuantity[]): number {
  const earlierValue = sumDecimals(order.returns.flatMap(({credit, restockingFee}) => [credit, restockingFee]));
  return Math.max(0, subtractDecimals(calculateCumulativeValue(order, quantities).toNumber(), earlierValue));
}

/** True when `content` changes a price, discount or tax that the credit for returned goods was calculated from. */
export function changesCreditedTerms(
  order: ReturnableOrder,
  content: PricingTerms & {lines: readonly {id: string; unitPrice: number; taxable: boolean}[]},
): boolean {
  const returnedLines = order.lines.filter(line => line.returnedQty > 0);
  const changesTerms = (['discountPercent', 'discountAmount', 'taxRate'] as const).some(
    term => (content[term] ?? 0) !== (order[term] ?? 0),
  );
  return returnedLines.some(({id, unitPrice, taxable}) => {
    const changedLine = content.lines.find(line => line.id === id);
    return changesTerms || changedLine?.unitPrice !== unitPrice || changedLine.taxable !== taxable;
  });
}

export function calculateRestockingFee(returnValue: number, feePercent: number): number {
  return roundToCents(new Big(returnValue).times(feePercent).div(100)).toNumber();
}

export function isWholeBoxes(qty: number, coveragePerBox: number | null): boolean {
  return coveragePerBox === null || new Big(qty).mod(coveragePerBox).eq(0);
}
