import { existsSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { archives } from '../../src/device/native/archives';
import { files } from '../../src/device/native/files';
import { sweepLeftovers } from '../../src/device/native/leftovers';
import { RNZipArchive } from './phone/fileModules';
import { caches, documents, newFile, newFolder } from './phone/sandbox';

describe('files', () => {
  test('knows its folders and the free space', async () => {
    expect(files).toMatchObject({ dataFolder: documents, cacheFolder: caches });
    expect(await files.freeBytes()).toBe(5e9);
  });

  test('writes, lists, hashes and removes', async () => {
    const folder = `${newFolder()}/a`;
    await files.makeFolder(`${folder}/inner`);
    await files.appendText(`${folder}/note.txt`, 'a');
    await files.appendText(`${folder}/note.txt`, 'bc');
    expect(await files.list(folder)).toEqual([
      { name: 'inner', bytes: 0, isFolder: true },
      { name: 'note.txt', bytes: 3, isFolder: false },
    ]);
    expect(await files.sha256(`${folder}/note.txt`)).toMatch(/^ba7816bf8f01/);
    await files.remove(folder);
    expect(existsSync(folder)).toBe(false);
  });

  test('keeps text in any script', async () => {
    const path = newFile('course.json');
    await files.appendText(path, 'Größe 阀 🔧');
    expect(await files.readText(path)).toBe('Größe 阀 🔧');
    expect(await files.size(path)).toBe(16);
  });

  test('refuses text that is not UTF-8, but not an empty file', async () => {
    const latin1 = newFile('course.json', Buffer.from('Größe', 'latin1'));
    await expect(files.readText(latin1)).rejects.toThrow();
    expect(await files.readText(newFile('empty.json'))).toBe('');
  });

  test('takes a missing file or folder calmly', async () => {
    const missing = `${caches}/missing`;
    expect(await files.size(missing)).toBeNull();
    expect(await files.list(missing)).toEqual([]);
    await files.remove(missing);
  });

  test.each(['copy', 'move'])(
    '%s replaces a file, but only with another',
    async method => {
      const target = newFile('target', 'old');
      await expect(
        files[method](`${caches}/missing`, target),
      ).rejects.toThrow();
      expect(readFileSync(target, 'utf8')).toBe('old');

      const source = newFile('source', 'new');
      await files[method](source, target);
      expect(readFileSync(target, 'utf8')).toBe('new');
      expect(existsSync(source)).toBe(method === 'copy');
    },
  );

  test.each([
    [1, 2, [1, 254]],
    [3, 9, [255]],
    [4, 8, []],
    [0, 0, []],
  ])('reads from %i up to %i bytes', async (offset, length, expected) => {
    const path = newFile('clip.mp4', Uint8Array.of(0, 1, 254, 255));
    expect([...(await files.readBytes(path, offset, length))]).toEqual(
      expected,
    );
  });

  test('overwrites bytes in place', async () => {
    const path = newFile('clip.mp4', Uint8Array.of(1, 2, 3, 4));
    await files.writeBytes(path, 0, Uint8Array.of(9, 200, 0).subarray(1));
    expect([...readFileSync(path)]).toEqual([200, 0, 3, 4]);
  });

  test('gives a URI that leads back to any name', async () => {
    const path = `${caches}/50% of #2? Größe+.json`;
    expect(fileURLToPath(await files.uri(path))).toBe(path);
  });
});

test('a launch sweeps away only the temporary files of the last run', async () => {
  for (const name of [
    'rn_image_picker_lib_temp_1.mp4',
    'upload-1',
    'previews',
  ]) {
    await files.appendText(`${caches}/${name}`, 'left');
  }
  await sweepLeftovers();
  expect(await files.list(caches)).toMatchObject([{ name: 'previews' }]);
});

describe('archives', () => {
  test('lists entries', async () => {
    RNZipArchive.listContents.mockResolvedValue([
      { path: 'media/', size: 0, isDirectory: true },
      { path: 'course.json', size: 90, compressedSize: 40, isDirectory: false },
    ]);
    expect(await archives.list('/a.zip')).toEqual([
      { name: 'media/', bytes: 0, isFolder: true },
      { name: 'course.json', bytes: 90, isFolder: false },
    ]);
  });

  test('extracts only what is named, and reports only its own progress', async () => {
    const onProgress = jest.fn();
    await archives.extract('/a.zip', [], '/out');
    await archives.extract('/a.zip', ['course.json'], '/out', onProgress);
    expect(RNZipArchive.unzip.mock.calls).toEqual([
      ['/a.zip', '/out', 'UTF-8', ['course.json']],
    ]);

    await archives.extract('/b.zip', ['course.json'], '/out');
    expect(onProgress.mock.calls).toEqual([[0], [0.5], [1]]);
  });

  test('packs into a fresh archive, without compression', async () => {
    const archive = newFile('Valve.benchstep', 'an earlier export');
    await archives.pack('/staging', archive);
    expect(existsSync(archive)).toBe(false);
    expect(RNZipArchive.zipFolder).toHaveBeenCalledWith('/staging', archive, 0);
  });
});
