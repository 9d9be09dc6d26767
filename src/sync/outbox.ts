import {v4 as createId} from 'uuid';
import type {DeviceServices} from '../device/deviceServices';
import {recordsReceived} from './cacheSlice';
import type {Command, CommandMeta} from './command';
import {OUTBOX_FORMAT_VERSION, type OutboxEntry} from './outboxEntry';
import {entriesRemoved, entriesSaved} from './outboxSlice';
import type {SyncStore} from './syncStore';

function describeCommand({definition, payload}: Command, meta: CommandMeta) {
  return {
    type: definition.type,
    payload,
    meta,
    request: definition.buildRequest(payload, meta),
    writtenIds: definition.getWrittenIds(payload),
  };
}

/** The durable queue of one user. A user's edit reaches storage before it reaches the store. */
export class Outbox {
  private readonly keyPrefix: string;
  private lastSequence = 0;

  constructor(
    private readonly store: SyncStore,
    private readonly device: Pick<DeviceServices, 'keyValueStorage' | 'fileStorage'>,
    storageScope: string,
  ) {
    this.keyPrefix = `${storageScope}/outbox/`;
  }

  getEntries(): readonly OutboxEntry[] {
    return this.store.getState().outbox;
  }

  async loadEntries(): Promise<void> {
    const values = await this.device.keyValueStorage.listValues(this.keyPrefix);
    const entries = values.map(value => JSON.parse(value) as OutboxEntry);
    this.lastSequence = Math.max(0, ...entries.map(entry => entry.sequence));
    this.store.dispatch(entriesSaved(entries));
  }

  async addCommand(command: Command, meta: CommandMeta): Promise<void> {
    this.lastSequence += 1;
    await this.saveEntry({
      ...describeCommand(command, meta),
      formatVersion: OUTBOX_FORMAT_VERSION,
      id: createId(),
      sequence: this.lastSequence,
      status: 'pending',
      serverErrorCount: 0,
    });
  }

  /**
   * Makes a rejected entry pending at its old position, with `command` if given. It keeps its
   * `Idempotency-Key`, because a request can fail after the server has committed it.
   */
  requeueEntry(entry: OutboxEntry, command?: Command): Promise<void> {
    return this.saveEntry({
      ...entry,
      ...(command && describeCommand(command, entry.meta)),
      status: 'pending',
      serverErrorCount: 0,
      problem: undefined,
    });
  }

  /** Records the server's answer. If storage is full the stored entry stays pending, and sending it again is safe. */
  async saveOutcome(entry: OutboxEntry): Promise<void> {
    await this.writeEntry(entry).catch(() => undefined);
    // No await between the dispatches: the server's record replaces the predicted one in one render.
    if (entry.result) {
      this.store.dispatch(recordsReceived({partitionName: entry.result.partitionName, records: [entry.result.record]}));
    }
    this.store.dispatch(entriesSaved([entry]));
  }

  /** Removes the last entry first, so that an interruption never leaves an entry without one that it depends on. */
  async removeEntries(entries: readonly OutboxEntry[]): Promise<void> {
    for (const entry of [...entries].reverse()) {
      await this.device.keyValueStorage.removeItem(this.keyPrefix + entry.id);
      this.store.dispatch(entriesRemoved([entry.id]));
      if (entry.request.attachmentPath) {
        await this.device.fileStorage.remove(entry.request.attachmentPath);
      }
    }
  }

  private async saveEntry(entry: OutboxEntry): Promise<void> {
    await this.writeEntry(entry);
    this.store.dispatch(entriesSaved([entry]));
  }

  private writeEntry(entry: OutboxEntry): Promise<void> {
    return this.device.keyValueStorage.setItem(this.keyPrefix + entry.id, JSON.stringify(entry));
  }
}
