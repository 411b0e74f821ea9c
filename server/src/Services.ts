import type { Logger } from 'pino';
import type { DataSource } from 'typeorm';
import { GENERATION_TIME_LIMIT_MS } from '../../src/course/api/generation';
import { MEGABYTE } from '../../src/course/limits';
import type { CourseWriter } from './ai/CourseWriter';
import type { CoursePacker } from './backups/coursePacker';
import type { MediaStore } from './media/stores/MediaStore';
import type { Mailer, SmsSender } from './messages/senders';

/** What differs from one installation to the next. */
export interface Policy {
  /** Where phones reach the server, without a slash at the end. */
  publicUrl: string;
  /** The addresses and subnets whose X-Forwarded-For is believed. */
  trustedProxies: string[];
  storageQuotaBytes: number;
  aiDailyQuota: number;
  aiTimeLimitMs: number;
  appleTeamId: string | null;
  androidCertificates: string[];
}

export const DEFAULT_POLICY: Omit<Policy, 'publicUrl'> = {
  trustedProxies: ['127.0.0.0/8', '::1'],
  storageQuotaBytes: 5120 * MEGABYTE,
  aiDailyQuota: 20,
  aiTimeLimitMs: GENERATION_TIME_LIMIT_MS,
  appleTeamId: null,
  androidCertificates: [],
};

/** Everything that the server is handed. All lasting state is in `database` and `mediaStore`. */
export interface Services {
  database: DataSource;
  mediaStore: MediaStore;
  mailer: Mailer;
  sms: SmsSender | null;
  courseWriter: CourseWriter | null;
  coursePacker: CoursePacker;
  clock: () => Date;
  logger: Logger;
  policy: Policy;
}
