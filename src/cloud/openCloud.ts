import type { Device } from '../device/Device';
import { createBackupQueue } from './backup/backupQueue';
import { openConnection } from './connection';
import { createReportQueue } from './results/reportQueue';
import { createSignInGate } from './signInGate';

interface CloudOptions {
  /** For the e-mails and files that the server words. */
  language(): string;
  /** Hears when a backup, which no screen may be waiting for, has changed a course's record. */
  onRecordsChanged(): Promise<unknown>;
}

export type Cloud = Awaited<ReturnType<typeof openCloud>>;

/** The parts of the cloud layer that live as long as the app. */
export async function openCloud(
  device: Device,
  { language, onRecordsChanged }: CloudOptions,
) {
  const connection = await openConnection(device, language);
  const backups = createBackupQueue(
    device.database,
    connection,
    onRecordsChanged,
  );
  const reports = createReportQueue(connection);
  return {
    connection,
    backups,
    reports,
    gate: createSignInGate(connection),
    /** Sends what is pending whenever it can, until the returned function is called. */
    start(): () => void {
      const stops = [
        connection.watchNetwork(),
        backups.start(),
        reports.start(),
      ];
      return () => stops.forEach(stop => stop());
    },
  };
}
