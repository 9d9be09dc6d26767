import type {CacheState} from './cacheSlice';
import type {CommandDefinition, RecordView} from './command';
import type {OutboxEntry} from './outboxEntry';
import type {RecordsById, VersionedRecord} from './records';

/** The records that queued commands create or change, by collection name. */
export type Overlay = Readonly<Record<string, RecordsById>>;

type FindRecord = (collectionName: string, id: string) => VersionedRecord | undefined;

/** What one entry read and wrote. It stays valid while every read returns the same object. */
interface Prediction {
  reads: {collectionName: string; id: string; record: VersionedRecord | undefined}[];
  writes: {collectionName: string; record: VersionedRecord}[];
}

function createRecordingView({reads, writes}: Prediction, findRecord: FindRecord): RecordView {
  function find(collectionName: string, id: string): VersionedRecord | undefined {
    const ownWrite = writes.filter(write => write.collectionName === collectionName && write.record.id === id).at(-1);
    if (ownWrite) {
      return ownWrite.record;
    }
    const record = findRecord(collectionName, id);
    reads.push({collectionName, id, record});
    return record;
  }
  const view = {
    find,
    insert(collectionName: string, record: {id: string}) {
      if (!find(collectionName, record.id)) {
        writes.push({collectionName, record: {...record, version: 0}});
      }
    },
    update(collectionName: string, id: string, getFields: (record: VersionedRecord) => object) {
      const record = find(collectionName, id);
      if (record) {
        writes.push({collectionName, record: {...record, ...getFields(record)}});
      }
    },
  };
  // RecordView types each collection's records, which this module treats alike.
  return view as unknown as RecordView;
}

/** A rejected command keeps what it created visible, and changes nothing else. */
function predictEntry(entry: OutboxEntry, definition: CommandDefinition | undefined, find: FindRecord): Prediction {
  const {status, payload, meta} = entry;
  const prediction: Prediction = {reads: [], writes: []};
  const view = createRecordingView(prediction, find);
  try {
    if (status !== 'acknowledged') {
      definition?.apply?.(status === 'rejected' ? {...view, update: () => undefined} : view, payload, meta);
    }
    if (status !== 'rejected') {
      definition?.applyToRelated?.(view, payload, meta);
    }
    return prediction;
  } catch {
    // The entry is durable, so an exception here would crash every launch. It is still listed and sent.
    return {...prediction, writes: []};
  }
}

function hasSameRecords(left: RecordsById, right: RecordsById): boolean {
  const ids = Object.keys(left);
  return ids.length === Object.keys(right).length && ids.every(id => left[id] === right[id]);
}

/**
 * Returns a function that applies the outbox to the cache. It runs a command again only when a record
 * that the command read has changed, and an unchanged record or collection keeps its identity.
 */
export function createOverlayBuilder(
  definitionsByType: ReadonlyMap<string, CommandDefinition>,
): (cache: CacheState, entries: readonly OutboxEntry[]) => Overlay {
  const predictionsByEntry = new WeakMap<OutboxEntry, Prediction>();
  let lastOverlay: Overlay = {};

  return (cache, entries) => {
    const overlay: Record<string, Record<string, VersionedRecord>> = {};
    const find: FindRecord = (name, id) => overlay[name]?.[id] ?? cache[name]?.records[id];
    for (const entry of entries) {
      let prediction = predictionsByEntry.get(entry);
      if (!prediction?.reads.every(({collectionName, id, record}) => find(collectionName, id) === record)) {
        prediction = predictEntry(entry, definitionsByType.get(entry.type), find);
        predictionsByEntry.set(entry, prediction);
      }
      prediction.writes.forEach(({collectionName, record}) => ((overlay[collectionName] ??= {})[record.id] = record));
    }
    lastOverlay = Object.fromEntries(
      Object.entries(overlay).map(([name, records]) => {
        const lastRecords = lastOverlay[name];
        return [name, lastRecords && hasSameRecords(lastRecords, records) ? lastRecords : records];
      }),
    );
    return lastOverlay;
  };
}
