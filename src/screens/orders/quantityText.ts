import {multiplyDecimals} from '../../../server/src/domain/decimal';
import {LIMITS} from '../../../server/src/domain/limits';
import type {Packaging} from '../../utils/formatters';
import {parseDecimal, validateDecimal} from '../../utils/validation';

/** The text of a quantity field: boxes for boxed goods, otherwise the line's unit. */
export function formatQuantityText(qty: number, {coveragePerBox}: Packaging): string {
  return String(Number((qty / (coveragePerBox ?? 1)).toFixed(LIMITS.decimalCount)));
}

/** Reads a quantity field. `qty` is in the line's unit, and 0 when there is an `error`. */
export function parseQuantityText(text: string, packaging: Packaging, maxQty: number): {qty: number; error?: string} {
  const maxText = formatQuantityText(maxQty, packaging);
  // The remainder of a line may be part of a box, which its text only approximates.
  if (text === maxText) {
    return {qty: maxQty};
  }
  const decimalCount = packaging.coveragePerBox === null ? LIMITS.decimalCount : 0;
  const error = validateDecimal(text || '0', {max: Number(maxText), isZeroAllowed: true, decimalCount});
  return {qty: error ? 0 : multiplyDecimals(parseDecimal(text) ?? 0, packaging.coveragePerBox ?? 1), error};
}
