// Paths in the browser's private file system, which itself knows only handles.

export function splitPath(path: string): [folder: string, name: string] {
  const slash = path.lastIndexOf('/');
  return [path.slice(0, slash), path.slice(slash + 1)];
}

export async function folderHandle(path: string, create = false) {
  let folder = await navigator.storage.getDirectory();
  for (const name of path.split('/').filter(Boolean)) {
    folder = await folder.getDirectoryHandle(name, { create });
  }
  return folder;
}

export async function fileHandle(path: string, create = false) {
  const [folder, name] = splitPath(path);
  return (await folderHandle(folder)).getFileHandle(name, { create });
}

/** The file stays on disk until it is read. */
export async function openFile(path: string): Promise<File> {
  return (await fileHandle(path)).getFile();
}

export async function createFile(path: string) {
  return (await fileHandle(path, true)).createWritable();
}

export async function writeFile(path: string, content: Blob): Promise<void> {
  await content.stream().pipeTo(await createFile(path));
}
