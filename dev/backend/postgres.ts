import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import pg from 'pg';

const DEV_DATABASE = 'benchstep_dev';
const ALREADY_EXISTS = ['42P04', '23505'];

export interface ScratchDatabase {
  url: string;
  drop(): Promise<void>;
}

function serverUrl(): string {
  const user = encodeURIComponent(userInfo().username);
  return (
    process.env.DATABASE_URL || `postgres://${user}@127.0.0.1:5432/postgres`
  );
}

function urlOf(database: string): string {
  // Not `new URL`, which refuses the empty host of an address that names a socket.
  return serverUrl().replace(/(:\/\/[^/?]*)[^?]*/, `$1/${database}`);
}

function explain(failure: NodeJS.ErrnoException, client: pg.Client): string {
  const place = `${client.host}:${client.port}`;
  const example = 'DATABASE_URL=postgres://user:password@host:5432/database';
  return /^E[A-Z_]+$/.test(failure.code ?? '')
    ? `PostgreSQL does not answer at ${place}.\n` +
        'Start it ("sudo service postgresql start", or "brew services start postgresql"),\n' +
        `or name another server: ${example}`
    : `PostgreSQL at ${place} refused "${client.user}": ${failure.message}\n` +
        `Give that user the right to create databases ("sudo -u postgres createuser --createdb ${client.user}"),\n` +
        `or name another user: ${example}`;
}

async function run(statement: string): Promise<void> {
  const client = new pg.Client({
    connectionString: serverUrl(),
    connectionTimeoutMillis: 30_000,
  });
  try {
    await client.connect();
    await client.query(statement);
  } catch (thrown) {
    const failure = thrown as NodeJS.ErrnoException;
    if (!ALREADY_EXISTS.includes(failure.code ?? '')) {
      throw new Error(explain(failure, client));
    }
  } finally {
    await client.end();
  }
}

/** `DATABASE_URL`, or else a database on this machine's server, created if it is missing. */
export async function devDatabaseUrl(): Promise<string> {
  if (process.env.DATABASE_URL) {
    await run('SELECT 1');
    return process.env.DATABASE_URL;
  }
  await run(`CREATE DATABASE ${DEV_DATABASE} TEMPLATE template0`);
  return urlOf(DEV_DATABASE);
}

/** An empty database with a name of its own, on the same server as the dev database. */
export async function createScratchDatabase(): Promise<ScratchDatabase> {
  const name = `benchstep_test_${randomBytes(8).toString('hex')}`;
  await run(`CREATE DATABASE ${name} TEMPLATE template0`);
  return {
    url: urlOf(name),
    drop: () => run(`DROP DATABASE IF EXISTS ${name} WITH (FORCE)`),
  };
}
