import Big from 'big.js';
import {roundToCents} from '../../domain/decimal.ts';
import type {ImportField} from '../../domain/imports.ts';
import {LIMITS} from '../../domain/limits.ts';
import type {Product} from '../products/schemas.ts';
import type {ImportRow} from './importRow.ts';

/** What a file's price or quantity is counted in. */
type Measure = 'sqft' | 'sqyd' | 'box' | 'unit';

const SQFT_PER_SQYD = 9;
const SQFT_SUFFIX_PATTERN = /(sq\.? ?ft\.?|sf|ft²)$/i;
const FEET_SUFFIX_PATTERN = /(['’′]|ft\.?|feet)$/i;

const MEASURE_NAMES: Record<Measure, string[]> = {
  sqft: ['sqft', 'sf', 'sft', 'ft2', 'ft²', 'squarefeet', 'squarefoot'],
  sqyd: ['sqyd', 'sy', 'yd2', 'yd²', 'squareyard', 'squareyards'],
  box: ['box', 'boxes', 'bx', 'carton', 'cartons', 'ctn', 'ct', 'case', 'cs'],
  unit: 'unit units ea each pc pcs piece lf linft linearfeet roll rl bag pail gal tube kit set sheet sh hour'.split(
    ' ',
  ),
};
const MEASURES = new Map(
  Object.entries(MEASURE_NAMES).flatMap(([measure, names]) => names.map(name => [name, measure as Measure] as const)),
);

/** In order of precedence. A column without a measure of its own is counted in the row's. */
type AmountColumns = readonly {field: ImportField; measure?: Measure}[];

const PRICE_COLUMNS: AmountColumns = [
  {field: 'pricePerSqft', measure: 'sqft'},
  {field: 'pricePerSqyd', measure: 'sqyd'},
  {field: 'price'},
  {field: 'pricePerBox', measure: 'box'},
];
const COST_COLUMNS: AmountColumns = [
  {field: 'costPerSqft', measure: 'sqft'},
  {field: 'costPerSqyd', measure: 'sqyd'},
  {field: 'cost'},
  {field: 'costPerBox', measure: 'box'},
];
const STOCK_COLUMNS: AmountColumns = [{field: 'openingStock'}, {field: 'openingBoxes', measure: 'box'}];

export interface Packaging extends Pick<Product, 'unit' | 'coveragePerBox' | 'rollWidth'> {
  measure: Measure;
}

interface Amount {
  field: ImportField;
  value: Big;
  /** How many of the product's units one of the column's measure holds. */
  unitCount: number;
}

function roundDecimal(row: ImportRow, field: ImportField, value: Big, maxValue: number): number {
  const roundedValue = value.round(LIMITS.decimalCount, Big.roundHalfUp);
  if (roundedValue.gt(maxValue)) {
    throw row.createError('out_of_range', field);
  }
  if (!roundedValue.eq(value)) {
    row.addNotice('rounded', field);
  }
  return roundedValue.toNumber();
}

/** Vendors write 0 for a product that has no box or roll. */
function readSize(row: ImportRow, field: ImportField, unitPattern: RegExp): number | undefined {
  const value = row.readNumber(field, unitPattern);
  const size = value && roundDecimal(row, field, new Big(value), LIMITS.maxQty);
  return size === 0 ? undefined : size;
}

export function readPackaging(row: ImportRow, existing: Product | undefined): Packaging {
  const coveragePerBox = readSize(row, 'coveragePerBox', SQFT_SUFFIX_PATTERN) ?? existing?.coveragePerBox ?? null;
  const rollWidth = readSize(row, 'rollWidth', FEET_SUFFIX_PATTERN) ?? existing?.rollWidth ?? null;
  if (coveragePerBox !== null && rollWidth !== null) {
    throw row.createError('box_and_roll', 'rollWidth');
  }
  const measure =
    row.readChoice('unit', MEASURES) ??
    [...PRICE_COLUMNS, ...COST_COLUMNS].find(column => row.hasValue(column.field))?.measure ??
    existing?.unit ??
    ((coveragePerBox ?? rollWidth) === null ? 'unit' : 'sqft');
  const isSoldByUnit = measure === 'unit' || (measure === 'box' && coveragePerBox === null);
  return {measure, unit: isSoldByUnit ? 'unit' : 'sqft', coveragePerBox, rollWidth};
}

/** Returns `null` when `measure` cannot be converted to the product's unit. */
function countUnits(measure: Measure, {unit, coveragePerBox}: Packaging): number | null {
  if (unit === 'sqft') {
    return {sqft: 1, sqyd: SQFT_PER_SQYD, box: coveragePerBox, unit: null}[measure];
  }
  return measure === 'unit' || (measure === 'box' && coveragePerBox === null) ? 1 : null;
}

function readAmount(row: ImportRow, columns: AmountColumns, packaging: Packaging): Amount | undefined {
  const filledColumns = columns.filter(column => row.hasValue(column.field));
  for (const {field, measure = packaging.measure} of filledColumns) {
    const unitCount = countUnits(measure, packaging);
    if (unitCount !== null) {
      return {field, unitCount, value: new Big(row.readNumber(field) ?? 0)};
    }
  }
  if (filledColumns[0]) {
    throw row.createError('unit_mismatch', filledColumns[0].field);
  }
  return undefined;
}

function convertToUnitPrice(row: ImportRow, {field, value, unitCount}: Amount): number {
  return roundDecimal(row, field, value.div(unitCount), LIMITS.maxPrice);
}

function readMarkedUpPrices(
  row: ImportRow,
  costAmount: Amount,
  markupPercent: number,
): Pick<Product, 'price' | 'cost'> {
  const cost = convertToUnitPrice(row, costAmount);
  const price = roundToCents(new Big(markupPercent).div(100).plus(1).times(cost));
  return {cost, price: roundDecimal(row, costAmount.field, price, LIMITS.maxPrice)};
}

export function readPrices(
  row: ImportRow,
  packaging: Packaging,
  existing: Product | undefined,
  markupPercent: number | undefined,
): Pick<Product, 'price' | 'cost'> {
  const priceAmount = readAmount(row, PRICE_COLUMNS, packaging);
  const costAmount = readAmount(row, COST_COLUMNS, packaging);
  const vendorAmount = costAmount ?? priceAmount;
  if (markupPercent !== undefined && vendorAmount) {
    return readMarkedUpPrices(row, vendorAmount, markupPercent);
  }
  // A stored price or cost is per the stored unit, so it does not carry over to another unit.
  const storedPrices = existing?.unit === packaging.unit ? existing : undefined;
  const cost = costAmount ? convertToUnitPrice(row, costAmount) : (storedPrices?.cost ?? null);
  if (priceAmount) {
    return {price: convertToUnitPrice(row, priceAmount), cost};
  }
  const priceColumn = PRICE_COLUMNS.find(column => row.isMapped(column.field));
  if (priceColumn || !storedPrices) {
    throw row.createError('missing_value', priceColumn?.field ?? 'price');
  }
  return {price: storedPrices.price, cost};
}

/** Returns the quantity in the product's unit, or `undefined` when the row has none. */
export function readOpeningStock(row: ImportRow, packaging: Packaging): {field: ImportField; qty: number} | undefined {
  const amount = readAmount(row, STOCK_COLUMNS, packaging);
  if (!amount) {
    return undefined;
  }
  const qty = roundDecimal(row, amount.field, amount.value.times(amount.unitCount), LIMITS.maxQty);
  return qty === 0 ? undefined : {field: amount.field, qty};
}
