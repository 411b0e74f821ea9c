import { UserError } from '../course/UserError';
import type { Files } from '../device/files';

// How SQLite, Android, iOS and browsers word it. Their libraries give no common code.
const DISK_FULL =
  /SQLITE_FULL|disk is full|ENOSPC|no space left|enough space|out of space|quota|NSCocoaErrorDomain:640|NSPOSIXErrorDomain:28/i;

export function isDiskFull(error: unknown): boolean {
  // iOS words its errors in the phone's language, so there only the code tells.
  return DISK_FULL.test(`${(error as { code?: unknown })?.code} ${error}`);
}

/** Refuses long work at its start, rather than when the disk has filled up. */
export async function requireFreeSpace(
  files: Files,
  bytes: number,
): Promise<void> {
  if (bytes > (await files.freeBytes())) {
    throw new UserError('common.diskFull');
  }
}
