import {
  createContext,
  useContext,
  useEffect,
  useRef,
  useState,
  useSyncExternalStore,
  type ReactNode,
} from 'react';
import { releaseCapture } from 'react-native-view-shot';
import type { StageViewProps } from '../../stageRenderer';
import { toFileUri, toPath } from '../fileUris';
import { LabelShot, type LabelBody } from './LabelShot';

interface LabelPicturesProps extends Pick<StageViewProps, 'scene'> {
  children: ReactNode;
}

const FilesContext = createContext<Record<string, string | undefined>>({});

const keys = new WeakMap<LabelBody, string>();

/** Labels that look alike share a picture. This runs for each label at each frame of a gesture. */
function keyOf(label: LabelBody): string {
  const key = keys.get(label) ?? JSON.stringify(label);
  keys.set(label, key);
  return key;
}

/** The label's picture: none at first, and the last one while an edit is being shot. */
export function useLabelPicture(label: LabelBody) {
  const latest = useContext(FilesContext)[keyOf(label)];
  const [file, setFile] = useState(latest);
  if (latest && latest !== file) {
    setFile(latest);
  }
  // A shot is a path on iOS, and a URI on Android.
  return file && toFileUri(toPath(file));
}

/**
 * Turns the scene's labels into pictures, out of sight beneath its children.
 * Viro's own text cannot join Arabic letters or use our font, and an emoji crashes it on iOS.
 */
export function LabelPictures({ scene, children }: LabelPicturesProps) {
  const nodes = useSyncExternalStore(scene.subscribe, () => scene.get().nodes);
  const [files, setFiles] = useState<Record<string, string>>({});
  const taken = useRef<string[]>([]);
  useEffect(() => () => taken.current.forEach(releaseCapture), []);

  function keep(key: string, file: string) {
    taken.current.push(file);
    setFiles(known => ({ ...known, [key]: file }));
  }

  const missing = new Map<string, LabelBody>();
  for (const { body } of nodes) {
    if (body.type === 'label' && !files[keyOf(body)]) {
      missing.set(keyOf(body), body);
    }
  }

  return (
    <FilesContext value={files}>
      {Array.from(missing, ([key, label]) => (
        <LabelShot key={key} label={label} onShot={file => keep(key, file)} />
      ))}
      {children}
    </FilesContext>
  );
}
