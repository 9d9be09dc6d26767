import type {Command} from '../../sync/command';
import type {FieldUpdate} from '../../sync/fieldUpdate';
import type {OutboxEntry} from '../../sync/outboxEntry';
import {COMMAND_DEFINITIONS} from '../records/selectors';

type Fields = Record<string, unknown>;

export interface FieldConflict {
  field: string;
  ownValue: unknown;
  serverValue: unknown;
  editorId: string | null;
}

/** Text and number fields that mean the same in every command and that a user can correct by typing. */
const EDITABLE_FIELDS = [
  'name',
  'title',
  'sku',
  'barcode',
  'phone',
  'email',
  'address',
  'jobSiteAddress',
  'price',
  'cost',
  'amount',
  'qty',
  'lot',
  'reference',
  'summary',
  'text',
  'note',
  'notes',
] as const;

export interface EditableField {
  name: (typeof EDITABLE_FIELDS)[number];
  value: string | number;
}

function isFieldUpdate(payload: unknown): payload is FieldUpdate<Fields> {
  return typeof payload === 'object' && payload !== null && 'fields' in payload && 'base' in payload;
}

/** Returns `undefined` for an entry of a type that this version of the app does not define. */
export function rebuildCommand(entry: OutboxEntry, payload: unknown): Command | undefined {
  const definition = COMMAND_DEFINITIONS.get(entry.type);
  return definition && {definition, payload};
}

export function listFieldConflicts({problem, payload}: OutboxEntry): FieldConflict[] {
  if (problem?.code !== 'edit_conflict' || !isFieldUpdate(payload)) {
    return [];
  }
  const conflicts = problem.conflicts as {field: string; value: unknown; editorId: string | null}[];
  return conflicts
    .filter(({field}) => field in payload.fields)
    .map(({field, value, editorId}) => ({field, editorId, serverValue: value, ownValue: payload.fields[field]}));
}

/** The update to send after the user's choice. Fields without a conflict stay in it. `undefined` when no field remains. */
export function resolveConflicts(entry: OutboxEntry, keptSide: 'own' | 'server'): Command | undefined {
  const update = entry.payload as FieldUpdate<Fields>;
  const fields = {...update.fields};
  const base = {...update.base};
  for (const {field, serverValue} of listFieldConflicts(entry)) {
    if (keptSide === 'own') {
      base[field] = serverValue;
    } else {
      delete fields[field];
      delete base[field];
    }
  }
  return Object.keys(fields).length > 0 ? rebuildCommand(entry, {...update, fields, base}) : undefined;
}

export function listEditableFields({payload}: OutboxEntry): EditableField[] {
  const fields = isFieldUpdate(payload) ? payload.fields : (payload as Fields);
  return EDITABLE_FIELDS.flatMap(name => {
    const value = fields[name];
    return typeof value === 'number' || (typeof value === 'string' && value !== '') ? {name, value} : [];
  });
}

export function correctFields(entry: OutboxEntry, values: Fields): Command | undefined {
  const {payload} = entry;
  return rebuildCommand(
    entry,
    isFieldUpdate(payload) ? {...payload, fields: {...payload.fields, ...values}} : {...(payload as Fields), ...values},
  );
}
