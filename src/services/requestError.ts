export interface Problem {
  status: number;
  code: string;
  detail: string;
  errors?: Record<string, string>;
  [extension: string]: unknown;
}

/** The problem of a request that our server did not answer: no route, a timeout, a captive portal or a proxy's error. */
export const UNREACHABLE_PROBLEM: Problem = {status: 0, code: 'unreachable', detail: 'The server did not answer'};

export class RequestError extends Error {
  readonly problem: Problem;

  constructor(problem: Problem) {
    super(`status=${problem.status} code=${problem.code}: ${problem.detail}`);
    this.problem = problem;
  }
}

export function isProblem(value: unknown): value is Problem {
  return typeof value === 'object' && value !== null && 'status' in value && 'code' in value && 'detail' in value;
}

/** Reads the problem from a `RequestError` or an RTK Query error. Any other error has the code `unexpected`. */
export function getProblem(error: unknown): Problem {
  if (error instanceof RequestError) {
    return error.problem;
  }
  return isProblem(error) ? error : {status: 0, code: 'unexpected', detail: String(error)};
}
