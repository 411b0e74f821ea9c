import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SAMPLES } from '../../config/samples';
import { space } from '../../config/theme';
import { useSignInWhenDue } from '../../hooks/account/useSignInWhenDue';
import { useFormFactor } from '../../hooks/common/useFormFactor';
import { useCourseList } from '../../hooks/course/useCourses';
import { useDuplicateCourse } from '../../hooks/course/useDuplicateCourse';
import type { CourseSummary } from '../../storage/courses/courses';
import { Heading } from '../common/Heading';
import { Loaded } from '../common/Loaded';
import { DuplicateProgress } from '../course/DuplicateProgress';
import { Backdrop } from '../layout/Backdrop';
import { AbsentBackups } from '../sharing/AbsentBackups';
import { CourseRow } from './CourseRow';
import { HomeHeader } from './HomeHeader';
import { YourCoursesHeading } from './YourCoursesHeading';

const ROWS_ON_A_SCREEN = 4;

export function HomeScreen() {
  useSignInWhenDue();
  return (
    <Backdrop>
      <HomeHeader />
      <Loaded query={useCourseList()}>
        {courses => <CourseGrid courses={courses} />}
      </Loaded>
    </Backdrop>
  );
}

function inRows(courses: CourseSummary[], columns: number): CourseSummary[][] {
  return Array.from({ length: Math.ceil(courses.length / columns) }, (_, row) =>
    courses.slice(row * columns, (row + 1) * columns),
  );
}

function CourseGrid({ courses }: { courses: CourseSummary[] }) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const { width, columnsFor } = useFormFactor();
  const duplicate = useDuplicateCourse();
  const columns = columnsFor(width);
  const own = courses.filter(({ access }) => access !== 'sample');
  const samples = SAMPLES.flatMap(
    ({ document }) => courses.find(({ id }) => id === document.id) ?? [],
  );
  const renderRow = (row: CourseSummary[], index: number) => (
    <CourseRow
      key={index}
      courses={row}
      columns={columns}
      onDuplicate={duplicate.start}
    />
  );

  return (
    <>
      <FlatList
        data={inRows(own, columns)}
        renderItem={({ item, index }) => renderRow(item, index)}
        initialNumToRender={ROWS_ON_A_SCREEN}
        maxToRenderPerBatch={ROWS_ON_A_SCREEN}
        windowSize={3}
        contentContainerStyle={[
          styles.list,
          { paddingBottom: bottom + space.hair },
        ]}
        ListHeaderComponent={<YourCoursesHeading isEmpty={own.length === 0} />}
        ListFooterComponent={
          <>
            <AbsentBackups onPhone={courses} />
            <Heading style={styles.samples}>{t('home.trySample')}</Heading>
            {inRows(samples, columns).map(renderRow)}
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
