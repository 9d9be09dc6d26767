import Big from 'big.js';
import {INCHES_PER_FOOT} from './measurements.ts';

const NUMBER = String.raw`\d+(?:\.\d*)?|\.\d+`;
const FEET_ONLY = new RegExp(`^(${NUMBER}) ?'?$`);
const INCHES = String.raw`(?:(${NUMBER})(?![\d/]))?[ -]?(?:(\d+)/([1-9]\d*))?`;
const INCHES_ONLY = new RegExp(`^${INCHES} ?"$`);
const FEET_AND_INCHES = new RegExp(String.raw`^(\d+)(?: ?'[ -]*|[ -])${INCHES} ?"?$`);

/** Rewrites unit words, primes and the curly quotes of a phone keyboard as `'` and `"`. */
function normalizeUnits(text: string): string {
  return text
    .toLowerCase()
    .replace(/feet|foot|ft\.?|[′’‘`]/g, "'")
    .replace(/inches|inch|in\.?|''|[″”“]/g, '"')
    .replace(/(\d),(\d{1,2})(?!\d)/g, '$1.$2')
    .replace(/\s+/g, ' ')
    .trim();
}

function sumInches(whole?: string, numerator?: string, denominator = '1'): Big {
  return new Big(Number(whole ?? 0)).plus(new Big(numerator ?? 0).div(denominator));
}

/** Reads `12'6"`, `12 ft 6 in`, `12' 6 1/2"`, `12.5` (feet) or `150"` as inches. Returns `undefined` for anything else. */
export function parseLength(text: string): number | undefined {
  const normalized = normalizeUnits(text);
  const feetOnly = FEET_ONLY.exec(normalized);
  if (feetOnly) {
    return new Big(Number(feetOnly[1])).times(INCHES_PER_FOOT).round(4).toNumber();
  }
  const inchesOnly = INCHES_ONLY.exec(normalized);
  if (inchesOnly) {
    return sumInches(inchesOnly[1], inchesOnly[2], inchesOnly[3]).round(4).toNumber() || undefined;
  }
  const [, feet, whole, numerator, denominator] = FEET_AND_INCHES.exec(normalized) ?? [];
  const inches = sumInches(whole, numerator, denominator);
  // "12 1/2" could mean 12.5 feet or 12 feet and half an inch.
  const isAmbiguous = whole === undefined && !normalized.includes("'");
  if (feet === undefined || isAmbiguous || inches.gte(INCHES_PER_FOOT)) {
    return undefined;
  }
  return inches
    .plus(Number(feet) * INCHES_PER_FOOT)
    .round(4)
    .toNumber();
}

export function formatLength(inches: number): string {
  return `${Math.floor(inches / INCHES_PER_FOOT)}′ ${new Big(inches).mod(INCHES_PER_FOOT).toNumber()}″`;
}
