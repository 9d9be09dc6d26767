import Big from 'big.js';
import i18next from 'i18next';
import * as yup from 'yup';
import {multiplyDecimals} from '../../../server/src/domain/decimal';
import {LIMITS} from '../../../server/src/domain/limits';
import {parseDecimal, validateDecimal} from '../../utils/validation';

/** A quantity as typed: in boxes of `boxSize`, or in the product's unit when `boxSize` is `null`. */
export interface QuantityEntry {
  text: string;
  boxSize: number | null;
}

/** Uses boxes unless `qty` is not a whole number of them. Without `qty` the entry is empty. */
export function createQuantityEntry(coveragePerBox: number | null, qty?: number): QuantityEntry {
  if (qty === undefined) {
    return {text: '', boxSize: coveragePerBox};
  }
  return coveragePerBox !== null && new Big(qty).mod(coveragePerBox).eq(0)
    ? {text: new Big(qty).div(coveragePerBox).toString(), boxSize: coveragePerBox}
    : {text: String(qty), boxSize: null};
}

/** Returns the quantity in the product's unit, or `undefined` when the text is not a number. */
export function parseQuantityEntry({text, boxSize}: QuantityEntry): number | undefined {
  const value = parseDecimal(text);
  return value === undefined || !Number.isFinite(value)
    ? undefined
    : Number(multiplyDecimals(value, boxSize ?? 1).toFixed(LIMITS.decimalCount));
}

export function validateQuantityEntry(entry: QuantityEntry, isZeroAllowed: boolean): string | undefined {
  return entry.text.trim() === ''
    ? i18next.t('common.validation.required')
    : validateDecimal(entry.text, {max: Math.floor(LIMITS.maxQty / (entry.boxSize ?? 1)), isZeroAllowed});
}

export function createQuantitySchema({isZeroAllowed = false, isOptional = false} = {}) {
  return yup
    .mixed<QuantityEntry>()
    .defined()
    .test((entry, context) => {
      const message = isOptional && entry.text.trim() === '' ? undefined : validateQuantityEntry(entry, isZeroAllowed);
      return message === undefined || context.createError({message});
    });
}
