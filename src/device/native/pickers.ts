import { copyFile } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  pick,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import type { PickedFile, Pickers } from '../pickers';
import { files, readRange } from './files';
import { toPath } from './fileUris';

type Source = Omit<PickedFile, 'name' | 'bytes'>;

/** A copy that the system made for this app, which is ours to move or remove. */
const ownCopy = (uri: string): Source => ({
  readStart: length => files.readBytes(toPath(uri), 0, length),
  saveTo: path => files.move(toPath(uri), path),
  discard: () => files.remove(toPath(uri)),
});

/** Another app's file, which Android lets us read through its content URI. */
const borrowed = (uri: string): Source => ({
  readStart: length => readRange(uri, 0, length),
  saveTo: path => copyFile(uri, path),
  discard: async () => {},
});

const documentAt = Platform.OS === 'ios' ? ownCopy : borrowed;

const lastSegment = (uri: string) => toPath(uri).replace(/^.*[/:]/, '');

/** The photo picker names its own files by a UUID, which would be no name to show. */
function readableName(name: string) {
  const today = new Date().toISOString().slice(0, 10);
  return name.replace(/^(rn_image_picker_lib_temp_)?[\dA-F-]{36}/i, today);
}

function fromImagePicker(response: ImagePickerResponse): PickedFile[] {
  if (response.errorCode) {
    throw new Error(response.errorMessage ?? response.errorCode);
  }
  return (response.assets ?? []).map(({ uri = '', fileName, fileSize }) => ({
    name: readableName(fileName ?? lastSegment(uri)),
    bytes: fileSize ?? null,
    ...ownCopy(uri),
  }));
}

export const pickers: Pickers = {
  fromLibrary: ({ videos, multiple }) =>
    launchImageLibrary({
      mediaType: videos ? 'mixed' : 'photo',
      selectionLimit: multiple ? 0 : 1,
      // JPEG and H.264, which every learner's phone can show, in place of HEIC and HEVC.
      assetRepresentationMode: 'compatible',
    }).then(fromImagePicker),
  fromCamera: mediaType =>
    launchCamera({
      mediaType,
      formatAsMp4: true,
      presentationStyle: 'fullScreen',
    }).then(fromImagePicker),
  async fromDocuments({ multiple }) {
    try {
      // No type filter: many sources know no type for a model or a course file.
      const documents = await pick({ allowMultiSelection: multiple });
      return documents.map(({ uri, name, size }) => ({
        name: name ?? lastSegment(uri),
        bytes: size,
        ...documentAt(uri),
      }));
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return [];
      }
      throw error;
    }
  },
  fromOpenedUrl: url => ({
    name: lastSegment(url),
    bytes: null,
    ...documentAt(url),
  }),
};
