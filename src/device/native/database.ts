import SQLite, {
  type SQLiteDatabase,
  type Transaction,
} from 'react-native-sqlite-storage';
import type { Database, Statement } from '../database';

/** The library fails with plain objects, which have no stack. */
const asError =
  (reject: (error: Error) => void) =>
  ({ message }: { message: string }) =>
    reject(new Error(message));

function select<Row>(
  db: SQLiteDatabase,
  sql: string,
  params: readonly string[] = [],
) {
  return new Promise<Row[]>((resolve, reject) =>
    db.executeSql(
      sql,
      params,
      result => resolve(result.rows.raw() as Row[]),
      asError(reject),
    ),
  );
}

async function open() {
  const db = await new Promise<SQLiteDatabase>((resolve, reject) =>
    // On iOS this location is in the phone's own backup, as the media folder is.
    SQLite.openDatabase(
      { name: 'benchstep.db', location: 'Library' },
      resolve,
      asError(reject),
    ),
  );
  await select(db, 'PRAGMA foreign_keys = ON');
  return db;
}

/**
 * Sends each statement once the one before has succeeded. The library's own sqlBatch goes on after
 * a failure, and when that failure ended the transaction, as a full disk can, the rest is kept.
 */
function runInTurn(tx: Transaction, statements: readonly Statement[], at = 0) {
  const statement = statements[at];
  if (statement) {
    const [sql, params = []] = statement;
    tx.executeSql(sql, params, () => runInTurn(tx, statements, at + 1));
  }
}

export function createDatabase(): Database {
  // Never closed: the library leaves a statement on a closed database waiting for good.
  let opened: Promise<SQLiteDatabase> | undefined;
  const connection = () =>
    (opened ??= open().catch(error => {
      opened = undefined;
      throw error;
    }));

  return {
    query: async (sql, params) => select(await connection(), sql, params),
    async batch(statements) {
      const db = await connection();
      await new Promise<void>((resolve, reject) =>
        db.transaction(
          tx => runInTurn(tx, statements),
          asError(reject),
          resolve,
        ),
      );
    },
  };
}
