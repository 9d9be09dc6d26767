import type {BusinessContext} from '../../context.ts';
import type {StoredRow} from '../../database/database.ts';
import type {DocumentContent, DraftLine, PricedLine} from '../../domain/documentContent.ts';
import {FIRST_DOCUMENT_NUMBER, type DocumentPrefix} from '../../domain/documentNumbers.ts';

export type CostedLine = DraftLine & {cost: number | null};
export type StoredContent = DocumentContent<CostedLine>;

export function allocateDocumentNumber(context: BusinessContext, prefix: DocumentPrefix): string {
  const {lastNumber} = context.database.getRow<{lastNumber: number}>(
    `INSERT INTO document_counters (business_id, prefix, last_number) VALUES (?, ?, ?)
     ON CONFLICT DO UPDATE SET last_number = last_number + 1 RETURNING last_number AS lastNumber`,
    [context.businessId, prefix, FIRST_DOCUMENT_NUMBER],
  );
  return `${prefix}-${lastNumber}`;
}

/** Returns the content's id. */
export function insertContent({database}: BusinessContext, content: StoredContent): number {
  const {lastInsertRowid: contentId} = database.run(
    `INSERT INTO document_contents (discount_percent, discount_amount, tax_rate, subtotal, discount, tax, total, job_site_address, notes)
     VALUES (round(@discountPercent * 1e4), round(@discountAmount * 1e4), round(@taxRate * 1e6), round(@subtotal * 1e4),
       round(@discount * 1e4), round(@tax * 1e4), round(@total * 1e4), @jobSiteAddress, @notes)`,
    content,
  );
  content.lines.forEach((line, lineIndex) => {
    database.run(
      `INSERT INTO document_lines (content_id, line_index, id, product_id, sku, name, kind, unit, requested_qty, waste_percent,
         rooms, coverage_per_box, roll_width, roll_direction, boxes, qty, unit_price, list_price, cost, taxable, amount)
       VALUES (@contentId, @lineIndex, @id, @productId, @sku, @name, @kind, @unit, round(@requestedQty * 1e4),
         round(@wastePercent * 1e4), @rooms, round(@coveragePerBox * 1e4), round(@rollWidth * 1e4), @rollDirection, @boxes,
         round(@qty * 1e4), round(@unitPrice * 1e4), round(@listPrice * 1e4), round(@cost * 1e4), @taxable, round(@amount * 1e4))`,
      {...line, contentId, lineIndex, rooms: JSON.stringify(line.rooms), taxable: Number(line.taxable)},
    );
  });
  return Number(contentId);
}

export function getContent({database}: BusinessContext, contentId: number): StoredContent {
  const header = database.getRow<Omit<StoredContent, 'lines'>>(
    `SELECT discount_percent / 1e4 AS discountPercent, discount_amount / 1e4 AS discountAmount, tax_rate / 1e6 AS taxRate,
       subtotal / 1e4 AS subtotal, discount / 1e4 AS discount, tax / 1e4 AS tax, total / 1e4 AS total,
       job_site_address AS jobSiteAddress, notes
     FROM document_contents WHERE id = ?`,
    [contentId],
  );
  const rows = database.listRows<StoredRow<CostedLine & PricedLine, 'taxable', 'rooms'>>(
    `SELECT id, product_id AS productId, sku, name, kind, unit, requested_qty / 1e4 AS requestedQty,
       waste_percent / 1e4 AS wastePercent, rooms, coverage_per_box / 1e4 AS coveragePerBox, roll_width / 1e4 AS rollWidth,
       roll_direction AS rollDirection, boxes, qty / 1e4 AS qty, unit_price / 1e4 AS unitPrice, list_price / 1e4 AS listPrice,
       cost / 1e4 AS cost, taxable, amount / 1e4 AS amount
     FROM document_lines WHERE content_id = ? ORDER BY line_index`,
    [contentId],
  );
  return {...header, lines: rows.map(row => ({...row, taxable: row.taxable === 1, rooms: JSON.parse(row.rooms)}))};
}
