import type {CacheState} from './cacheSlice';
import type {CommandDefinition, RecordView} from './command';
import type {OutboxEntry} from './outboxEntry';
import type {RecordsById, VersionedRecord} from './records';

/** The records that queued commands create or change, by collection name. */
export type Overlay = Readonly<Record<string, RecordsById>>;

/** Applies the outbox to the cache. A rejected command keeps what it created visible, and changes nothing else. */
export function buildOverlay(
  cache: CacheState,
  entries: readonly OutboxEntry[],
  definitionsByType: ReadonlyMap<string, CommandDefinition>,
): Overlay {
  const overlay: Record<string, Record<string, VersionedRecord>> = {};
  const find = (name: string, id: string) => overlay[name]?.[id] ?? cache[name]?.records[id];
  const put = (name: string, record: VersionedRecord) => ((overlay[name] ??= {})[record.id] = record);
  const view = {
    find,
    insert(name: string, record: {id: string}) {
      if (!find(name, record.id)) {
        put(name, {...record, version: 0});
      }
    },
    update(name: string, id: string, getFields: (record: VersionedRecord) => object) {
      const record = find(name, id);
      if (record) {
        put(name, {...record, ...getFields(record)});
      }
    },
  } as unknown as RecordView;
  const insertOnlyView: RecordView = {...view, update: () => undefined};

  for (const {type, status, payload, meta} of entries) {
    const definition = definitionsByType.get(type);
    if (status !== 'acknowledged') {
      definition?.apply?.(status === 'rejected' ? insertOnlyView : view, payload, meta);
    }
    if (status !== 'rejected') {
      definition?.applyToRelated?.(view, payload, meta);
    }
  }
  return overlay;
}
