import type {BusinessContext, RequestContext} from '../../context.ts';
import type {StoredRow} from '../../database/database.ts';
import type {LotQty} from '../../domain/lots.ts';
import {recordChange} from '../../feed/changes.ts';
import type {ListPosition} from '../../http/recordRoutes.ts';
import {parseRowidCursor} from '../../http/schemas.ts';
import {allocateDocumentNumber} from '../documents/queries.ts';
import {
  publishSupplyDocument,
  SUPPLY_DOCUMENT_ASSIGNMENTS,
  SUPPLY_DOCUMENT_COLUMNS,
  SUPPLY_DRAFT_COLUMNS,
  SUPPLY_DRAFT_VALUES,
  type SupplyDraft,
} from '../supply/queries.ts';
import type {SupplyQuery} from '../supply/schemas.ts';
import type {Transfer, TransferLine} from './schemas.ts';

type NewTransfer = SupplyDraft & Pick<Transfer, 'fromLocationId' | 'toLocationId' | 'lines'>;

function listLines({database}: BusinessContext, transferId: string): TransferLine[] {
  const lines = database.listRows<Omit<TransferLine, 'sentLots'>>(
    `SELECT id, product_id AS productId, lot, qty / 1e4 AS qty, qty_received / 1e4 AS qtyReceived
     FROM transfer_lines WHERE transfer_id = ? ORDER BY rowid`,
    [transferId],
  );
  return lines.map(line => ({
    ...line,
    sentLots: database.listRows<LotQty>(
      'SELECT lot, qty / 1e4 AS qty FROM transfer_sent_lots WHERE transfer_id = ? AND line_id = ? ORDER BY rowid',
      [transferId, line.id],
    ),
  }));
}

export function findTransfer(context: BusinessContext, id: string): Transfer | undefined {
  const row = context.database.findRow<StoredRow<Omit<Transfer, 'lines'>, 'isOrderCancelled'>>(
    `SELECT ${SUPPLY_DOCUMENT_COLUMNS}, from_location_id AS fromLocationId, to_location_id AS toLocationId,
       short_reason AS shortReason, received_at AS receivedAt, received_by AS receivedBy
     FROM transfers WHERE id = ? AND business_id = ?`,
    [id, context.businessId],
  );
  return row && {...row, isOrderCancelled: row.isOrderCancelled === 1, lines: listLines(context, id)};
}

export function listTransferPositions(context: RequestContext, query: SupplyQuery): ListPosition[] {
  const locationIds = query.locationId ? [query.locationId] : context.user.locationIds;
  return context.database.listRows(
    `SELECT id, rowid AS cursor FROM transfers
     WHERE business_id = ? AND rowid < ? AND EXISTS (SELECT 1 FROM json_each(?) WHERE value IN (from_location_id, to_location_id))
     ORDER BY rowid DESC LIMIT ?`,
    [context.businessId, parseRowidCursor(query.cursor), JSON.stringify(locationIds), query.limit],
  );
}

function replaceLines({database}: BusinessContext, transferId: string, lines: TransferLine[]): void {
  database.run('DELETE FROM transfer_sent_lots WHERE transfer_id = ?', [transferId]);
  database.run('DELETE FROM transfer_lines WHERE transfer_id = ?', [transferId]);
  for (const line of lines) {
    database.run(
      `INSERT INTO transfer_lines (transfer_id, id, product_id, lot, qty, qty_received)
       VALUES (@transferId, @id, @productId, @lot, round(@qty * 1e4), round(@qtyReceived * 1e4))`,
      {...line, transferId},
    );
    for (const {lot, qty} of line.sentLots) {
      database.run('INSERT INTO transfer_sent_lots (transfer_id, line_id, lot, qty) VALUES (?, ?, ?, round(? * 1e4))', [
        transferId,
        line.id,
        lot,
        qty,
      ]);
    }
  }
}

export function insertTransfer(context: BusinessContext, transfer: NewTransfer): void {
  context.database.run(
    `INSERT INTO transfers (${SUPPLY_DRAFT_COLUMNS}, from_location_id, to_location_id)
     VALUES (${SUPPLY_DRAFT_VALUES}, @fromLocationId, @toLocationId)`,
    {...transfer, businessId: context.businessId, number: allocateDocumentNumber(context, 'T')},
  );
  replaceLines(context, transfer.id, transfer.lines);
  recordChange(context, 'transfers', transfer.id);
}

/** Saves the transfer and refreshes the stock in transit at both ends. */
export function saveTransfer(context: BusinessContext, transfer: Transfer): void {
  context.database.run(
    `UPDATE transfers SET ${SUPPLY_DOCUMENT_ASSIGNMENTS},
       short_reason = @shortReason, received_at = @receivedAt, received_by = @receivedBy
     WHERE id = @id AND business_id = @businessId`,
    {...transfer, businessId: context.businessId},
  );
  replaceLines(context, transfer.id, transfer.lines);
  publishSupplyDocument(context, 'transfers', transfer, [transfer.fromLocationId, transfer.toLocationId]);
}
