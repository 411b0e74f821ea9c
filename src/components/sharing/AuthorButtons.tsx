import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isRequested } from '../../cloud/backup/status';
import { useNeedsConnection } from '../../hooks/account/useCloud';
import { useBackupState } from '../../hooks/sharing/useBackup';
import { useBackupList } from '../../hooks/sharing/useBackupList';
import type { CourseSummary } from '../../storage/courses/courses';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { ShareSheet, type SheetPurpose } from './ShareSheet';

interface AuthorButtonsProps {
  course: CourseSummary;
}

// Back up and Share, each with a word on anything that is still open.
export function AuthorButtons({ course }: AuthorButtonsProps) {
  const { t } = useTranslation();
  const needsConnection = useNeedsConnection();
  const { status, linkStatus } = useBackupState(course.id);
  const [purpose, openSheet] = useState<SheetPurpose | null>(null);
  const isUnsettled = isRequested(status) || status === 'conflict';
  // Another phone may have shared the course or deleted its backup.
  useBackupList();
  return (
    <>
      <ButtonRow>
        <Button
          icon={CloudUpload}
          label={t('sharing.backUp')}
          note={isUnsettled ? t(`sharing.backup.status.${status}`) : undefined}
          onPress={() => openSheet('backup')}
          {...needsConnection}
        />
        <Button
          icon={Share2}
          label={t('sharing.share')}
          note={
            linkStatus === 'none'
              ? undefined
              : t(`sharing.link.status.${linkStatus}`)
          }
          onPress={() => openSheet('link')}
          {...needsConnection}
        />
      </ButtonRow>
      {purpose && (
        <ShareSheet
          course={course}
          purpose={purpose}
          onClose={() => openSheet(null)}
        />
      )}
    </>
  );
}
