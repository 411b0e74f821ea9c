import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { requireWithinLimit } from '../../course/limits';
import { useAttempt } from '../../hooks/common/useErrors';
import { useLessonEdits } from '../../hooks/course/useLessons';
import type { CourseSummary } from '../../storage/courses/courses';
import type { LessonSummary } from '../../storage/courses/lessons';
import { Button } from '../common/Button';
import { ListRow } from '../common/ListRow';
import { NumberBadge } from '../common/NumberBadge';
import { ReorderGrid } from '../common/ReorderGrid';
import { StateMessage } from '../common/StateMessage';
import { LessonOptions } from './LessonOptions';
import { TitleDialog } from './TitleDialog';

interface LessonListProps extends Pick<
  ComponentProps<typeof ReorderGrid>,
  'scrollRef'
> {
  course: CourseSummary;
  lessons: LessonSummary[];
}

// An author arranges the lessons and opens them; a learner starts playing from one.
export function LessonList({ course, lessons, scrollRef }: LessonListProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const attempt = useAttempt();
  const edits = useLessonEdits(course.id);
  const [newTitle, setNewTitle] = useState<string | null>(null);
  const refTo = (lesson: LessonSummary) => ({
    courseId: course.id,
    lessonId: lesson.id,
  });
  const rowOf = (lesson: LessonSummary, index: number) => ({
    leading: <NumberBadge number={index + 1} />,
    title: lesson.title,
    subtitle: t('common.stages', { count: lesson.stageCount }),
  });

  if (course.access !== 'own') {
    return lessons.map((lesson, index) => (
      <ListRow
        key={lesson.id}
        {...rowOf(lesson, index)}
        disabled={lesson.stageCount === 0}
        onPress={() => navigation.navigate('Player', refTo(lesson))}
      />
    ));
  }

  const startAdding = () => {
    requireWithinLimit('lessons', lessons.length + 1);
    setNewTitle(t('course.lesson.numbered', { number: lessons.length + 1 }));
  };
  return (
    <>
      {lessons.length === 0 ? (
        <StateMessage
          icon={BookOpen}
          title={t('course.lesson.none')}
          message={t('course.lesson.noneHint')}
        />
      ) : (
        <ReorderGrid
          items={lessons}
          columns={1}
          scrollRef={scrollRef}
          onReorder={edits.reorder}
          renderItem={(lesson, index, unlessDragged) => (
            <ListRow
              {...rowOf(lesson, index)}
              onPress={unlessDragged(() =>
                navigation.navigate('Lesson', refTo(lesson)),
              )}
              trailing={
                <LessonOptions
                  lesson={lesson}
                  lessons={lessons}
                  edits={edits}
                />
              }
            />
          )}
        />
      )}
      <Button
        variant={lessons.length === 0 ? 'primary' : 'secondary'}
        icon={Plus}
        label={t('course.lesson.add')}
        onPress={() => attempt(startAdding)}
      />
      {newTitle !== null && (
        <TitleDialog
          heading={t('course.lesson.add')}
          initialTitle={newTitle}
          onSave={edits.add}
          onClose={() => setNewTitle(null)}
        />
      )}
    </>
  );
}
