import type { Files } from '../../../src/device/files';
import type { Sharing } from '../../../src/device/sharing';
import { splitPath } from './opfs';

const create = <Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  fields: Partial<HTMLElementTagNameMap[Tag]>,
) => Object.assign(document.createElement(tag), fields);

/** A file is downloaded, and text is shown for copying. */
export function browserSharing(files: Files): Sharing {
  return {
    async shareFile(path) {
      const href = await files.uri(path);
      create('a', { href, download: splitPath(path)[1] }).click();
    },
    async shareText(text) {
      const dialog = create('dialog', { ariaLabel: 'System share sheet' });
      dialog.onclose = () => dialog.remove();
      dialog.append(
        create('h2', { textContent: 'System share sheet' }),
        create('p', { innerText: text }),
        create('button', {
          textContent: 'Back to Benchstep',
          onclick: () => dialog.close(),
        }),
      );
      document.body.appendChild(dialog).showModal();
    },
  };
}
