import { wrap } from 'comlink';
import type { Database } from '../../src/device/database';

/** Real SQLite, as WebAssembly, on a file in the browser's private file system. */
export function openBrowserDatabase(): Database {
  const worker = wrap<Database>(
    new Worker(new URL('./database.worker.ts', import.meta.url), {
      type: 'module',
    }),
  );
  return {
    query: <Row>(sql: string, params?: readonly string[]) =>
      worker.query(sql, params) as Promise<Row[]>,
    batch: statements => worker.batch(statements),
  };
}
