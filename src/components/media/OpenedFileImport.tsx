import { useState } from 'react';
import { useDevice } from '../../hooks/common/useDevice';
import { CourseFileImport } from './CourseFileImport';

interface OpenedFileImportProps {
  /** Read once, so give each address its own `key`. */
  url: string;
  onDone(): void;
}

// Imports a course file that another app opened with this one.
export function OpenedFileImport({ url, onDone }: OpenedFileImportProps) {
  const { pickers } = useDevice();
  const [file] = useState(() => pickers.fromOpenedUrl(url));
  return <CourseFileImport file={file} onDone={() => onDone()} />;
}
