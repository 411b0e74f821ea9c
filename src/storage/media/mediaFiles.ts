import type { Asset, AssetKind } from '../../course/types';
import type { Files } from '../../device/files';
import { foldersOf } from './folders';

export type MediaFile = Pick<Asset, 'sha256' | 'kind'>;

// iOS picks a loader by the extension; the loader then tells PNG from JPEG, or MOV from MP4.
const EXTENSIONS: Record<AssetKind, string> = {
  image: 'jpg',
  video: 'mp4',
  document: 'pdf',
  model: 'glb',
};

export function mediaName({ sha256, kind }: MediaFile): string {
  return `${sha256}.${EXTENSIONS[kind]}`;
}

export function originalName({ id, kind }: Pick<Asset, 'id' | 'kind'>): string {
  return `${id}.${EXTENSIONS[kind]}`;
}

export function mediaPath(files: Files, file: MediaFile): string {
  return `${foldersOf(files).media}/${mediaName(file)}`;
}

export async function hasMedia(
  files: Files,
  file: MediaFile,
): Promise<boolean> {
  return (await files.size(mediaPath(files, file))) !== null;
}

/** Moves a file whose hash is known into the store. Call it inside `keepingMedia`. */
export async function storeMedia(
  files: Files,
  path: string,
  file: MediaFile,
): Promise<void> {
  if (await hasMedia(files, file)) {
    await files.remove(path);
  } else {
    await files.makeFolder(foldersOf(files).media);
    await files.move(path, mediaPath(files, file));
  }
}

/** Stores a downloaded or unpacked file if it is the asset's, and tells whether it was. */
export async function adoptMedia(
  files: Files,
  path: string,
  asset: MediaFile & Pick<Asset, 'bytes'>,
): Promise<boolean> {
  const isIntact =
    (await files.size(path)) === asset.bytes &&
    (await files.sha256(path)) === asset.sha256;
  if (isIntact) {
    await storeMedia(files, path, asset);
  }
  return isIntact;
}
