import { randomUUID } from 'node:crypto';
import { IsNull, Not, type EntityManager } from 'typeorm';
import type { UploadState } from '../../../src/course/api/backups';
import { ApiError } from '../http/ApiError';
import type { Services } from '../Services';
import { findAssets, sameContent } from './assets';
import { piecesOf } from './pieces';
import { makeRoom } from './quota';
import type { ByteRange } from './stores/MediaStore';
import {
  Assets,
  MediaFiles,
  MediaPieces,
  type MediaFile,
  type MediaPiece,
} from './tables';
import type { UploadHeaders } from './uploadHeaders';

// The bookkeeping before and after a body is stored. Each step runs under the account's lock.

export interface Upload extends UploadHeaders {
  ownerId: string;
  assetId: string;
}

/** Where an upload's body is to go. */
export interface Slot extends ByteRange {
  key: string;
  fileId: string;
  earlierPieces: MediaPiece[];
}

function wrongOffset(received: number): ApiError {
  return new ApiError('wrong_offset', `Continue from byte ${received}`, {
    details: { received },
  });
}

/** Finds the account's file with the upload's content, and keeps it from being collected. */
async function claimFile(
  manager: EntityManager,
  upload: Upload,
  now: Date,
): Promise<MediaFile | null> {
  const { ownerId, assetId, sha256, bytes } = upload;
  const [named] = await findAssets(manager, ownerId, [assetId]);
  if (named && !sameContent(named, upload)) {
    throw new ApiError('asset_changed', 'This asset id names another file');
  }
  await manager.update(
    MediaFiles,
    { ownerId, sha256, bytes, unusedSince: Not(IsNull()) },
    { unusedSince: now, awaitsBackup: true },
  );
  return manager.findOneBy(MediaFiles, { ownerId, sha256, bytes });
}

async function nameFile(
  manager: EntityManager,
  { ownerId, assetId: id, mime }: Upload,
  fileId: string,
): Promise<UploadState> {
  await manager
    .createQueryBuilder()
    .insert()
    .into(Assets)
    .values({ ownerId, id, fileId, mime })
    .orIgnore()
    .execute();
  return { remoteKey: fileId };
}

/** Reserves a slot for the body, or answers at once if there is nothing to store. */
export async function beginUpload(
  services: Services,
  manager: EntityManager,
  upload: Upload,
): Promise<Slot | UploadState> {
  const { ownerId, sha256, bytes, part } = upload;
  const now = services.clock();
  const file = await claimFile(manager, upload, now);
  if (file?.received === bytes) {
    return nameFile(manager, upload, file.id);
  }
  if (!file) {
    await makeRoom(services, manager, ownerId, bytes);
  }
  const received = file?.received ?? 0;
  if (!part) {
    return { received };
  }
  const isWholeFile = part.end - part.start === bytes;
  if (part.start !== received && !isWholeFile) {
    throw wrongOffset(received);
  }

  const fileId = file?.id ?? randomUUID();
  if (!file) {
    await manager.insert(MediaFiles, {
      id: fileId,
      ownerId,
      sha256,
      bytes,
      received,
      unusedSince: now,
      awaitsBackup: true,
    });
  }
  const key = randomUUID();
  await manager.insert(MediaPieces, {
    key,
    ownerId,
    start: part.start,
    bytes: part.end - part.start,
    writingSince: now,
  });
  const earlierPieces = part.start > 0 ? await piecesOf(manager, fileId) : [];
  return { ...part, key, fileId, earlierPieces };
}

/** Adds the stored body to its file, unless another request got there first. */
export async function finishUpload(
  { clock }: Services,
  manager: EntityManager,
  upload: Upload,
  { key, fileId, start, end }: Slot,
): Promise<UploadState> {
  const file = await claimFile(manager, upload, clock());
  if (file?.received === upload.bytes) {
    await manager.update(MediaPieces, { key }, { writingSince: null });
    return nameFile(manager, upload, file.id);
  }
  const isWholeFile = end - start === upload.bytes;
  if (file?.id !== fileId || (start !== file.received && !isWholeFile)) {
    throw wrongOffset(file?.received ?? 0);
  }
  if (start < file.received) {
    await manager.update(MediaPieces, { fileId }, { fileId: null });
  }
  await manager.update(MediaPieces, { key }, { fileId, writingSince: null });
  await manager.update(MediaFiles, { id: fileId }, { received: end });
  return end === upload.bytes
    ? nameFile(manager, upload, fileId)
    : { received: end };
}
