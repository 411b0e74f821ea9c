import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs a route's pattern, never its address, which may hold a share code. */
export function logRequests(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const start = performance.now();
    response.on('close', () =>
      logger.info(
        {
          method: request.method,
          route: request.route?.path,
          status: response.headersSent ? response.statusCode : undefined,
          ms: Math.round(performance.now() - start),
        },
        response.writableEnded ? 'Answered' : 'Cut off',
      ),
    );
    next();
  };
}
