import type { Schemas } from './types';

export type ErrorCode = Schemas['ErrorResponse']['code'] | 'network' | 'timeout';

export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly fields: Record<string, string> = {},
    readonly details: Record<string, string | number> = {},
  ) {
    super(message);
  }
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

/** True if the same request may succeed later, as opposed to a refusal. */
export function isTransientError(error: unknown): boolean {
  return hasErrorCode(error, 'network', 'timeout', 'internal_error', 'rate_limited');
}

/** Converts a response body to an error. A proxy's error page has no code. */
export function parseErrorBody(body: unknown, status: number): ApiError {
  const { code, message, fields, details } = (body ?? {}) as Partial<Schemas['ErrorResponse']>;
  const defaultCode = status === 413 ? 'request_too_large' : 'internal_error';
  return new ApiError(code ?? defaultCode, message ?? `HTTP status ${status}`, fields, details);
}
