import Big from 'big.js';

/** Exact decimal arithmetic on numbers. Binary floating point gives 0.1 + 0.2 !== 0.3. */
export function sumDecimals(values: readonly number[]): number {
  // Most sums have one term or none, and those are already exact.
  return values.length <= 1 ? (values[0] ?? 0) : values.reduce((sum, value) => sum.plus(value), new Big(0)).toNumber();
}

export function subtractDecimals(minuend: number, subtrahend: number): number {
  return new Big(minuend).minus(subtrahend).toNumber();
}

export function multiplyDecimals(left: number, right: number): number {
  return new Big(left).times(right).toNumber();
}

export function roundToCents(value: Big | number): Big {
  return new Big(value).round(2, Big.roundHalfUp);
}

export function hasAtMostDecimals(value: number, decimalCount: number): boolean {
  return Number(value.toFixed(decimalCount)) === value;
}
