import type {BusinessContext} from '../../context.ts';
import {iterateDatedRows, type DatedRow} from './pages.ts';
import type {LocationScope} from './scope.ts';

export interface OrderRow extends DatedRow {
  orderId: string;
  number: string;
  orderedAt: string;
  paymentTermsDays: number;
  customerName: string;
  salespersonId: string;
  salespersonName: string;
}

export interface LineRow {
  id: string;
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
}

export interface ContentRow {
  taxRate: number;
  taxCents: number;
  totalCents: number;
  lines: LineRow[];
}

export interface CreditRow {
  id: string;
  kind: 'return' | 'cancellation';
  contentId: number;
  restock: number;
  creditCents: number;
  feeCents: number;
  lines: {lineId: string; qty: number}[];
}

const ORDER_COLUMNS = `orders.id AS orderId, orders.number, orders.created_at AS orderedAt,
  orders.payment_terms_days AS paymentTermsDays,
  customers.name AS customerName, salesperson_id AS salespersonId, users.name AS salespersonName`;

const ORDER_JOINS_AND_SCOPE = `
    CROSS JOIN customers ON customers.id = customer_id
    CROSS JOIN users ON users.id = salesperson_id
  WHERE orders.business_id = @businessId AND location_id = @locationId
    AND (@salespersonId IS NULL OR salesperson_id = @salespersonId)`;

/** `contentId` is the content with which the order was placed. */
export function iterateOrders(context: BusinessContext, scope: LocationScope) {
  return iterateDatedRows<OrderRow & {contentId: number}>(context, scope, {
    table: 'orders',
    timeColumn: 'created_at',
    columns: `${ORDER_COLUMNS}, coalesce(
      (SELECT previous_content_id FROM change_orders WHERE order_id = orders.id AND change_orders.number = 1),
      content_id) AS contentId`,
    joinsAndFilter: ORDER_JOINS_AND_SCOPE,
  });
}

export function iterateOrderBalances(context: BusinessContext, scope: LocationScope) {
  return iterateDatedRows<OrderRow & {amountOwedCents: number; paidCents: number}>(context, scope, {
    table: 'orders',
    timeColumn: 'created_at',
    columns: `${ORDER_COLUMNS},
      (total - (SELECT coalesce(sum(credit), 0) FROM returns WHERE order_id = orders.id)) / 100 AS amountOwedCents,
      (SELECT coalesce(sum(amount), 0) / 100 FROM payments WHERE order_id = orders.id) AS paidCents`,
    joinsAndFilter: `CROSS JOIN document_contents ON document_contents.id = content_id ${ORDER_JOINS_AND_SCOPE}`,
  });
}

export function iterateChangeOrders(context: BusinessContext, scope: LocationScope) {
  type Row = OrderRow & {changeNumber: number; contentId: number; previousContentId: number};
  return iterateDatedRows<Row>(context, scope, {
    table: 'change_orders',
    timeColumn: 'occurred_at',
    columns: `${ORDER_COLUMNS}, change_orders.number AS changeNumber, change_orders.content_id AS contentId,
      previous_content_id AS previousContentId`,
    joinsAndFilter: `CROSS JOIN orders ON orders.id = order_id ${ORDER_JOINS_AND_SCOPE}`,
  });
}

export function iterateCredits(context: BusinessContext, scope: LocationScope) {
  return iterateDatedRows<OrderRow & Pick<CreditRow, 'kind'>>(context, scope, {
    table: 'returns',
    timeColumn: 'occurred_at',
    columns: `${ORDER_COLUMNS}, kind`,
    joinsAndFilter: `CROSS JOIN orders ON orders.id = order_id ${ORDER_JOINS_AND_SCOPE}`,
  });
}

/** Returns an order's credits in the order of their recording, up to the one with `lastRowid`. */
export function listCreditsThrough({database}: BusinessContext, orderId: string, lastRowid: number): CreditRow[] {
  const rows = database.listRows<Omit<CreditRow, 'lines'>>(
    `SELECT id, kind, content_id AS contentId, restock, credit / 100 AS creditCents, restocking_fee / 100 AS feeCents
     FROM returns WHERE order_id = ? AND rowid <= ? ORDER BY rowid`,
    [orderId, lastRowid],
  );
  return rows.map(row => ({
    ...row,
    lines: database.listRows('SELECT line_id AS lineId, qty / 1e4 AS qty FROM return_lines WHERE return_id = ?', [
      row.id,
    ]),
  }));
}

export function getContentRow({database}: BusinessContext, contentId: number): ContentRow {
  const totals = database.getRow<Omit<ContentRow, 'lines'>>(
    'SELECT tax_rate / 1e6 AS taxRate, tax / 100 AS taxCents, total / 100 AS totalCents FROM document_contents WHERE id = ?',
    [contentId],
  );
  const lines = database.listRows<LineRow>(
    `SELECT lines.id, product_id AS productId, lines.sku, lines.name, products.name AS currentName, category,
       qty / 1e4 AS qty, unit_price / 1e4 AS unitPrice, lines.cost / 1e4 AS cost, lines.taxable, amount / 100 AS amountCents
     FROM document_lines AS lines LEFT JOIN products ON products.id = product_id
     WHERE content_id = ? ORDER BY line_index`,
    [contentId],
  );
  return {...totals, lines};
}

/** Counter sales have no salesperson, so a salesperson's scope has none. */
export function iterateCounterSales(context: BusinessContext, scope: LocationScope) {
  return iterateDatedRows<DatedRow & {externalId: string}>(context, scope, {
    table: 'counter_sales',
    timeColumn: 'occurred_at',
    columns: 'external_id AS externalId',
    joinsAndFilter: 'WHERE +business_id = @businessId AND location_id = @locationId AND @salespersonId IS NULL',
  });
}

export function listCounterSaleLines({database}: BusinessContext, saleId: number): (LineRow & {taxCents: number})[] {
  return database.listRows(
    `SELECT CAST(line_index AS TEXT) AS id, product_id AS productId, sku, name, name AS currentName, category,
       qty / 1e4 AS qty, 1.0 * amount / qty AS unitPrice, lines.cost / 1e4 AS cost, tax > 0 AS taxable,
       amount / 100 AS amountCents, tax / 100 AS taxCents
     FROM counter_sale_lines AS lines JOIN products ON products.id = product_id
     WHERE counter_sale_id = ? ORDER BY line_index`,
    [saleId],
  );
}
