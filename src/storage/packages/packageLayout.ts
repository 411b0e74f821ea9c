import { MAX_ASSET_BYTES, MAX_COUNT } from '../../course/limits';
import { UserError } from '../../course/UserError';
import type { ArchiveEntry } from '../../device/archives';

export const COURSE_ENTRY = 'course.json';
export const MEDIA_FOLDER = 'media';

/** Leaves room for the hidden twin that macOS adds to each file. */
const MAX_ENTRIES = 3 * MAX_COUNT.assets;
const ESCAPES = /^\/|^[a-z]:|(^|\/)\.\.(\/|$)|\0/;

interface PackageLayout {
  courseEntry: ArchiveEntry;
  findMedia(assetId: string): ArchiveEntry | undefined;
}

/** Zip tools differ in their slashes, and some file systems change a name's case. */
const plainPath = (name: string) =>
  name
    .toLowerCase()
    .replace(/\\/g, '/')
    .replace(/^(\.\/)+/, '');

const foldersAbove = (path: string) =>
  Array.from(path.matchAll(/\//g), slash => path.slice(0, slash.index));

/** Checks an archive's listing before anything is unpacked, and finds the course at any depth. */
export function readLayout(entries: readonly ArchiveEntry[]): PackageLayout {
  if (
    entries.length > MAX_ENTRIES ||
    entries.some(({ bytes }) => bytes > MAX_ASSET_BYTES.video)
  ) {
    throw new UserError('media.file.packageTooLarge');
  }
  if (entries.some(({ name }) => ESCAPES.test(plainPath(name)))) {
    throw new UserError('media.file.unsafePackage');
  }
  const files = entries.filter(
    ({ name, isFolder }) => !isFolder && !name.endsWith('\\'),
  );
  const byPath = new Map(files.map(file => [plainPath(file.name), file]));
  // Unpacking a name also unpacks its namesakes and all beneath it, whose sizes nobody has checked.
  if (
    byPath.size < files.length ||
    [...byPath.keys()].some(path =>
      foldersAbove(path).some(folder => byPath.has(folder)),
    )
  ) {
    throw new UserError('media.file.damagedPackage');
  }
  const [course, another] = [...byPath].filter(([path]) =>
    `/${path}`.endsWith(`/${COURSE_ENTRY}`),
  );
  if (!course || another) {
    throw new UserError(
      course ? 'media.file.severalCourses' : 'media.file.noCourseInside',
    );
  }
  const [coursePath, courseEntry] = course;
  const root = coursePath.slice(0, -COURSE_ENTRY.length);
  return {
    courseEntry,
    findMedia: assetId => byPath.get(`${root}${MEDIA_FOLDER}/${assetId}`),
  };
}
