import type { EntitySchemaOptions } from 'typeorm';

type ForeignKey = NonNullable<
  EntitySchemaOptions<unknown>['foreignKeys']
>[number];

/** A column that holds the `id` of a row of `target`. */
export function reference(
  column: string,
  target: string,
  onDelete: ForeignKey['onDelete'] = 'CASCADE',
): ForeignKey {
  return {
    target,
    columnNames: [column],
    referencedColumnNames: ['id'],
    onDelete,
  };
}

/** For rows that go when their course's backup does. */
export const BACKUP_REFERENCE: ForeignKey = {
  target: 'backups',
  columnNames: ['ownerId', 'courseId'],
  referencedColumnNames: ['ownerId', 'courseId'],
  onDelete: 'CASCADE',
};
