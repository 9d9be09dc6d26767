import Sqlite from 'better-sqlite3';
import type {ErrorRequestHandler} from 'express';
import multer from 'multer';
import type {Logger} from 'pino';
import {ApiError} from './apiError.ts';

const DUPLICATE_KEY_CODES = ['SQLITE_CONSTRAINT_PRIMARYKEY', 'SQLITE_CONSTRAINT_UNIQUE'];
const DISK_FULL_CODES = ['SQLITE_FULL', 'ENOSPC'];

function isClientError(error: unknown): error is Error & {status: number} {
  return error instanceof Error && 'status' in error && typeof error.status === 'number' && error.status < 500;
}

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (error instanceof Sqlite.SqliteError && DUPLICATE_KEY_CODES.includes(error.code)) {
    return new ApiError(409, 'already_exists', 'A record with this id already exists');
  }
  if (error instanceof Error && 'code' in error && DISK_FULL_CODES.includes(String(error.code))) {
    return new ApiError(503, 'storage_full', 'The server has no free disk space');
  }
  if (error instanceof multer.MulterError) {
    return error.code === 'LIMIT_FILE_SIZE'
      ? new ApiError(413, 'too_large', error.message)
      : new ApiError(400, 'malformed_request', error.message);
  }
  if (isClientError(error)) {
    return new ApiError(error.status, error.status === 413 ? 'too_large' : 'malformed_request', error.message);
  }
  return new ApiError(500, 'internal_error', 'The server failed to process the request');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error, request, response, next) => {
    if (response.headersSent) {
      next(error);
      return;
    }
    const {status, code, message, extensions} = convertToApiError(error);
    if (status >= 500) {
      logger.error({err: error, method: request.method, route: request.route?.path}, 'Request failed');
    }
    response
      .status(status)
      .type('application/problem+json')
      .json({status, code, detail: message, ...extensions});
  };
}
