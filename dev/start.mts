import path from 'node:path';
import { createServer } from 'vite';
import { devCourseWriter } from './backend/devCourseWriter';
import { devDatabaseUrl } from './backend/postgres';
import { startBackend } from './backend/startBackend';
import {
  listenOptions,
  PROJECT_ROOT,
  viteConfig,
} from './preview/viteConfig.mts';

const DEFAULT_PORTS = { PORT: 4000, PREVIEW_PORT: 5173 };
const PORT_REFUSED = /EADDRINUSE|EACCES|already in use|\bport\b/i;

function quit(advice: string): never {
  console.error(advice);
  process.exit(1);
}

async function onPort<Server>(
  setting: keyof typeof DEFAULT_PORTS,
  listen: (port: number) => Promise<Server>,
): Promise<Server> {
  const port = process.env[setting] || DEFAULT_PORTS[setting];
  return listen(Number(port)).catch(failure =>
    PORT_REFUSED.test(failure.message)
      ? quit(`Port ${port} is not available. Set ${setting} to a free one.`)
      : Promise.reject(failure),
  );
}

const readEnvironment = async () => ({
  courseWriter: devCourseWriter(process.env),
  databaseUrl: await devDatabaseUrl(),
});

const settings = await readEnvironment().catch(({ message }) => quit(message));
const mediaDir = path.join(PROJECT_ROOT, '.dev-data/media');
const backend = await onPort('PORT', port =>
  startBackend({ ...settings, mediaDir, port }),
);
const preview = await onPort('PREVIEW_PORT', async port => {
  const server = {
    ...listenOptions({ ...backend, port }),
    warmup: { clientFiles: ['./main.tsx'] },
  };
  return (
    await createServer({ ...viteConfig('development'), server })
  ).listen();
});

console.log(`
Benchstep is running. Ctrl-C stops it.

  Preview      ${preview.resolvedUrls?.local[0]}
  API          ${backend.apiUrl}
  Caught mail  ${backend.mailUrl}

Sign in with any e-mail address. Its code appears beside the preview.
`);

let stopping: Promise<unknown> | undefined;
for (const signal of ['SIGINT', 'SIGTERM']) {
  process.on(signal, () => {
    stopping ??= Promise.all([preview.close(), backend.stop()]).finally(() =>
      process.exit(),
    );
  });
}
