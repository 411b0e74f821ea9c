import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request as httpRequest } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { gunzipSync } from 'node:zlib';

async function readReply(request) {
  const [response] = await once(request, 'response');
  const { statusCode: status, headers } = response;
  const sent = await buffer(response);
  const bytes =
    headers['content-encoding'] === 'gzip' ? gunzipSync(sent) : sent;
  const isJson = bytes.length > 0 && headers['content-type']?.includes('json');
  const body = isJson ? JSON.parse(bytes.toString()) : undefined;
  // For example "204" or "409 wrong_offset".
  const outcome = [status, body?.error?.code].filter(Boolean).join(' ');
  return { status, headers, bytes, body, outcome };
}

const uploadHeaders = ({ asset }, range) => ({
  'Content-Type': asset.mime,
  'X-Content-SHA256': asset.sha256,
  ...(range && { 'Content-Range': `bytes ${range}/${asset.bytes}` }),
});

/** One phone. `nextUrl` names the server for each request. */
export class Client {
  constructor(nextUrl, signedIn = {}) {
    this.nextUrl = nextUrl;
    this.token = signedIn.accessToken;
    this.user = signedIn.user;
  }

  /** Starts a request, and leaves its body to the caller. */
  open(method, path, headers = {}) {
    const request = httpRequest(this.nextUrl() + path, {
      method,
      headers: {
        'Accept-Encoding': 'gzip',
        ...(this.token && { Authorization: `Bearer ${this.token}` }),
        ...headers,
      },
    });
    const reply = readReply(request);
    // A test that cuts its request off never asks for the reply.
    reply.catch(() => {});
    request.on('error', () => {});
    return { request, reply };
  }

  send(method, path, body, headers) {
    const { request, reply } = this.open(method, path, headers);
    request.end(Buffer.isBuffer(body) ? body : JSON.stringify(body));
    return reply;
  }

  get = (path, headers) => this.send('GET', path, undefined, headers);
  put = (path, body, headers) => this.send('PUT', path, body, headers);
  post = (path, body, headers) => this.send('POST', path, body, headers);
  delete = path => this.send('DELETE', path);

  upload = file =>
    this.put(`/assets/${file.asset.id}`, file.content, uploadHeaders(file));

  uploadPart = (file, start, end) =>
    this.put(
      `/assets/${file.asset.id}`,
      file.content.subarray(start, end),
      uploadHeaders(file, `${start}-${end - 1}`),
    );

  /** Sends half of a part, and the rest on `finish`. */
  beginPart(file, start, end) {
    const { request, reply } = this.open('PUT', `/assets/${file.asset.id}`, {
      ...uploadHeaders(file, `${start}-${end - 1}`),
      'Content-Length': end - start,
    });
    const middle = Math.floor((start + end) / 2);
    request.write(file.content.subarray(start, middle));
    return {
      cutOff: () => request.destroy(),
      finish() {
        request.end(file.content.subarray(middle, end));
        return reply;
      },
    };
  }

  askAbout = file =>
    this.put(`/assets/${file.asset.id}`, undefined, uploadHeaders(file, '*'));

  /** Whether downloading the file gives exactly its bytes. */
  async canDownload(file, prefix = '') {
    const { bytes } = await this.get(`${prefix}/assets/${file.asset.id}`);
    return bytes.equals(file.content);
  }

  backUp = (course, remoteVersion = null) =>
    this.put(`/courses/${course.id}/backup`, {
      schemaVersion: 1,
      remoteVersion,
      course,
    });

  restore = course => this.get(`/courses/${course.id}/backup`);

  share = (course, body) => this.post(`/courses/${course.id}/share`, body);

  /** Uploads, backs up and shares, and returns the code. */
  async publish(course, files = []) {
    await Promise.all(files.map(this.upload));
    expect((await this.backUp(course)).outcome).toBe('200');
    return (await this.share(course)).body.code;
  }

  report = (code, report, runId = randomUUID()) =>
    this.put(`/shared/${code}/runs/${runId}`, report);
}
