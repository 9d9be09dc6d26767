import {z} from 'zod';

export const reserveOrderSchema = z
  .object({allowPartial: z.boolean(), allowNegative: z.boolean(), allowMixedLots: z.boolean()})
  .partial()
  .meta({id: 'ReserveOrderInput'});
export type ReserveOrderInput = z.infer<typeof reserveOrderSchema>;
