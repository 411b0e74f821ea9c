import Sqlite from 'better-sqlite3';
import { onIos } from './sandbox';

let db;

/** SQLitePlugin.java binds by type only in these three kinds of statement. */
function bind(sql, params) {
  return onIos || /^\s*(INSERT|UPDATE|DELETE)/i.test(sql)
    ? params
    : params.map(value => String(value ?? ''));
}

function execute({ sql, params }) {
  try {
    const statement = db.prepare(sql);
    const result = statement.reader
      ? { rows: statement.all(bind(sql, params)) }
      : { rowsAffected: statement.run(bind(sql, params)).changes };
    return { type: 'success', result };
  } catch ({ message }) {
    return { type: 'error', result: { message } };
  }
}

export const SQLite = {
  open: jest.fn((_options, succeed) => {
    db = new Sqlite(':memory:');
    db.pragma('foreign_keys = OFF');
    queueMicrotask(succeed);
  }),
  // Both platforms go on to the next statement after one has failed.
  backgroundExecuteSqlBatch({ executes }, succeed) {
    queueMicrotask(() => succeed(executes.map(execute)));
  },
};
