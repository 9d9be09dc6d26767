import type {BusinessContext} from '../../context.ts';
import {recordChange} from '../../feed/changes.ts';
import type {ListPosition} from '../../http/recordRoutes.ts';
import {parseRowidCursor, type PageQuery} from '../../http/schemas.ts';
import type {Location} from './schemas.ts';

const SELECT_LOCATIONS = `
  SELECT id, business_id AS businessId, name, address, tax_rate / 1e6 AS taxRate, time_zone AS timeZone, created_at AS createdAt
  FROM locations WHERE business_id = ?`;

export function findLocation(context: BusinessContext, id: string): Location | undefined {
  return context.database.findRow(`${SELECT_LOCATIONS} AND id = ?`, [context.businessId, id]);
}

export function listLocations(context: BusinessContext): Location[] {
  return context.database.listRows(`${SELECT_LOCATIONS} ORDER BY rowid`, [context.businessId]);
}

export function listLocationPositions(context: BusinessContext, query: PageQuery): ListPosition[] {
  return context.database.listRows(
    'SELECT id, rowid AS cursor FROM locations WHERE business_id = ? AND rowid < ? ORDER BY rowid DESC LIMIT ?',
    [context.businessId, parseRowidCursor(query.cursor), query.limit],
  );
}

export function insertLocation(context: BusinessContext, location: Location): void {
  context.database.run(
    `INSERT INTO locations (id, business_id, name, address, tax_rate, time_zone, created_at)
     VALUES (@id, @businessId, @name, @address, round(@taxRate * 1e6), @timeZone, @createdAt)`,
    location,
  );
  recordChange(context, 'locations', location.id);
}

export function saveLocation(context: BusinessContext, location: Location): void {
  context.database.run(
    `UPDATE locations SET name = @name, address = @address, tax_rate = round(@taxRate * 1e6), time_zone = @timeZone
     WHERE id = @id AND business_id = @businessId`,
    location,
  );
  recordChange(context, 'locations', location.id);
}
