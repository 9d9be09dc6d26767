import {
  calculateCutArea,
  calculateMeasuredArea,
  chooseCheaperDirection,
  type RollDirection,
  type Room,
} from './measurements.ts';
import {calculateBilledQuantity, calculateTotals, type BilledQuantity, type Totals} from './pricing.ts';

export type ProductKind = 'goods' | 'service';
export type Unit = 'sqft' | 'unit';

/** What a line copies from its product, so that a catalog change does not alter it. */
export interface ProductSnapshot {
  productId: string | null;
  sku: string | null;
  name: string;
  kind: ProductKind;
  unit: Unit;
  coveragePerBox: number | null;
  rollWidth: number | null;
  listPrice: number;
  unitPrice: number;
  taxable: boolean;
}

export interface DraftLine extends ProductSnapshot {
  id: string;
  /** Replaced by the measured area when `rooms` is not empty. */
  requestedQty: number;
  wastePercent: number;
  rooms: Room[];
  /** `null` selects the cheaper direction. */
  rollDirection: RollDirection | null;
}

export interface PricedLine extends DraftLine, BilledQuantity {
  amount: number;
}

export interface DocumentTerms {
  discountPercent: number | null;
  discountAmount: number | null;
  taxRate: number;
  jobSiteAddress: string | null;
  notes: string;
}

export interface DraftContent<Line extends DraftLine = DraftLine> extends DocumentTerms {
  lines: Line[];
}

/** The priced content of a cart, a quote revision or an order revision. */
export interface DocumentContent<Line extends DraftLine = DraftLine> extends DocumentTerms, Totals {
  lines: (Line & PricedLine)[];
}

interface CatalogProduct extends Omit<ProductSnapshot, 'productId' | 'listPrice' | 'unitPrice'> {
  id: string;
  price: number;
}

export function takeProductSnapshot(product: CatalogProduct): ProductSnapshot {
  return {
    productId: product.id,
    sku: product.sku,
    name: product.name,
    kind: product.kind,
    unit: product.unit,
    coveragePerBox: product.coveragePerBox,
    rollWidth: product.rollWidth,
    listPrice: product.price,
    unitPrice: product.price,
    taxable: product.taxable,
  };
}

export function isStockLine<Line extends Pick<DraftLine, 'productId' | 'kind'>>(
  line: Line,
): line is Line & {productId: string} {
  return line.productId !== null && line.kind === 'goods';
}

export function measureLine<Line extends DraftLine>(line: Line): Line & BilledQuantity {
  const {rooms, rollWidth, wastePercent, coveragePerBox} = line;
  const requestedQty = rooms.length > 0 ? calculateMeasuredArea(rooms) : line.requestedQty;
  if (rooms.length === 0 || rollWidth === null) {
    const quantity = calculateBilledQuantity(requestedQty, wastePercent, coveragePerBox);
    return {...line, ...quantity, requestedQty, rollDirection: null};
  }
  const rollDirection = line.rollDirection ?? chooseCheaperDirection(rooms, rollWidth);
  const cutArea = calculateCutArea(rooms, rollWidth, rollDirection);
  return {...line, ...calculateBilledQuantity(cutArea, wastePercent, null), requestedQty, rollDirection};
}

export function extractTerms({
  discountPercent,
  discountAmount,
  taxRate,
  jobSiteAddress,
  notes,
}: DocumentTerms): DocumentTerms {
  return {discountPercent, discountAmount, taxRate, jobSiteAddress, notes};
}

export function priceContent<Line extends DraftLine>(draft: DraftContent<Line>): DocumentContent<Line> {
  const measuredLines = draft.lines.map(measureLine);
  const {amounts, ...totals} = calculateTotals(measuredLines, draft);
  const lines = measuredLines.map((line, index) => ({...line, amount: amounts[index] ?? 0}));
  return {...extractTerms(draft), ...totals, lines};
}

export function getDefaultTaxRate(location: {taxRate: number}, customer?: {taxExempt: boolean}): number {
  return customer?.taxExempt ? 0 : location.taxRate;
}

/** Returns the line at the product's current price and coverage. A one-off line is unchanged. */
export function refreshLine<Line extends DraftLine>(line: Line, product: CatalogProduct | undefined): Line {
  return product ? {...line, ...takeProductSnapshot(product), taxable: line.taxable} : line;
}

/** Drops the computed and internal fields of a saved line. */
export function extractDraftLine(line: DraftLine): DraftLine {
  const {id, productId, sku, name, kind, unit, coveragePerBox, rollWidth, listPrice, unitPrice, taxable} = line;
  const snapshot = {productId, sku, name, kind, unit, coveragePerBox, rollWidth, listPrice, unitPrice, taxable};
  const {requestedQty, wastePercent, rooms, rollDirection} = line;
  return {id, ...snapshot, requestedQty, wastePercent, rooms, rollDirection};
}
