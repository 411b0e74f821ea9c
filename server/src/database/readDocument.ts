import type { EntityManager, EntitySchema, FindOptionsWhere } from 'typeorm';

const SLICE_BYTES = 30_000;

/**
 * Reads a row's gzipped course, if the row exists. As many short values it arrives twice as fast
 * as in one, and other requests run in between.
 */
export async function readDocument<Row extends { document: Buffer }>(
  manager: EntityManager,
  table: EntitySchema<Row>,
  key: FindOptionsWhere<NoInfer<Row>>,
): Promise<Buffer | null> {
  const starts = `generate_series(1, octet_length(document), ${SLICE_BYTES})`;
  const rows = await manager
    .createQueryBuilder(table, 'stored')
    .select(`substring(document FROM ${starts} FOR ${SLICE_BYTES})`, 'slice')
    .where(key)
    .getRawMany<{ slice: Buffer }>();
  return rows.length > 0 ? Buffer.concat(rows.map(row => row.slice)) : null;
}
