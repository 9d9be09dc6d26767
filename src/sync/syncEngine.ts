import type {DeviceServices} from '../device/deviceServices';
import type {PullResponse} from '../services/api.generated';
import type {HttpClient} from '../services/httpClient';
import {getProblem, UNREACHABLE_PROBLEM} from '../services/requestError';
import type {ServerClock} from '../services/serverClock';
import {changesPulled, recordsReceived} from './cacheSlice';
import {CacheStorage} from './cacheStorage';
import type {Command} from './command';
import {findNextCommand, findNextUpload} from './entryOrder';
import {mergePages} from './mergePages';
import {Outbox} from './outbox';
import type {OutboxEntry} from './outboxEntry';
import {entriesRemoved} from './outboxSlice';
import {RetryLoop} from './retryLoop';
import {sendEntry} from './sendEntry';
import {sendingEnded, sendingStarted, statusChanged} from './statusSlice';
import type {SyncStore} from './syncStore';

const PAGE_BATCH_MS = 1500;
export const LARGE_WRITE_DELAY_MS = 30_000;

export interface SyncEngineOptions {
  store: SyncStore;
  client: HttpClient;
  clock: ServerClock;
  device: Pick<DeviceServices, 'keyValueStorage' | 'fileStorage'>;
  storageScope: string;
  userId: string;
}

/** Sends the outbox, pulls the change feed and stores the cache, for one signed-in user. */
export class SyncEngine {
  private readonly outbox: Outbox;
  private readonly cacheStorage: CacheStorage;
  private readonly commandLoop = new RetryLoop(
    () => this.sendOrPull(),
    error => this.reportFailure(error),
  );
  // An upload can time out on a connection that carries commands well, so it does not set the connection status.
  private readonly uploadLoop = new RetryLoop(() => this.sendNextUpload());
  private cacheLoad: Promise<void> | undefined;
  private largeWriteTimer: ReturnType<typeof setTimeout> | undefined;
  /** Entries whose effects a pull has brought. They have left the store, and leave storage once the cache is written. */
  private readonly pulledEntries = new Set<OutboxEntry>();
  private isStopped = false;

  constructor(private readonly options: SyncEngineOptions) {
    this.outbox = new Outbox(options.store, options.device, options.storageScope);
    this.cacheStorage = new CacheStorage(options.store, options.device.fileStorage, options.storageScope);
  }

  /** Resolves when the outbox is loaded. The cache loads in the background. */
  async start(): Promise<void> {
    await this.outbox.loadEntries();
    this.cacheLoad = this.loadCache();
    void this.synchronize();
  }

  stop(): void {
    this.isStopped = true;
    this.commandLoop.stop();
    this.uploadLoop.stop();
    clearTimeout(this.largeWriteTimer);
  }

  clearCache(): Promise<void> {
    return this.cacheStorage.clear();
  }

  /** Also writes the large partitions. Call it before the system may suspend the app. */
  flushCache(): Promise<void> {
    clearTimeout(this.largeWriteTimer);
    this.largeWriteTimer = undefined;
    return this.writeCache({deferLarge: false});
  }

  /** Resolves when the command is stored on the device, and rejects when it is not. */
  async submitCommand(command: Command): Promise<void> {
    await this.outbox.addCommand(command, {userId: this.options.userId, occurredAt: this.options.clock.getTime()});
    void this.synchronize();
  }

  /** Sends a rejected entry again, as `command` if given. */
  async retryEntry(entry: OutboxEntry, command?: Command): Promise<void> {
    await this.outbox.requeueEntry(entry, command);
    void this.synchronize();
  }

  /** `entries` are rejected, or blocked by a rejected one, so none is being sent. */
  async discardEntries(entries: readonly OutboxEntry[]): Promise<void> {
    await this.outbox.removeEntries(entries);
    void this.synchronize();
  }

  /** Sends the pending commands and pulls. Resolves, also offline, when the attempt has ended. Uploads may continue. */
  async synchronize(): Promise<void> {
    await this.commandLoop.run();
  }

  reportFailure(error: unknown): void {
    if (getProblem(error).code === UNREACHABLE_PROBLEM.code) {
      this.options.store.dispatch(statusChanged({connection: 'offline'}));
    }
  }

