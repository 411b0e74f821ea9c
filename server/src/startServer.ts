import { createServer } from './createServer';
import { listen } from './http/listen';
import type { Services } from './Services';
import { tidyUp } from './tidyUp';
import { HOUR } from './time';

export interface RunningServer {
  url: string;
  /** Erases what has expired, as the server does at its start and every hour. */
  tidyUp(): Promise<void>;
  /** Gives the requests under way `graceMs` to finish, then closes the services. */
  stop(graceMs: number): Promise<void>;
}

/** `servicesFor` is told the server's address, which port 0 leaves open until it listens. */
export async function startServer(
  host: string,
  port: number,
  servicesFor: (url: string) => Services,
): Promise<RunningServer> {
  const listener = await listen(host, port);
  const services = servicesFor(listener.url);
  listener.answerWith(createServer(services));

  let tidying = Promise.resolve();
  const tidyNext = () => {
    tidying = tidying
      .then(() => tidyUp(services))
      .catch(failure =>
        services.logger.error({ failure }, 'Tidying up failed'),
      );
    return tidying;
  };
  void tidyNext();
  const tidyTimer = setInterval(tidyNext, HOUR);

  return {
    url: listener.url,
    tidyUp: tidyNext,
    async stop(graceMs) {
      clearInterval(tidyTimer);
      await listener.close(graceMs);
      await tidying;
      await services.coursePacker.close();
      await services.database.destroy();
    },
  };
}
