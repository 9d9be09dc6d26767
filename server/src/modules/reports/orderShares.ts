import Big from 'big.js';
import {roundToCents} from '../../domain/decimal.ts';
import type {OrderLineRow, OrderRow} from './queries.ts';

/** A line's share of its order, with the discount spread over the lines. */
export interface LineShare {
  line: OrderLineRow;
  netCents: number;
  taxCents: number;
}

export function sumCents(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function multiplyToCents(qty: Big | number, unitValue: number): number {
  return roundToCents(new Big(qty).times(unitValue)).times(100).toNumber();
}

/** Splits `totalCents` in proportion to integer `weights`. Rounding the running total makes the parts sum exactly. */
function splitCents(totalCents: number, weights: readonly number[]): number[] {
  const weightSum = BigInt(sumCents(weights));
  let runningWeight = 0n;
  let assignedCents = 0;
  return weights.map(weight => {
    runningWeight += BigInt(weight);
    const runningCents = weightSum === 0n ? 0n : (BigInt(totalCents) * runningWeight + weightSum / 2n) / weightSum;
    const partCents = Number(runningCents) - assignedCents;
    assignedCents += partCents;
    return partCents;
  });
}

export function getAmountOwedCents(order: OrderRow): number {
  return order.totalCents - order.creditCents;
}

/** The shares as invoiced, which sum to the order's total. */
export function calculateInvoicedShares(order: OrderRow, lines: readonly OrderLineRow[]): LineShare[] {
  const netShares = splitCents(
    order.totalCents - order.taxCents,
    lines.map(line => line.amountCents),
  );
  const taxShares = splitCents(
    order.taxCents,
    lines.map(line => line.taxable * line.amountCents),
  );
  return lines.map((line, index) => ({line, netCents: netShares[index] ?? 0, taxCents: taxShares[index] ?? 0}));
}

function getKeptQty(order: OrderRow, line: OrderLineRow): Big {
  return order.isCancelled ? new Big(0) : new Big(line.qty).minus(line.returnedQty);
}

/** The shares after returns and cancellation. With `feeCents` they sum to the order's `amountOwed`. */
export function calculateKeptShares(
  order: OrderRow,
  lines: readonly OrderLineRow[],
): {shares: LineShare[]; feeCents: number} {
  const weights = calculateInvoicedShares(order, lines).flatMap(({line, netCents, taxCents}) => {
    const keptFraction = getKeptQty(order, line).toNumber() / line.qty;
    return [Math.round(netCents * keptFraction), Math.round(taxCents * keptFraction)];
  });
  const amountOwedCents = getAmountOwedCents(order);
  const parts = splitCents(Math.max(0, amountOwedCents - order.restockingFeeCents), weights);
  return {
    shares: lines.map((line, index) => ({line, netCents: parts[2 * index] ?? 0, taxCents: parts[2 * index + 1] ?? 0})),
    feeCents: amountOwedCents - sumCents(parts),
  };
}

/** Goods that were written off stay a cost. Returns `null` for a line without a recorded cost. */
export function calculateCostCents(order: OrderRow, line: OrderLineRow): number | null {
  return line.cost === null ? null : multiplyToCents(getKeptQty(order, line).plus(line.writtenOffQty), line.cost);
}
