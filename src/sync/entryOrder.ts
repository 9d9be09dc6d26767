import {isUpload, type OutboxEntry} from './outboxEntry';

const UUID_PATTERN = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

/** The ids that the entry writes, and those in its URL and body. */
export function listNamedIds(entry: OutboxEntry): string[] {
  return [...entry.writtenIds, ...(JSON.stringify(entry.request).match(UUID_PATTERN) ?? [])];
}

/** Returns the later entries that must wait for one of `causes`, directly or through another such entry. */
export function listDependentEntries(entries: readonly OutboxEntry[], causes: readonly OutboxEntry[]): OutboxEntry[] {
  const causeSet = new Set(causes);
  const heldIds = new Set<string>();
  // A field update holds only later writes of its record: a conflict over a phone number must not delay a sale.
  const updatedIds = new Set<string>();
  const dependents: OutboxEntry[] = [];
  for (const entry of entries) {
    const isCause = causeSet.has(entry);
    const isDependent =
      !isCause &&
      entry.status !== 'acknowledged' &&
      (entry.writtenIds.some(id => updatedIds.has(id)) ||
        (heldIds.size > 0 && listNamedIds(entry).some(id => heldIds.has(id))));
    if (isDependent) {
      dependents.push(entry);
    }
    // No command needs an upload, so an upload never blocks another entry.
    if ((isCause || isDependent) && !isUpload(entry)) {
      entry.writtenIds.forEach(id => (entry.request.method === 'PATCH' ? updatedIds : heldIds).add(id));
    }
  }
  return dependents;
}

/** The entries that wait for a rejected one. */
export function listBlockedEntries(entries: readonly OutboxEntry[]): OutboxEntry[] {
  return listDependentEntries(
    entries,
    entries.filter(entry => entry.status === 'rejected'),
  );
}

export function findNextCommand(entries: readonly OutboxEntry[]): OutboxEntry | undefined {
  const blockedEntries = new Set(listBlockedEntries(entries));
  return entries.find(entry => entry.status === 'pending' && !isUpload(entry) && !blockedEntries.has(entry));
}

/** An upload waits for the command that creates its record. */
export function findNextUpload(entries: readonly OutboxEntry[]): OutboxEntry | undefined {
  const unsentCommands = entries.filter(entry => entry.status !== 'acknowledged' && !isUpload(entry));
  const waitingEntries = new Set(listDependentEntries(entries, unsentCommands));
  return entries.find(entry => entry.status === 'pending' && isUpload(entry) && !waitingEntries.has(entry));
}
