import { Piscina } from 'piscina';
import { MEGABYTE } from '../../../src/course/limits';
import { ApiError } from '../http/ApiError';
import { SECOND } from '../time';
import {
  packBackup,
  packSnapshot,
  type BackupInput,
  type PackedBackup,
  type PackedSnapshot,
} from './packing';
import type { BackupContent } from './tables';

/** Up to here a course takes milliseconds, and should not queue behind one that takes seconds. */
const SMALL_COURSE_BYTES = MEGABYTE / 2;

export interface CoursePacker {
  packBackup(input: BackupInput): Promise<PackedBackup>;
  packSnapshot(
    backup: Pick<BackupContent, 'document' | 'jsonBytes'>,
  ): Promise<PackedSnapshot>;
  close(): Promise<void>;
}

/** A Buffer comes back from a thread as plain bytes. */
function withBuffer<Packed extends { document: Buffer }>(packed: Packed) {
  const { buffer, byteOffset, byteLength } = packed.document;
  return { ...packed, document: Buffer.from(buffer, byteOffset, byteLength) };
}

/** Validates and compresses courses, large ones on threads that run `workerFile`. */
export function createCoursePacker(workerFile: string): CoursePacker {
  const threads = new Piscina({
    filename: workerFile,
    minThreads: 0,
    // The largest course takes a few hundred MB, which an idle thread gives back by ending.
    maxThreads: 2,
    idleTimeout: 5 * SECOND,
  });
  return {
    async packBackup(input) {
      const packed: Awaited<ReturnType<typeof packBackup>> =
        input.body.length <= SMALL_COURSE_BYTES
          ? await packBackup(input)
          : await threads.run(input, { name: 'packBackup' });
      if ('error' in packed) {
        throw new ApiError(packed.error.code, packed.error.message);
      }
      return withBuffer(packed);
    },
    async packSnapshot({ document, jsonBytes }) {
      return withBuffer<PackedSnapshot>(
        jsonBytes <= SMALL_COURSE_BYTES
          ? packSnapshot(document)
          : await threads.run(document, { name: 'packSnapshot' }),
      );
    },
    close: () => threads.destroy(),
  };
}
