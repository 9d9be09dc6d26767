/** The payload of an update: only the changed fields, and the values that the editor saw. */
export interface FieldUpdate<Fields> {
  id: string;
  fields: Partial<Fields>;
  base: Partial<Fields>;
}

/** Returns `undefined` when `edited` equals `original` in every field. */
export function createFieldUpdate<Fields extends object>(
  original: NoInfer<Partial<Fields>> & {id: string},
  edited: Fields,
): FieldUpdate<Fields> | undefined {
  const changedKeys = (Object.keys(edited) as (keyof Fields)[]).filter(
    key => JSON.stringify(edited[key]) !== JSON.stringify(original[key]),
  );
  const pickChanged = (source: Partial<Fields>) =>
    Object.fromEntries(changedKeys.map(key => [key, source[key]])) as Partial<Fields>;
  return changedKeys.length > 0
    ? {id: original.id, fields: pickChanged(edited), base: pickChanged(original)}
    : undefined;
}
