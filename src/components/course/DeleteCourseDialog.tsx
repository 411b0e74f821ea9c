import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCourseEdit } from '../../hooks/course/useCourseData';
import {
  deleteCourse,
  type CourseSummary,
} from '../../storage/courses/courses';
import { ConfirmDialog } from '../common/ConfirmDialog';

interface DeleteCourseDialogProps {
  course: CourseSummary;
  onClose(): void;
}

export function DeleteCourseDialog({
  course,
  onClose,
}: DeleteCourseDialogProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const remove = useCourseEdit(course.id, database =>
    deleteCourse(database, course.id),
  );
  return (
    <ConfirmDialog
      title={t('course.deleteQuestion', { title: course.title })}
      message={t('course.deleteWarning')}
      confirmLabel={t('common.delete')}
      destructive
      busy={remove.isPending}
      onConfirm={() =>
        remove.mutate(undefined, { onSuccess: () => navigation.goBack() })
      }
      onClose={onClose}
    />
  );
}
