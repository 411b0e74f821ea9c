import ImageResizer from '@bam.tech/react-native-image-resizer';
import ImageEditor from '@react-native-community/image-editor';
import { Mutex } from 'async-mutex';
import { Platform } from 'react-native';
import { createThumbnail } from 'react-native-create-thumbnail';
import PdfPageImage from 'react-native-pdf-page-image';
import type { MediaTools, PixelSize } from '../mediaTools';
import { files } from './files';
import { toFileUri, toPath } from './fileUris';

const JPEG_QUALITY = 0.85;
const POSTER_SIDE = 1024;
/** The smallest that the PDF library draws. */
const TRIAL_SCALE = 0.1;

/** Each library writes where it likes, and may clear that place later. */
async function keep(
  { path, width, height }: PixelSize & { path: string },
  to: string,
): Promise<PixelSize> {
  await files.move(path, to);
  return { width, height };
}

const pdfMutex = new Mutex();

/** One job at a time, because closing a PDF deletes every page that was drawn from it. */
function withPdf<Result>(path: string, job: () => Promise<Result>) {
  return pdfMutex.runExclusive(() =>
    job().finally(() => PdfPageImage.close(path)),
  );
}

export const mediaTools: MediaTools = {
  async resizeImage(from, to, { maxSide, format }) {
    const rotation = 0;
    const keepMetadata = false;
    const picture = await ImageResizer.createResizedImage(
      toFileUri(from),
      maxSide,
      maxSide,
      format === 'png' ? 'PNG' : 'JPEG',
      100 * JPEG_QUALITY,
      rotation,
      null,
      keepMetadata,
      { mode: 'contain', onlyScaleDown: true },
    );
    return keep(picture, to);
  },
  async cropImage(from, to, { x, y, width, height }) {
    const picture = await ImageEditor.cropImage(toFileUri(from), {
      offset: { x, y },
      size: { width, height },
      format: 'jpeg',
      quality: JPEG_QUALITY,
    });
    await keep(picture, to);
  },
  async drawVideoPoster(from, to) {
    const poster = await createThumbnail({
      url: Platform.OS === 'ios' ? from : toFileUri(from),
      maxWidth: POSTER_SIDE,
      maxHeight: POSTER_SIDE,
    });
    return keep(poster, to);
  },
  countPdfPages: path =>
    withPdf(path, async () => (await PdfPageImage.open(path)).pageCount),
  drawPdfPage: (from, to, { page, maxSide }) =>
    withPdf(from, async () => {
      // Only drawing a page tells its size, rounded down to whole pixels.
      const trial = await PdfPageImage.generate(from, page - 1, TRIAL_SCALE);
      const side = (Math.max(trial.width, trial.height) + 1) / TRIAL_SCALE;
      const drawn = await PdfPageImage.generate(from, page - 1, maxSide / side);
      return keep({ ...drawn, path: toPath(drawn.uri) }, to);
    }),
};
