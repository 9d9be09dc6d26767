import type {BusinessContext} from '../../context.ts';
import {iteratePages, PAGE_SIZE} from '../reports/pages.ts';

export function iterateProductKeys(context: BusinessContext) {
  return iteratePages<{id: string; sku: string; specs: string}>(lastRow =>
    context.database.listRows(
      `SELECT id, sku, specs FROM products WHERE business_id = ? AND sku > ? ORDER BY sku LIMIT ${PAGE_SIZE}`,
      [context.businessId, lastRow?.sku ?? ''],
    ),
  );
}

export function iterateCustomerKeys(context: BusinessContext) {
  return iteratePages<{id: string; rowid: number}>(lastRow =>
    context.database.listRows(
      `SELECT id, rowid FROM customers WHERE business_id = ? AND rowid > ? ORDER BY rowid LIMIT ${PAGE_SIZE}`,
      [context.businessId, lastRow?.rowid ?? 0],
    ),
  );
}
