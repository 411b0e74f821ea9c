import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../common/ListRow';
import { CourseCheckSheet } from './CourseCheckSheet';

interface CourseCheckRowProps {
  courseId: string;
}

// The check reads every stage, so it waits to be asked.
export function CourseCheckRow({ courseId }: CourseCheckRowProps) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={ListChecks}
        title={t('check.title')}
        subtitle={t('check.purpose')}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <CourseCheckSheet courseId={courseId} onClose={() => setOpen(false)} />
      )}
    </>
  );
}
