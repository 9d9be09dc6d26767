import type {BusinessContext} from '../../context.ts';
import {iteratePages, PAGE_SIZE} from './pages.ts';
import type {LocationScope} from './scope.ts';

interface DocumentRow {
  rowid: number;
  at: string;
  id: string;
  number: string;
  customerName: string;
}

export interface OrderRow extends DocumentRow {
  contentId: number;
  salespersonId: string;
  salespersonName: string;
  isCancelled: number;
  taxRate: number;
  discountCents: number;
  taxCents: number;
  totalCents: number;
  creditCents: number;
  restockingFeeCents: number;
  paidCents: number;
}

export interface OrderLineRow {
  productId: string | null;
  sku: string | null;
  name: string;
  currentName: string | null;
  category: string | null;
  qty: number;
  unitPrice: number;
  cost: number | null;
  taxable: number;
  amountCents: number;
  returnedQty: number;
  writtenOffQty: number;
}

export interface QuoteRow extends DocumentRow {
  status: string;
  expiresAt: string;
  totalCents: number;
  source: string | null;
}

export interface PaymentRow extends DocumentRow {
  paymentId: string;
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

/** `sql` orders by time and rowid and continues after `@afterTime` and `@afterRowid`. */
function iterateDocuments<Row extends DocumentRow>(context: BusinessContext, scope: LocationScope, sql: string) {
  return iteratePages<Row>(lastRow =>
    context.database.listRows(`${sql} LIMIT ${PAGE_SIZE}`, {
      ...scope,
      businessId: context.businessId,
      afterTime: lastRow?.at ?? scope.startTime,
      afterRowid: lastRow?.rowid ?? 0,
    }),
  );
}

export function iterateOrders(context: BusinessContext, scope: LocationScope): AsyncGenerator<OrderRow[]> {
  return iterateDocuments(
    context,
    scope,
    `SELECT orders.rowid, orders.created_at AS at, orders.id, number, customers.name AS customerName,
       content_id AS contentId, salesperson_id AS salespersonId, users.name AS salespersonName,
       fulfillment = 'cancelled' AS isCancelled, tax_rate / 1e6 AS taxRate, discount / 100 AS discountCents,
       tax / 100 AS taxCents, total / 100 AS totalCents,
       (SELECT coalesce(sum(credit), 0) / 100 FROM returns WHERE order_id = orders.id) AS creditCents,
       (SELECT coalesce(sum(restocking_fee), 0) / 100 FROM returns WHERE order_id = orders.id) AS restockingFeeCents,
       (SELECT coalesce(sum(amount), 0) / 100 FROM payments WHERE order_id = orders.id) AS paidCents
     FROM orders
       JOIN document_contents ON document_contents.id = content_id
       JOIN customers ON customers.id = customer_id
       JOIN users ON users.id = salesperson_id
     WHERE orders.business_id = @businessId AND location_id = @locationId
       AND (@salespersonId IS NULL OR salesperson_id = @salespersonId)
       AND (orders.created_at, orders.rowid) > (@afterTime, @afterRowid) AND orders.created_at <= @endTime
     ORDER BY orders.created_at, orders.rowid`,
  );
}

export function listOrderLines(context: BusinessContext, order: OrderRow): OrderLineRow[] {
  const selectReturnedQty = `SELECT coalesce(sum(return_lines.qty), 0) / 1e4
    FROM returns JOIN return_lines ON return_id = returns.id WHERE order_id = @id AND line_id = lines.id`;
  return context.database.listRows(
    `SELECT product_id AS productId, lines.sku, lines.name, products.name AS currentName, category, qty / 1e4 AS qty,
       unit_price / 1e4 AS unitPrice, lines.cost / 1e4 AS cost, lines.taxable, amount / 100 AS amountCents,
       (${selectReturnedQty}) AS returnedQty, (${selectReturnedQty} AND NOT restock) AS writtenOffQty
     FROM document_lines AS lines LEFT JOIN products ON products.id = product_id
     WHERE content_id = @contentId ORDER BY line_index`,
    order,
  );
}

/** A quote's source is that of its own lead, or else of its customer's latest lead at the time of the quote. */
export function iterateQuotes(context: BusinessContext, scope: LocationScope): AsyncGenerator<QuoteRow[]> {
  const selectSource = 'SELECT source FROM leads WHERE leads.customer_id = quotes.customer_id';
  return iterateDocuments(
    context,
    scope,
    `SELECT quotes.rowid, quotes.created_at AS at, quotes.id, number, customers.name AS customerName, status,
       expires_at AS expiresAt, total / 100 AS totalCents,
       coalesce(
         (${selectSource} AND leads.quote_id = quotes.id),
         (${selectSource} AND leads.created_at <= quotes.created_at ORDER BY leads.created_at DESC)
       ) AS source
     FROM quotes
       JOIN quote_revisions ON quote_id = quotes.id AND quote_revisions.revision = quotes.revision
       JOIN document_contents ON document_contents.id = content_id
       JOIN customers ON customers.id = quotes.customer_id
     WHERE quotes.business_id = @businessId AND location_id = @locationId
       AND (@salespersonId IS NULL OR salesperson_id = @salespersonId)
       AND (quotes.created_at, quotes.rowid) > (@afterTime, @afterRowid) AND quotes.created_at <= @endTime
     ORDER BY quotes.created_at, quotes.rowid`,
  );
}

export function iteratePayments(context: BusinessContext, scope: LocationScope): AsyncGenerator<PaymentRow[]> {
  return iterateDocuments(
    context,
    scope,
    `SELECT payments.rowid, occurred_at AS at, orders.id, number, customers.name AS customerName,
       payments.id AS paymentId, method, amount / 100 AS amountCents, note, provider_ref AS providerRef
     FROM payments INDEXED BY payments_by_date
       JOIN orders ON orders.id = order_id
       JOIN customers ON customers.id = customer_id
     WHERE payments.business_id = @businessId AND location_id = @locationId
       AND (occurred_at, payments.rowid) > (@afterTime, @afterRowid) AND occurred_at <= @endTime
     ORDER BY occurred_at, payments.rowid`,
  );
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
