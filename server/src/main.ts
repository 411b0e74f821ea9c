import { createCourseWriter } from './ai/writer/createCourseWriter';
import { createOpenAiStyleModel } from './ai/writer/openAiStyleModel';
import { createCoursePacker } from './backups/coursePacker';
import { openDatabase } from './database/openDatabase';
import { createLogger } from './logger';
import { openFolderStore } from './media/stores/folderStore';
import { openS3Store } from './media/stores/s3Store';
import { createKannelSms } from './messages/kannelSms';
import { createSmtpMailer } from './messages/smtpMailer';
import type { Services } from './Services';
import { readSettings, SettingsError, type Settings } from './settings';
import { startServer } from './startServer';
import { SECOND } from './time';

/** Words a failure at start as a fault of the settings that caused it. */
const blame = (names: string) => (failure: NodeJS.ErrnoException) => {
  throw new SettingsError(`${names}: ${failure.message || failure.code}`);
};

async function openServices(settings: Settings): Promise<Services> {
  const { databaseUrl, databasePoolSize, media, smsUrl, ai } = settings;
  return {
    mediaStore: await ('s3' in media
      ? openS3Store(media.s3).catch(blame('S3_ENDPOINT, S3_BUCKET'))
      : openFolderStore(media.folder).catch(blame('MEDIA_DIR'))),
    database: await openDatabase(databaseUrl, databasePoolSize).catch(
      blame('DATABASE_URL'),
    ),
    mailer: createSmtpMailer(settings.smtpUrl, settings.mailFrom),
    sms: smsUrl === null ? null : createKannelSms(smsUrl),
    courseWriter: ai && createCourseWriter(createOpenAiStyleModel(ai)),
    coursePacker: createCoursePacker(
      new URL('packingWorker.mjs', import.meta.url).href,
    ),
    clock: () => new Date(),
    logger: createLogger(settings.logLevel),
    policy: settings.policy,
  };
}

try {
  const settings = readSettings(process.env);
  const services = await openServices(settings);
  const { logger, policy } = services;
  const server = await startServer(
    settings.host,
    settings.port,
    () => services,
  ).catch(blame('HOST, PORT'));
  const toldToStop = new Promise(resolve => {
    process.on('SIGTERM', resolve).on('SIGINT', resolve);
  });
  logger.info({ url: server.url }, 'Listening');

  await toldToStop;
  logger.info('Finishing the requests under way');
  await server.stop(policy.aiTimeLimitMs + 10 * SECOND);
} catch (failure) {
  if (!(failure instanceof SettingsError)) {
    throw failure;
  }
  console.error(
    `The server cannot start. Check these settings (see docs/server.md):\n${failure.message}`,
  );
  process.exit(1);
}
