import {randomUUID} from 'node:crypto';
import {z} from 'zod';
import type {BusinessContext} from '../../context.ts';
import {LIMITS} from '../../domain/limits.ts';
import {clampOccurredAt} from '../../domain/time.ts';
import {ApiError, requireRecord} from '../../http/apiError.ts';
import {parseInput} from '../../http/router.ts';
import {idSchema, moneySchema, nameSchema, qtySchema, timeSchema} from '../../http/schemas.ts';
import {runTransaction} from '../../transaction.ts';
import {findLocation} from '../locations/queries.ts';
import {getProduct} from '../products/service.ts';
import {insertCounterSale} from '../reports/counterSales.ts';
import {postMovement} from '../stock/ledger.ts';
import {callConnection} from './connections.ts';
import {
  enqueueSyncItem,
  findSyncState,
  finishSyncRecord,
  listPendingRecords,
  updateSyncState,
  type PendingRecord,
} from './syncQueries.ts';

const PAGE_SIZE = 100;

/** Only `id` is checked here, so that one invalid sale does not block the sales after it. */
const salesPageSchema = z.object({
  sales: z.array(z.looseObject({id: nameSchema})).max(PAGE_SIZE),
  cursor: z.string().max(1000).nullable(),
  hasMore: z.boolean(),
});

const counterSaleSchema = z.object({
  id: nameSchema,
  locationId: idSchema,
  soldAt: timeSchema,
  lines: z
    .array(z.object({productId: idSchema, qty: qtySchema, amount: moneySchema, tax: moneySchema}))
    .min(1)
    .max(LIMITS.linesPerDocument),
});

function postCounterSale(context: BusinessContext, record: PendingRecord): void {
  const {id, locationId, soldAt, lines} = parseInput(counterSaleSchema, JSON.parse(record.payload));
  requireRecord(findLocation(context, locationId), 'locations', locationId);
  const at = clampOccurredAt(soldAt, context.now);
  for (const {productId, qty} of lines) {
    if (getProduct(context, productId).kind === 'goods') {
      postMovement(context, {productId, locationId, delta: -qty, reason: 'sale', note: `Counter sale ${id}`, at});
    }
  }
  insertCounterSale(context, {externalId: id, locationId, soldAt: at, lines});
  finishSyncRecord(context, record.id, null);
}

/** Returns whether more sales are pending. */
function postPendingSales(context: BusinessContext): boolean {
  const records = listPendingRecords(context, 'sales', PAGE_SIZE + 1);
  for (const record of records.slice(0, PAGE_SIZE)) {
    try {
      runTransaction(context, () => postCounterSale(context, record));
    } catch (error) {
      if (!(error instanceof ApiError)) {
        throw error;
      }
      finishSyncRecord(context, record.id, error.message);
    }
  }
  return records.length > PAGE_SIZE;
}

/** Posts one page of the POS's sales to the stock ledger and the reports. Returns whether more remain. */
export async function pullCounterSales(context: BusinessContext): Promise<boolean> {
  const cursor = findSyncState(context, 'pos')?.salesCursor ?? null;
  const page = await callConnection(context, 'pos', {
    path: '/sales/pull',
    body: {cursor, limit: PAGE_SIZE},
    idempotencyKey: randomUUID(),
    responseSchema: salesPageSchema,
  });
  context.database.runInTransaction(() => {
    for (const sale of page.sales) {
      enqueueSyncItem(context, 'pos', {resource: 'sales', label: sale.id, payload: sale});
    }
    updateSyncState(context, 'pos', {salesCursor: page.cursor});
  });
  const hasPendingSales = postPendingSales(context);
  return hasPendingSales || (page.hasMore && page.cursor !== null && page.cursor !== cursor);
}
