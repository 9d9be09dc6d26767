import type {DocumentContent, PricedLine} from '../documentContent.ts';
import {formatMoney, formatNumber, formatTaxRate, formatUnitPrice} from '../formatting.ts';
import {calculateCutArea, calculateRoomArea} from '../measurements.ts';
import type {DocumentParty, DocumentRow, LabeledValue, PrintedDocument} from './layout.ts';

const SQUARE_FEET_PER_SQUARE_YARD = 9;

export interface CustomerContact {
  name: string;
  address: string | null;
  phone: string | null;
  email: string | null;
}

/** Thumbnail URLs that the renderer can load, by product id. */
export type ThumbnailUrls = Readonly<Record<string, string | null | undefined>>;

function formatLineQty({unit}: PricedLine, qty: number): string {
  return unit === 'sqft' ? `${formatNumber(qty)} sq ft` : formatNumber(qty);
}

function describeRooms({rooms}: PricedLine): string {
  return rooms.map(room => `${room.name} ${formatNumber(calculateRoomArea(room))} sq ft`).join(' · ');
}

/** The steps from the measured to the billed quantity. Empty when nothing lies between them. */
function describeArithmetic(line: PricedLine): string {
  const {rooms, rollWidth, rollDirection, wastePercent, boxes, coveragePerBox} = line;
  const steps = [
    rollWidth !== null &&
      rollDirection !== null &&
      `, cut as ${formatNumber(calculateCutArea(rooms, rollWidth, rollDirection))} sq ft from a ${formatNumber(rollWidth)} ft roll`,
    wastePercent > 0 && ` + ${formatNumber(wastePercent)}% waste`,
    boxes !== null &&
      coveragePerBox !== null &&
      `, rounded up to ${formatNumber(boxes)} ${boxes === 1 ? 'box' : 'boxes'} of ${formatLineQty(line, coveragePerBox)}`,
  ].filter(Boolean);
  return steps.length > 0 ? formatLineQty(line, line.requestedQty) + steps.join('') : '';
}

function describePrice(line: PricedLine, taxRate: number, currency: string): string {
  return [
    line.sku,
    line.rollWidth !== null && `${formatMoney(line.unitPrice * SQUARE_FEET_PER_SQUARE_YARD, currency)} per sq yd`,
    line.unitPrice < line.listPrice && `List price ${formatUnitPrice(line.listPrice, currency)}`,
    !line.taxable && taxRate > 0 && 'Not taxed',
  ]
    .filter(Boolean)
    .join(' · ');
}

function buildTotals(content: DocumentContent, currency: string): LabeledValue[] {
  const discountLabel = content.discountPercent ? `Discount ${formatNumber(content.discountPercent)}%` : 'Discount';
  return [
    {label: 'Subtotal', value: formatMoney(content.subtotal, currency)},
    ...(content.discount > 0 ? [{label: discountLabel, value: formatMoney(-content.discount, currency)}] : []),
    {label: `Tax ${formatTaxRate(content.taxRate)}`, value: formatMoney(content.tax, currency)},
    {label: 'Total', value: formatMoney(content.total, currency), isEmphasized: true},
  ];
}

/** The line table and the totals of a quote or an invoice. */
export function buildSalesTable(
  content: DocumentContent,
  currency: string,
  thumbnailUrls: ThumbnailUrls = {},
): Pick<PrintedDocument, 'columns' | 'rows' | 'totals'> {
  const buildRow = (line: PricedLine): DocumentRow => ({
    name: line.name,
    details: [describePrice(line, content.taxRate, currency), describeRooms(line), describeArithmetic(line)].filter(
      Boolean,
    ),
    imageUrl: line.productId && thumbnailUrls[line.productId],
    cells: [
      formatLineQty(line, line.qty),
      formatUnitPrice(line.unitPrice, currency),
      formatMoney(line.amount, currency),
    ],
  });
  return {
    columns: ['Quantity', 'Price', 'Amount'],
    rows: content.lines.map(buildRow),
    totals: buildTotals(content, currency),
  };
}

/** The customer and, when it differs from the customer's address, the job site. */
export function buildCustomerParties(
  label: string,
  customer: CustomerContact,
  jobSiteAddress: string | null,
): DocumentParty[] {
  const customerParty = {label, name: customer.name, details: [customer.address, customer.phone, customer.email]};
  return jobSiteAddress && jobSiteAddress !== customer.address
    ? [customerParty, {label: 'Job site', name: jobSiteAddress, details: []}]
    : [customerParty];
}
