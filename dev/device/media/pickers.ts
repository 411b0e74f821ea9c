import type { PickedFile, Pickers } from '../../../src/device/pickers';
import { splitPath, writeFile } from './opfs';

function picked(
  name: string,
  bytes: number | null,
  open: () => Promise<Blob>,
): PickedFile {
  return {
    name,
    bytes,
    readStart: async length =>
      new Uint8Array(await (await open()).slice(0, length).arrayBuffer()),
    saveTo: async path => writeFile(path, await open()),
    discard: async () => {},
  };
}

function choose(options: {
  accept?: string;
  capture?: string;
  multiple?: boolean;
}): Promise<PickedFile[]> {
  const input = document.body.appendChild(document.createElement('input'));
  return new Promise(resolve => {
    const finish = () => {
      input.remove();
      resolve(
        Array.from(input.files ?? [], file =>
          picked(file.name, file.size, async () => file),
        ),
      );
    };
    Object.assign(input, options, {
      type: 'file',
      hidden: true,
      onchange: finish,
      oncancel: finish,
    }).click();
  });
}

export const browserPickers: Pickers = {
  fromLibrary: ({ videos, multiple }) =>
    choose({ accept: videos ? 'image/*,video/*' : 'image/*', multiple }),
  fromCamera: kind =>
    choose({
      accept: kind === 'photo' ? 'image/*' : 'video/*',
      capture: 'environment',
    }),
  fromDocuments: choose,
  // A page cannot read another app's file, so here the address wraps a blob's: content:blob:….
  fromOpenedUrl: url =>
    picked(splitPath(url)[1], null, async () =>
      (await fetch(url.replace(/^content:/, ''))).blob(),
    ),
};
