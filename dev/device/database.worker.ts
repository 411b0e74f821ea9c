import loadSqlite from '@sqlite.org/sqlite-wasm';
import { expose } from 'comlink';
import type { Database } from '../../src/device/database';

const opened = loadSqlite().then(async sqlite => {
  const pool = await sqlite.installOpfsSAHPoolVfs({});
  return new pool.OpfsSAHPoolDb('/benchstep.db').exec(
    'PRAGMA foreign_keys = ON',
  );
});

const database: Database = {
  async query<Row>(sql: string, params: readonly string[] = []) {
    return (await opened).selectObjects(
      sql,
      params.length > 0 ? params : undefined,
    ) as Row[];
  },
  async batch(statements) {
    const connection = (await opened).exec('BEGIN');
    try {
      statements.forEach(([sql, bind]) => connection.exec({ sql, bind }));
      connection.exec('COMMIT');
    } catch (failure) {
      try {
        connection.exec('ROLLBACK');
      } catch {
        // A full disk has rolled back already, and that failure is the one to report.
      }
      throw failure;
    }
  },
};

expose(database);
