import {createPersistoid, getStoredState, type PersistConfig} from 'redux-persist';
import type {FileStorage} from '../device/deviceServices';
import {partitionLoaded, type Partition} from './cacheSlice';
import type {SyncStore} from './syncStore';

/** A file with another version is ignored, and its partition is pulled again. */
const CACHE_FORMAT_VERSION = 1;

interface CacheFile {
  formatVersion: number;
  partition: Partition;
}

/** Stores each partition, records and cursor together, as one file. The cache is disposable. */
export class CacheStorage {
  private readonly directory: string;
  private readonly storedPartitions = new Map<string, Partition>();
  private lastWrite: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly store: SyncStore,
    private readonly fileStorage: FileStorage,
    storageScope: string,
  ) {
    this.directory = `${storageScope}/cache`;
  }

  async loadPartitions(): Promise<void> {
    const files = await this.fileStorage.listFiles(this.directory).catch(() => []);
    for (const {name} of files.sort((left, right) => left.sizeBytes - right.sizeBytes)) {
      const file = (await getStoredState(this.createPersistConfig(name)).catch(() => undefined)) as
        CacheFile | undefined;
      if (file?.formatVersion === CACHE_FORMAT_VERSION) {
        this.storedPartitions.set(name, file.partition);
        this.store.dispatch(partitionLoaded({name, partition: file.partition}));
      }
    }
  }

  /** Writes the partitions that changed. Rejects when a write fails. */
  writeChangedPartitions(): Promise<void> {
    return this.runAfterLastWrite(async () => {
      const {cache} = this.store.getState();
      for (const [name, partition] of Object.entries(cache)) {
        if (this.storedPartitions.get(name) !== partition) {
          await this.writePartition(name, partition);
        }
      }
      for (const name of [...this.storedPartitions.keys()].filter(storedName => !cache[storedName])) {
        await this.fileStorage.remove(`${this.directory}/${name}`);
        this.storedPartitions.delete(name);
      }
    });
  }

  clear(): Promise<void> {
    return this.runAfterLastWrite(() => this.fileStorage.remove(this.directory));
  }

  private runAfterLastWrite(write: () => Promise<void>): Promise<void> {
    const result = this.lastWrite.then(write);
    this.lastWrite = result.catch(() => undefined);
    return result;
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
        setItem: async (path: string, file: CacheFile) => this.fileStorage.writeText(path, JSON.stringify(file)),
        removeItem: (path: string) => this.fileStorage.remove(path),
      },
    };
  }
}
