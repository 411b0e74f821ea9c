import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { LessThan, type DataSource, type EntityManager } from 'typeorm';
import { ApiError, retryAfter } from '../http/ApiError';
import { sha256 } from '../sha256';
import { DAY, HOUR, SECOND } from '../time';
import { RateCounts } from './tables';

/** Those by IP address are wide, because a whole school may share one. */
const LIMITS = {
  codesByEmailHourly: { allowed: 10, per: HOUR },
  codesByEmailDaily: { allowed: 30, per: DAY },
  codesByIp: { allowed: 1000, per: HOUR },
  guessesByIp: { allowed: 3000, per: HOUR },
  textsByAccount: { allowed: 5, per: HOUR },
  textsByNumber: { allowed: 5, per: HOUR },
  textsByIp: { allowed: 100, per: HOUR },
  unknownLinksByAccount: { allowed: 100, per: HOUR },
  runsByAccount: { allowed: 500, per: DAY },
} as const;

type LimitName = keyof typeof LIMITS;

function limiter(database: DataSource, name: LimitName) {
  return new RateLimiterPostgres({
    storeClient: database,
    storeType: 'typeorm',
    tableName: RateCounts.options.name,
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: LIMITS[name].allowed,
    duration: LIMITS[name].per / SECOND,
  });
}

/** Counts one use by `subject`, and refuses it past the limit. */
export async function countUse(
  database: DataSource,
  name: LimitName,
  subject = '',
): Promise<void> {
  try {
    await limiter(database, name).consume(sha256(subject));
  } catch (refusal) {
    throw refusal instanceof RateLimiterRes
      ? new ApiError(
          'rate_limited',
          'Too many tries. Wait a while',
          retryAfter(refusal.msBeforeNext),
        )
      : refusal;
  }
}

export async function refundUse(
  database: DataSource,
  name: LimitName,
  subject: string,
): Promise<void> {
  await limiter(database, name).reward(sha256(subject));
}

export async function forgetCounts(
  manager: EntityManager,
  subjects: string[],
): Promise<void> {
  await manager.delete(
    RateCounts,
    Object.keys(LIMITS).flatMap(name =>
      subjects.map(subject => `${name}:${sha256(subject)}`),
    ),
  );
}

export async function forgetExpiredCounts(database: DataSource): Promise<void> {
  await database.manager.delete(RateCounts, {
    expire: LessThan(String(Date.now())),
  });
}
