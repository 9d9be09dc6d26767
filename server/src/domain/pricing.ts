import Big from 'big.js';
import {roundToCents} from './decimal.ts';

const CENT = new Big('0.01');

/** A constructor whose division rounds up to an integer, instead of computing 20 decimals. */
const CeilingBig = Big();
CeilingBig.DP = 0;
CeilingBig.RM = Big.roundUp;

export interface BilledQuantity {
  boxes: number | null;
  qty: number;
}

export interface PriceableLine {
  qty: number;
  unitPrice: number;
  taxable: boolean;
}

export interface PricingTerms {
  taxRate: number;
  discountPercent?: number | null;
  discountAmount?: number | null;
}

/** Printed figures: `total` equals `subtotal - discount + tax` to the cent. */
export interface Totals {
  subtotal: number;
  discount: number;
  tax: number;
  total: number;
}

export function addWaste(qty: number, wastePercent: number): Big {
  return new Big(wastePercent).times(CENT).plus(1).times(qty);
}

export function calculateBilledQuantity(
  requestedQty: number,
  wastePercent: number,
  coveragePerBox: number | null,
): BilledQuantity {
  const qtyWithWaste = addWaste(requestedQty, wastePercent);
  if (coveragePerBox === null) {
    return {boxes: null, qty: wastePercent === 0 ? requestedQty : qtyWithWaste.round(2, Big.roundUp).toNumber()};
  }
  const boxes = new CeilingBig(qtyWithWaste).div(coveragePerBox);
  return {boxes: boxes.toNumber(), qty: boxes.times(coveragePerBox).toNumber()};
}

function sumValues(values: readonly Big[]): Big {
  return values.reduce((sum, value) => sum.plus(value), new Big(0));
}

function calculateDiscount(subtotal: Big, terms: PricingTerms): Big {
  const discount = terms.discountPercent
    ? subtotal.times(terms.discountPercent).times(CENT)
    : new Big(terms.discountAmount ?? 0);
  return discount.gt(subtotal) ? subtotal : discount;
}

/** Rounds each value down, then gives the remaining cents to the largest remainders. */
function allocateCents(values: readonly Big[], printedSum: Big): number[] {
  const shares = values.map((value, index) => {
    const amount = value.round(2, Big.roundDown);
    return {index, amount, remainder: value.minus(amount)};
  });
  const remainingCents = printedSum
    .minus(sumValues(shares.map(share => share.amount)))
    .times(100)
    .toNumber();
  const byRemainder = [...shares].sort(
    (left, right) => right.remainder.cmp(left.remainder) || left.index - right.index,
  );
  for (const share of byRemainder.slice(0, remainingCents)) {
    share.amount = share.amount.plus(CENT);
  }
  return shares.map(share => share.amount.toNumber());
}

export function calculateTotals(lines: readonly PriceableLine[], terms: PricingTerms): Totals & {amounts: number[]} {
  const values = lines.map(line => new Big(line.qty).times(line.unitPrice));
  const subtotal = sumValues(values);
  const taxableSubtotal = sumValues(values.filter((_, index) => lines[index]?.taxable));
  const net = subtotal.minus(calculateDiscount(subtotal, terms));
  // Division is the only inexact operation, so it comes last.
  const tax = subtotal.eq(0) ? new Big(0) : taxableSubtotal.times(net).times(terms.taxRate).div(subtotal);

  const printedSubtotal = roundToCents(subtotal);
  const printedNet = roundToCents(net);
  const total = roundToCents(net.plus(tax));
  return {
    amounts: allocateCents(values, printedSubtotal),
    subtotal: printedSubtotal.toNumber(),
    discount: printedSubtotal.minus(printedNet).toNumber(),
    tax: total.minus(printedNet).toNumber(),
    total: total.toNumber(),
  };
}
