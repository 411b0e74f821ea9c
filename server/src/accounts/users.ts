import { randomUUID } from 'node:crypto';
import type { DataSource, EntityManager } from 'typeorm';
import type { User } from '../../../src/course/api/account';
import { notSignedIn } from './sessions';
import { Users, type UserRow } from './tables';

export function describeUser({ id, email, createdAt }: UserRow): User {
  return { id, email, createdAt: createdAt.toISOString() };
}

/** Leaves the row locked, so that it cannot be deleted before the transaction ends. */
export async function findOrCreateUser(
  manager: EntityManager,
  email: string,
  now: Date,
): Promise<UserRow> {
  await manager
    .createQueryBuilder()
    .insert()
    .into(Users)
    .values({ id: randomUUID(), email, createdAt: now })
    .orUpdate(['email'], ['email'])
    .execute();
  return manager.findOneByOrFail(Users, { email });
}

/**
 * Runs a transaction that holds the account's row. Every change to an account's backups, links
 * and media takes this lock, so none of them can race another, on any server. Keep slow work
 * outside, and inside it reach the database only through `manager`.
 */
export function withAccountLock<Result>(
  database: DataSource,
  userId: string,
  change: (manager: EntityManager, user: UserRow) => Promise<Result>,
): Promise<Result> {
  return database.transaction(async manager => {
    const user = await lockAccount(manager, userId);
    if (!user) {
      throw notSignedIn();
    }
    return change(manager, user);
  });
}

export function lockAccount(
  manager: EntityManager,
  id: string,
): Promise<UserRow | null> {
  return manager.findOne(Users, {
    where: { id },
    lock: { mode: 'for_no_key_update' },
  });
}
