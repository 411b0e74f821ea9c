// The callback API as lib/sqlite.core.js has it. The published types give
// the database's executeSql the callbacks of a transaction's.
declare module 'react-native-sqlite-storage' {
  type Params = readonly (string | number | null)[];
  type OnError = (error: { message: string }) => void;

  export interface Transaction {
    executeSql(sql: string, params: Params, onDone: () => void): void;
  }

  export interface SQLiteDatabase {
    executeSql(
      sql: string,
      params: Params,
      onDone: (result: { rows: { raw(): unknown[] } }) => void,
      onError: OnError,
    ): void;
    transaction(
      work: (tx: Transaction) => void,
      onError: OnError,
      onCommit: () => void,
    ): void;
  }

  const SQLite: {
    openDatabase(
      options: { name: string; location: 'Library' },
      onOpen: (db: SQLiteDatabase) => void,
      onError: OnError,
    ): void;
  };
  export default SQLite;
}
