import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../config/theme';
import type { CourseSummary } from '../../storage/courses/courses';
import { CourseCard } from './CourseCard';

interface CourseRowProps {
  courses: CourseSummary[];
  columns: number;
  onDuplicate(courseId: string): void;
}

// One row of the grid. A short row keeps its cards as narrow as the others.
export const CourseRow = memo(function ({
  courses,
  columns,
  onDuplicate,
}: CourseRowProps) {
  return (
    <View style={styles.row}>
      {Array.from({ length: columns }, (_, column) => courses[column]).map(
        (course, column) => (
          <View key={course?.id ?? column} style={styles.cell}>
            {course && <CourseCard course={course} onDuplicate={onDuplicate} />}
          </View>
        ),
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.gap, paddingBottom: space.gap },
  cell: { flex: 1 },
});
