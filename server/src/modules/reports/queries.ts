import type {BusinessContext} from '../../context.ts';
import {iterateDatedRows, iteratePages, PAGE_SIZE, type DatedRow} from './pages.ts';
import type {LocationScope} from './scope.ts';

interface DocumentRow extends DatedRow {
  id: string;
  number: string;
  customerName: string;
}

export interface QuoteRow extends DocumentRow {
  status: string;
  expiresAt: string;
  totalCents: number;
  source: string | null;
}

export interface PaymentRow extends DocumentRow {
  orderId: string;
  method: string;
  amountCents: number;
  note: string;
  providerRef: string | null;
}

export interface StockRow {
  id: string;
  sku: string;
  name: string;
  category: string;
  unit: string;
  price: number;
  cost: number | null;
  onHand: number;
  reserved: number;
  incoming: number;
  reorderPoint: number | null;
}

/** A quote's source is that of its own lead, or else of its customer's latest lead at the time of the quote. */
export function iterateQuotes(context: BusinessContext, scope: LocationScope): AsyncGenerator<QuoteRow[]> {
  const selectSource = 'SELECT source FROM leads WHERE leads.customer_id = quotes.customer_id';
  return iterateDatedRows(context, scope, {
    table: 'quotes',
    timeColumn: 'created_at',
    columns: `quotes.id, number, customers.name AS customerName, status, expires_at AS expiresAt, total / 100 AS totalCents,
      coalesce(
        (${selectSource} AND leads.quote_id = quotes.id),
        (${selectSource} AND leads.created_at <= quotes.created_at ORDER BY leads.created_at DESC)
      ) AS source`,
    joinsAndFilter: `
        JOIN quote_revisions ON quote_id = quotes.id AND quote_revisions.revision = quotes.revision
        JOIN document_contents ON document_contents.id = content_id
        JOIN customers ON customers.id = quotes.customer_id
      WHERE quotes.business_id = @businessId AND location_id = @locationId
        AND (@salespersonId IS NULL OR salesperson_id = @salespersonId)`,
  });
}

export function iteratePayments(context: BusinessContext, scope: LocationScope): AsyncGenerator<PaymentRow[]> {
  return iterateDatedRows(context, scope, {
    table: 'payments',
    timeColumn: 'occurred_at',
    columns: `payments.id, order_id AS orderId, number, customers.name AS customerName, method,
      amount / 100 AS amountCents, note, provider_ref AS providerRef`,
    joinsAndFilter: `
        CROSS JOIN orders ON orders.id = order_id
        CROSS JOIN customers ON customers.id = customer_id
      WHERE payments.business_id = @businessId AND location_id = @locationId`,
  });
}

export function iterateStock(context: BusinessContext, scope: LocationScope): AsyncGenerator<StockRow[]> {
  return iteratePages<StockRow>(lastRow =>
    context.database.listRows(
      `SELECT id, sku, name, category, unit, price / 1e4 AS price, cost / 1e4 AS cost, on_hand / 1e4 AS onHand,
         reserved / 1e4 AS reserved, incoming / 1e4 AS incoming, reorder_point / 1e4 AS reorderPoint
       FROM products CROSS JOIN stock_levels ON product_id = id AND location_id = ?
       WHERE products.business_id = ? AND sku > ? ORDER BY sku LIMIT ${PAGE_SIZE}`,
      [scope.locationId, context.businessId, lastRow?.sku ?? ''],
    ),
  );
}
