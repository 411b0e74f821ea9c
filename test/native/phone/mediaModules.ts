import { readFileSync, rmSync } from 'node:fs';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { newFile, onIos } from './sandbox';

// These decoders read and write JSON in place of pixels: {width, height} for a picture or a
// video, and a list of those for a PDF.
const decode = path => JSON.parse(readFileSync(path, 'utf8'));

function draw(source, scale) {
  const width = Math.floor(source.width * scale);
  const height = Math.floor(source.height * scale);
  const path = newFile('output', JSON.stringify({ width, height }));
  return { path, uri: pathToFileURL(path).href, width, height };
}

const scaleToFit = (source, width, height) =>
  Math.min(width / source.width, height / source.height);

export const ImageResizer = {
  createResizedImage: jest.fn(
    async (uri, width, height, _format, _quality, _mode, onlyScaleDown) => {
      const source = decode(fileURLToPath(uri));
      const scale = scaleToFit(source, width, height);
      return draw(source, onlyScaleDown ? Math.min(scale, 1) : scale);
    },
  ),
};

export const RNCImageEditor = {
  cropImage: jest.fn(async (_uri, { size }) => draw(size, 1)),
};

export const CreateThumbnail = {
  async create({ url, maxWidth, maxHeight }) {
    if (onIos) {
      return draw(decode(url), 1);
    }
    const source = decode(fileURLToPath(url));
    const poster = draw(source, scaleToFit(source, maxWidth, maxHeight));
    return { ...poster, path: `file://${poster.path}` };
  },
};

let drawnPages = [];

export const PdfPageImage = {
  openPdf: async path => ({ pageCount: decode(path).length }),
  async generate(pdf, index, scale) {
    const page = draw(decode(pdf)[index], scale);
    drawnPages.push({ pdf, path: page.path });
    return { ...page, path: undefined };
  },
  closePdf: jest.fn(async closed => {
    drawnPages
      .filter(({ pdf }) => pdf === closed)
      .forEach(({ path }) => rmSync(path, { force: true }));
    drawnPages = drawnPages.filter(({ pdf }) => pdf !== closed);
  }),
};

export const ImagePicker = {
  launchImageLibrary: jest.fn(),
  launchCamera: jest.fn(),
};

export const RNDocumentPicker = { pick: jest.fn() };
