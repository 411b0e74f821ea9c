// react-native-fs takes plain paths; the other libraries take and give percent-encoded URIs.

export const toFileUri = (path: string) =>
  `file://${path.split('/').map(encodeURIComponent).join('/')}`;

export const toPath = (fileUri: string) =>
  decodeURIComponent(fileUri.replace(/^file:\/\//, ''));
