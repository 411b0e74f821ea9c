import type { AssetKind } from '../../course/types';
import type { Device } from '../../device/Device';
import type { ElementMedia } from '../../scene/types';
import { identifyFile } from './formats/identify';
import { openRanges, requireIntact } from './formats/ranges';
import { readModel } from './formats/readModel';
import { buildProxyMeshes } from './formats/buildProxyMeshes';
import { failAs, MediaFault } from './MediaFault';
import { mediaPath, type MediaFile } from './mediaFiles';
import { PHOTO_SIDE, writeUprightPhoto } from './photos';
import { getCachedPreview, type Preview } from './previewCache';

// All that is shown of a file is derived from the file alone, and checked on the way. So media
// from a package or a link is as safe to draw as picked media, and the cache can go at any time.

type Tools = Pick<Device, 'files' | 'mediaTools'>;

/** Long sides in pixels. A stage may hold 40 pictures in the graphics chip's memory. */
const PICTURE_SIDES = { thumbnail: 320, stage: 1536, screen: PHOTO_SIDE };

export type PictureSize = keyof typeof PICTURE_SIDES;

interface PreviewOptions {
  size: PictureSize;
  /** Counted from 1. */
  page: number;
}

interface Job extends PreviewOptions {
  from: string;
  stem: string;
}

const DERIVE: Record<AssetKind, (tools: Tools, job: Job) => Promise<Preview>> =
  {
    image: (tools, { from, stem, size }) =>
      writeUprightPhoto(tools, from, stem, PICTURE_SIDES[size]),

    async video(tools, job) {
      const frame = `${job.stem}-frame.jpg`;
      await tools.mediaTools
        .drawVideoPoster(job.from, frame)
        .catch(failAs('undecodable'));
      return DERIVE.image(tools, { ...job, from: frame });
    },

    async document({ mediaTools }, { from, stem, size, page }) {
      const path = `${stem}.png`;
      const drawn = await mediaTools
        .drawPdfPage(from, path, { page, maxSide: PICTURE_SIDES[size] })
        .catch(error => {
          throw /password/i.test(String(error))
            ? new MediaFault('locked')
            : error;
        });
      return { ...drawn, path };
    },

    async model({ files }, { from, size }) {
      const file = await openRanges(files, from);
      const model = await readModel(file);
      // A model without proxy meshes still renders on the stage.
      const proxyMeshes =
        size === 'thumbnail'
          ? await buildProxyMeshes(file, model).catch(() => undefined)
          : undefined;
      return { bounds: model.bounds, proxyMeshes };
    },
  };

function getPreview(
  tools: Tools,
  file: MediaFile,
  from: string,
  options: PreviewOptions,
): Promise<Preview> {
  return getCachedPreview(
    tools.files,
    file,
    `${options.size}-${options.page}`,
    async stem => {
      requireIntact((await identifyFile(tools.files, from)).kind === file.kind);
      return DERIVE[file.kind](tools, { ...options, from, stem }).catch(
        failAs('damaged'),
      );
    },
  );
}

/** Proves that a file which is not stored yet can be shown, by making its thumbnail. */
export async function requireShowable(
  tools: Tools,
  file: MediaFile,
  path: string,
): Promise<void> {
  await getPreview(tools, file, path, { size: 'thumbnail', page: 1 });
}

/** A stored file, ready to draw. Rejects if it is absent or cannot be shown. */
export async function loadMedia(
  tools: Tools,
  file: MediaFile,
  options: PreviewOptions,
): Promise<ElementMedia> {
  const { files } = tools;
  const path = mediaPath(files, file);
  const preview = await getPreview(tools, file, path, options);
  if ('bounds' in preview) {
    return { type: 'model', uri: await files.uri(path), ...preview };
  }
  const pictureUri = await files.uri(preview.path);
  const aspect = preview.width / preview.height;
  return file.kind === 'video'
    ? {
        type: 'video',
        uri: await files.uri(path),
        posterUri: pictureUri,
        aspect,
      }
    : { type: 'picture', uri: pictureUri, aspect };
}
