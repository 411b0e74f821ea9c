import type { Request, Response } from 'express';
import { ApiError } from '../http/ApiError';
import { answeredUnchanged, sendStream } from '../http/output';
import type { Services } from '../Services';
import { findAssets, type StoredAsset } from './assets';
import { piecesOf, readPieces } from './pieces';
import type { ByteRange } from './stores/MediaStore';

/** Types that hold no script for a browser to run. Any other is sent as plain bytes. */
const INERT_MIME =
  /^(image\/(jpeg|png|webp|gif|heic|heif|avif)|video\/[\w.-]+|application\/pdf|model\/gltf-binary)$/;

export function noSuchAsset(): ApiError {
  return new ApiError('not_found', 'There is no such file');
}

/** Null means the whole file, which HTTP also allows for ranges that we do not serve. */
function requestedRange(
  request: Request,
  bytes: number,
  etag: string,
): ByteRange | null {
  if ((request.get('If-Range') ?? etag) !== etag) {
    return null;
  }
  const ranges = request.range(bytes, { combine: true });
  if (ranges === -1) {
    throw new ApiError('wrong_range', `The file has ${bytes} bytes`, {
      headers: { 'Content-Range': `bytes */${bytes}` },
    });
  }
  const [only, another] =
    Array.isArray(ranges) && ranges.type === 'bytes' ? ranges : [];
  return only && !another ? { start: only.start, end: only.end + 1 } : null;
}

function writeHead(
  response: Response,
  { mime, bytes }: StoredAsset,
  range: ByteRange | null,
): Response {
  // A damaged piece must cut the download off, not leave the client waiting for the rest.
  response.strictContentLength = true;
  return response.writeHead(range ? 206 : 200, {
    'Content-Type': INERT_MIME.test(mime) ? mime : 'application/octet-stream',
    'Content-Disposition': 'attachment',
    'Content-Security-Policy': "default-src 'none'; sandbox",
    'Accept-Ranges': 'bytes',
    'Content-Length': range ? range.end - range.start : bytes,
    ...(range && {
      'Content-Range': `bytes ${range.start}-${range.end - 1}/${bytes}`,
    }),
  });
}

export async function sendAsset(
  { database, mediaStore }: Services,
  request: Request,
  response: Response,
  { ownerId, assetId }: { ownerId: string; assetId: string },
): Promise<void> {
  const [asset] = await findAssets(database.manager, ownerId, [assetId]);
  if (!asset) {
    throw noSuchAsset();
  }
  const etag = `"${asset.sha256}"`;
  if (answeredUnchanged(request, response, etag)) {
    return;
  }
  const range = requestedRange(request, asset.bytes, etag);
  if (request.method === 'HEAD') {
    writeHead(response, asset, range).end();
    return;
  }

  const pieces = await piecesOf(database.manager, asset.fileId);
  const chunks = readPieces(mediaStore, pieces, range ?? undefined);
  try {
    // Until the store has answered, a failure can still be reported as one.
    const first = await chunks.next();
    if (first.done) {
      throw noSuchAsset();
    }
    writeHead(response, asset, range).write(first.value);
    await sendStream(response, chunks);
  } finally {
    await chunks.return();
  }
}
