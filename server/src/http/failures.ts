import type { ErrorRequestHandler, RequestHandler } from 'express';
import type { Logger } from 'pino';
import { ERROR_STATUS, type ErrorBody } from '../../../src/course/api/errors';
import { isOutage } from '../database/isOutage';
import { ApiError } from './ApiError';

function asApiError(cause: Error & { status?: number }): ApiError {
  if (cause instanceof ApiError) {
    return cause;
  }
  // Express and its body parsers mark the client's faults with a status.
  if (cause.status === 413) {
    return new ApiError('too_large', 'The body is too large');
  }
  if (cause.status !== undefined && cause.status < 500) {
    return new ApiError(
      'invalid_request',
      `The request cannot be read: ${cause.message}`,
    );
  }
  return isOutage(cause)
    ? new ApiError('storage_failed', 'The database is unavailable', { cause })
    : new ApiError('internal_error', 'The server failed', { cause });
}

export const answerUnknownRoute: RequestHandler = () => {
  throw new ApiError('not_found', 'There is no such route');
};

export function answerFailure(logger: Logger): ErrorRequestHandler {
  return (thrown, request, response, _next) => {
    const failure = asApiError(thrown);
    const { code, message, extras } = failure;
    const status = ERROR_STATUS[code];
    if (status >= 500) {
      logger.error({ failure, route: request.route?.path }, message);
    }
    if (response.headersSent) {
      response.destroy();
      return;
    }
    // Some clients read no answer until their whole body has been taken.
    request.resume();
    const body: ErrorBody = { error: { code, message }, ...extras.details };
    response
      .status(status)
      .set(extras.headers ?? {})
      .json(body);
  };
}
