import {createHash} from 'node:crypto';
import type {Request} from 'express';
import type {RequestContext} from '../context.ts';
import {createFieldError} from './apiError.ts';

const MAX_KEY_LENGTH = 200;

function hashRequest(request: Request): string {
  return createHash('sha256')
    .update(JSON.stringify([request.method, request.path, request.body ?? {}]))
    .update(request.file?.buffer ?? '')
    .digest('base64url');
}

/** Runs `execute` once per user and `Idempotency-Key`, and returns its record id. Call it inside a transaction. */
export function runIdempotently(context: RequestContext, request: Request, execute: () => string): string {
  const key = request.get('idempotency-key');
  if (!key) {
    return execute();
  }
  if (key.length > MAX_KEY_LENGTH) {
    throw createFieldError('Idempotency-Key', `length=${key.length} exceeds ${MAX_KEY_LENGTH}`);
  }
  const requestHash = hashRequest(request);
  const existingRecord = context.database.findRow<{requestHash: string; recordId: string}>(
    'SELECT request_hash AS requestHash, record_id AS recordId FROM idempotency_records WHERE user_id = ? AND key = ?',
    [context.user.id, key],
  );
  if (existingRecord) {
    if (existingRecord.requestHash !== requestHash) {
      throw createFieldError('Idempotency-Key', `key=${key} was used with another request`, 'idempotency_key_reused');
    }
    return existingRecord.recordId;
  }
  const recordId = execute();
  context.database.run('INSERT INTO idempotency_records (user_id, key, request_hash, record_id) VALUES (?, ?, ?, ?)', [
    context.user.id,
    key,
    requestHash,
    recordId,
  ]);
  return recordId;
}
