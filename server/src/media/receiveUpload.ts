import type { Hash } from 'node:crypto';
import type { Readable } from 'node:stream';
import { LessThan } from 'typeorm';
import type { UploadState } from '../../../src/course/api/backups';
import { withAccountLock } from '../accounts/users';
import { ApiError } from '../http/ApiError';
import type { Services } from '../Services';
import { removePiece } from './collection';
import { storeFailed } from './pieces';
import type { RunningHashes } from './runningHashes';
import { MediaFiles } from './tables';
import {
  beginUpload,
  finishUpload,
  type Slot,
  type Upload,
} from './uploadSteps';

const MAX_PARTS = 1000;

async function* hashing(body: Readable, hash: Hash) {
  try {
    // The connection must outlive a failed store, to carry the answer.
    for await (const chunk of body.iterator({ destroyOnReturn: false })) {
      hash.update(chunk);
      yield chunk as Buffer;
    }
  } catch {
    throw new ApiError('invalid_request', 'The upload was cut off');
  } finally {
    body.resume();
  }
}

async function storeBody(
  { database, mediaStore }: Services,
  hashes: RunningHashes,
  { ownerId, sha256, bytes }: Upload,
  { key, fileId, start, end, earlierPieces }: Slot,
  body: Readable,
): Promise<void> {
  if (end < bytes && earlierPieces.length + 1 >= MAX_PARTS) {
    throw new ApiError(
      'invalid_request',
      `A file can have at most ${MAX_PARTS} parts; send the rest as one`,
    );
  }
  const hash = await hashes.after(earlierPieces);
  await mediaStore
    .write(key, hashing(body, hash), end - start)
    .catch(storeFailed);
  if (end < bytes) {
    hashes.remember(key, hash);
  } else if (hash.digest('hex') !== sha256) {
    await withAccountLock(database, ownerId, manager =>
      manager.delete(MediaFiles, { id: fileId, received: LessThan(bytes) }),
    );
    throw new ApiError(
      'wrong_hash',
      'The file does not match X-Content-SHA256; send it again from the start',
    );
  }
}

/** Streams a file or a part into the store, holding no lock or connection meanwhile. */
export async function receiveUpload(
  services: Services,
  hashes: RunningHashes,
  upload: Upload,
  body: Readable,
): Promise<UploadState> {
  const { database, logger } = services;
  const slot = await withAccountLock(database, upload.ownerId, manager =>
    beginUpload(services, manager, upload),
  );
  if (!('key' in slot)) {
    return slot;
  }
  try {
    await storeBody(services, hashes, upload, slot, body);
    return await withAccountLock(database, upload.ownerId, manager =>
      finishUpload(services, manager, upload, slot),
    );
  } catch (refusal) {
    // After a database failure the commit may have happened, so the collector decides.
    if (refusal instanceof ApiError) {
      await removePiece(services, slot.key).catch(failure =>
        logger.error({ failure }, 'A refused upload could not be removed yet'),
      );
    }
    throw refusal;
  }
}
