import type { ErrorCode, ErrorDetails } from '../../../src/course/api/errors';

interface Extras {
  details?: ErrorDetails;
  headers?: Record<string, string>;
  /** Logged, never sent. */
  cause?: unknown;
}

/** A refusal or failure that the client is told about. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly extras: Extras = {},
  ) {
    super(message, { cause: extras.cause });
  }
}

export function retryAfter(milliseconds: number): Extras {
  const seconds = Math.max(1, Math.ceil(milliseconds / 1000));
  return { headers: { 'Retry-After': String(seconds) } };
}

/** A `catch` callback that reports an outside service's failure under its own code. */
export function failAs(code: ErrorCode, message: string) {
  return (cause: unknown): never => {
    throw cause instanceof ApiError
      ? cause
      : new ApiError(code, message, { cause });
  };
}
