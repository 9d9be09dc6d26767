import type {BusinessContext, RequestContext} from '../../context.ts';
import type {LeadStep} from '../../domain/leads.ts';
import {recordChange} from '../../feed/changes.ts';
import type {ListPosition} from '../../http/recordRoutes.ts';
import {parseRowidCursor} from '../../http/schemas.ts';
import type {Lead, LeadQuery} from './schemas.ts';

const SELECT_LEADS = `
  SELECT id, customer_id AS customerId, location_id AS locationId, salesperson_id AS salespersonId, stage, source,
    value / 1e4 AS value, notes, lost_reason AS lostReason, quote_id AS quoteId, order_id AS orderId, product_id AS productId,
    stage_changed_at AS stageChangedAt, created_at AS createdAt, updated_at AS updatedAt
  FROM leads WHERE +business_id = ?`;

export function findLead(context: BusinessContext, id: string): Lead | undefined {
  return context.database.findRow(`${SELECT_LEADS} AND id = ?`, [context.businessId, id]);
}

/** Returns the customer's leads: those at `locationId` first, then newest first. */
export function listCustomerLeads(context: BusinessContext, customerId: string, locationId: string): Lead[] {
  return context.database.listRows(`${SELECT_LEADS} AND customer_id = ? ORDER BY location_id = ? DESC, rowid DESC`, [
    context.businessId,
    customerId,
    locationId,
  ]);
}

export function listLeadPositions(context: RequestContext, query: LeadQuery): ListPosition[] {
  const locationIds = context.user.locationIds.filter(id => query.locationId === undefined || id === query.locationId);
  return context.database.listRows(
    `SELECT id, rowid AS cursor FROM leads
     WHERE business_id = ? AND rowid < ? AND location_id IN (SELECT value FROM json_each(?)) ORDER BY rowid DESC LIMIT ?`,
    [context.businessId, parseRowidCursor(query.cursor), JSON.stringify(locationIds), query.limit],
  );
}

export function insertLead(context: BusinessContext, lead: Lead): void {
  context.database.run(
    `INSERT INTO leads (id, business_id, location_id, customer_id, salesperson_id, stage, source, value, notes, lost_reason,
       quote_id, order_id, product_id, stage_changed_at, created_at, updated_at)
     VALUES (@id, @businessId, @locationId, @customerId, @salespersonId, @stage, @source, round(@value * 1e4), @notes, @lostReason,
       @quoteId, @orderId, @productId, @stageChangedAt, @createdAt, @updatedAt)`,
    {...lead, businessId: context.businessId},
  );
  recordChange(context, 'leads', lead.id);
}

export function saveLead(context: BusinessContext, lead: Lead): void {
  context.database.run(
    `UPDATE leads SET stage = @stage, source = @source, value = round(@value * 1e4), notes = @notes, lost_reason = @lostReason,
       quote_id = @quoteId, order_id = @orderId, product_id = @productId, stage_changed_at = @stageChangedAt, updated_at = @now
     WHERE id = @id AND business_id = @businessId`,
    {...lead, businessId: context.businessId, now: context.now},
  );
  recordChange(context, 'leads', lead.id);
}

/** Returns false when `recordId` had already reached `stage`. */
export function insertMilestone(context: BusinessContext, recordId: string, stage: LeadStep): boolean {
  const sql = 'INSERT OR IGNORE INTO lead_milestones (record_id, stage) VALUES (?, ?)';
  return context.database.run(sql, [recordId, stage]).changes === 1;
}
