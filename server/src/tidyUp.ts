import { LessThan } from 'typeorm';
import { OneTimeCodes, Sessions } from './accounts/tables';
import { forgetOldJobs } from './ai/jobs';
import { forgetExpiredCounts } from './limits/rateLimits';
import { collectUnusedFiles } from './media/collection';
import type { Services } from './Services';

/** Erases what has expired. Any number of servers may do so at once. */
export async function tidyUp(services: Services): Promise<void> {
  const { database, clock } = services;
  const expired = { expiresAt: LessThan(clock()) };
  await database.manager.delete(Sessions, expired);
  await database.manager.delete(OneTimeCodes, expired);
  await forgetExpiredCounts(database);
  await forgetOldJobs(services);
  await collectUnusedFiles(services);
}
