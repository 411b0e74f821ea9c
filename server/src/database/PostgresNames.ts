import { DefaultNamingStrategy, type Table } from 'typeorm';

/** Columns in snake case, and constraints named as PostgreSQL names them in a plain migration. */
export class PostgresNames extends DefaultNamingStrategy {
  override columnName(property: string, customName?: string): string {
    return (customName ?? property).replace(
      /[A-Z]/g,
      capital => `_${capital.toLowerCase()}`,
    );
  }

  override primaryKeyName(table: Table | string): string {
    return this.nameOf(table, [], 'pkey');
  }

  override foreignKeyName(table: Table | string, columns: string[]): string {
    return this.nameOf(table, columns, 'fkey');
  }

  override uniqueConstraintName(
    table: Table | string,
    columns: string[],
  ): string {
    return this.nameOf(table, columns, 'key');
  }

  override indexName(table: Table | string, columns: string[]): string {
    return this.nameOf(table, columns, 'idx');
  }

  private nameOf(table: Table | string, columns: string[], suffix: string) {
    return [this.getTableName(table), ...columns, suffix].join('_');
  }
}
