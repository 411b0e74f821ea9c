import Share, { type ShareOptions } from 'react-native-share';
import type { Sharing } from '../sharing';
import { toFileUri } from './fileUris';

async function openSheet(options: ShareOptions) {
  await Share.open({ ...options, failOnCancel: false });
}

export const sharing: Sharing = {
  shareFile: (path, type) => openSheet({ url: toFileUri(path), type }),
  shareText: message => openSheet({ message }),
};
