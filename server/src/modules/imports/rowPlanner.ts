import {isDeepStrictEqual} from 'node:util';
import type {RequestContext} from '../../context.ts';
import type {ImportField} from '../../domain/imports.ts';
import type {ImportRow} from './importRow.ts';
import type {PreviewRow} from './schemas.ts';

export interface RowPlan {
  preview: Omit<PreviewRow, 'rowNumber'>;
  /** Writes the row. A dry run does not call it. */
  apply(): void;
}

/** Decides what a row would do, without writing. Throws a `RowError` to refuse it. */
export type RowPlanner = (context: RequestContext, row: ImportRow) => RowPlan;

/** Returns a function that refuses a row whose key an earlier row had. */
export function createDuplicateCheck(): (row: ImportRow, field: ImportField, key: string) => void {
  const firstRowNumbers = new Map<string, number>();
  return (row, field, key) => {
    const firstRowNumber = firstRowNumbers.get(key);
    if (firstRowNumber !== undefined) {
      throw row.createError('duplicate', field, firstRowNumber);
    }
    firstRowNumbers.set(key, row.rowNumber);
  };
}

export function chooseAction<Entity>(existing: Entity | undefined, imported: Entity): PreviewRow['action'] {
  if (existing === undefined) {
    return 'create';
  }
  return isDeepStrictEqual(existing, imported) ? 'unchanged' : 'update';
}
