import type { AssetKind } from '../../course/types';
import type { Device } from '../../device/Device';
import type { Files } from '../../device/files';
import type { MediaTools, PixelSize } from '../../device/mediaTools';
import type { Box, ElementMedia } from '../../scene/types';
import { foldersOf, withScratchFolder } from './folders';
import { identifyFile } from './formats/identify';
import { measureModel } from './formats/measureModel';
import { openRanges, requireIntact } from './formats/ranges';
import { failAs, MediaFault } from './MediaFault';
import { mediaName, mediaPath, type MediaFile } from './mediaFiles';
import { PHOTO_SIDE, writeUprightPhoto } from './photos';

// All that is shown of a file is derived from the file alone, and checked on the way. So media
// from a package or a link is as safe to draw as picked media, and the cache can go at any time.

type Tools = Pick<Device, 'files' | 'mediaTools'>;

/** Long sides in pixels. A stage may hold 40 pictures in the graphics chip's memory. */
const PICTURE_SIDES = { thumbnail: 320, stage: 1536, screen: PHOTO_SIDE };

export type PictureSize = keyof typeof PICTURE_SIDES;

interface Wanted {
  size: PictureSize;
  /** Counted from 1. */
  page: number;
}

type Preview = { bounds: Box } | (PixelSize & { path: string });

interface Job {
  from: string;
  /** A path that lacks only its extension. */
  stem: string;
  page: number;
  maxSide: number;
}

const DERIVE: Record<AssetKind, (tools: Tools, job: Job) => Promise<Preview>> =
  {
    image: (tools, { from, stem, maxSide }) =>
      writeUprightPhoto(tools, from, stem, maxSide),
    async video(tools, { from, stem, maxSide }) {
      const frame = `${stem}-frame.jpg`;
      await tools.mediaTools
        .drawVideoPoster(from, frame)
        .catch(failAs('undecodable'));
      return writeUprightPhoto(tools, frame, stem, maxSide);
    },
    document: ({ mediaTools }, job) => drawPage(mediaTools, job),
    model: async ({ files }, { from }) => ({
      bounds: await measureModel(await openRanges(files, from)),
    }),
  };

async function drawPage(
  mediaTools: MediaTools,
  { from, stem, ...options }: Job,
) {
  const path = `${stem}.png`;
  try {
    return { ...(await mediaTools.drawPdfPage(from, path, options)), path };
  } catch (error) {
    throw /password/i.test(String(error)) ? new MediaFault('locked') : error;
  }
}

const lastSegment = (path: string) => path.slice(path.lastIndexOf('/') + 1);

/** A preview is a note in JSON, and perhaps a picture beside it. The system may remove either. */
function cacheEntry(files: Files, file: MediaFile, { size, page }: Wanted) {
  const folder = `${foldersOf(files).previews}/${mediaName(file)}`;
  const name = `${size}-${page}`;
  const note = `${folder}/${name}.json`;
  const located = (preview: Preview): Preview =>
    'path' in preview
      ? { ...preview, path: `${folder}/${lastSegment(preview.path)}` }
      : preview;
  return {
    name,
    async read(): Promise<Preview | null> {
      const preview = await files
        .readText(note)
        .then(JSON.parse)
        .then(located, () => null);
      return preview && 'path' in preview && !(await files.size(preview.path))
        ? null
        : preview;
    },
    async write(made: Preview): Promise<Preview> {
      await files.makeFolder(folder);
      if ('path' in made) {
        await files.move(made.path, `${folder}/${lastSegment(made.path)}`);
      }
      await files.remove(note);
      await files.appendText(note, JSON.stringify(made));
      return located(made);
    },
  };
}

let lastJob: Promise<unknown> = Promise.resolve();

/** Decoders run one at a time, which bounds their memory. */
function inTurn<Result>(job: () => Promise<Result>): Promise<Result> {
  const result = lastJob.then(job);
  lastJob = result.catch(() => {});
  return result;
}

async function previewOf(
  tools: Tools,
  file: MediaFile,
  from: string,
  wanted: Wanted,
): Promise<Preview> {
  const { files } = tools;
  const entry = cacheEntry(files, file, wanted);
  const derive = async (scratch: string) => {
    requireIntact((await identifyFile(files, from)).kind === file.kind);
    const made = await DERIVE[file.kind](tools, {
      from,
      stem: `${scratch}/${entry.name}`,
      page: wanted.page,
      maxSide: PICTURE_SIDES[wanted.size],
    }).catch(failAs('damaged'));
    return entry.write(made);
  };
  return (
    (await entry.read()) ??
    inTurn(async () => (await entry.read()) ?? withScratchFolder(files, derive))
  );
}

/** Proves that a file which is not stored yet can be shown, by making its thumbnail. */
export async function requireShowable(
  tools: Tools,
  file: MediaFile,
  path: string,
): Promise<void> {
  await previewOf(tools, file, path, { size: 'thumbnail', page: 1 });
}

/** A stored file, ready to draw. Rejects if it is absent or cannot be shown. */
export async function loadMedia(
  tools: Tools,
  file: MediaFile,
  wanted: Wanted,
): Promise<ElementMedia> {
  const { files } = tools;
  const path = mediaPath(files, file);
  const preview = await previewOf(tools, file, path, wanted);
  if ('bounds' in preview) {
    return {
      type: 'model',
      uri: await files.uri(path),
      bounds: preview.bounds,
    };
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
