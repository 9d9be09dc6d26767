import {z} from 'zod';
import {LIMITS} from '../../domain/limits.ts';
import {idSchema, recordSchema, textSchema, type Unversioned} from '../../http/schemas.ts';
import {roomSchema} from '../documents/schemas.ts';

export const jobSiteSchema = recordSchema
  .extend({customerId: z.string(), address: z.string(), rooms: z.array(roomSchema)})
  .meta({id: 'JobSite'});
export type JobSite = Unversioned<typeof jobSiteSchema>;

export const saveJobSiteSchema = z
  .object({
    /** Empty for a customer without an address. */
    address: textSchema,
    rooms: z.array(roomSchema).max(LIMITS.linesPerDocument).default([]),
    removedRoomIds: z.array(idSchema).max(LIMITS.linesPerDocument).default([]),
  })
  .meta({id: 'SaveJobSiteInput'});
export type SaveJobSiteInput = z.infer<typeof saveJobSiteSchema>;
