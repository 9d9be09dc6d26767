import {createPersistoid, getStoredState, type PersistConfig} from 'redux-persist';
import type {FileStorage} from '../device/deviceServices';
import {partitionLoaded, type Partition} from './cacheSlice';
import {statusChanged} from './statusSlice';
import type {SyncStore} from './syncStore';

/** A file with another version is ignored, and its partition is pulled again. */
const CACHE_FORMAT_VERSION = 1;
/** Encoding a larger partition blocks the JavaScript thread for more than a frame. */
const LARGE_PARTITION_BYTES = 256 * 1024;

interface CacheFile {
  formatVersion: number;
  partition: Partition;
}

function getLoadRank({name, sizeBytes}: {name: string; sizeBytes: number}): number {
  return name === 'products' ? Math.min(sizeBytes, LARGE_PARTITION_BYTES) : sizeBytes;
}

export function getCacheDirectory(storageScope: string): string {
  return `${storageScope}/cache`;
}

/** Stores each partition, records and cursor together, as one file. The cache is disposable. */
export class CacheStorage {
  private readonly directory: string;
  private readonly syncTimePath: string;
  private readonly storedPartitions = new Map<string, Partition>();
  private readonly sizesByName = new Map<string, number>();
  private lastWrite: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly store: SyncStore,
    private readonly fileStorage: FileStorage,
    private readonly storageScope: string,
  ) {
    this.directory = `${getCacheDirectory(storageScope)}/partitions`;
    this.syncTimePath = `${getCacheDirectory(storageScope)}/lastSyncedAt`;
  }

  /** Loads the small partitions, then the catalog, then the other large ones. Never rejects: an unreadable partition is pulled again. */
  async loadPartitions(): Promise<void> {
    const files = await this.fileStorage.listFiles(this.directory).catch(() => []);
    const lastSyncedAt = await this.fileStorage.readText(this.syncTimePath).catch(() => null);
    this.store.dispatch(statusChanged({lastSyncedAt}));
    for (const {name, sizeBytes} of files.sort((left, right) => getLoadRank(left) - getLoadRank(right))) {
      await this.loadPartition(name, sizeBytes).catch(() => undefined);
    }
  }

  /**
   * Writes the partitions that changed. With `deferLarge` it skips a large one, unless its first sync has
   * just finished. Resolves to whether the files now equal the store, and rejects when a write fails.
   */
  writeChangedPartitions({deferLarge}: {deferLarge: boolean}): Promise<boolean> {
    return this.runAfterLastWrite(async () => {
      const {cache, syncStatus} = this.store.getState();
      const changed = Object.entries(cache).filter(
        ([name, partition]) => this.storedPartitions.get(name) !== partition,
      );
      const due = changed.filter(([name, partition]) => !deferLarge || !this.isDeferrable(name, partition));
      for (const [name, partition] of due) {
        await this.writePartition(name, partition);
      }
      for (const name of [...this.storedPartitions.keys()].filter(storedName => !cache[storedName])) {
        await this.fileStorage.remove(`${this.directory}/${name}`);
        this.storedPartitions.delete(name);
      }
      const isCurrent = due.length === changed.length;
      // Written last, so that after a restart the stored stock is never older than this time.
      if (isCurrent && syncStatus.lastSyncedAt) {
        await this.fileStorage.writeText(this.syncTimePath, syncStatus.lastSyncedAt);
      }
      return isCurrent;
    });
  }

  /** Also removes the cached images. */
  clear(): Promise<void> {
    return this.runAfterLastWrite(() => this.fileStorage.remove(getCacheDirectory(this.storageScope)));
  }

  private isDeferrable(name: string, partition: Partition): boolean {
    const isLarge = (this.sizesByName.get(name) ?? 0) > LARGE_PARTITION_BYTES;
    return isLarge && this.storedPartitions.get(name)?.isComplete === partition.isComplete;
  }

  private runAfterLastWrite<Result>(write: () => Promise<Result>): Promise<Result> {
    const result = this.lastWrite.then(write);
    this.lastWrite = result.catch(() => undefined);
    return result;
  }

  private async loadPartition(name: string, sizeBytes: number): Promise<void> {
    const file = (await getStoredState(this.createPersistConfig(name))) as CacheFile | undefined;
    if (file?.formatVersion === CACHE_FORMAT_VERSION && file.partition.records) {
      this.store.dispatch(partitionLoaded({name, partition: file.partition}));
      this.storedPartitions.set(name, file.partition);
      this.sizesByName.set(name, sizeBytes);
    }
  }

  private async writePartition(name: string, partition: Partition): Promise<void> {
    let writeError: Error | undefined;
    // flush() also resolves after a failed write, which only this handler reports.
    const persistoid = createPersistoid({
      ...this.createPersistConfig(name),
      writeFailHandler: error => (writeError = error),
    });
    persistoid.update({formatVersion: CACHE_FORMAT_VERSION, partition} satisfies CacheFile);
    await persistoid.flush();
    if (writeError) {
      throw writeError;
    }
    this.storedPartitions.set(name, partition);
  }

  /** The storage encodes the whole file once; by default redux-persist encodes it twice. */
  private createPersistConfig(name: string): PersistConfig<CacheFile> & {deserialize: false} {
    return {
      key: name,
      keyPrefix: `${this.directory}/`,
      serialize: false,
      deserialize: false,
      storage: {
        getItem: async (path: string) => JSON.parse((await this.fileStorage.readText(path)) ?? 'null'),
        setItem: async (path: string, file: CacheFile) => {
          const content = JSON.stringify(file);
          await this.fileStorage.writeText(path, content);
          this.sizesByName.set(name, content.length);
        },
        removeItem: (path: string) => this.fileStorage.remove(path),
      },
    };
  }
}
