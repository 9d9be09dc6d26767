import {z} from 'zod';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema(itemSchema: z.ZodType): z.ZodType {
  return z.object({items: z.array(itemSchema), nextCursor: z.string().nullable()});
}

/** Each row of `listRows` holds the cursor that continues after it. */
export function readPage<Row extends {cursor: string | number}>(
  limit: number,
  listRows: (limit: number) => Row[],
): Page<Row> {
  // One extra row tells whether another page exists.
  const rows = listRows(limit + 1);
  return {items: rows.slice(0, limit), nextCursor: rows.length > limit ? String(rows[limit - 1]?.cursor) : null};
}
