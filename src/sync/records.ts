export interface VersionedRecord {
  id: string;
  /** 0 for a record that exists only in the outbox. */
  version: number;
}

/** The record type of each collection. Each feature adds its own through declaration merging. */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type
export interface RecordTypes {}

export type CollectionName = keyof RecordTypes;

export type RecordsById<Entity = VersionedRecord> = Readonly<Record<string, Entity>>;
