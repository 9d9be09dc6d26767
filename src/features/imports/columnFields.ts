import {REPEATABLE_FIELDS, type ImportField, type ImportKind} from '../../../server/src/domain/imports';

export type ColumnFields = (ImportField | null)[];

/** A file needs a column for at least one of these. */
const IDENTIFYING_FIELDS: Record<ImportKind, ImportField[]> = {
  products: ['sku'],
  customers: ['name', 'firstName', 'lastName', 'company'],
};

export function hasIdentifyingColumn(kind: ImportKind, columnFields: ColumnFields): boolean {
  return IDENTIFYING_FIELDS[kind].some(field => columnFields.includes(field));
}

/** Maps one column, and unmaps the column that had the field unless the field is repeatable. */
export function assignColumnField(
  columnFields: ColumnFields,
  columnIndex: number,
  field: ImportField | null,
): ColumnFields {
  const isExclusive = field !== null && !REPEATABLE_FIELDS.includes(field);
  return columnFields.map((currentField, index) => {
    if (index === columnIndex) {
      return field;
    }
    return isExclusive && currentField === field ? null : currentField;
  });
}
