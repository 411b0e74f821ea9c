import { execFile, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';

const SERVER_FOLDER = join(__dirname, '../../server');

export interface ServerProcess {
  url: string;
  pid: number;
  output(): string;
  /** Sends the signal, and resolves with the exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

export interface ProductionBuild {
  /** The command that runs it. */
  command: string[];
  remove(): Promise<void>;
}

/** Builds what `npm run server` runs, into a folder of its own. */
export async function buildProductionServer(): Promise<ProductionBuild> {
  const folder = join(SERVER_FOLDER, '.cache', randomUUID());
  await promisify(execFile)(
    'npm',
    ['run', 'build', '--', `--outdir=${folder}`],
    { cwd: SERVER_FOLDER },
  );
  return {
    command: [process.execPath, join(folder, 'main.mjs')],
    remove: () => rm(folder, { recursive: true }),
  };
}

/**
 * Runs a server with only these settings, until it logs its `url`. Rejects with its output if
 * it ends first.
 */
export async function startServerProcess(
  [program = '', ...parameters]: string[],
  settings: Record<string, string>,
): Promise<ServerProcess> {
  const child = spawn(program, parameters, {
    env: { PORT: '0', ...settings },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const ended = once(child, 'close');
  const chunks: Buffer[] = [];
  const output = () => Buffer.concat(chunks).toString();
  child.stdout.on('data', chunk => chunks.push(chunk));
  child.stderr.on('data', chunk => chunks.push(chunk));

  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', function lookForUrl() {
      const logged = /"url":"(.+?)"/.exec(output())?.[1];
      if (logged) {
        child.stdout.off('data', lookForUrl);
        resolve(logged);
      }
    });
    ended.then(
      ([code]) => reject(new Error(`Exit code ${code}: ${output()}`)),
      reject,
    );
  });

  return {
    url,
    pid: Number(child.pid),
    output,
    async stop(signal = 'SIGKILL') {
      child.kill(signal);
      return (await ended)[0];
    },
  };
}
