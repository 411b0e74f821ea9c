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
    (await opened).transaction(connection => {
      for (const [sql, bind] of statements) {
        connection.exec({ sql, bind });
      }
    });
  },
};

expose(database);
