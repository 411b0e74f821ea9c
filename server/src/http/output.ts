import { pipeline } from 'node:stream/promises';
import { createGunzip } from 'node:zlib';
import type { Request, Response } from 'express';

/** Sends at the client's pace. A client that leaves early is no failure. */
export async function sendStream(
  response: Response,
  content: AsyncIterable<Buffer>,
): Promise<void> {
  await pipeline(content, response).catch((failure: NodeJS.ErrnoException) => {
    if (failure.code !== 'ERR_STREAM_PREMATURE_CLOSE') {
      throw failure;
    }
  });
}

/** Sends stored JSON as it is, and unpacks it only for a client that takes no gzip. */
export async function sendGzippedJson(
  request: Request,
  response: Response,
  gzip: Buffer,
): Promise<void> {
  response.setHeader('Content-Type', 'application/json; charset=utf-8');
  response.setHeader('Vary', 'Accept-Encoding');
  if (request.acceptsEncodings('gzip')) {
    response.setHeader('Content-Encoding', 'gzip').end(gzip);
  } else {
    await sendStream(
      response,
      createGunzip({ chunkSize: 256 * 1024 }).end(gzip),
    );
  }
}

/**
 * Sets the ETag, and answers 304 if the client has it. Express's own check gives up on
 * `Cache-Control: no-cache`, which fetch() adds to every conditional request.
 */
export function answeredUnchanged(
  request: Request,
  response: Response,
  etag: string,
): boolean {
  response.setHeader('ETag', etag);
  const unchanged = request.get('If-None-Match')?.includes(etag) ?? false;
  if (unchanged) {
    response.status(304).end();
  }
  return unchanged;
}
