/** Encodes an object of `encodedFields`, whose values are JSON already, and of `fields`. */
export function encodeObject(encodedFields: Record<string, string>, fields: Record<string, unknown> = {}): string {
  const members = [
    ...Object.entries(encodedFields),
    ...Object.entries(fields).map(([name, value]) => [name, JSON.stringify(value)]),
  ];
  return `{${members.map(([name, json]) => `${JSON.stringify(name)}:${json}`).join(',')}}`;
}

export function encodeArray(encodedItems: readonly string[]): string {
  return `[${encodedItems.join(',')}]`;
}
