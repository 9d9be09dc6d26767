import type {SessionTokens} from './api.generated';
import type {HttpClient, HttpRequest, HttpResponse} from './httpClient';
import {getProblem, RequestError, UNREACHABLE_PROBLEM} from './requestError';

interface SessionCredentials {
  accessToken: string | undefined;
  refreshToken: string;
  /** Stores the new refresh token. The client uses the token only after this resolves. */
  onRefreshed(tokens: SessionTokens): Promise<void>;
  onRefused(): Promise<void>;
}

/** Adds the access token to requests. A 401 refreshes it once; only a refused refresh ends the session. */
export class AuthenticatedClient implements HttpClient {
  private activeRefresh: Promise<void> | undefined;
  private isRevoked = false;

  constructor(
    private readonly publicClient: HttpClient,
    private readonly credentials: SessionCredentials,
  ) {}

  getAccessToken(): string | undefined {
    return this.credentials.accessToken;
  }

  async send<Body>(request: HttpRequest): Promise<HttpResponse<Body>> {
    const sentToken = this.credentials.accessToken;
    if (sentToken !== undefined) {
      try {
        return await this.sendWithToken<Body>(request);
      } catch (error) {
        if (getProblem(error).status !== 401) {
          throw error;
        }
      }
    }
    // A parallel request may have refreshed the token already.
    if (this.credentials.accessToken === sentToken) {
      this.activeRefresh ??= this.refreshTokens().finally(() => (this.activeRefresh = undefined));
      await this.activeRefresh;
    }
    return this.sendWithToken<Body>(request);
  }

  revokeSession(): void {
    this.isRevoked = true;
    // Offline, the server's session expires by itself; the device forgets the token either way.
    this.publicClient
      .send({method: 'POST', url: '/auth/logout', data: {refreshToken: this.credentials.refreshToken}})
      .catch(() => undefined);
  }

  private sendWithToken<Body>(request: HttpRequest): Promise<HttpResponse<Body>> {
    const headers = {...request.headers, authorization: `Bearer ${this.credentials.accessToken}`};
    return this.publicClient.send<Body>({...request, headers});
  }

  private async refreshTokens(): Promise<void> {
    const {body: tokens} = await this.publicClient
      .send<SessionTokens>({method: 'POST', url: '/auth/refresh', data: {refreshToken: this.credentials.refreshToken}})
      .catch(async (error: unknown) => {
        if (getProblem(error).status !== 401) {
          // The failure of a refresh says nothing about the request that needed it.
          throw new RequestError(UNREACHABLE_PROBLEM);
        }
        if (!this.isRevoked) {
          // A later refusal of this client must not close the next user's session.
          this.isRevoked = true;
          await this.credentials.onRefused();
        }
        throw error;
      });
    if (this.isRevoked) {
      throw new RequestError(UNREACHABLE_PROBLEM);
    }
    await this.credentials.onRefreshed(tokens);
    this.credentials.accessToken = tokens.accessToken;
    this.credentials.refreshToken = tokens.refreshToken;
  }
}
