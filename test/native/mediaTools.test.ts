import { readFileSync } from 'node:fs';
import { pathToFileURL } from 'node:url';
import { mediaTools } from '../../src/device/native/mediaTools';
import {
  ImageResizer,
  PdfPageImage,
  RNCImageEditor,
} from './phone/mediaModules';
import { newFile, newFolder } from './phone/sandbox';

const A4 = { width: 595.3, height: 841.9 };
const POSTER = { width: 3370, height: 2384 };

const media = content => newFile('my file', JSON.stringify(content));
const newPath = () => `${newFolder()}/result`;
const written = path => JSON.parse(readFileSync(path, 'utf8'));

test.each([
  ['jpeg', { width: 4096, height: 3072 }, { width: 2048, height: 1536 }],
  ['png', { width: 300, height: 200 }, { width: 300, height: 200 }],
])(
  'shrinks a %s without its metadata, and never enlarges it',
  async (format, from, expected) => {
    const to = newPath();
    expect(
      await mediaTools.resizeImage(media(from), to, { maxSide: 2048, format }),
    ).toEqual(expected);
    expect(written(to)).toEqual(expected);

    const [encoding, quality, , , rotation, , keepMeta] =
      ImageResizer.createResizedImage.mock.calls[0].slice(3);
    expect([encoding, quality, rotation, keepMeta]).toEqual([
      format.toUpperCase(),
      85,
      0,
      false,
    ]);
  },
);

test('crops to a JPEG', async () => {
  const [from, to] = [media(POSTER), newPath()];
  const size = { width: 1600, height: 900 };
  await mediaTools.cropImage(from, to, { x: 10, y: 20, ...size });
  expect(RNCImageEditor.cropImage).toHaveBeenCalledWith(
    pathToFileURL(from).href,
    {
      offset: { x: 10, y: 20 },
      size,
      format: 'jpeg',
      quality: 0.85,
    },
  );
  expect(written(to)).toEqual(size);
});

test("draws a poster in the video's proportions", async () => {
  const to = newPath();
  const size = await mediaTools.drawVideoPoster(
    media({ width: 1080, height: 1920 }),
    to,
  );
  expect(size.width / size.height).toBeCloseTo(9 / 16);
  expect(written(to)).toEqual(size);
});

test('draws several pages of one PDF at once, each just within the limit', async () => {
  const pdf = media([A4, POSTER]);
  const paths = [newPath(), newPath()];
  const [pages, first, second] = await Promise.all([
    mediaTools.countPdfPages(pdf),
    ...paths.map((to, index) =>
      mediaTools.drawPdfPage(pdf, to, { page: index + 1, maxSide: 2048 }),
    ),
  ]);
  expect(pages).toBe(2);
  expect(paths.map(written)).toEqual([first, second]);
  for (const longSide of [first.height, second.width]) {
    expect(longSide).toBeGreaterThan(2000);
    expect(longSide).toBeLessThanOrEqual(2048);
  }
});

test('closes a PDF that fails, and goes on to the next', async () => {
  const damaged = newFile('damaged.pdf', '%PDF');
  await expect(mediaTools.countPdfPages(damaged)).rejects.toThrow();
  expect(PdfPageImage.closePdf).toHaveBeenCalledWith(damaged);
  expect(await mediaTools.countPdfPages(media([A4]))).toBe(1);
});
