import { spawn } from 'node:child_process';
import { randomInt, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { S3 } from '@aws-sdk/client-s3';
import { eventually } from './eventually';

const PARTS = ['master', 'volume', 'filer', 's3'];
const PORT_FLAGS = PARTS.flatMap(part => [
  `-${part}.port`,
  `-${part}.port.grpc`,
]);

export const hasSeaweed = process.env.PATH.split(delimiter).some(folder =>
  existsSync(join(folder, 'weed')),
);

async function isFree(port) {
  const probe = createServer().listen(port, '127.0.0.1');
  try {
    await once(probe, 'listening');
    await once(probe.close(), 'close');
    return true;
  } catch {
    return false;
  }
}

/** SeaweedFS takes no port 0. These lie below the ports that the system hands to other tests. */
async function freePorts() {
  for (;;) {
    const first = randomInt(10_000, 32_000);
    const ports = PORT_FLAGS.map((_, offset) => first + offset);
    if ((await Promise.all(ports.map(isFree))).every(Boolean)) {
      return ports;
    }
  }
}

/** An S3 server on loopback, with one empty bucket. */
export async function startSeaweed(triesLeft = 3) {
  const folder = await mkdtemp(join(tmpdir(), 'benchstep-s3-'));
  const ports = await freePorts();
  const portOf = flag => ports[PORT_FLAGS.indexOf(flag)];
  const [accessKey, secretKey] = [randomUUID(), randomUUID()];
  const identity = {
    name: 'test',
    credentials: [{ accessKey, secretKey }],
    actions: ['Admin', 'Read', 'Write', 'List'],
  };
  await writeFile(
    join(folder, 's3.json'),
    JSON.stringify({ identities: [identity] }),
  );
  const weed = spawn(
    'weed',
    [
      '-logtostderr',
      'server',
      '-ip=127.0.0.1',
      '-ip.bind=127.0.0.1',
      ...PORT_FLAGS.map(flag => `${flag}=${portOf(flag)}`),
      `-dir=${folder}`,
      '-master.peers=none',
      '-master.telemetry=false',
      '-volume.minFreeSpace=0',
      `-filer.localSocket=${join(folder, 'filer.sock')}`,
      '-s3',
      '-s3.config=s3.json',
      '-s3.port.iceberg=0',
      `-s3.localSocket=${join(folder, 's3.sock')}`,
    ],
    {
      cwd: folder,
      env: {
        PATH: process.env.PATH,
        HOME: folder,
        TMPDIR: folder,
        // One volume a bucket; the usual seven would use up its eight.
        WEED_MASTER_VOLUME_GROWTH_COPY_1: '1',
      },
      stdio: ['ignore', 'ignore', 'pipe'],
    },
  );
  let log = '';
  weed.stderr.on('data', text => (log += text));
  const ended = once(weed, 'close');

  const credentials = { accessKeyId: accessKey, secretAccessKey: secretKey };
  const place = {
    endpoint: `http://127.0.0.1:${portOf('-s3.port')}`,
    region: 'us-east-1',
  };
  const s3 = new S3({
    ...place,
    credentials,
    defaultsMode: 'standard',
    forcePathStyle: true,
    maxAttempts: 1,
  });
  const Bucket = 'media';
  const stop = async () => {
    s3.destroy();
    weed.kill('SIGKILL');
    await ended;
    await rm(folder, { recursive: true });
    // No flag moves these sockets into the folder.
    for (const part of PARTS) {
      const port = portOf(`-${part}.port.grpc`);
      await rm(`/tmp/seaweedfs-${part}-grpc-${port}.sock`, { force: true });
    }
  };

  const whenReady = step =>
    eventually(() => weed.exitCode !== null || step()).catch(async failure => {
      await stop();
      throw failure;
    });
  await whenReady(() => expect(log).toContain('Start Seaweed S3 API Server'));
  await whenReady(() =>
    s3.headBucket({ Bucket }).catch(() => s3.createBucket({ Bucket })),
  );
  const write = () => s3.putObject({ Bucket, Key: 'ready', Body: 'yes' });
  // A new master takes one write, and then refuses others until it is 15 s old.
  await whenReady(write);
  await whenReady(write);
  await whenReady(() => s3.deleteObject({ Bucket, Key: 'ready' }));
  if (weed.exitCode !== null) {
    // Another program may have taken a port in the meantime.
    await stop();
    if (triesLeft === 1) {
      throw new Error(`SeaweedFS did not start:\n${log}`);
    }
    return startSeaweed(triesLeft - 1);
  }

  return {
    settings: {
      ...place,
      bucket: Bucket,
      accessKeyId: accessKey,
      secretAccessKey: secretKey,
    },
    async storedKeys() {
      const { Contents = [] } = await s3.listObjectsV2({ Bucket });
      return Contents.map(({ Key }) => Key);
    },
    stop,
  };
}
