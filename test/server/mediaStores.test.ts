import { randomBytes, randomUUID } from 'node:crypto';
import { rename } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { openFolderStore } from '../../server/src/media/stores/folderStore';
import { openS3Store } from '../../server/src/media/stores/s3Store';
import { MEGABYTE } from '../../src/course/limits';
import { cableTo } from './support/cable';
import { newFile, times } from './support/fixtures';
import { hasSeaweed, startSeaweed } from './support/seaweed';
import { createSite } from './support/Site';

async function folder({ mediaDir }) {
  return {
    store: await openFolderStore(mediaDir),
    cut: () => rename(mediaDir, `${mediaDir}-away`),
    mend: () => rename(`${mediaDir}-away`, mediaDir),
  };
}

async function bucket(site) {
  const { settings, storedKeys, stop } = await startSeaweed();
  site.afterwards(stop);
  site.storedKeys = storedKeys;
  const { url: endpoint, cut, mend, remove } = await cableTo(settings.endpoint);
  site.afterwards(remove);
  return { store: await openS3Store({ ...settings, endpoint }), cut, mend };
}

function describeStore(open) {
  let store;
  let cut;
  let mend;
  const site = createSite(async () => {
    ({ store, cut, mend } = await open(site));
    await site.serveHere({ mediaStore: store });
  });
  const read = (key, start, end) => buffer(store.read(key, { start, end }));

  async function write(chunks) {
    const key = randomUUID();
    const content = Buffer.concat(chunks);
    await store.write(key, Readable.from(chunks), content.length);
    return { key, content };
  }

  test('gives back any range of what was written', async () => {
    const { key, content } = await write(times(9, () => randomBytes(MEGABYTE)));
    const size = content.length;
    for (const [start, end] of [
      [0, size],
      [0, 1],
      [MEGABYTE - 1, 5 * MEGABYTE + 1],
      [size - 1, size],
    ]) {
      const bytes = await read(key, start, end);
      expect(bytes.equals(content.subarray(start, end))).toBe(true);
    }
  });

  test('removes one object, also twice, and no other', async () => {
    const gone = await write([Buffer.from('gone')]);
    const kept = await write([Buffer.from('kept')]);
    await store.remove(gone.key);
    await store.remove(gone.key);

    await expect(read(gone.key, 0, 4)).rejects.toThrow();
    expect(String(await read(kept.key, 0, 4))).toBe('kept');
  });

  test('fails a write with its content’s own failure', async () => {
    const failure = new Error('The phone went away');
    async function* cutOff() {
      yield Buffer.from('half');
      throw failure;
    }
    await expect(store.write(randomUUID(), cutOff(), 8)).rejects.toBe(failure);
  });

  test('while it is away the server says so, and afterwards nothing is lost or left over', async () => {
    const [author, leaver] = await Promise.all(times(2, () => site.signIn()));
    const [whole, half] = [newFile(), newFile(MEGABYTE)];
    await author.upload(whole);
    await author.uploadPart(half, 0, 1000);
    await leaver.upload(whole);
    const [{ key }] = await site.sql(
      'SELECT key FROM media_pieces WHERE owner_id = $1',
      leaver.user.id,
    );

    await cut();
    const outcomes = [
      (await author.uploadPart(half, 1000, MEGABYTE)).outcome,
      (await author.get(`/assets/${whole.asset.id}`)).outcome,
      (await leaver.delete('/account')).outcome,
    ];
    await mend();

    expect(outcomes).toEqual([
      '502 storage_failed',
      '502 storage_failed',
      '204',
    ]);
    expect((await author.uploadPart(half, 1000, MEGABYTE)).outcome).toBe('200');
    expect(await author.canDownload(half)).toBe(true);
    expect(await author.canDownload(whole)).toBe(true);
    expect(await site.storedKeys()).toContain(key);
    await site.backend.tidyUp();
    expect(await site.storedKeys()).not.toContain(key);
  });
}

describe('the folder store', () => describeStore(folder));

if (hasSeaweed) {
  describe('the S3 store', () => describeStore(bucket));
} else {
  process.stderr.write(
    'Skipped the S3 half of the media store tests: SeaweedFS (`weed`) is not on PATH.\n',
  );
}
