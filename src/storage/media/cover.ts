import { newId } from '../../course/ids';
import type { Asset } from '../../course/types';
import type { Device } from '../../device/Device';
import type { Files } from '../../device/files';
import type { PixelRect } from '../../device/mediaTools';
import type { PickedFile } from '../../device/pickers';
import {
  addCourse,
  getCourse,
  saveCourseInfo,
  type CourseInfo,
} from '../courses/courses';
import { insertAssetRow } from '../courses/writeCourse';
import { keepingMedia, removeUnusedMedia, type Storage } from './cleanUp';
import { makeScratchFolder, withScratchFolder } from './folders';
import { failAs, MediaFault } from './MediaFault';
import { storeMedia } from './mediaFiles';
import { writeUprightPhoto, type Photo } from './photos';
import { examine } from './pickedFiles';
import { deleteUnlessInUse, requireShelfRoom } from './shelf';

type Tools = Pick<Device, 'files' | 'mediaTools'>;

/** A picture in a scratch folder. It reaches the course only when the form is saved. */
export interface CoverDraft extends Photo {
  fileName: string;
  uri: string;
}

export interface InfoWithCover extends CourseInfo {
  /** Takes the place of `coverAssetId`. */
  newCover: CoverDraft | null;
}

export async function draftCover(
  tools: Tools,
  picked: PickedFile,
): Promise<CoverDraft> {
  const { files } = tools;
  const { source, kind, fileName } = await examine(files, picked);
  return withScratchFolder(files, async scratch => {
    if (kind !== 'image') {
      throw new MediaFault('notAPhoto');
    }
    const original = `${scratch}/original.jpg`;
    await source.saveTo(original).catch(failAs('unreadable'));
    const photo = await writeUprightPhoto(
      tools,
      original,
      `${await makeScratchFolder(files)}/photo`,
    );
    return { ...photo, fileName, uri: await files.uri(photo.path) };
  }).finally(() => source.discard());
}

export async function cropCover(
  { files, mediaTools }: Tools,
  draft: CoverDraft,
  part: PixelRect,
): Promise<CoverDraft> {
  const path = `${await makeScratchFolder(files)}/cover.jpg`;
  await mediaTools.cropImage(draft.path, path, part);
  const { width, height } = part;
  return { ...draft, width, height, path, uri: await files.uri(path) };
}

/** The draft stays where it is, so that a save which fails can be tried again. */
function storeCover(
  files: Files,
  { path, fileName }: CoverDraft,
): Promise<Asset> {
  return withScratchFolder(files, async scratch => {
    const copy = `${scratch}/cover.jpg`;
    await files.copy(path, copy);
    const asset: Asset = {
      id: newId(),
      kind: 'image',
      fileName,
      mime: 'image/jpeg',
      bytes: (await files.size(copy)) ?? 0,
      sha256: await files.sha256(copy),
    };
    await storeMedia(files, copy, asset);
    return asset;
  });
}

/** Saves info and cover together, creating the course if there is no id. Resolves to its id. */
export function saveInfoWithCover(
  storage: Storage,
  courseId: string | undefined,
  { newCover, ...typed }: InfoWithCover,
): Promise<string> {
  const { database, files } = storage;
  return keepingMedia(storage, async () => {
    const cover = newCover && (await storeCover(files, newCover));
    const info = { ...typed, coverAssetId: cover?.id ?? typed.coverAssetId };
    const addCover = (id: string) => (cover ? [insertAssetRow(id, cover)] : []);
    if (!courseId) {
      return addCourse(database, info, addCover);
    }
    await requireShelfRoom(database, courseId, cover ? 1 : 0);
    const { coverAssetId: formerId } = await getCourse(database, courseId);
    const dropFormer =
      formerId && formerId !== info.coverAssetId
        ? [deleteUnlessInUse({ courseId, id: formerId })]
        : [];
    await saveCourseInfo(database, courseId, info, id => [
      ...addCover(id),
      ...dropFormer,
    ]);
    if (dropFormer.length > 0) {
      await removeUnusedMedia(storage);
    }
    return courseId;
  });
}
