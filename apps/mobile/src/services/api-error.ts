import type { Schemas } from '@jianlin/api-schema';

/** A refused or failed request. `status` is 0 for the client's own codes, `offline` and `timeout`. */
export class ApiError extends Error {
  readonly code: string;
  readonly details: Schemas['FieldViolation'][];

  constructor(
    readonly status: number,
    body: Schemas['Error'],
  ) {
    super(body.message);
    this.name = 'ApiError';
    this.code = body.code;
    this.details = body.details ?? [];
  }
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

/** True for removed content, and for a link whose id is malformed. */
export function isNotFound(error: unknown): boolean {
  return (
    error instanceof ApiError && (error.status === 404 || error.details.some(({ field }) => field === 'id'))
  );
}
