import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { useLessonEdits } from '../../hooks/course/useLessons';
import type { LessonSummary } from '../../storage/courses/lessons';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { IconButton } from '../common/IconButton';
import { MenuSheet } from '../common/MenuSheet';
import { moveItems } from './moveItems';
import { TitleDialog } from './TitleDialog';

interface LessonOptionsProps {
  lesson: LessonSummary;
  lessons: LessonSummary[];
  edits: ReturnType<typeof useLessonEdits>;
}

// A lesson row's menu button, and all that it opens.
export function LessonOptions({ lesson, lessons, edits }: LessonOptionsProps) {
  const { t } = useTranslation();
  const [open, setOpen] = useState<'menu' | 'rename' | 'delete' | null>(null);
  const close = () => setOpen(null);
  return (
    <>
      <IconButton
        bare
        icon={EllipsisVertical}
        label={t('common.optionsFor', { name: lesson.title })}
        onPress={() => setOpen('menu')}
      />
      {open === 'menu' && (
        <MenuSheet
          title={lesson.title}
          onClose={close}
          items={[
            {
              icon: Pencil,
              title: t('common.rename'),
              onPress: () => setOpen('rename'),
            },
            ...moveItems(t, lessons, lesson.id, edits.reorder),
            {
              icon: Trash,
              tone: 'wrong',
              title: t('common.delete'),
              onPress: () => setOpen('delete'),
            },
          ]}
        />
      )}
      {open === 'rename' && (
        <TitleDialog
          heading={t('course.lesson.rename')}
          initialTitle={lesson.title}
          onSave={title => edits.rename({ lessonId: lesson.id, title })}
          onClose={close}
        />
      )}
      {open === 'delete' && (
        <ConfirmDialog
          title={t('course.deleteQuestion', { title: lesson.title })}
          message={t('course.lesson.deleteWarning')}
          confirmLabel={t('common.delete')}
          destructive
          onConfirm={() => edits.remove(lesson.id)}
          onClose={close}
        />
      )}
    </>
  );
}
