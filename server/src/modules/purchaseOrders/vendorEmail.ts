import type {BusinessContext} from '../../context.ts';
import {formatPurchasedQty, type PurchasedLine} from '../../domain/documents/purchaseOrder.ts';
import {formatDate, formatMoney, formatUnitPrice} from '../../domain/formatting.ts';
import {calculateTotalCost} from '../../domain/supply.ts';
import {getBusiness} from '../businesses/queries.ts';
import {getLocation} from '../locations/service.ts';
import type {MessageContent} from '../messages/schemas.ts';
import {getProduct} from '../products/service.ts';
import type {PurchaseOrder} from './schemas.ts';

function describeLine(line: PurchasedLine, currency: string): string {
  const {product, unitCost = null} = line;
  const costText =
    unitCost === null
      ? ''
      : ` at ${formatUnitPrice(unitCost, currency)} per ${product.unit === 'sqft' ? 'sq ft' : 'unit'}`;
  return `${product.sku} ${product.name}: ${formatPurchasedQty(line)}${costText}`;
}

export function buildVendorEmail(context: BusinessContext, purchaseOrder: PurchaseOrder): MessageContent {
  const {name, currency} = getBusiness(context);
  const location = getLocation(context, purchaseOrder.locationId);
  const {number, expectedAt, orderNumber, notes} = purchaseOrder;
  const lines = purchaseOrder.lines.map(line => ({...line, product: getProduct(context, line.productId)}));
  const totalCost = calculateTotalCost(lines);
  const paragraphs = [
    'Please supply the following:',
    lines.map(line => describeLine(line, currency)).join('\n'),
    totalCost > 0 ? `Total: ${formatMoney(totalCost, currency)}` : '',
    `Ship to: ${[location.name, location.address].filter(Boolean).join(', ')}`,
    expectedAt ? `Expected by: ${formatDate(expectedAt, location.timeZone)}` : '',
    orderNumber ? `Side mark: ${orderNumber}` : '',
    notes,
  ];
  return {subject: `Purchase order ${number} from ${name}`, paragraphs: paragraphs.filter(Boolean)};
}
