export const CONNECTION_ERROR_CODES = [
  'address_refused',
  'unreachable',
  'timeout',
  'unauthorized',
  'rate_limited',
  'server_error',
  'rejected',
  'redirected',
  'malformed_response',
  'invalid_event',
] as const;
export type ConnectionErrorCode = (typeof CONNECTION_ERROR_CODES)[number];

/** A failed call to an outside system, or a refused webhook event from one. */
export class ConnectionError extends Error {
  readonly code: ConnectionErrorCode;
  /** The delay that the response's `Retry-After` header asked for. */
  readonly retryAfterMs: number | undefined;

  constructor(code: ConnectionErrorCode, detail: string, retryAfterMs?: number) {
    super(detail);
    this.code = code;
    this.retryAfterMs = retryAfterMs;
  }
}
