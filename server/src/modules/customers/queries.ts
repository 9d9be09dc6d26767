import type {BusinessContext} from '../../context.ts';
import type {StoredRow} from '../../database/database.ts';
import {addToSearchIndex} from '../../database/searchIndex.ts';
import {normalizeSearchText} from '../../domain/search.ts';
import {recordChange} from '../../feed/changes.ts';
import type {ListPosition} from '../../http/recordRoutes.ts';
import {parseRowidCursor, type PageQuery} from '../../http/schemas.ts';
import type {Customer} from './schemas.ts';

export function findCustomer(context: BusinessContext, id: string): Customer | undefined {
  const row = context.database.findRow<StoredRow<Customer, 'taxExempt'>>(
    `SELECT id, name, phone, email, address, notes, tax_exempt AS taxExempt, created_at AS createdAt
     FROM customers WHERE id = ? AND business_id = ?`,
    [id, context.businessId],
  );
  return row && {...row, taxExempt: row.taxExempt === 1};
}

export function listCustomerPositions(context: BusinessContext, query: PageQuery): ListPosition[] {
  return context.database.listRows(
    'SELECT id, rowid AS cursor FROM customers WHERE business_id = ? AND rowid < ? ORDER BY rowid DESC LIMIT ?',
    [context.businessId, parseRowidCursor(query.cursor), query.limit],
  );
}

function buildParameters(context: BusinessContext, customer: Customer) {
  return {
    ...customer,
    taxExempt: Number(customer.taxExempt),
    businessId: context.businessId,
    searchText: normalizeSearchText(customer.name),
  };
}

export function insertCustomer(context: BusinessContext, customer: Customer): void {
  const {searchKey} = context.database.getRow<{searchKey: number}>(
    'SELECT coalesce(max(search_key), 0) + 1 AS searchKey FROM customers',
  );
  const parameters = {...buildParameters(context, customer), searchKey};
  context.database.run(
    `INSERT INTO customers (id, business_id, name, phone, email, address, notes, tax_exempt, created_at, search_text, search_key)
     VALUES (@id, @businessId, @name, @phone, @email, @address, @notes, @taxExempt, @createdAt, @searchText, @searchKey)`,
    parameters,
  );
  addToSearchIndex(context.database, 'customers', searchKey, parameters.searchText);
  recordChange(context, 'customers', customer.id);
}

export function saveCustomer(context: BusinessContext, customer: Customer): void {
  context.database.run(
    `UPDATE customers SET name = @name, phone = @phone, email = @email, address = @address, notes = @notes,
       tax_exempt = @taxExempt, search_text = @searchText
     WHERE id = @id AND business_id = @businessId`,
    buildParameters(context, customer),
  );
  recordChange(context, 'customers', customer.id);
}
