import {DEMO_PASSWORD} from './logins.ts';

interface ApiRecord {
  id: string;
}

export interface ApiClient {
  /** Resolves to the response body. Rejects unless the status is 2xx. */
  send<Body = ApiRecord>(method: string, path: string, body?: object | FormData): Promise<Body>;
  get<Body = ApiRecord>(path: string): Promise<Body>;
  post<Body = ApiRecord>(path: string, body?: object | FormData): Promise<Body>;
}

/** A client that signs in as `email` when its token is missing or expired. Without `email` it calls public routes. */
export function createApiClient(serverUrl: string, email?: string, password = DEMO_PASSWORD): ApiClient {
  let accessToken = '';

  function sendOnce(method: string, path: string, body?: object): Promise<Response> {
    const isJson = body !== undefined && !(body instanceof FormData);
    return fetch(serverUrl + path, {
      method,
      headers: {authorization: `Bearer ${accessToken}`, ...(isJson ? {'content-type': 'application/json'} : {})},
      body: isJson ? JSON.stringify(body) : body,
    });
  }

  async function send<Body>(method: string, path: string, body?: object): Promise<Body> {
    let response = await sendOnce(method, path, body);
    if (response.status === 401 && email) {
      const credentials = {email, password, deviceName: 'Office computer'};
      ({accessToken} = await createApiClient(serverUrl).post<{accessToken: string}>('/auth/login', credentials));
      response = await sendOnce(method, path, body);
    }
    if (!response.ok) {
      throw new Error(`${method} ${path} answered status=${response.status}: ${await response.text()}`);
    }
    return (await response.json()) as Body;
  }

  return {send, get: path => send('GET', path), post: (path, body = {}) => send('POST', path, body)};
}
