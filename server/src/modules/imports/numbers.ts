import type {Cell} from './files/sheet.ts';

export type DecimalSeparator = '.' | ',';

const CURRENCY_PATTERN = /^(US|CA?|AU?)?[$€£]|^(USD|CAD|EUR|GBP)|([$€£]|USD|CAD|EUR|GBP)$/gi;
const NUMBER_PATTERNS: Record<DecimalSeparator, RegExp> = {
  '.': /^[-+]?(?=\.?\d)(\d*|[1-9]\d{0,2}([,'’ ]\d{3})+)(\.\d*)?$/,
  ',': /^[-+]?(?=,?\d)(\d*|[1-9]\d{0,2}([.'’ ]\d{3})+)(,\d*)?$/,
};
const GROUPING_PATTERNS: Record<DecimalSeparator, RegExp> = {'.': /[,'’ ]/g, ',': /[.'’ ]/g};
const MAX_NUMBER_LENGTH = 40;

function parseWithSeparator(text: string, separator: DecimalSeparator): number | undefined {
  if (text.length > MAX_NUMBER_LENGTH || !NUMBER_PATTERNS[separator].test(text)) {
    return undefined;
  }
  return Number(text.replace(GROUPING_PATTERNS[separator], '').replace(',', '.'));
}

/** Returns the value of `text` under each decimal separator. "1,800" has two different values. */
export function parseNumberReadings(text: string): Record<DecimalSeparator, number | undefined> {
  const digits = text.replace(CURRENCY_PATTERN, '').trim().replace(/\s/g, ' ').replace('−', '-');
  return {'.': parseWithSeparator(digits, '.'), ',': parseWithSeparator(digits, ',')};
}

/** Returns the separators that some cell can only be read with. */
export function findDecimalSeparators(cells: readonly Cell[]): DecimalSeparator[] {
  const separators = new Set<DecimalSeparator>();
  for (const cell of new Set(cells)) {
    const readings = parseNumberReadings(typeof cell === 'string' ? cell : '');
    if ((readings['.'] === undefined) !== (readings[','] === undefined)) {
      separators.add(readings['.'] === undefined ? ',' : '.');
    }
  }
  return [...separators];
}
