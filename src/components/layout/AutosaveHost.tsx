import SaveOff from 'lucide-react-native/icons/save-off';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../hooks/common/useDevice';
import { useStore } from '../../hooks/common/useStore';
import { AutosaveContext } from '../../hooks/course/useAutosave';
import { Autosave } from '../../storage/courses/Autosave';
import { isDiskFull } from '../../storage/diskSpace';
import { FloatingBanner } from './FloatingBanner';

interface AutosaveHostProps {
  children: ReactNode;
}

// While an edit cannot be saved, that is said on whichever screen the author is.
export function AutosaveHost({ children }: AutosaveHostProps) {
  const { t } = useTranslation();
  const { database } = useDevice();
  const [autosave] = useState(() => new Autosave(database));
  const failure = useStore(autosave.status, status => status.failure);
  return (
    <AutosaveContext value={autosave}>
      {children}
      {failure !== null && (
        <FloatingBanner
          icon={SaveOff}
          tone="wrong"
          message={t(
            isDiskFull(failure)
              ? 'editor.unsaved.diskFull'
              : 'editor.unsaved.other',
          )}
        />
      )}
    </AutosaveContext>
  );
}
