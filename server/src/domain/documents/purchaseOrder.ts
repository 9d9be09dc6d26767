import type {Unit} from '../documentContent.ts';
import {formatDate, formatMoney, formatNumber, formatUnitPrice} from '../formatting.ts';
import {calculateLineCost, calculateTotalCost} from '../supply.ts';
import type {Branding} from './branding.ts';
import type {DocumentRow, PrintedDocument} from './layout.ts';

export interface PurchasedLine {
  product: {name: string; sku: string; manufacturer: string; unit: Unit; coveragePerBox: number | null};
  qtyOrdered: number;
  unitCost?: number | null;
}

export interface PurchaseOrderSource {
  branding: Branding;
  currency: string;
  location: {name: string; address: string | null; timeZone: string};
  vendor: {name: string; email?: string | null; phone?: string | null} | undefined;
  number: string;
  orderedAt: string;
  expectedAt: string | null;
  /** The number of the customer's order, which vendors call the side mark. */
  orderNumber: string | null;
  notes: string;
  lines: PurchasedLine[];
}

/** For example `6 boxes (120 sq ft)`. */
export function formatPurchasedQty({product, qtyOrdered}: PurchasedLine): string {
  const unitName = product.unit === 'sqft' ? 'sq ft' : qtyOrdered === 1 ? 'unit' : 'units';
  const qtyText = `${formatNumber(qtyOrdered)} ${unitName}`;
  if (product.coveragePerBox === null) {
    return qtyText;
  }
  const boxText = formatNumber(qtyOrdered / product.coveragePerBox);
  return `${boxText} ${boxText === '1' ? 'box' : 'boxes'} (${qtyText})`;
}

function buildRow(line: PurchasedLine, currency: string): DocumentRow {
  const {product, unitCost = null} = line;
  const costCells =
    unitCost === null
      ? ['–', '–']
      : [formatUnitPrice(unitCost, currency), formatMoney(calculateLineCost(line), currency)];
  return {
    name: product.name,
    details: [`${product.manufacturer} · ${product.sku}`],
    cells: [formatPurchasedQty(line), ...costCells],
  };
}

export function buildPurchaseOrderDocument(source: PurchaseOrderSource): PrintedDocument {
  const {branding, currency, location, vendor, expectedAt, orderNumber, lines} = source;
  return {
    branding,
    issuerDetails: [location.name, location.address ?? ''],
    title: 'Purchase order',
    number: source.number,
    parties: [
      ...(vendor ? [{label: 'Vendor', name: vendor.name, details: [vendor.email ?? null, vendor.phone ?? null]}] : []),
      {label: 'Ship to', name: location.name, details: [location.address]},
    ],
    facts: [
      {label: 'Date', value: formatDate(source.orderedAt, location.timeZone)},
      ...(expectedAt ? [{label: 'Expected by', value: formatDate(expectedAt, location.timeZone)}] : []),
      ...(orderNumber ? [{label: 'Side mark', value: orderNumber}] : []),
    ],
    columns: ['Quantity', 'Cost', 'Amount'],
    rows: lines.map(line => buildRow(line, currency)),
    totals: [{label: 'Total', value: formatMoney(calculateTotalCost(lines), currency), isEmphasized: true}],
    notes: [{title: 'Notes', text: source.notes}],
  };
}
