import type {Request, RequestHandler} from 'express';
import {ipKeyGenerator, rateLimit} from 'express-rate-limit';
import {ApiError} from './apiError.ts';

export type RateLimitName = 'credentials' | 'publicLink' | 'outgoingMessage';

const WINDOW_MS = 15 * 60_000;

function getAddressKey(request: Request): string {
  return ipKeyGenerator(request.ip ?? '');
}

function createLimiter(
  limit: number,
  keyGenerator: (request: Request) => string,
  skipSuccessfulRequests = false,
): RequestHandler {
  return rateLimit({
    windowMs: WINDOW_MS,
    limit,
    keyGenerator,
    skipSuccessfulRequests,
    standardHeaders: true,
    legacyHeaders: false,
    handler: (_request, _response, next) =>
      next(new ApiError(429, 'rate_limited', `Exceeded limit=${limit} per 15 minutes`)),
  });
}

export function createRateLimiters(): Record<RateLimitName, RequestHandler> {
  return {
    credentials: createLimiter(100, getAddressKey, true),
    publicLink: createLimiter(600, getAddressKey),
    outgoingMessage: createLimiter(200, request => request.get('authorization') ?? getAddressKey(request)),
  };
}
