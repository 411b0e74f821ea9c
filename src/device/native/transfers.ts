import BlobUtil, {
  type FetchBlobResponse,
  type StatefulPromise,
} from 'react-native-blob-util';
import { newId } from '../../course/ids';
import type { Transfers } from '../transfers';
import { files } from './files';

async function send(
  signal: AbortSignal,
  start: () => StatefulPromise<FetchBlobResponse>,
) {
  if (signal.aborted) {
    throw new Error('The transfer was cancelled');
  }
  const task = start();
  const cancel = () => task.cancel();
  signal.addEventListener('abort', cancel);
  return task.finally(() => signal.removeEventListener('abort', cancel));
}

export const transfers: Transfers = {
  async upload({ url, headers, path, start, end, signal, onBytes }) {
    // The library sends only whole files, and on iOS holds the whole body in memory.
    const part = `${files.cacheFolder}/upload-${newId()}`;
    try {
      await BlobUtil.fs.slice(path, part, start, end);
      const reply = await send(signal, () =>
        BlobUtil.config({})
          .fetch('PUT', url, headers, BlobUtil.wrap(part))
          .uploadProgress(sent => onBytes(sent)),
      );
      return { status: reply.info().status, body: await reply.text() };
    } finally {
      await files.remove(part);
    }
  },
  async download({ url, headers, path, signal, onBytes }) {
    const reply = await send(signal, () =>
      BlobUtil.config({ path, overwrite: true })
        .fetch('GET', url, headers)
        .progress(received => onBytes(received)),
    );
    return { status: reply.info().status };
  },
};
