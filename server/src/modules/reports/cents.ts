import Big from 'big.js';
import {roundToCents} from '../../domain/decimal.ts';

export function sumCents(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function multiplyToCents(qty: number, unitValue: number): number {
  return roundToCents(new Big(qty).times(unitValue)).times(100).toNumber();
}

/** Splits `totalCents` in proportion to integer `weights`. Rounding the running total makes the parts sum exactly. */
export function splitCents(totalCents: number, weights: readonly number[]): number[] {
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
