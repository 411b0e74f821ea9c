import FileInput from 'lucide-react-native/icons/file-input';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PickedFile } from '../../device/pickers';
import { useDevice } from '../../hooks/common/useDevice';
import { useShowError } from '../../hooks/common/useErrors';
import { ListRow } from '../common/ListRow';
import { CourseFileImport } from './CourseFileImport';

interface ImportFileRowProps {
  /** Called just before the new course opens. */
  onImported(): void;
}

// The way to a course that needs neither an account nor a connection.
export function ImportFileRow({ onImported }: ImportFileRowProps) {
  const { t } = useTranslation();
  const { pickers } = useDevice();
  const showError = useShowError();
  const [[file], setPicked] = useState<PickedFile[]>([]);
  return (
    <>
      <ListRow
        icon={FileInput}
        title={t('media.file.import')}
        subtitle={t('media.file.importHint')}
        onPress={() =>
          pickers.fromDocuments({ multiple: false }).then(setPicked, showError)
        }
      />
      {file && (
        <CourseFileImport
          file={file}
          onDone={wasImported => {
            setPicked([]);
            if (wasImported) {
              onImported();
            }
          }}
        />
      )}
    </>
  );
}
