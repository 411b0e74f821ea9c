import { existsSync, readFileSync } from 'node:fs';
import { pathToFileURL } from 'node:url';
import { pickers } from '../../src/device/native/pickers';
import { ImagePicker, RNDocumentPicker } from './phone/mediaModules';
import { newFile, newFolder, onIos } from './phone/sandbox';

const NAME = 'Pumpe #2, 50% geöffnet.pdf';
const ANYTHING = { videos: true, multiple: true };

const answer = (method, response) =>
  ImagePicker[method].mockImplementation((_options, reply) => reply(response));

/** iOS hands over a copy of a document; Android lends the original. */
const documentUri = path =>
  onIos
    ? pathToFileURL(path).href
    : `content://provider/document/${encodeURIComponent(path)}`;

async function contentOf(picked) {
  const path = `${newFolder()}/saved`;
  await picked.saveTo(path);
  return readFileSync(path, 'utf8');
}

describe('the photo library and the camera', () => {
  test('hand over their temporary copies, to be moved or dropped', async () => {
    const paths = [newFile('first clip.mov', 'one'), newFile('b.jpg', 'two')];
    answer('launchImageLibrary', {
      assets: paths.map(path => ({
        uri: pathToFileURL(path).href,
        fileName: 'IMG_0001.mov',
        fileSize: 3,
      })),
    });
    const [kept, dropped] = await pickers.fromLibrary(ANYTHING);
    expect(kept).toMatchObject({ name: 'IMG_0001.mov', bytes: 3 });
    expect(await contentOf(kept)).toBe('one');
    await dropped.discard();
    expect(paths.filter(existsSync)).toEqual([]);
  });

  test.each([
    [ANYTHING, { mediaType: 'mixed', selectionLimit: 0 }],
    [
      { videos: false, multiple: false },
      { mediaType: 'photo', selectionLimit: 1 },
    ],
  ])(
    'ask for %j in common formats, and give nothing when cancelled',
    async (wish, options) => {
      answer('launchImageLibrary', { didCancel: true });
      expect(await pickers.fromLibrary(wish)).toEqual([]);
      expect(ImagePicker.launchImageLibrary.mock.calls[0][0]).toMatchObject({
        ...options,
        assetRepresentationMode: 'compatible',
        includeBase64: false,
      });
    },
  );

  test('name a new photo by its date, not by an id', async () => {
    const id = '8e81973e-0bec-47b0-b898-d190f9ebdacc';
    const fileName = onIos
      ? `${id.toUpperCase()}.jpg`
      : `rn_image_picker_lib_temp_${id}.jpg`;
    answer('launchCamera', {
      assets: [{ uri: `file:///${fileName}`, fileName }],
    });
    const [photo] = await pickers.fromCamera('photo');
    expect(photo.name).toMatch(/^\d{4}-\d\d-\d\d\.jpg$/);
  });

  test('fail when the library resolves with an error', async () => {
    answer('launchImageLibrary', {
      errorCode: 'others',
      errorMessage: 'ENOSPC',
    });
    await expect(pickers.fromLibrary(ANYTHING)).rejects.toThrow('ENOSPC');
  });
});

describe('documents', () => {
  test.each([
    { name: NAME, size: 6 },
    { name: null, size: null },
  ])('are saved when the source tells %j', async told => {
    const path = newFile(NAME, 'manual');
    RNDocumentPicker.pick.mockResolvedValue([
      { uri: documentUri(path), ...told },
    ]);
    const [picked] = await pickers.fromDocuments({ multiple: true });
    expect(picked).toMatchObject({ name: NAME, bytes: told.size });
    expect(String.fromCharCode(...(await picked.readStart(3)))).toBe('man');
    expect(await contentOf(picked)).toBe('manual');
    expect(RNDocumentPicker.pick.mock.calls[0][0]).toMatchObject({
      mode: 'import',
      allowMultiSelection: true,
    });
  });

  test('give nothing when cancelled, and fail otherwise', async () => {
    RNDocumentPicker.pick
      .mockRejectedValueOnce({ code: 'OPERATION_CANCELED' })
      .mockRejectedValueOnce({ code: 'NULL_PRESENTER' });
    expect(await pickers.fromDocuments({ multiple: false })).toEqual([]);
    await expect(pickers.fromDocuments({ multiple: false })).rejects.toEqual({
      code: 'NULL_PRESENTER',
    });
  });

  test("opened from another app leave no copy on iOS, and Android's original alone", async () => {
    const path = newFile(NAME, 'course');
    const picked = pickers.fromOpenedUrl(documentUri(path));
    expect(picked.name).toBe(NAME);
    expect(await contentOf(picked)).toBe('course');
    await picked.discard();
    expect(existsSync(path)).toBe(!onIos);
  });
});
