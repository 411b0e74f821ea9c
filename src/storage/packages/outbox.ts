import { Buffer } from 'buffer';
import { shorten } from '../../course/text';
import type { Files } from '../../device/files';
import { foldersOf } from '../media/folders';

// File systems allow 255 bytes, and a code point takes up to four.
const MAX_NAME_BYTES = 240;

/** A title as a name that Android, iOS and Windows all accept. */
function toFileName(title: string): string {
  const name = title
    .replace(/[\p{Cc}\s/\\:*?"<>|\u202A-\u202E\u2066-\u2069]+/gu, ' ')
    .replace(/^[. ]+|[. ]+$/g, '')
    .replace(/^(con|prn|aux|nul|com\d|lpt\d)$/i, '$1_');
  return Buffer.byteLength(name) > MAX_NAME_BYTES
    ? shorten(name, MAX_NAME_BYTES / 4)
    : name || 'Benchstep';
}

/** Clears out the last file that was shared, and gives the path at which to write the next. */
export async function outboxPath(
  files: Files,
  title: string,
  extension: string,
): Promise<string> {
  const { outbox } = foldersOf(files);
  await files.remove(outbox);
  await files.makeFolder(outbox);
  return `${outbox}/${toFileName(title)}.${extension}`;
}
