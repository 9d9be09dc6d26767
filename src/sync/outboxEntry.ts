import type {Problem} from '../services/requestError';
import type {CommandMeta, CommandRequest} from './command';
import type {VersionedRecord} from './records';

export const OUTBOX_FORMAT_VERSION = 1;

export interface OutboxEntry {
  formatVersion: typeof OUTBOX_FORMAT_VERSION;
  /** Also the `Idempotency-Key`. */
  id: string;
  /** The order of sending. It does not depend on the device's clock. */
  sequence: number;
  type: string;
  payload: unknown;
  meta: CommandMeta;
  /** Built when queued, so that a retry after an app upgrade sends the same body. */
  request: CommandRequest;
  writtenIds: string[];
  status: 'pending' | 'rejected' | 'acknowledged';
  serverErrorCount: number;
  /** Present when rejected. */
  problem?: Problem;
  /** Present when acknowledged with a record of the change feed. */
  result?: {partitionName: string; record: VersionedRecord};
}

export function isUpload(entry: OutboxEntry): boolean {
  return entry.request.attachmentPath !== undefined;
}
