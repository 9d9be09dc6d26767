import {setImmediate as yieldToEventLoop} from 'node:timers/promises';
import type {RequestContext} from '../../context.ts';
import type {ImportKind} from '../../domain/imports.ts';
import {createFieldError} from '../../http/apiError.ts';
import {runTransaction} from '../../transaction.ts';
import {createCustomerPlanner} from './customerPlanner.ts';
import {listDataRows} from './dataRows.ts';
import {ImportRow, RowError} from './importRow.ts';
import {createProductPlanner} from './productPlanner.ts';
import {saveImportProgress} from './queries.ts';
import {addAcceptedRow, addRefusedRow, createEmptyResult} from './result.ts';
import type {RowPlan, RowPlanner} from './rowPlanner.ts';
import type {ImportRequest, ImportResult} from './schemas.ts';
import {readTable} from './table.ts';

/** Bounds the time for which one batch blocks other requests. */
const BATCH_DURATION_MS = 25;
const PLANNER_FACTORIES = {products: createProductPlanner, customers: createCustomerPlanner};

/** Adds the row to `result`. Returns `undefined` when the row is refused. */
function evaluateRow(
  context: RequestContext,
  row: ImportRow,
  planRow: RowPlanner,
  result: ImportResult,
): RowPlan | undefined {
  try {
    row.assertIntact();
    const plan = planRow(context, row);
    addAcceptedRow(result, {...plan.preview, rowNumber: row.rowNumber}, row.notices);
    return plan;
  } catch (error) {
    if (!(error instanceof RowError)) {
      throw error;
    }
    addRefusedRow(result, error.issue);
    return undefined;
  }
}

/** Commits in batches. An interrupted import keeps its finished batches, and importing the file again completes it. */
export async function importFile(
  context: RequestContext,
  kind: ImportKind,
  bytes: Buffer | undefined,
  {id, dryRun, mapping = {}}: ImportRequest,
): Promise<ImportResult> {
  if (!bytes) {
    throw createFieldError('file', 'Expected an upload');
  }
  const table = await readTable(kind, bytes, mapping);
  await yieldToEventLoop();
  const dataRows = listDataRows(table, mapping.repeatEmptyCells ?? false);
  const result = createEmptyResult(table, dataRows, mapping);
  const planRow = await PLANNER_FACTORIES[kind](context, mapping);
  const isDryRun = dryRun === 'true';
  const pendingRows = dataRows.values();
  let processedCount = 0;

  function processBatch(): void {
    const deadline = performance.now() + BATCH_DURATION_MS;
    // An array iterator resumes where the previous batch stopped.
    for (const row of pendingRows) {
      const plan = evaluateRow(context, new ImportRow(table, row), planRow, result);
      if (!isDryRun) {
        plan?.apply();
      }
      processedCount++;
      if (performance.now() > deadline) {
        break;
      }
    }
    if (id && !isDryRun) {
      saveImportProgress(context, id, {processedCount, totalCount: dataRows.length});
    }
  }

  while (processedCount < dataRows.length) {
    await yieldToEventLoop();
    if (isDryRun) {
      processBatch();
    } else {
      runTransaction(context, processBatch);
    }
  }
  return result;
}