  private async loadCache(): Promise<void> {
    const {store} = this.options;
    await this.cacheStorage.loadPartitions();
    for (const {result} of this.outbox.getEntries()) {
      // A partition that has pulled past the record already holds it or its tombstone.
      if (result && result.record.version > (store.getState().cache[result.partitionName]?.version ?? 0)) {
        store.dispatch(recordsReceived({partitionName: result.partitionName, records: [result.record]}));
      }
    }
    store.dispatch(statusChanged({isCacheLoaded: true}));
  }

  /** Pulls only when no command is waiting, so a pull never overlaps a command whose outcome is unknown. */
  private async sendOrPull(): Promise<'continue' | 'done'> {
    await this.cacheLoad;
    if (this.isStopped) {
      return 'done';
    }
    const entry = findNextCommand(this.outbox.getEntries());
    if (entry) {
      await this.sendAndSaveOutcome(entry);
      return 'continue';
    }
    void this.uploadLoop.run();
    return this.pullPage();
  }

  private async sendNextUpload(): Promise<'continue' | 'done'> {
    const entry = findNextUpload(this.outbox.getEntries());
    if (!entry) {
      return 'done';
    }
    await this.sendAndSaveOutcome(entry);
    void this.synchronize();
    return 'continue';
  }

  private async sendAndSaveOutcome(entry: OutboxEntry): Promise<void> {
    const {store, client, device} = this.options;
    store.dispatch(sendingStarted(entry.id));
    try {
      const sentEntry = await sendEntry(entry, client, device.fileStorage);
      await this.outbox.saveOutcome(sentEntry);
      store.dispatch(statusChanged({connection: 'online'}));
      if (sentEntry.status === 'pending') {
        throw new Error(`The server failed on type=${entry.type}, serverErrorCount=${sentEntry.serverErrorCount}`);
      }
    } finally {
      store.dispatch(sendingEnded(entry.id));
    }
  }

  /** Merges the pages that arrive within `PAGE_BATCH_MS`, because each dispatch copies and re-sorts whole collections. */
  private async fetchPages(initialCursors: Partial<PullResponse['cursors']>): Promise<PullResponse> {
    const fetchPage = async (cursors: object) =>
      (await this.options.client.send<PullResponse>({method: 'POST', url: '/sync/pull', data: {cursors}})).body;
    // The first page of an empty cache is shown at once.
    const deadlineMs = Date.now() + (Object.keys(initialCursors).length > 0 ? PAGE_BATCH_MS : 0);
    let batch = await fetchPage(initialCursors);
    while (batch.hasMore && Date.now() < deadlineMs && !this.isStopped) {
      // After a failure the batch is kept, and the next step repeats the request and reports its error.
      const page = await fetchPage(batch.cursors).catch(() => undefined);
      if (!page) {
        break;
      }
      batch = mergePages(batch, page);
    }
    return batch;
  }

  private async pullPage(): Promise<'continue' | 'done'> {
    const {store, clock} = this.options;
    const acknowledgedEntries = this.outbox.getEntries().filter(entry => entry.status === 'acknowledged');
    const cursors = Object.fromEntries(
      Object.entries(store.getState().cache).map(([name, partition]) => [name, partition.cursor]),
    );
    const body = await this.fetchPages(cursors);
    store.dispatch(changesPulled(body));
    store.dispatch(statusChanged({connection: 'online', remainingCount: body.remainingCount}));
    if (!body.hasMore) {
      acknowledgedEntries.forEach(entry => this.pulledEntries.add(entry));
      store.dispatch(entriesRemoved(acknowledgedEntries.map(entry => entry.id)));
      store.dispatch(statusChanged({lastSyncedAt: clock.getTime()}));
    }
    void this.writeCache({deferLarge: true});
    return body.hasMore ? 'continue' : 'done';
  }

  private async writeCache(options: {deferLarge: boolean}): Promise<void> {
    // Before the load has ended, the store holds less than the files do.
    if (this.isStopped || !this.options.store.getState().syncStatus.isCacheLoaded) {
      return;
    }
    const pulledEntries = [...this.pulledEntries];
    try {
      if (await this.cacheStorage.writeChangedPartitions(options)) {
        pulledEntries.forEach(entry => this.pulledEntries.delete(entry));
        await this.outbox.removeEntries(pulledEntries);
      } else if (!this.isStopped) {
        this.largeWriteTimer ??= setTimeout(() => this.flushCache(), LARGE_WRITE_DELAY_MS);
      }
    } catch {
      // The stored entries keep their records until a later write succeeds.
    }
  }
}
