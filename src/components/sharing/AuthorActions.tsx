import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNeedsConnection } from '../../hooks/account/useCloud';
import { useBackupState } from '../../hooks/sharing/useBackup';
import { useBackupList } from '../../hooks/sharing/useBackupList';
import type { CourseSummary } from '../../storage/courses/courses';
import { CourseCheckRow } from '../check/CourseCheckRow';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { ListRow } from '../common/ListRow';
import { BackupStatusRow } from './BackupStatusRow';
import { ShareSheet, type SheetPurpose } from './ShareSheet';

interface AuthorActionsProps {
  course: CourseSummary;
}

// Backing up, sharing and results, on the details of the user's own course.
export function AuthorActions({ course }: AuthorActionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const needsConnection = useNeedsConnection();
  const { record, linkStatus } = useBackupState(course.id);
  const [purpose, openSheet] = useState<SheetPurpose | null>(null);
  useBackupList();
  return (
    <>
      <ButtonRow>
        <Button
          icon={CloudUpload}
          label={t('sharing.backUp')}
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
      <BackupStatusRow
        courseId={course.id}
        hint={t('sharing.backup.orExport')}
        onPress={() => openSheet('backup')}
      />
      <CourseCheckRow courseId={course.id} />
      {record?.remoteVersion ? (
        <ListRow
          icon={ChartColumn}
          title={t('results.title')}
          subtitle={t('results.summary')}
          onPress={() =>
            navigation.navigate('Results', { courseId: course.id })
          }
        />
      ) : null}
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
