import type {BusinessContext} from '../../context.ts';
import type {Customer} from '../customers/schemas.ts';
import type {StockKey} from '../stock/queries.ts';
import type {ImportProgress} from './schemas.ts';

export type CustomerContact = Pick<Customer, 'id' | 'name' | 'email' | 'phone' | 'address'>;

export function listCustomerContacts(context: BusinessContext): CustomerContact[] {
  return context.database.listRows('SELECT id, name, email, phone, address FROM customers WHERE business_id = ?', [
    context.businessId,
  ]);
}

export function hasMovements(context: BusinessContext, {productId, locationId}: StockKey): boolean {
  const row = context.database.findRow('SELECT 1 FROM stock_movements WHERE product_id = ? AND location_id = ?', [
    productId,
    locationId,
  ]);
  return row !== undefined;
}

export function saveImportProgress(context: BusinessContext, id: string, progress: ImportProgress): void {
  context.database.run(
    `INSERT OR REPLACE INTO imports (id, business_id, processed_count, total_count)
     VALUES (@id, @businessId, @processedCount, @totalCount)`,
    {...progress, id, businessId: context.businessId},
  );
}

export function findImportProgress(context: BusinessContext, id: string): ImportProgress | undefined {
  return context.database.findRow(
    'SELECT processed_count AS processedCount, total_count AS totalCount FROM imports WHERE id = ? AND business_id = ?',
    [id, context.businessId],
  );
}
