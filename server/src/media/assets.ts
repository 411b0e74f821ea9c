import type { EntityManager } from 'typeorm';
import type { Asset } from '../../../src/course/types';
import { ApiError } from '../http/ApiError';

export interface StoredAsset extends Pick<
  Asset,
  'id' | 'mime' | 'sha256' | 'bytes'
> {
  fileId: string;
}

type Content = Pick<Asset, 'sha256' | 'bytes'>;

export function sameContent(a: Content, b: Content | undefined): boolean {
  return a.sha256 === b?.sha256 && a.bytes === b.bytes;
}

export function findAssets(
  manager: EntityManager,
  ownerId: string,
  ids: string[],
): Promise<StoredAsset[]> {
  return manager.query(
    `SELECT asset.id, asset.mime, file.id AS "fileId", file.sha256, file.bytes
     FROM assets asset JOIN media_files file ON file.id = asset.file_id
     WHERE asset.owner_id = $1 AND asset.id = ANY($2)`,
    [ownerId, ids],
  );
}

/** Refuses a course that lists a file which the account does not hold as listed. */
export async function requireAssets(
  manager: EntityManager,
  ownerId: string,
  listed: Asset[],
): Promise<void> {
  const ids = listed.map(({ id }) => id);
  const found = await findAssets(manager, ownerId, ids);
  const stored = new Map(found.map(asset => [asset.id, asset]));
  const assetIds = listed
    .filter(asset => !sameContent(asset, stored.get(asset.id)))
    .map(({ id }) => id);
  if (assetIds.length > 0) {
    throw new ApiError('missing_assets', 'Upload the listed assets first', {
      details: { assetIds },
    });
  }
}
