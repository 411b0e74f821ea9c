import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useBackupState } from '../../hooks/sharing/useBackup';
import type { CourseSummary } from '../../storage/courses/courses';
import { CourseCheckRow } from '../check/CourseCheckRow';
import { ListRow } from '../common/ListRow';
import { SettingsSection } from '../settings/SettingsSection';
import { BackupStatusRow } from './BackupStatusRow';
import { ShareSheet } from './ShareSheet';

interface AuthorRowsProps {
  course: CourseSummary;
}

// How the course stands. The backup's row opens the sheet offline too, for exporting a file.
export function AuthorRows({ course }: AuthorRowsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const courseId = course.id;
  const { record } = useBackupState(courseId);
  const [isSheetOpen, setSheetOpen] = useState(false);
  return (
    <SettingsSection title={t('sharing.standing')}>
      <BackupStatusRow
        courseId={courseId}
        hint={t('sharing.backup.orExport')}
        onPress={() => setSheetOpen(true)}
      />
      <CourseCheckRow courseId={courseId} />
      {record?.remoteVersion ? (
        <ListRow
          icon={ChartColumn}
          title={t('results.title')}
          subtitle={t('results.summary')}
          onPress={() => navigation.navigate('Results', { courseId })}
        />
      ) : null}
      {isSheetOpen && (
        <ShareSheet
          course={course}
          purpose="backup"
          onClose={() => setSheetOpen(false)}
        />
      )}
    </SettingsSection>
  );
}
