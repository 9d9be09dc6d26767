import type {BusinessContext} from '../../context.ts';
import {getPostingTime} from './closing.ts';

export interface CounterSale {
  externalId: string;
  locationId: string;
  soldAt: string;
  /** `amount` is the line's total after discount and before tax. */
  lines: readonly {productId: string; qty: number; amount: number; tax: number}[];
}

/** Stores a POS sale for the reports, with each product's current cost. It moves no stock. */
export function insertCounterSale(context: BusinessContext, sale: CounterSale): void {
  const {lastInsertRowid: saleId} = context.database.run(
    'INSERT INTO counter_sales (business_id, location_id, external_id, occurred_at) VALUES (?, ?, ?, ?)',
    [context.businessId, sale.locationId, sale.externalId, getPostingTime(context, sale.locationId, sale.soldAt)],
  );
  sale.lines.forEach((line, lineIndex) =>
    context.database.run(
      `INSERT INTO counter_sale_lines (counter_sale_id, line_index, product_id, qty, amount, tax, cost)
       VALUES (@saleId, @lineIndex, @productId, round(@qty * 1e4), round(@amount * 1e4), round(@tax * 1e4),
         (SELECT cost FROM products WHERE id = @productId))`,
      {...line, saleId, lineIndex},
    ),
  );
}
