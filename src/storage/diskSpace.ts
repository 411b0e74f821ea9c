import { UserError } from '../course/UserError';
import type { Files } from '../device/files';

// How SQLite, Android, iOS and browsers word it. Their libraries give no common code.
const DISK_FULL =
  /SQLITE_FULL|disk is full|ENOSPC|no space left|enough space|out of space|quota/i;

export function isDiskFull(error: unknown): boolean {
  return DISK_FULL.test(String(error));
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
