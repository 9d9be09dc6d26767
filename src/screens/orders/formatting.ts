import type {TFunction} from 'i18next';
import type {DocumentContent} from '../../../server/src/domain/documentContent';
import {formatTaxRate} from '../../../server/src/domain/formatting';
import {sumLineQuantities, type LineQuantity} from '../../../server/src/domain/fulfillment';
import type {GoodsLine} from '../../features/orders/predictions';
import type {Formatters} from '../../utils/formatters';

/** "Natural White Oak (3 boxes), Underlayment (2 units)". */
export function describeGoods(
  lines: readonly GoodsLine[],
  quantities: readonly LineQuantity[],
  {formatStock}: Formatters,
): string {
  return lines
    .filter(line => sumLineQuantities(quantities, line.id) > 0)
    .map(line => `${line.name} (${formatStock(sumLineQuantities(quantities, line.id), line)})`)
    .join(', ');
}

export function formatDifference(difference: number, {formatMoney}: Formatters): string {
  return difference > 0 ? `+${formatMoney(difference)}` : formatMoney(difference);
}

/** "$50.00 off, 8.25% tax". */
export function describeTerms({discount, taxRate}: DocumentContent, {formatMoney}: Formatters, t: TFunction): string {
  const values = {discount: formatMoney(discount), rate: formatTaxRate(taxRate)};
  return t(discount > 0 ? 'orders.change.discountAndTax' : 'orders.change.tax', values);
}
