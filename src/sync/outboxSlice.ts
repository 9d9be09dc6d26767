import {createAction, type UnknownAction} from '@reduxjs/toolkit';
import type {OutboxEntry} from './outboxEntry';

export const entriesSaved = createAction<OutboxEntry[]>('outbox/entriesSaved');
export const entriesRemoved = createAction<string[]>('outbox/entriesRemoved');

/** The entries in the order of sending. */
export function outboxReducer(entries: readonly OutboxEntry[] = [], action: UnknownAction): readonly OutboxEntry[] {
  if (entriesSaved.match(action)) {
    const entriesById = new Map([...entries, ...action.payload].map(entry => [entry.id, entry]));
    return [...entriesById.values()].sort((left, right) => left.sequence - right.sequence);
  }
  if (entriesRemoved.match(action)) {
    const removedIds = new Set(action.payload);
    const keptEntries = entries.filter(entry => !removedIds.has(entry.id));
    return keptEntries.length === entries.length ? entries : keptEntries;
  }
  return entries;
}
