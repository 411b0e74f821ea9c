import Copy from 'lucide-react-native/icons/copy';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../hooks/common/useToast';
import { useLessons } from '../../hooks/course/useLessons';
import { useStageListEdits } from '../../hooks/course/useStages';
import type { LessonRef } from '../../storage/courses/lessons';
import type { StageSummary } from '../../storage/courses/readStages';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { MenuSheet } from '../common/MenuSheet';
import { moveItems } from '../course/moveItems';

export interface OpenOptions {
  stage: StageSummary;
  step: 'menu' | 'copy' | 'move' | 'delete';
}

interface StageOptionsProps {
  lesson: LessonRef;
  stages: StageSummary[];
  open: OpenOptions | null;
  onChange(open: OpenOptions | null): void;
}

// A stage card's menu, and all that it opens.
export function StageOptions({
  lesson,
  stages,
  open,
  onChange,
}: StageOptionsProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const edits = useStageListEdits(lesson);
  const otherLessons =
    useLessons(lesson.courseId).data?.filter(
      ({ id }) => id !== lesson.lessonId,
    ) ?? [];
  if (!open) {
    return null;
  }
  const { stage, step } = open;
  const close = () => onChange(null);
  const goTo = (next: OpenOptions['step']) => () =>
    onChange({ stage, step: next });

  const announce = (message: string, undo: () => void) =>
    toast(message, { action: { label: t('editor.undo'), onPress: undo } });
  const slotIn = (lessonId: string) => ({
    ...lesson,
    lessonId,
    afterStageId: stage.id,
  });
  const transfers = {
    copy: (lessonId: string, message: string) =>
      edits.copy(
        { stageId: stage.id, to: slotIn(lessonId) },
        { onSuccess: copy => announce(message, () => edits.remove(copy.id)) },
      ),
    move: (lessonId: string, message: string) =>
      edits.move(
        { stageId: stage.id, to: slotIn(lessonId) },
        {
          onSuccess: to =>
            announce(message, () => edits.move({ stageId: stage.id, to })),
        },
      ),
  };

  switch (step) {
    case 'menu':
      return (
        <MenuSheet
          title={stage.title}
          onClose={close}
          items={[
            {
              icon: Copy,
              title: t('common.duplicate'),
              onPress: () =>
                transfers.copy(lesson.lessonId, t('course.stage.duplicated')),
            },
            ...moveItems(t, stages, stage.id, edits.reorder),
            otherLessons.length > 0 && {
              icon: CopyPlus,
              title: t('course.stage.copy.ask'),
              onPress: goTo('copy'),
            },
            otherLessons.length > 0 && {
              icon: FolderInput,
              title: t('course.stage.move.ask'),
              onPress: goTo('move'),
            },
            {
              icon: Trash,
              tone: 'wrong',
              title: t('common.delete'),
              onPress: goTo('delete'),
            },
          ]}
        />
      );
    case 'delete':
      return (
        <ConfirmDialog
          title={t('course.deleteQuestion', { title: stage.title })}
          message={t('course.stage.deleteWarning')}
          confirmLabel={t('common.delete')}
          destructive
          onConfirm={() => edits.remove(stage.id, { onSuccess: close })}
          onClose={close}
        />
      );
    default:
      return (
        <MenuSheet
          title={t(`course.stage.${step}.ask`)}
          onClose={close}
          items={otherLessons.map(({ id, title, stageCount }) => ({
            title,
            subtitle: t('common.stages', { count: stageCount }),
            onPress: () =>
              transfers[step](id, t(`course.stage.${step}.done`, { title })),
          }))}
        />
      );
  }
}
