import {z} from 'zod';

export const reserveOrderSchema = z
  .object({allowPartial: z.boolean().optional(), allowNegative: z.boolean().optional()})
  .meta({id: 'ReserveOrderInput'});
export type ReserveOrderInput = z.infer<typeof reserveOrderSchema>;

export interface Shortage {
  productId: string;
  requiredQty: number;
  available: number;
}
