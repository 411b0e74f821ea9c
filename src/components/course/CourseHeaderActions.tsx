import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDuplicateCourse } from '../../hooks/course/useDuplicateCourse';
import type { CourseSummary } from '../../storage/courses/courses';
import { IconButton } from '../common/IconButton';
import { Pill } from '../common/Pill';
import { DeleteCourseDialog } from './DeleteCourseDialog';
import { DuplicateProgress } from './DuplicateProgress';

interface CourseHeaderActionsProps {
  course: CourseSummary;
}

export function CourseHeaderActions({ course }: CourseHeaderActionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const duplicate = useDuplicateCourse();
  const [isDeleting, setDeleting] = useState(false);
  return (
    <Pill>
      {course.access === 'own' && (
        <IconButton
          bare
          icon={Pencil}
          label={t('course.editInfo')}
          onPress={() =>
            navigation.navigate('CourseInfo', { courseId: course.id })
          }
        />
      )}
      <IconButton
        bare
        icon={Copy}
        label={t('common.duplicate')}
        onPress={() => duplicate.start(course.id)}
      />
      <IconButton
        bare
        icon={Trash}
        tone="wrong"
        label={t('common.delete')}
        onPress={() => setDeleting(true)}
      />
      <DuplicateProgress progress={duplicate.progress} />
      {isDeleting && (
        <DeleteCourseDialog
          course={course}
          onClose={() => setDeleting(false)}
        />
      )}
    </Pill>
  );
}
