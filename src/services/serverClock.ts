import type {KeyValueStorage} from '../device/deviceServices';

const STORAGE_KEY = 'clockOffsetMs';
/** A smaller difference is network latency, not a wrong clock. */
const TOLERANCE_MS = 5_000;

/** The device's clock, corrected by its last known offset from the server's. */
export class ServerClock {
  private offsetMs = 0;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly getDeviceTimeMs: () => number = Date.now,
  ) {}

  async restoreOffset(): Promise<void> {
    this.offsetMs = Number(await this.storage.getItem(STORAGE_KEY));
  }

  synchronize(serverTime: string): void {
    const offsetMs = Date.parse(serverTime) - this.getDeviceTimeMs();
    if (Math.abs(offsetMs - this.offsetMs) > TOLERANCE_MS) {
      this.offsetMs = offsetMs;
      // After a failed write the next launch learns the offset from its first response.
      this.storage.setItem(STORAGE_KEY, String(offsetMs)).catch(() => undefined);
    }
  }

  /** The current time in ISO 8601. */
  getTime(): string {
    return new Date(this.getDeviceTimeMs() + this.offsetMs).toISOString();
  }
}
