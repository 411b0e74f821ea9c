import { StyleSheet, View } from 'react-native';
import { colors, radii, space } from '../../config/theme';
import type { Lesson } from '../../course/types';
import { Heading } from '../common/Heading';
import { ListRow } from '../common/ListRow';
import { NumberBadge } from '../common/NumberBadge';
import { StageThumbnail } from '../stage/StageThumbnail';

interface DraftLessonProps {
  courseId: string;
  lesson: Lesson;
  number: number;
}

// One lesson of the outline: each stage's picture, beside what it will say.
export function DraftLesson({ courseId, lesson, number }: DraftLessonProps) {
  return (
    <View style={styles.lesson}>
      <View style={styles.heading}>
        <NumberBadge number={number} />
        <Heading size="large" style={styles.title}>
          {lesson.title}
        </Heading>
      </View>
      {lesson.stages.map(stage => (
        <ListRow
          key={stage.id}
          title={stage.title}
          subtitle={stage.instruction}
          leading={
            <View style={styles.picture}>
              <StageThumbnail courseId={courseId} stage={stage} />
            </View>
          }
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  lesson: { gap: space.tight },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.tight },
  title: { flex: 1 },
  picture: {
    width: 124,
    aspectRatio: 16 / 9,
    borderRadius: radii.field,
    overflow: 'hidden',
    backgroundColor: colors.thumbnail,
  },
});
