import { useTranslation } from 'react-i18next';
import { usePublishing } from '../../hooks/sharing/usePublishing';
import type { CourseSummary } from '../../storage/courses/courses';
import { Sheet } from '../common/Sheet';
import { ExportFileRow } from '../media/ExportFileRow';
import { BackupSection } from './BackupSection';
import { ConflictDialog } from './ConflictDialog';
import { LinkSection } from './LinkSection';

export type SheetPurpose = 'backup' | 'link';

interface ShareSheetProps {
  course: CourseSummary;
  /** What the user came for, which stands first. */
  purpose: SheetPurpose;
  onClose(): void;
}

// Every way to get a course off the phone.
export function ShareSheet({ course, purpose, onClose }: ShareSheetProps) {
  const { t } = useTranslation();
  const publishing = usePublishing(course);
  const isForLink = purpose === 'link';
  const backup = <BackupSection courseId={course.id} isMain={!isForLink} />;
  return (
    <>
      <Sheet title={t('sharing.title')} onClose={onClose}>
        {!isForLink && backup}
        <LinkSection
          courseId={course.id}
          publishing={publishing}
          isMain={isForLink}
        />
        {isForLink && backup}
        <ExportFileRow courseId={course.id} />
      </Sheet>
      <ConflictDialog
        courseId={course.id}
        onAnswered={publishing.afterConflict}
      />
    </>
  );
}
