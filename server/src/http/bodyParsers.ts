import express, {type RequestHandler} from 'express';
import multer from 'multer';
import {LIMITS} from '../domain/limits.ts';
import {ApiError} from './apiError.ts';
import type {Route} from './route.ts';

const BODY_LIMIT = '1mb';
/** Far above any request schema, and far below the depth at which JSON.stringify overflows the stack. */
const MAX_BODY_DEPTH = 32;

const parseUpload = multer({limits: {fileSize: LIMITS.uploadBytes, files: 1, fields: 20}}).single('file');

/** multer passes its parser's syntax errors on as plain errors, which would answer 500. */
const parseMultipart: RequestHandler = (request, response, next) => {
  parseUpload(request, response, (error: unknown) => {
    const isSyntaxError = error instanceof Error && !(error instanceof multer.MulterError);
    next(isSyntaxError ? new ApiError(400, 'malformed_request', error.message) : error);
  });
};

function exceedsDepth(value: unknown, maxDepth: number): boolean {
  if (typeof value !== 'object' || value === null) {
    return false;
  }
  return maxDepth === 0 || Object.values(value).some(child => exceedsDepth(child, maxDepth - 1));
}

const rejectDeepBody: RequestHandler = (request, _response, next) => {
  if (exceedsDepth(request.body, MAX_BODY_DEPTH)) {
    throw new ApiError(400, 'malformed_request', `The body is nested deeper than ${MAX_BODY_DEPTH} levels`);
  }
  next();
};

export const BODY_PARSERS: Record<NonNullable<Route['bodyEncoding']>, RequestHandler[]> = {
  json: [express.json({limit: BODY_LIMIT}), rejectDeepBody],
  form: [express.urlencoded({limit: BODY_LIMIT})],
  raw: [express.raw({limit: BODY_LIMIT, type: () => true})],
  multipart: [parseMultipart, rejectDeepBody],
};
