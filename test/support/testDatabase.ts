import Sqlite from 'better-sqlite3';
import { migrate } from '../../src/storage/migrations';

const NEWER_THAN_ANDROID_7 =
  /\b(ON CONFLICT|RETURNING|OVER|FILTER|NULLS|TRUE|FALSE|IIF|json_\w+|(RENAME|DROP) COLUMN)\b/i;

function requirePhoneCanRun(sql, params) {
  if (NEWER_THAN_ANDROID_7.test(sql) || params.length > 999) {
    throw new Error(`SQLite 3.9 cannot run: ${sql}`);
  }
  if (
    !/^(INSERT|UPDATE|DELETE)\b/.test(sql) &&
    params.some(param => typeof param !== 'string')
  ) {
    throw new Error(`Android binds only text to: ${sql}`);
  }
}

/** Real SQLite in memory, migrated, which refuses what the oldest supported phone would. */
export async function openTestDatabase() {
  const sqlite = new Sqlite(':memory:');
  const prepare = (sql, params) => {
    requirePhoneCanRun(sql, params);
    return sqlite.prepare(sql).bind(params);
  };
  // The addon's errors belong to the first test file that loaded it, and fail `toThrow` in the others.
  const run = work => {
    try {
      return work();
    } catch (error) {
      throw new Error(error.message);
    }
  };
  const database = {
    sqlite,
    query: async (sql, params = []) =>
      run(() => Array.from(prepare(sql, params).all(), row => ({ ...row }))),
    batch: async statements =>
      run(
        sqlite.transaction(() =>
          statements.forEach(([sql, params = []]) =>
            prepare(sql, params).run(),
          ),
        ),
      ),
  };
  await migrate(database);
  return database;
}

/** Every row of every table, to show that nothing changed. */
export function dumpDatabase({ sqlite }) {
  const tables = sqlite
    .prepare("SELECT name FROM sqlite_master WHERE type = 'table'")
    .pluck()
    .all();
  return JSON.stringify(
    tables.map(table => sqlite.prepare(`SELECT * FROM ${table}`).all()),
  );
}

/** The same database, except that its statement number `nth`, from 0, fails. */
export function failingAt(database, nth) {
  let count = 0;
  const sabotage = statement =>
    count++ === nth ? ['SELECT * FROM injected_failure'] : statement;
  return {
    query: (...statement) => database.query(...sabotage(statement)),
    batch: statements => database.batch(statements.map(sabotage)),
    hasFailed: () => count > nth,
  };
}
