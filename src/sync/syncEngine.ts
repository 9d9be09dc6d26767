import type {DeviceServices} from '../device/deviceServices';
import type {PullResponse} from '../services/api.generated';
import type {HttpClient} from '../services/httpClient';
import {getProblem, UNREACHABLE_PROBLEM} from '../services/requestError';
import type {ServerClock} from '../services/serverClock';
import {changesPulled, recordsReceived} from './cacheSlice';
import {CacheStorage} from './cacheStorage';
import type {Command} from './command';
import {Outbox} from './outbox';
import {findNextCommand, findNextUpload, type OutboxEntry} from './outboxEntry';
import {RetryLoop} from './retryLoop';
import {sendEntry} from './sendEntry';
import {statusChanged} from './statusSlice';
import type {SyncStore} from './syncStore';

const CACHE_WRITE_DELAY_MS = 1000;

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
  readonly outbox: Outbox;
  private readonly cacheStorage: CacheStorage;
  private readonly commandLoop = new RetryLoop(
    () => this.sendOrPull(),
    error => this.reportFailure(error),
  );
  private readonly uploadLoop = new RetryLoop(
    () => this.sendNextUpload(),
    error => this.reportFailure(error),
  );
  private cacheLoad: Promise<void> | undefined;
  private cacheWriteTimer: ReturnType<typeof setTimeout> | undefined;
  /** Acknowledged entries whose effects a completed pull has brought into the cache. */
  private pulledEntries: readonly OutboxEntry[] = [];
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
    clearTimeout(this.cacheWriteTimer);
  }

  clearCache(): Promise<void> {
    return this.cacheStorage.clear();
  }

  /** Resolves when the command is stored on the device, and rejects when it is not. */
  async submitCommand(command: Command): Promise<void> {
    await this.outbox.addCommand(command, {userId: this.options.userId, occurredAt: this.options.clock.getTime()});
    void this.synchronize();
  }

  /** Sends what is pending and pulls. Resolves, also offline, when the attempt has ended. */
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
    store.dispatch(statusChanged({sendingEntryId: entry.id}));
    const sentEntry = await sendEntry(entry, client, device.fileStorage).finally(() =>
      store.dispatch(statusChanged({sendingEntryId: null})),
    );
    await this.outbox.saveEntry(sentEntry);
    if (sentEntry.result) {
      store.dispatch(
        recordsReceived({partitionName: sentEntry.result.partitionName, records: [sentEntry.result.record]}),
      );
    }
    store.dispatch(statusChanged({connection: 'online'}));
    if (sentEntry.status === 'pending') {
      throw new Error(`The server failed on type=${entry.type}, serverErrorCount=${sentEntry.serverErrorCount}`);
    }
  }

  private async pullPage(): Promise<'continue' | 'done'> {
    const {store, client, clock} = this.options;
    const acknowledgedEntries = this.outbox.getEntries().filter(entry => entry.status === 'acknowledged');
    const cursors = Object.fromEntries(
      Object.entries(store.getState().cache).map(([name, partition]) => [name, partition.cursor]),
    );
    const {body} = await client.send<PullResponse>({method: 'POST', url: '/sync/pull', data: {cursors}});
    store.dispatch(changesPulled(body));
    store.dispatch(statusChanged({connection: 'online'}));
    if (!body.hasMore) {
      this.pulledEntries = acknowledgedEntries;
      store.dispatch(statusChanged({lastSyncedAt: clock.getTime()}));
    }
    if (!this.isStopped) {
      this.cacheWriteTimer ??= setTimeout(() => this.writeCache(), CACHE_WRITE_DELAY_MS);
    }
    return body.hasMore ? 'continue' : 'done';
  }

  private async writeCache(): Promise<void> {
    const {pulledEntries} = this;
    this.cacheWriteTimer = undefined;
    try {
      await this.cacheStorage.writeChangedPartitions();
      await this.outbox.removeEntries(pulledEntries);
    } catch {
      // The acknowledged entries keep their records until a later write succeeds.
    }
  }
}
