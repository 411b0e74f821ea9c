import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { CaughtMessage } from './inbox';
import { createScratchDatabase } from './postgres';
import {
  startBackend,
  type Backend,
  type BackendOptions,
} from './startBackend';

/** The real server on a free port, with a database and a media folder that go when it stops. */
export async function startScratchBackend(
  options?: Partial<BackendOptions>,
): Promise<Backend> {
  const database = await createScratchDatabase();
  const mediaDir = await mkdtemp(join(tmpdir(), 'benchstep-media-'));
  const backend = await startBackend({
    databaseUrl: database.url,
    mediaDir,
    port: 0,
    ...options,
  });
  return {
    ...backend,
    async stop() {
      await backend.stop();
      await Promise.all([database.drop(), rm(mediaDir, { recursive: true })]);
    },
  };
}

/** The latest one-time code that the server sent to this address or number. */
export async function codeSentTo(
  recipient: string,
  mailUrl: string,
): Promise<string> {
  const messages: CaughtMessage[] = await (await fetch(mailUrl)).json();
  const code = messages
    .find(({ to }) => to === recipient)
    ?.text.match(/\b\d{6}\b/);
  if (!code) {
    throw new Error(`No code was sent to ${recipient}`);
  }
  return code[0];
}
