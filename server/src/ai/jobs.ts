import { randomUUID } from 'node:crypto';
import { LessThan, MoreThan } from 'typeorm';
import type { GenerationRequest } from '../../../src/course/api/generation';
import { withAccountLock } from '../accounts/users';
import { ApiError, retryAfter } from '../http/ApiError';
import type { Services } from '../Services';
import { DAY, earlier } from '../time';
import { AiJobs, type AiJob } from './tables';

const KEEP_JOBS_MS = 7 * DAY;

/** A model server that is down or busy costs the user nothing. */
const FREE_ERRORS: AiJob['error'][] = ['ai_busy', 'ai_failed'];

/** Records a pending job and returns its id, or refuses it past the account's daily quota. */
export function startJob(
  { database, clock, policy }: Services,
  userId: string,
  request: GenerationRequest,
): Promise<string> {
  return withAccountLock(database, userId, async manager => {
    const dayStart = earlier(clock(), DAY);
    const recent = await manager.find(AiJobs, {
      where: { userId, createdAt: MoreThan(dayStart) },
      select: { id: true, error: true, createdAt: true },
      order: { createdAt: 'DESC' },
    });
    const counted = recent.filter(({ error }) => !FREE_ERRORS.includes(error));
    const nextToLapse = counted[policy.aiDailyQuota - 1];
    if (nextToLapse) {
      throw new ApiError(
        'ai_quota_used',
        `An account can generate ${policy.aiDailyQuota} courses in 24 hours`,
        retryAfter(nextToLapse.createdAt.getTime() - dayStart.getTime()),
      );
    }
    const id = randomUUID();
    await manager.insert(AiJobs, {
      ...request,
      id,
      userId,
      status: 'pending',
      createdAt: clock(),
    });
    return id;
  });
}

export async function endJob(
  { database }: Services,
  id: string,
  error: AiJob['error'],
): Promise<void> {
  const status = error === null ? 'done' : 'failed';
  await database.manager.update(AiJobs, { id }, { status, error });
}

/** Erases old topics, and ends the jobs of a server that died. */
export async function forgetOldJobs({
  database: { manager },
  clock,
  policy,
}: Services): Promise<void> {
  const olderThan = (age: number) => LessThan(earlier(clock(), age));
  await manager.delete(AiJobs, { createdAt: olderThan(KEEP_JOBS_MS) });
  await manager.update(
    AiJobs,
    { status: 'pending', createdAt: olderThan(2 * policy.aiTimeLimitMs) },
    { status: 'failed', error: 'ai_failed' },
  );
}
