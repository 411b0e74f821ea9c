import { join } from 'node:path';
import { createCoursePacker } from '../../server/src/backups/coursePacker';
import { openDatabase } from '../../server/src/database/openDatabase';
import { createLogger } from '../../server/src/logger';
import { openFolderStore } from '../../server/src/media/stores/folderStore';
import { createKannelSms } from '../../server/src/messages/kannelSms';
import { createSmtpMailer } from '../../server/src/messages/smtpMailer';
import {
  DEFAULT_POLICY,
  type Policy,
  type Services,
} from '../../server/src/Services';
import { startServer } from '../../server/src/startServer';
import { devCourseWriter } from './devCourseWriter';
import { startInbox } from './inbox';

/** Small, because many tests run at once and PostgreSQL takes 100 connections in all. */
export const POOL_SIZE = 4;

export interface BackendOptions extends Partial<
  Omit<Services, 'policy' | 'database' | 'coursePacker'>
> {
  databaseUrl: string;
  mediaDir: string;
  /** 0 takes any free port. */
  port: number;
  /** The start of share links; the API's own address unless given. */
  publicUrl?: string;
  policy?: Partial<Policy>;
}

export interface Backend {
  apiUrl: string;
  /** Lists the caught e-mails and text messages as JSON, newest first. */
  mailUrl: string;
  tidyUp(): Promise<void>;
  stop(): Promise<void>;
}

/** The real server on loopback, sending its mail and texts to a local inbox. */
export async function startBackend({
  databaseUrl,
  mediaDir,
  port,
  publicUrl,
  policy,
  ...overrides
}: BackendOptions): Promise<Backend> {
  const mediaStore = await openFolderStore(mediaDir);
  const database = await openDatabase(databaseUrl, POOL_SIZE);
  const inbox = await startInbox();
  const server = await startServer('127.0.0.1', port, url => ({
    database,
    mediaStore,
    mailer: createSmtpMailer(inbox.smtpUrl, 'Benchstep <codes@benchstep.test>'),
    sms: createKannelSms(inbox.smsUrl),
    courseWriter: devCourseWriter({}),
    coursePacker: createCoursePacker(join(__dirname, 'packingWorker.js')),
    clock: () => new Date(),
    logger: createLogger('error'),
    policy: { ...DEFAULT_POLICY, publicUrl: publicUrl ?? url, ...policy },
    ...overrides,
  })).catch(async failure => {
    await Promise.all([database.destroy(), inbox.stop()]);
    throw failure;
  });

  return {
    apiUrl: server.url,
    mailUrl: inbox.mailUrl,
    tidyUp: server.tidyUp,
    async stop() {
      await server.stop(1000);
      await inbox.stop();
    },
  };
}
