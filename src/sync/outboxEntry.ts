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

const UUID_PATTERN = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

function listNamedIds(entry: OutboxEntry): string[] {
  return [...entry.writtenIds, ...(JSON.stringify(entry.request).match(UUID_PATTERN) ?? [])];
}

/** Returns the later entries that name a record written by one of `causes`, directly or through another such entry. */
export function listDependentEntries(entries: readonly OutboxEntry[], causes: readonly OutboxEntry[]): OutboxEntry[] {
  const heldIds = new Set<string>();
  const dependents: OutboxEntry[] = [];
  for (const entry of entries) {
    const isCause = causes.includes(entry);
    const isDependent =
      !isCause &&
      entry.status !== 'acknowledged' &&
      heldIds.size > 0 &&
      listNamedIds(entry).some(id => heldIds.has(id));
    if (isDependent) {
      dependents.push(entry);
    }
    // No command needs an upload, so an upload never blocks another entry.
    if ((isCause || isDependent) && !isUpload(entry)) {
      entry.writtenIds.forEach(id => heldIds.add(id));
    }
  }
  return dependents;
}

export function findNextCommand(entries: readonly OutboxEntry[]): OutboxEntry | undefined {
  const blockedEntries = listDependentEntries(
    entries,
    entries.filter(entry => entry.status === 'rejected'),
  );
  return entries.find(entry => entry.status === 'pending' && !isUpload(entry) && !blockedEntries.includes(entry));
}

/** An upload waits for the command that creates its record. */
export function findNextUpload(entries: readonly OutboxEntry[]): OutboxEntry | undefined {
  const waitingEntries = listDependentEntries(
    entries,
    entries.filter(entry => entry.status !== 'acknowledged' && !isUpload(entry)),
  );
  return entries.find(entry => entry.status === 'pending' && isUpload(entry) && !waitingEntries.includes(entry));
}
