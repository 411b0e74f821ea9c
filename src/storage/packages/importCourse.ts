import { Buffer } from 'buffer';
import { copyCourse } from '../../course/copies';
import { progressBetween, type OnProgress } from '../../course/pacing';
import type { Asset, Course } from '../../course/types';
import { UserError } from '../../course/UserError';
import type { Device } from '../../device/Device';
import type { PickedFile } from '../../device/pickers';
import { writeCourse } from '../courses/writeCourse';
import { isDiskFull, requireFreeSpace } from '../diskSpace';
import { keepingMedia, removeUnusedMedia } from '../media/cleanUp';
import { totalBytes, withScratchFolder } from '../media/folders';
import { failAs } from '../media/MediaFault';
import { adoptMedia } from '../media/mediaFiles';
import { readCourseJson, requireJsonWithinLimit } from './courseJson';
import { readLayout } from './packageLayout';

type Importer = Pick<Device, 'database' | 'files' | 'archives'>;

export interface ImportedCourse {
  courseId: string;
  /** The names of media files that the course lists, but the file did not hold. */
  absent: string[];
}

interface Contents {
  course: Course;
  /** Those of its assets whose files are now stored. */
  arrived: Asset[];
}

const ZIP_SIGNATURE = 'PK';

const isZip = (start: Uint8Array) =>
  Buffer.from(start).toString('latin1') === ZIP_SIGNATURE;

function asDamagedPackage(error: unknown): never {
  throw isDiskFull(error) ? error : new UserError('media.file.damagedPackage');
}

async function unpack(
  { files, archives }: Importer,
  archive: string,
  folder: string,
  onProgress: OnProgress,
): Promise<Contents> {
  const extract = (names: string[], onExtracted?: OnProgress) =>
    archives
      .extract(archive, names, folder, onExtracted)
      .catch(asDamagedPackage);
  const damaged = ({ fileName }: Asset) =>
    new UserError('media.file.damagedMedia', { fileName });

  const { courseEntry, findMedia } = readLayout(
    await archives.list(archive).catch(asDamagedPackage),
  );
  requireJsonWithinLimit(courseEntry.bytes);
  await extract([courseEntry.name]);
  const course = await readCourseJson(
    files,
    `${folder}/${courseEntry.name}`,
    progressBetween(0, 0.6, onProgress),
  );

  const packed = course.assets.flatMap(asset => {
    const entry = findMedia(asset.id);
    if (entry && entry.bytes !== asset.bytes) {
      throw damaged(asset);
    }
    return entry ? { ...entry, asset } : [];
  });
  await requireFreeSpace(files, totalBytes(packed));
  await extract(
    packed.map(({ name }) => name),
    progressBetween(0.6, 0.85, onProgress),
  );

  const onChecked = progressBetween(0.85, 1, onProgress);
  for (const [index, { name, asset }] of packed.entries()) {
    if (!(await adoptMedia(files, `${folder}/${name}`, asset))) {
      throw damaged(asset);
    }
    onChecked((index + 1) / packed.length);
  }
  return { course, arrived: packed.map(({ asset }) => asset) };
}

async function readContents(
  device: Importer,
  picked: PickedFile,
  onProgress: OnProgress,
): Promise<Contents> {
  const { files } = device;
  if (picked.bytes) {
    if (
      !isZip(
        await picked
          .readStart(ZIP_SIGNATURE.length)
          .catch(failAs('unreadable')),
      )
    ) {
      requireJsonWithinLimit(picked.bytes);
    }
    await requireFreeSpace(files, picked.bytes);
  }
  return withScratchFolder(files, async scratch => {
    const path = `${scratch}/picked`;
    await picked.saveTo(path).catch(failAs('unreadable'));
    const start = await files.readBytes(path, 0, ZIP_SIGNATURE.length);
    if (start.length === 0) {
      throw new UserError('media.fault.empty');
    }
    return isZip(start)
      ? unpack(device, path, `${scratch}/unpacked`, onProgress)
      : { course: await readCourseJson(files, path, onProgress), arrived: [] };
  });
}

/** Makes an editable course, with new ids, from a JSON file or a package: all or nothing. */
export async function importCourse(
  device: Importer,
  picked: PickedFile,
  onProgress?: OnProgress,
): Promise<ImportedCourse> {
  try {
    return await keepingMedia(device, async () => {
      const { course, arrived } = await readContents(
        device,
        picked,
        progressBetween(0, 0.7, onProgress),
      );
      const copy = await copyCourse({
        ...course,
        assets: arrived,
        source: 'imported',
        updatedAt: undefined,
      });
      await writeCourse(device.database, copy, {
        access: 'own',
        onProgress: progressBetween(0.75, 1, onProgress),
      });
      const present = new Set(arrived);
      return {
        courseId: copy.id,
        absent: course.assets.flatMap(asset =>
          present.has(asset) ? [] : asset.fileName,
        ),
      };
    });
  } catch (error) {
    await removeUnusedMedia(device);
    await picked.discard();
    throw error;
  }
}
