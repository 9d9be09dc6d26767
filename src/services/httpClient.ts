import axios, {type AxiosRequestConfig} from 'axios';
import {PARTITION_HEADER, SERVER_TIME_HEADER} from '../../server/src/domain/protocol';
import {isProblem, RequestError, UNREACHABLE_PROBLEM} from './requestError';
import type {ServerClock} from './serverClock';

export const REQUEST_TIMEOUT_MS = 15_000;

export type HttpRequest = Pick<AxiosRequestConfig, 'method' | 'url' | 'data' | 'params' | 'headers' | 'timeout'>;

export interface HttpResponse<Body> {
  body: Body;
  /** Present when `body` is one record of the change feed. */
  partitionName?: string;
}

export interface HttpClient {
  /** Rejects with a `RequestError`. */
  send<Body>(request: HttpRequest): Promise<HttpResponse<Body>>;
}

export function createHttpClient(serverUrl: string, clock: ServerClock): HttpClient {
  const instance = axios.create({baseURL: serverUrl, timeout: REQUEST_TIMEOUT_MS, validateStatus: null});
  return {
    async send<Body>(request: HttpRequest) {
      const response = await instance.request<Body>(request).catch(() => undefined);
      const serverTime: string | undefined = response?.headers[SERVER_TIME_HEADER];
      if (!response || !serverTime) {
        throw new RequestError(UNREACHABLE_PROBLEM);
      }
      clock.synchronize(serverTime);
      if (response.status >= 400) {
        throw new RequestError(isProblem(response.data) ? response.data : UNREACHABLE_PROBLEM);
      }
      return {body: response.data, partitionName: response.headers[PARTITION_HEADER]};
    },
  };
}
