import type { PoolClient, QueryConfig, QueryResultRow } from 'pg';
import type { DataSource } from 'typeorm';

/** Runs a named statement, which PostgreSQL plans once a connection and TypeORM cannot send. */
export async function preparedQuery<Row extends QueryResultRow>(
  database: DataSource,
  statement: QueryConfig & { name: string },
): Promise<Row[]> {
  const runner = database.createQueryRunner();
  try {
    const connection: PoolClient = await runner.connect();
    return (await connection.query<Row>(statement)).rows;
  } finally {
    await runner.release();
  }
}
