import { Buffer } from 'buffer';
import type { Files } from '../../../device/files';
import { MediaFault } from '../MediaFault';

/** A media file that is read and changed a piece at a time. */
export interface RangedFile {
  bytes: number;
  read(offset: number, length: number): Promise<Buffer>;
  write(offset: number, bytes: Uint8Array): Promise<void>;
}

export async function openRanges(
  files: Files,
  path: string,
): Promise<RangedFile> {
  return {
    bytes: (await files.size(path)) ?? 0,
    read: async (offset, length) =>
      Buffer.from(await files.readBytes(path, offset, length)),
    write: (offset, bytes) => files.writeBytes(path, offset, bytes),
  };
}

export function requireIntact(condition: unknown): asserts condition {
  if (!condition) {
    throw new MediaFault('damaged');
  }
}
