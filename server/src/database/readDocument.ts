import type { EntityManager, EntitySchema, FindOptionsWhere } from 'typeorm';

const SLICE_BYTES = 30_000;

/**
 * Reads the gzipped `document` of the row that matches `key`, or returns null.
 * Short slices parse twice as fast as one value and do not block the event loop.
 * Base64 is a third smaller than PostgreSQL's default hex encoding.
 */
export async function readDocument<Row extends { document: Buffer }>(
  manager: EntityManager,
  table: EntitySchema<Row>,
  key: FindOptionsWhere<NoInfer<Row>>,
): Promise<Buffer | null> {
  const offsetsSql = `generate_series(1, octet_length(document), ${SLICE_BYTES})`;
  const sliceSql = `substring(document FROM ${offsetsSql} FOR ${SLICE_BYTES})`;
  const rows = await manager
    .createQueryBuilder(table, 'stored')
    .select(`encode(${sliceSql}, 'base64')`, 'slice')
    .where(key)
    .getRawMany<{ slice: string }>();
  const slices = rows.map(row => Buffer.from(row.slice, 'base64'));
  return slices.length > 0 ? Buffer.concat(slices) : null;
}
