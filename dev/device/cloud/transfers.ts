import axios from 'axios';
import type { Transfers } from '../../../src/device/transfers';
import { openFile, writeFile } from '../media/opfs';

/** The bytes travel as blobs, which the browser keeps out of the page's memory. */
export const browserTransfers: Transfers = {
  async upload({ url, headers, path, start, end, signal, onBytes }) {
    const part = (await openFile(path)).slice(start, end);
    const { status, data } = await axios.put<string>(url, part, {
      headers,
      signal,
      responseType: 'text',
      validateStatus: null,
      onUploadProgress: ({ loaded }) => onBytes(loaded),
    });
    return { status, body: data };
  },
  async download({ url, headers, path, signal, onBytes }) {
    const { status, data } = await axios.get<Blob>(url, {
      headers,
      signal,
      responseType: 'blob',
      validateStatus: null,
      onDownloadProgress: ({ loaded }) => onBytes(loaded),
    });
    await writeFile(path, data);
    return { status };
  },
};
