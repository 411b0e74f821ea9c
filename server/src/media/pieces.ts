import type { EntityManager } from 'typeorm';
import { failAs } from '../http/ApiError';
import type { ByteRange, MediaStore } from './stores/MediaStore';
import { MediaPieces, type MediaPiece } from './tables';

export const storeFailed = failAs(
  'storage_failed',
  'The media store is unavailable',
);

export function piecesOf(
  manager: EntityManager,
  fileId: string,
): Promise<MediaPiece[]> {
  return manager.find(MediaPieces, {
    where: { fileId },
    order: { start: 'ASC' },
  });
}

/** Reads those bytes of the pieces that lie in `range` of their file. */
export async function* readPieces(
  store: MediaStore,
  pieces: MediaPiece[],
  range: ByteRange = { start: 0, end: Infinity },
): AsyncGenerator<Buffer, void> {
  try {
    for (const piece of pieces) {
      const start = Math.max(0, range.start - piece.start);
      const end = Math.min(piece.bytes, range.end - piece.start);
      if (start < end) {
        yield* store.read(piece.key, { start, end });
      }
    }
  } catch (failure) {
    storeFailed(failure);
  }
}
