import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SAMPLES } from '../../config/samples';
import { space } from '../../config/theme';
import { useFormFactor } from '../../hooks/common/useFormFactor';
import { useDuplicateCourse } from '../../hooks/course/useDuplicateCourse';
import type { CourseSummary } from '../../storage/courses/courses';
import { Heading } from '../common/Heading';
import { DuplicateProgress } from '../course/DuplicateProgress';
import { AbsentBackups } from '../sharing/AbsentBackups';
import { CourseRow } from './CourseRow';
import { YourCoursesHeading } from './YourCoursesHeading';

interface CourseGridProps {
  courses: CourseSummary[];
}

const INITIAL_ROW_COUNT = 4;

function splitIntoRows(
  courses: CourseSummary[],
  columnCount: number,
): CourseSummary[][] {
  return Array.from(
    { length: Math.ceil(courses.length / columnCount) },
    (_, rowIndex) =>
      courses.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
}

// The user's courses, then the backups to restore and the samples.
export function CourseGrid({ courses }: CourseGridProps) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const { width, columnsFor } = useFormFactor();
  const duplicate = useDuplicateCourse();
  const [hasReachedEnd, setHasReachedEnd] = useState(false);
  const columnCount = columnsFor(width);
  const userRows = useMemo(
    () =>
      splitIntoRows(
        courses.filter(({ access }) => access !== 'sample'),
        columnCount,
      ),
    [courses, columnCount],
  );
  const samples = SAMPLES.flatMap(
    ({ document }) => courses.find(({ id }) => id === document.id) ?? [],
  );
  // FlatList always mounts its footer, and the samples' thumbnails are expensive to rasterize.
  const shouldMountSamples =
    hasReachedEnd || userRows.length < INITIAL_ROW_COUNT;
  const renderRow = (row: CourseSummary[], index: number) => (
    <CourseRow
      key={index}
      courses={row}
      columns={columnCount}
      onDuplicate={duplicate.start}
    />
  );

  return (
    <>
      <FlatList
        data={userRows}
        renderItem={({ item, index }) => renderRow(item, index)}
        initialNumToRender={INITIAL_ROW_COUNT}
        maxToRenderPerBatch={1}
        updateCellsBatchingPeriod={150}
        windowSize={3}
        onEndReached={() => setHasReachedEnd(true)}
        contentContainerStyle={[
          styles.list,
          { paddingBottom: bottom + space.hair },
        ]}
        ListHeaderComponent={
          <YourCoursesHeading isEmpty={userRows.length === 0} />
        }
        ListFooterComponent={
          <>
            <AbsentBackups onPhone={courses} />
            <Heading style={styles.samples}>{t('home.trySample')}</Heading>
            {shouldMountSamples &&
              splitIntoRows(samples, columnCount).map(renderRow)}
          </>
        }
      />
      <DuplicateProgress progress={duplicate.progress} />
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.gutter, paddingTop: space.hair },
  samples: { paddingVertical: space.tight },
});
