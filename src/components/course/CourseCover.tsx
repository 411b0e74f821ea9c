import Box from 'lucide-react-native/icons/box';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors } from '../../config/theme';
import { useCourseQuery } from '../../hooks/course/useCourseData';
import type { CourseSummary } from '../../storage/courses/courses';
import { findCoverStageId } from '../../storage/courses/readStages';
import { StoredStageThumbnail } from '../stage/StageThumbnail';

interface CourseCoverProps {
  course: CourseSummary;
  style?: StyleProp<ViewStyle>;
}

// A course's picture in 16:9.
export function CourseCover({ course, style }: CourseCoverProps) {
  const { data: stageId } = useCourseQuery(
    course.id,
    ['coverStage'],
    database => findCoverStageId(database, course.id),
  );
  return (
    <View style={[styles.cover, style]}>
      {stageId ? (
        <StoredStageThumbnail courseId={course.id} stageId={stageId} />
      ) : null}
      {stageId === null && (
        <Box size={40} strokeWidth={1.5} color={colors.borderStrong} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    aspectRatio: 16 / 9,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.thumbnail,
  },
});
