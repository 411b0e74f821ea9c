import { createHash, type Hash } from 'node:crypto';
import { LRUCache } from 'lru-cache';
import { readPieces } from './pieces';
import type { MediaStore } from './stores/MediaStore';
import type { MediaPiece } from './tables';

export interface RunningHashes {
  /** A SHA-256 that has taken in these pieces, and is ready for the next. */
  after(pieces: MediaPiece[]): Promise<Hash>;
  remember(lastPieceKey: string, hash: Hash): void;
}

/**
 * Hashes a file as its parts arrive. A hash under way cannot leave this process, so pieces that
 * another server took, or this one before a restart, are read back from the store.
 */
export function createRunningHashes(store: MediaStore): RunningHashes {
  const hashes = new LRUCache<string, Hash>({ max: 10_000 });
  return {
    async after(pieces) {
      const known = pieces.findLast(({ key }) => hashes.has(key));
      const hash =
        (known && hashes.get(known.key)?.copy()) ?? createHash('sha256');
      const unread = known ? pieces.slice(pieces.indexOf(known) + 1) : pieces;
      for await (const chunk of readPieces(store, unread)) {
        hash.update(chunk);
      }
      const last = unread.at(-1);
      if (last) {
        hashes.set(last.key, hash.copy());
      }
      return hash;
    },
    remember(lastPieceKey, hash) {
      hashes.set(lastPieceKey, hash);
    },
  };
}
