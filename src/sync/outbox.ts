import {v4 as createId} from 'uuid';
import type {DeviceServices} from '../device/deviceServices';
import type {Command, CommandMeta} from './command';
import {OUTBOX_FORMAT_VERSION, type OutboxEntry} from './outboxEntry';
import {entriesRemoved, entriesSaved} from './outboxSlice';
import type {SyncStore} from './syncStore';

/** The durable queue of one user. Every change reaches storage before it reaches the store. */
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

  async addCommand({definition, payload}: Command, meta: CommandMeta): Promise<void> {
    this.lastSequence += 1;
    await this.saveEntry({
      formatVersion: OUTBOX_FORMAT_VERSION,
      id: createId(),
      sequence: this.lastSequence,
      type: definition.type,
      payload,
      meta,
      request: definition.buildRequest(payload, meta),
      writtenIds: definition.getWrittenIds(payload),
      status: 'pending',
      serverErrorCount: 0,
    });
  }

  async saveEntry(entry: OutboxEntry): Promise<void> {
    await this.device.keyValueStorage.setItem(this.keyPrefix + entry.id, JSON.stringify(entry));
    this.store.dispatch(entriesSaved([entry]));
  }

  async removeEntries(entries: readonly OutboxEntry[]): Promise<void> {
    for (const entry of entries) {
      await this.device.keyValueStorage.removeItem(this.keyPrefix + entry.id);
      if (entry.request.attachmentPath) {
        await this.device.fileStorage.remove(entry.request.attachmentPath);
      }
    }
    this.store.dispatch(entriesRemoved(entries.map(entry => entry.id)));
  }
}
