import {z} from 'zod';
import {recordSchema} from '../../http/schemas.ts';

/** Opaque cursors by partition name. */
const cursorsSchema = z.record(z.string().max(100), z.string().max(100));

export const pullRequestSchema = z.object({cursors: cursorsSchema});

const partitionPageSchema = z
  .object({
    records: z.array(recordSchema.loose()),
    /** Tombstones: records that were deleted or that the caller may no longer read. */
    deletedIds: z.array(z.string()),
    /** True when this page replaces everything that the device holds for the partition. */
    isReset: z.boolean(),
    /** The highest version that this page and the earlier ones cover. */
    version: z.number(),
  })
  .meta({id: 'PartitionPage'});
export type PartitionPage = z.infer<typeof partitionPageSchema>;

export const pullResponseSchema = z
  .object({
    /** Names every partition that the caller may read. */
    cursors: cursorsSchema,
    hasMore: z.boolean(),
    /** An upper bound of the number of records in further pages. */
    remainingCount: z.number(),
    /** The partitions that have further pages. */
    incompletePartitions: z.array(z.string()),
    changes: z.record(z.string(), partitionPageSchema),
  })
  .meta({id: 'PullResponse'});
export type PullResponse = z.infer<typeof pullResponseSchema>;
