import {isDeepStrictEqual} from 'node:util';
import type {RequestContext} from '../context.ts';
import {ApiError} from '../http/apiError.ts';

function findLastEditorId(context: RequestContext, recordId: string, field: string): string | null {
  const row = context.database.findRow<{userId: string}>(
    'SELECT user_id AS userId FROM field_edits WHERE record_id = ? AND field = ?',
    [recordId, field],
  );
  return row?.userId ?? null;
}

/**
 * Returns `current` with the fields of `update` applied. `update.base` holds the values that the
 * editor saw; a field that has changed since then is a 409 `edit_conflict`.
 */
export function mergeFieldEdits<Entity extends {id: string}>(
  context: RequestContext,
  current: Entity,
  update: Partial<NoInfer<Entity>> & {base?: Record<string, unknown>},
): Entity {
  const {base = {}, ...fields} = update;
  const currentValues: Record<string, unknown> = current;
  const edits = Object.entries(fields).filter(
    ([field, value]) => value !== undefined && !isDeepStrictEqual(value, currentValues[field]),
  );
  const conflicts = edits
    .filter(([field]) => field in base && !isDeepStrictEqual(base[field], currentValues[field]))
    .map(([field]) => ({field, value: currentValues[field], editorId: findLastEditorId(context, current.id, field)}));
  if (conflicts.length > 0) {
    const fieldNames = conflicts.map(conflict => conflict.field).join(',');
    throw new ApiError(409, 'edit_conflict', `fields=${fieldNames} of id=${current.id} differ from base`, {conflicts});
  }
  for (const [field] of edits) {
    context.database.run('INSERT OR REPLACE INTO field_edits (record_id, field, user_id) VALUES (?, ?, ?)', [
      current.id,
      field,
      context.user.id,
    ]);
  }
  return {...current, ...Object.fromEntries(edits)};
}
