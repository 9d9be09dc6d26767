import {LRUCache} from 'lru-cache';
import type {RequestContext, Runtime} from '../context.ts';
import {hashToken} from '../security/tokens.ts';
import {getRecordVersion} from './changes.ts';
import {getRecordPartition, presentRecord, type Collection} from './collection.ts';

const MAX_CACHED_CHARACTERS = 2_000_000;

const cachesByRuntime = new WeakMap<Runtime, LRUCache<string, string>>();

function getCache(runtime: Runtime): LRUCache<string, string> {
  let cache = cachesByRuntime.get(runtime);
  if (!cache) {
    cache = new LRUCache({maxSize: MAX_CACHED_CHARACTERS, sizeCalculation: (json, key) => json.length + key.length});
    cachesByRuntime.set(runtime, cache);
  }
  return cache;
}

/**
 * Returns a function that gives the JSON of a record as the caller may see it, or `undefined` when
 * it is hidden. The cache key holds the record's version and the caller's access, so no entry is ever stale.
 */
export function createRecordSerializer(
  context: RequestContext,
  collection: Collection,
): (id: string) => string | undefined {
  const cache = getCache(context.runtime);
  const {id: userId, role, locationIds} = context.user;
  const accessKey = hashToken([collection.name, userId, role, ...locationIds].join()).slice(0, 22);
  return id => {
    const version = getRecordVersion(context, getRecordPartition(collection, id), id);
    const key = accessKey + version;
    const cachedJson = cache.get(key);
    if (cachedJson !== undefined) {
      return cachedJson;
    }
    const record = collection.findRecord(context, id);
    const json = JSON.stringify(record && presentRecord(context, collection, record, version)) as string | undefined;
    if (record && json && version > 0 && collection.isCacheable?.(record)) {
      cache.set(key, json);
    }
    return json;
  };
}
