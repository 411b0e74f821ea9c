import { Readable } from 'node:stream';
import { S3 } from '@aws-sdk/client-s3';
import { MINUTE, SECOND } from '../../time';
import type { MediaStore } from './MediaStore';

export interface S3Settings {
  endpoint: string;
  region: string;
  bucket: string;
  accessKeyId: string;
  secretAccessKey: string;
}

/** Checks that the bucket can be reached with these keys. */
export async function openS3Store({
  endpoint,
  region,
  bucket: Bucket,
  ...credentials
}: S3Settings): Promise<MediaStore> {
  // A transfer holds its socket for as long as the phone takes, so the usual 50 would run out.
  const agent = { keepAlive: true, maxSockets: Infinity };
  const s3 = new S3({
    // With these four given, the SDK looks for no host, profile or instance metadata of its own.
    endpoint,
    region,
    credentials,
    defaultsMode: 'standard',
    // What servers other than Amazon's understand.
    forcePathStyle: true,
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    // Failures reach our own log; the SDK would also print them.
    logger: { debug() {}, info() {}, warn() {}, error() {} },
    requestHandler: {
      connectionTimeout: 10 * SECOND,
      socketTimeout: 2 * MINUTE,
      httpAgent: agent,
      httpsAgent: agent,
    },
  });
  await s3.listObjectsV2({ Bucket, MaxKeys: 1 });

  return {
    async write(Key, content, ContentLength) {
      // The SDK does not notice a body that fails, and would wait for the rest of it.
      const cancel = new AbortController();
      const Body = Readable.from(content, { objectMode: false });
      Body.on('error', failure => cancel.abort(failure));
      try {
        await s3.putObject(
          { Bucket, Key, Body, ContentLength },
          { abortSignal: cancel.signal },
        );
      } catch (failure) {
        Body.destroy();
        throw cancel.signal.reason ?? failure;
      }
    },
    async *read(Key, { start, end }) {
      const Range = `bytes=${start}-${end - 1}`;
      const { Body } = await s3.getObject({ Bucket, Key, Range });
      yield* Body as Readable;
    },
    async remove(Key) {
      await s3.deleteObject({ Bucket, Key });
    },
  };
}
