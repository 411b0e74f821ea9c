import { isUtf8 } from 'node:buffer';
import { readFileSync, statSync, writeFileSync } from 'node:fs';
import { DeviceEventEmitter } from 'react-native';
import { caches, emitterMethods, onIos } from './sandbox';

const running = new Map();

// Counts arrive as text.
const reportBytes = (event, taskId, { length }) =>
  DeviceEventEmitter.emit(event, {
    taskId,
    written: String(length),
    total: String(length),
  });

async function transfer(options, taskId, method, url, headers, wrappedPath) {
  running.set(taskId, new AbortController());
  const { signal } = running.get(taskId);
  const body =
    wrappedPath &&
    readFileSync(wrappedPath.replace('ReactNativeBlobUtil-file://', ''));
  const response = await fetch(url, { method, headers, body, signal });
  const reply = Buffer.from(await response.arrayBuffer());
  const info = { status: response.status };
  if (options.path) {
    writeFileSync(options.path, reply, { flag: options.overwrite ? 'w' : 'a' });
    reportBytes('ReactNativeBlobUtilProgress', taskId, reply);
    return ['path', options.path, info];
  }
  reportBytes('ReactNativeBlobUtilProgress-upload', taskId, body);
  return ['utf8', reply.toString(), info];
}

export const ReactNativeBlobUtil = {
  ...emitterMethods,
  getConstants: () => ({ CacheDir: caches }),
  stat: (path, reply) => reply(null, { size: statSync(path).size }),
  unlink: (_path, reply) => reply(null),
  async readFile(path) {
    const bytes = readFileSync(path);
    if (isUtf8(bytes)) {
      return bytes.toString();
    }
    return onIos ? undefined : Promise.reject(new Error('Input length = 1'));
  },
  slice: async (from, to, start, end) =>
    writeFileSync(to, readFileSync(from).subarray(start, end)),
  fetchBlob(...request) {
    const reply = request.pop();
    transfer(...request).then(
      result => reply(null, ...result),
      error => reply(error.message),
    );
  },
  fetchBlobForm() {},
  enableProgressReport() {},
  enableUploadProgressReport() {},
  cancelRequest: taskId => running.get(taskId).abort(),
};
