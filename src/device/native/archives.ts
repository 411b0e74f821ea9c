import {
  listContents,
  NO_COMPRESSION,
  subscribe,
  unzip,
  zip,
} from 'react-native-zip-archive';
import type { OnProgress } from '../../course/pacing';
import type { Archives } from '../archives';
import { files } from './files';

async function reporting(job: () => Promise<unknown>, onProgress?: OnProgress) {
  const subscription = subscribe(({ progress }) => onProgress?.(progress));
  await job().finally(() => subscription.remove());
}

export const archives: Archives = {
  list: async archive =>
    (await listContents(archive)).map(entry => ({
      name: entry.path,
      bytes: entry.size,
      isFolder: entry.isDirectory,
    })),
  async extract(archive, entries, folder, onProgress) {
    // The library refuses an empty list.
    if (entries.length > 0) {
      await reporting(() => unzip(archive, folder, { entries }), onProgress);
    }
  },
  async pack(folder, archive, onProgress) {
    // Android would add to an archive that is already there.
    await files.remove(archive);
    await reporting(() => zip(folder, archive, NO_COMPRESSION), onProgress);
  },
};
