import type {LookupAddress} from 'node:dns';
import {request as requestHttp, type IncomingMessage} from 'node:http';
import {request as requestHttps} from 'node:https';
import type {LookupFunction} from 'node:net';
import {resolvePermittedAddresses, type AddressPolicy} from './addressGuard.ts';
import {ConnectionError, type ConnectionErrorCode} from './connectionError.ts';

/** Below the app's 15 s timeout, so that a user who waits for the call sees its cause. */
const DEFAULT_TIMEOUT_MS = 10_000;
const MAX_RESPONSE_BYTES = 1024 * 1024;

export interface OutboundOptions extends Pick<AddressPolicy, 'resolveHost'> {
  timeoutMs?: number;
}

export interface JsonRequest {
  url: URL;
  headers: Record<string, string>;
  /** Serialized JSON. */
  body: string;
}

function createPinnedLookup(addresses: LookupAddress[]): LookupFunction {
  return (_hostname, options, callback) =>
    options.all ? callback(null, addresses) : callback(null, addresses[0]?.address ?? '', addresses[0]?.family);
}

function sendRequest(request: JsonRequest, addresses: LookupAddress[], signal: AbortSignal): Promise<IncomingMessage> {
  const createRequest = request.url.protocol === 'https:' ? requestHttps : requestHttp;
  const headers = {...request.headers, 'content-type': 'application/json', accept: 'application/json'};
  return new Promise((resolve, reject) => {
    createRequest(request.url, {method: 'POST', headers, signal, agent: false, lookup: createPinnedLookup(addresses)})
      .on('response', resolve)
      .on('error', reject)
      .end(request.body);
  });
}

function getStatusErrorCode(status: number): ConnectionErrorCode {
  if (status < 400) {
    return 'redirected';
  }
  if (status === 401 || status === 403) {
    return 'unauthorized';
  }
  if (status === 429) {
    return 'rate_limited';
  }
  return status >= 500 || status === 408 ? 'server_error' : 'rejected';
}

async function readJsonResponse(response: IncomingMessage): Promise<unknown> {
  const status = response.statusCode ?? 0;
  if (status >= 300) {
    response.destroy();
    const retryAfterMs = Number(response.headers['retry-after']) * 1000 || undefined;
    throw new ConnectionError(getStatusErrorCode(status), `The response has status=${status}`, retryAfterMs);
  }
  const chunks: Buffer[] = [];
  let byteCount = 0;
  for await (const chunk of response as AsyncIterable<Buffer>) {
    chunks.push(chunk);
    byteCount += chunk.length;
    if (byteCount > MAX_RESPONSE_BYTES) {
      throw new ConnectionError('malformed_response', `The response exceeds ${MAX_RESPONSE_BYTES} bytes`);
    }
  }
  try {
    return JSON.parse(Buffer.concat(chunks).toString());
  } catch {
    throw new ConnectionError('malformed_response', 'The response is not JSON');
  }
}

/** Posts to an address that a user entered, without following redirects. Every failure is a `ConnectionError`. */
export async function postGuardedJson(
  request: JsonRequest,
  options: AddressPolicy & OutboundOptions,
): Promise<unknown> {
  const {timeoutMs = DEFAULT_TIMEOUT_MS} = options;
  const signal = AbortSignal.timeout(timeoutMs);
  try {
    const addresses = await resolvePermittedAddresses(request.url, options);
    return await readJsonResponse(await sendRequest(request, addresses, signal));
  } catch (error) {
    if (error instanceof ConnectionError) {
      throw error;
    }
    throw signal.aborted
      ? new ConnectionError('timeout', `No response within timeoutMs=${timeoutMs}`)
      : new ConnectionError('unreachable', `The request to host=${request.url.host} failed: ${String(error)}`);
  }
}
