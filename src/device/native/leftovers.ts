import { files } from './files';

const TEMPORARY_NAME = /^(rn_image_picker_lib_temp_|upload-)/;

/** Removes the picked files and upload parts that were in hand when the app last ended. */
export async function sweepLeftovers() {
  for (const { name } of await files.list(files.cacheFolder)) {
    if (TEMPORARY_NAME.test(name)) {
      await files.remove(`${files.cacheFolder}/${name}`);
    }
  }
}
