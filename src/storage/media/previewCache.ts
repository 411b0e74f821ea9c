import { Semaphore } from 'async-mutex';
import type { Files } from '../../device/files';
import type { Box, ProxyMesh } from '../../scene/types';
import { foldersOf, withScratchFolder } from './folders';
import { mediaName, type MediaFile } from './mediaFiles';
import type { Photo } from './photos';

/** Stored as a JSON metadata file and, for a `Photo`, an image file. The OS may evict either. */
export type Preview = Photo | { bounds: Box; proxyMeshes?: ProxyMesh[] };

/** An image is written to `pathStem` plus its extension. */
type GeneratePreview = (pathStem: string) => Promise<Preview>;

/** Bounds memory: a decoder may hold a whole decoded photo. */
const MAX_CONCURRENT_DECODES = 3;

const decodeSemaphore = new Semaphore(MAX_CONCURRENT_DECODES);
const pendingPreviews = new Map<string, Promise<Preview>>();

/** The cache directory's absolute path changes between app updates, so only the file name is stable. */
function resolveInDirectory(directory: string, photo: Photo): Photo {
  const fileName = photo.path.slice(photo.path.lastIndexOf('/') + 1);
  return { ...photo, path: `${directory}/${fileName}` };
}

async function readEntry(
  files: Files,
  directory: string,
  variant: string,
): Promise<Preview | null> {
  const preview: Preview = JSON.parse(
    await files.readText(`${directory}/${variant}.json`),
  );
  if ('bounds' in preview) {
    return preview;
  }
  const photo = resolveInDirectory(directory, preview);
  return (await files.size(photo.path)) ? photo : null;
}

function writeEntry(
  files: Files,
  directory: string,
  variant: string,
  generatePreview: GeneratePreview,
): Promise<Preview> {
  return withScratchFolder(files, async tempDirectory => {
    const preview = await generatePreview(`${tempDirectory}/${variant}`);
    const metadataPath = `${tempDirectory}/metadata.json`;
    await files.appendText(metadataPath, JSON.stringify(preview));
    await files.makeFolder(directory);
    await files.move(metadataPath, `${directory}/${variant}.json`);
    if ('bounds' in preview) {
      return preview;
    }
    const photo = resolveInDirectory(directory, preview);
    await files.move(preview.path, photo.path);
    return photo;
  });
}

async function loadEntry(
  files: Files,
  directory: string,
  variant: string,
  generatePreview: GeneratePreview,
): Promise<Preview> {
  // The newest request has the highest priority, as it is the most likely to be on screen.
  const priority = Date.now();
  const cached = await readEntry(files, directory, variant).catch(() => null);
  return (
    cached ??
    decodeSemaphore.runExclusive(
      () => writeEntry(files, directory, variant, generatePreview),
      { priority },
    )
  );
}

/** Concurrent calls for the same `file` and `variant` share one `generatePreview` call. */
export function getCachedPreview(
  files: Files,
  file: MediaFile,
  variant: string,
  generatePreview: GeneratePreview,
): Promise<Preview> {
  const directory = `${foldersOf(files).previews}/${mediaName(file)}`;
  const cacheKey = `${directory}/${variant}`;
  const preview =
    pendingPreviews.get(cacheKey) ??
    loadEntry(files, directory, variant, generatePreview).finally(() =>
      pendingPreviews.delete(cacheKey),
    );
  pendingPreviews.set(cacheKey, preview);
  return preview;
}
