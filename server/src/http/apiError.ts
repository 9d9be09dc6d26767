export class ApiError extends Error {
  readonly status: number;
  readonly code: string;
  /** Further members of the problem document, such as `errors` or `shortages`. */
  readonly extensions: Record<string, unknown>;

  constructor(status: number, code: string, detail: string, extensions: Record<string, unknown> = {}) {
    super(detail);
    this.status = status;
    this.code = code;
    this.extensions = extensions;
  }
}

export function createNotFoundError(collectionName: string, id: string): ApiError {
  return new ApiError(404, 'not_found', `${collectionName} has no record with id=${id}`);
}

export function createFieldError(field: string, detail: string, code = 'validation_failed'): ApiError {
  return new ApiError(422, code, `${field}: ${detail}`, {errors: {[field]: detail}});
}

/** Returns `record`, or throws a 404 when it is `undefined`. */
export function requireRecord<Entity>(record: Entity | undefined, collectionName: string, id: string): Entity {
  if (record === undefined) {
    throw createNotFoundError(collectionName, id);
  }
  return record;
}
