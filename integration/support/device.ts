import {randomUUID} from 'node:crypto';
import {setImmediate as yieldToEventLoop} from 'node:timers/promises';
import {createMemoryFileStorage, createMemoryKeyValueStorage} from '../../dev/device/memoryStorage.ts';
import {selectRecord, selectRecords} from '../../src/features/records/selectors.ts';
import {ServerClock} from '../../src/services/serverClock.ts';
import {SessionManager} from '../../src/services/sessionManager.ts';
import {openWorkspace} from '../../src/workspace.ts';
import {FAULTS, startNetworkLink} from './networkLink.ts';

const WRITE_METHODS = ['setItem', 'writeText', 'copyFromUri', 'downloadImage'];
const REMOVE_METHODS = ['removeItem', 'remove'];
const PHOTO_URI =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';

/** The app's real session, store and sync code on in-memory storage, behind its own network link. */
export class Device {
  storage = {
    secureStorage: createMemoryKeyValueStorage(),
    keyValueStorage: createMemoryKeyValueStorage(),
    fileStorage: createMemoryFileStorage(),
  };
  clockErrorMs = 0;
  isStorageFull = false;
  /** The app is killed in place of the storage change after this many. */
  writesUntilKill = Infinity;

  constructor(server, link) {
    this.server = server;
    this.link = link;
  }

  static async create(server) {
    const device = new Device(server, await startNetworkLink(server));
    await device.launchApp();
    return device;
  }

  async launchApp() {
    const app = {isKilled: false};
    app.exit = new Promise(resolve => (app.onExit = resolve));
    app.services = Object.fromEntries(
      Object.entries(this.storage).map(([name, storage]) => [name, this.#guardStorage(storage, app)]),
    );
    const clock = new ServerClock(app.services.keyValueStorage, () => this.server.getTimeMs() + this.clockErrorMs);
    this.app = app;
    this.sessionManager = new SessionManager({...app.services, defaultServerUrl: this.link.url}, clock);
    await this.sessionManager.restoreSession();
    if (this.isSignedIn()) {
      await this.#openWorkspace();
    }
  }

  /** Like the system ending the process: no further storage call of this run returns. */
  killApp() {
    this.app.isKilled = true;
    this.workspace?.engine.stop();
    this.app.onExit();
  }

  async restartApp() {
    this.killApp();
    await this.launchApp();
    await this.synchronize();
  }

  async signIn(userId) {
    await this.sessionManager.startSession(this.link.url, await this.server.issueTokens(userId));
    await this.#openWorkspace();
    await this.synchronize();
  }

  async signOut() {
    await this.sessionManager.signOut();
    this.workspace.engine.stop();
    await this.workspace.engine.clearCache();
  }

  isSignedIn() {
    return this.sessionManager.getState().status === 'signedIn';
  }

  goOffline() {
    this.link.setFault(FAULTS.dropRequest);
  }

  async goOnline() {
    this.link.setFault(FAULTS.none);
    await this.synchronize();
  }

  /** Resolves when one attempt to send, upload and pull has ended and the cache is written, or the app was killed. */
  async synchronize() {
    await Promise.race([this.#runUntilIdle(), this.app.exit]);
  }

  /** Queues the commands, then waits for the attempt to send them. */
  async submit(...commands) {
    for (const command of commands) {
      await this.workspace.engine.submitCommand(command);
    }
    await this.synchronize();
  }

  /** Returns the path of a new photo in durable storage. */
  async takePhoto() {
    const photoPath = `${this.workspace.storageScope}/uploads/${randomUUID()}.jpg`;
    await this.storage.fileStorage.copyFromUri(PHOTO_URI, photoPath);
    return photoPath;
  }

  getState() {
    return this.workspace.store.getState();
  }

  listEntryStatuses() {
    return this.getState().outbox.map(entry => entry.status);
  }

  findRecord(collectionName, id) {
    return selectRecord(this.getState(), collectionName, id);
  }

  listRecords(collectionName) {
    return selectRecords(this.getState(), collectionName);
  }

  stop() {
    this.killApp();
    this.link.stop();
  }

  async #openWorkspace() {
    this.workspace = await openWorkspace(
      this.sessionManager.getState().session,
      this.app.services,
      this.sessionManager.clock,
    );
  }

  async #runUntilIdle() {
    const {engine, store} = this.workspace;
    const {app} = this;
    const isSending = () => !app.isKilled && store.getState().syncStatus.sendingEntryIds.length > 0;
    const hasUpload = () => store.getState().outbox.some(entry => entry.request.attachmentPath);
    await engine.synchronize();
    if (hasUpload()) {
      do {
        await yieldToEventLoop();
      } while (isSending());
      await engine.synchronize();
    }
    // In-memory storage completes within one turn of the event loop.
    await yieldToEventLoop();
  }

  #guardStorage(storage, app) {
    const guardMethod =
      name =>
      async (...parameters) => {
        const isWrite = WRITE_METHODS.includes(name);
        if (!app.isKilled && (isWrite || REMOVE_METHODS.includes(name)) && this.writesUntilKill-- === 0) {
          this.killApp();
        }
        if (app.isKilled) {
          return new Promise(() => {});
        }
        if (isWrite && this.isStorageFull) {
          throw new Error('ENOSPC: no space left on device');
        }
        return storage[name](...parameters);
      };
    return Object.fromEntries(Object.keys(storage).map(name => [name, guardMethod(name)]));
  }
}
