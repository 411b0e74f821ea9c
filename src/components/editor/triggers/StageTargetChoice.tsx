import BookOpen from 'lucide-react-native/icons/book-open';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOutline } from '../../../hooks/course/useCourses';
import type { EditorSession } from '../../../hooks/editor/EditorSession';
import { ChoiceChips } from '../../common/ChoiceChips';
import { ListRow } from '../../common/ListRow';
import { MenuSheet } from '../../common/MenuSheet';

interface StageTargetChoiceProps {
  editor: EditorSession;
  targetId: string | null;
  onChange(stageId: string): void;
}

// Any stage of the course, a lesson at a time, since there may be 1,500 of them.
export function StageTargetChoice({
  editor,
  targetId,
  onChange,
}: StageTargetChoiceProps) {
  const { t } = useTranslation();
  const lessons =
    useOutline(editor.courseId).data?.filter(
      ({ stages }) => stages.length > 0,
    ) ?? [];
  const [chosenId, setChosenId] = useState<string>();
  const [isChoosing, setChoosing] = useState(false);
  const lessonId =
    chosenId ??
    lessons.find(({ stages }) => stages.some(({ id }) => id === targetId))
      ?.id ??
    editor.lessonId;
  const lesson = lessons.find(({ id }) => id === lessonId);
  if (!lesson) {
    return null;
  }
  return (
    <>
      {lessons.length > 1 && (
        <ListRow
          icon={BookOpen}
          title={lesson.title}
          subtitle={t('editor.trigger.otherLesson')}
          onPress={() => setChoosing(true)}
        />
      )}
      <ChoiceChips
        label={t('editor.trigger.targetStage')}
        choices={lesson.stages.map(({ id, title }) => ({
          value: id,
          label: id === editor.stage.id ? editor.stage.title : title,
        }))}
        value={targetId}
        onChange={onChange}
      />
      {isChoosing && (
        <MenuSheet
          title={t('course.lesson.heading')}
          items={lessons.map(({ id, title }) => ({
            title,
            onPress: () => setChosenId(id),
          }))}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
