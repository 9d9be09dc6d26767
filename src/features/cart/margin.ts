import {multiplyDecimals, roundToCents, subtractDecimals, sumDecimals} from '../../../server/src/domain/decimal';
import type {DocumentContent} from '../../../server/src/domain/documentContent';
import type {RecordReader} from '../../sync/command';

export interface Margin {
  amount: number;
  percent: number;
  /** Lines whose cost is unknown and counts as 0. */
  uncostedLineCount: number;
}

/** The price after the discount and before tax, less the catalog's current cost. */
export function calculateMargin(content: DocumentContent, records: RecordReader): Margin {
  const costs = content.lines.flatMap(line => {
    const unitCost = records.find('products', line.productId ?? '')?.cost;
    return typeof unitCost === 'number' ? multiplyDecimals(unitCost, line.qty) : [];
  });
  const net = subtractDecimals(content.subtotal, content.discount);
  const amount = roundToCents(subtractDecimals(net, sumDecimals(costs))).toNumber();
  return {
    amount,
    percent: net === 0 ? 0 : Math.round((amount / net) * 100),
    uncostedLineCount: content.lines.length - costs.length,
  };
}
