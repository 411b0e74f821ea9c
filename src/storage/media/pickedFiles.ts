import { MAX_ASSET_BYTES, MAX_LENGTH } from '../../course/limits';
import { shorten } from '../../course/text';
import type { Asset } from '../../course/types';
import type { Files } from '../../device/files';
import type { PickedFile } from '../../device/pickers';
import { makeScratchFolder } from './folders';
import { identify, SIGNATURE_BYTES } from './formats/identify';
import { MediaFault, toMediaFault } from './MediaFault';

export interface ExaminedFile extends Pick<
  Asset,
  'kind' | 'fileName' | 'mime' | 'bytes'
> {
  source: PickedFile;
}

const LARGEST_ASSET_BYTES = Math.max(...Object.values(MAX_ASSET_BYTES));

/** A source that does not tell a file's size has to hand the file over first. */
async function takeOver(files: Files, picked: PickedFile): Promise<PickedFile> {
  const folder = await makeScratchFolder(files);
  const path = `${folder}/picked`;
  const discard = () => files.remove(folder);
  await picked
    .saveTo(path)
    .catch(error => discard().then(() => Promise.reject(error)));
  return {
    name: picked.name,
    bytes: await files.size(path),
    readStart: length => files.readBytes(path, 0, length),
    saveTo: to => files.move(path, to).then(discard),
    discard,
  };
}

/** Finds a picked file's kind and checks its size, or discards it and rejects with a MediaFault. */
export async function examine(
  files: Files,
  picked: PickedFile,
): Promise<ExaminedFile> {
  let source = picked;
  try {
    source = picked.bytes === null ? await takeOver(files, picked) : picked;
    const { bytes, name } = source;
    if (!bytes || bytes > LARGEST_ASSET_BYTES) {
      throw new MediaFault(bytes ? 'tooLarge' : 'empty');
    }
    const { kind, mime } = identify(await source.readStart(SIGNATURE_BYTES));
    if (bytes > MAX_ASSET_BYTES[kind]) {
      throw new MediaFault('tooLarge');
    }
    const fileName = shorten(name.trim() || kind, MAX_LENGTH.fileName);
    return { source, kind, fileName, mime, bytes };
  } catch (error) {
    await source.discard();
    throw toMediaFault(error, 'unreadable');
  }
}
