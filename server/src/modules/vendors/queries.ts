import type {BusinessContext} from '../../context.ts';
import type {StoredRow} from '../../database/database.ts';
import {recordChange} from '../../feed/changes.ts';
import type {ListPosition} from '../../http/recordRoutes.ts';
import {parseRowidCursor, type PageQuery} from '../../http/schemas.ts';
import type {Vendor} from './schemas.ts';

export function findVendor(context: BusinessContext, id: string): Vendor | undefined {
  const row = context.database.findRow<StoredRow<Vendor, never, 'manufacturers'>>(
    'SELECT id, name, email, phone, manufacturers FROM vendors WHERE id = ? AND business_id = ?',
    [id, context.businessId],
  );
  return row && {...row, manufacturers: JSON.parse(row.manufacturers)};
}

export function listVendorPositions(context: BusinessContext, query: PageQuery): ListPosition[] {
  return context.database.listRows(
    'SELECT id, rowid AS cursor FROM vendors WHERE business_id = ? AND rowid < ? ORDER BY rowid DESC LIMIT ?',
    [context.businessId, parseRowidCursor(query.cursor), query.limit],
  );
}

function buildParameters(context: BusinessContext, vendor: Vendor): object {
  return {...vendor, manufacturers: JSON.stringify(vendor.manufacturers), businessId: context.businessId};
}

export function insertVendor(context: BusinessContext, vendor: Vendor): void {
  context.database.run(
    `INSERT INTO vendors (id, business_id, name, email, phone, manufacturers)
     VALUES (@id, @businessId, @name, @email, @phone, @manufacturers)`,
    buildParameters(context, vendor),
  );
  recordChange(context, 'vendors', vendor.id);
}

export function saveVendor(context: BusinessContext, vendor: Vendor): void {
  context.database.run(
    `UPDATE vendors SET name = @name, email = @email, phone = @phone, manufacturers = @manufacturers
     WHERE id = @id AND business_id = @businessId`,
    buildParameters(context, vendor),
  );
  recordChange(context, 'vendors', vendor.id);
}
