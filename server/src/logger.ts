import pino, { type DestinationStream, type Logger } from 'pino';

// Mail servers and gateways quote addresses, numbers and codes in their refusals.
const PERSONAL = /[^\s/<>]+@[^\s/<>]+|\d{6,}/g;

/** Keeps only what explains a failure. Libraries also hang queries and recipients on errors. */
function describeFailure(failure: unknown): object {
  const { code, stack, cause } = Object(failure) as NodeJS.ErrnoException;
  return {
    code,
    stack: (stack ?? String(failure)).replace(PERSONAL, '[hidden]'),
    cause: cause ? describeFailure(cause) : undefined,
  };
}

export function createLogger(
  level: string,
  destination: DestinationStream = pino.destination({ sync: false }),
): Logger {
  return pino(
    { level, serializers: { failure: describeFailure } },
    destination,
  );
}
