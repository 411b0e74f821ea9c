import { SQLite } from './phone/sqliteModule';

let database;
const titles = async () =>
  (await database.query('SELECT title FROM course ORDER BY id')).map(
    row => row.title,
  );
const add = (id, title) => ['INSERT INTO course VALUES (?, ?)', [id, title]];

// The library remembers what it has opened, so each test loads it afresh.
beforeEach(() =>
  jest.isolateModules(() => {
    require('react-native').NativeModules.SQLite = SQLite;
    database = require('../../src/device/native/database').createDatabase();
  }),
);

describe('with tables', () => {
  beforeEach(() =>
    database.batch([
      ['CREATE TABLE course (id INTEGER PRIMARY KEY, title TEXT)'],
      ['CREATE TABLE lesson (course REFERENCES course ON DELETE CASCADE)'],
      add(1, 'Ventil 🔧'),
      add(2, null),
    ]),
  );

  test('opens once, where iOS backs it up, and reads what was written', async () => {
    expect(await titles()).toEqual(['Ventil 🔧', null]);
    expect(
      await database.query('SELECT id FROM course WHERE title = ?', [
        'Ventil 🔧',
      ]),
    ).toEqual([{ id: 1 }]);
    expect(SQLite.open).toHaveBeenCalledTimes(1);
    expect(SQLite.open.mock.calls[0][0].dblocation).toBe('libs');
  });

  test('enforces foreign keys', async () => {
    await database.batch([
      ['INSERT INTO lesson VALUES (1)'],
      ['DELETE FROM course'],
    ]);
    expect(await database.query('SELECT * FROM lesson')).toEqual([]);
  });

  test('keeps nothing of a batch that fails', async () => {
    await expect(
      database.batch([add(3, 'Pump'), add(1, 'Again')]),
    ).rejects.toThrow('UNIQUE');
    expect(await titles()).toHaveLength(2);
  });

  test('runs nothing after a failure that ended the transaction', async () => {
    const batch = database.batch([
      ["INSERT OR ROLLBACK INTO course VALUES (1, 'Again')"],
      ['DELETE FROM course'],
    ]);
    await expect(batch).rejects.toThrow();
    expect(await titles()).toHaveLength(2);
  });

  test('shows a reader no half of a batch', async () => {
    const [, seen] = await Promise.all([
      database.batch([add(3, 'Pump'), add(4, 'Fan')]),
      titles(),
    ]);
    expect(seen).toHaveLength(4);
  });

  test('accepts an empty batch, and fails a bad query with an Error', async () => {
    await database.batch([]);
    await expect(
      database.query('SELECT * FROM nothing_here'),
    ).rejects.toBeInstanceOf(Error);
  });
});

test('tries again after it could not be opened', async () => {
  SQLite.open.mockImplementationOnce((_options, _succeed, fail) =>
    queueMicrotask(fail),
  );
  await expect(database.query('SELECT 1')).rejects.toThrow('Could not open');
  expect(await database.query('SELECT 1 AS one')).toEqual([{ one: 1 }]);
});
