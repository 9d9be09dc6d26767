import {jwtDecode} from 'jwt-decode';
import type {DeviceServices} from '../device/deviceServices';
import type {Role, SessionTokens} from './api.generated';
import {AuthenticatedClient} from './authenticatedClient';
import {createHttpClient, type HttpClient} from './httpClient';
import {ServerClock} from './serverClock';

const SESSION_KEY = 'session';
const SERVER_URL_KEY = 'serverUrl';

/** Who is signed in, and to which server. */
export interface Identity {
  serverUrl: string;
  businessId: string;
  user: SessionTokens['user'];
}

interface StoredSession extends Identity {
  refreshToken: string;
}

export interface Session {
  identity: Identity;
  client: AuthenticatedClient;
}

export type SessionState =
  | {status: 'restoring'}
  | {status: 'signedOut'; serverUrl: string; wasRevoked: boolean}
  | {status: 'signedIn'; session: Session};

type SessionDevice = Pick<DeviceServices, 'secureStorage' | 'keyValueStorage' | 'defaultServerUrl'>;

export class SessionManager {
  private state: SessionState = {status: 'restoring'};
  private readonly listeners = new Set<() => void>();

  constructor(
    private readonly device: SessionDevice,
    readonly clock = new ServerClock(device.keyValueStorage),
  ) {}

  readonly getState = (): SessionState => this.state;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Opens the stored session without a request, so that the app starts offline. */
  async restoreSession(): Promise<void> {
    const [storedSession, serverUrl] = await Promise.all([
      // An unreadable keychain entry, as after restoring a device backup, leads to sign-in.
      this.device.secureStorage.getItem(SESSION_KEY).catch(() => null),
      this.device.keyValueStorage.getItem(SERVER_URL_KEY).catch(() => null),
      this.clock.restoreOffset().catch(() => undefined),
    ]);
    if (storedSession) {
      this.openSession(JSON.parse(storedSession));
    } else {
      this.setState({status: 'signedOut', serverUrl: serverUrl ?? this.device.defaultServerUrl, wasRevoked: false});
    }
  }

  async changeServerUrl(serverUrl: string): Promise<void> {
    await this.device.keyValueStorage.setItem(SERVER_URL_KEY, serverUrl);
    this.setState({status: 'signedOut', serverUrl, wasRevoked: false});
  }

  createPublicClient(serverUrl: string): HttpClient {
    return createHttpClient(serverUrl, this.clock);
  }

  async startSession(serverUrl: string, {accessToken, refreshToken, user}: SessionTokens): Promise<void> {
    const {businessId, role} = jwtDecode<{businessId: string; role: Role}>(accessToken);
    const storedSession = {serverUrl, businessId, user: {...user, role}, refreshToken};
    await this.storeSession(storedSession);
    this.openSession(storedSession, accessToken);
  }

  async signOut(): Promise<void> {
    if (this.state.status === 'signedIn') {
      const {session} = this.state;
      session.client.revokeSession();
      await this.closeSession(session.identity.serverUrl, false);
    }
  }

  private storeSession(storedSession: StoredSession): Promise<void> {
    return this.device.secureStorage.setItem(SESSION_KEY, JSON.stringify(storedSession));
  }

  private openSession({refreshToken, ...identity}: StoredSession, accessToken?: string): void {
    const client = new AuthenticatedClient(this.createPublicClient(identity.serverUrl), {
      accessToken,
      refreshToken,
      onRefreshed: tokens => this.storeSession({...identity, user: tokens.user, refreshToken: tokens.refreshToken}),
      onRefused: () => this.closeSession(identity.serverUrl, true),
    });
    this.setState({status: 'signedIn', session: {identity, client}});
  }

  private async closeSession(serverUrl: string, wasRevoked: boolean): Promise<void> {
    try {
      await this.device.secureStorage.removeItem(SESSION_KEY);
    } finally {
      this.setState({status: 'signedOut', serverUrl, wasRevoked});
    }
  }

  private setState(state: SessionState): void {
    this.state = state;
    this.listeners.forEach(listener => listener());
  }
}
