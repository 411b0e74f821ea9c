import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ScreenProps } from '../../config/routes';
import { colors, radii, sizes, space } from '../../config/theme';
import { useSignInWhenDue } from '../../hooks/account/useSignInWhenDue';
import { useFormFactor } from '../../hooks/common/useFormFactor';
import { useCourse } from '../../hooks/course/useCourses';
import { useLessons } from '../../hooks/course/useLessons';
import { useCourseLink } from '../../hooks/sharing/useSharedCourse';
import { Typography } from '../common/Typography';
import { Button } from '../common/Button';
import { Heading } from '../common/Heading';
import { Loaded } from '../common/Loaded';
import { LoadedScreen } from '../layout/LoadedScreen';
import { Screen } from '../layout/Screen';
import { AuthorButtons } from '../sharing/AuthorButtons';
import { AuthorRows } from '../sharing/AuthorRows';
import { LearnerActions } from '../sharing/LearnerActions';
import { CourseCover } from './CourseCover';
import { CourseHeaderActions } from './CourseHeaderActions';
import { LessonList } from './LessonList';

export function CourseDetailScreen({
  route,
  navigation,
}: ScreenProps<'CourseDetail'>) {
  const { courseId } = route.params;
  const { t } = useTranslation();
  const { hasSidebar } = useFormFactor();
  const { bottom } = useSafeAreaInsets();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const lessons = useLessons(courseId);
  const hasStages = lessons.data?.some(({ stageCount }) => stageCount > 0);
  const link = useCourseLink(courseId);
  useSignInWhenDue();

  return (
    <LoadedScreen query={useCourse(courseId)}>
      {course => (
        <Screen fill actions={<CourseHeaderActions course={course} />}>
          <Animated.ScrollView
            ref={scrollRef}
            contentContainerStyle={[
              styles.page,
              hasSidebar && styles.sideBySide,
              { paddingBottom: bottom + space.gutter },
            ]}
          >
            <View style={[styles.column, hasSidebar && styles.sidebar]}>
              <CourseCover course={course} style={styles.cover} />
              <Heading size="display">{course.title}</Heading>
              {course.description ? (
                <Typography tone="secondary">{course.description}</Typography>
              ) : null}
              <Button
                variant="primary"
                icon={Play}
                label={t('common.play')}
                disabled={!hasStages}
                onPress={() => navigation.navigate('Player', { courseId })}
              />
              {course.access === 'own' && <AuthorButtons course={course} />}
              {link && <LearnerActions link={link} />}
            </View>
            <View style={styles.column}>
              <Heading>{t('course.lesson.heading')}</Heading>
              <Loaded query={lessons}>
                {list => (
                  <LessonList
                    course={course}
                    lessons={list}
                    scrollRef={scrollRef}
                  />
                )}
              </Loaded>
              {course.access === 'own' && (
                <View style={styles.afterLessons}>
                  <AuthorRows course={course} />
                </View>
              )}
            </View>
          </Animated.ScrollView>
        </Screen>
      )}
    </LoadedScreen>
  );
}

const styles = StyleSheet.create({
  page: {
    alignItems: 'center',
    gap: space.section,
    padding: space.gutter,
    paddingTop: space.tight,
  },
  sideBySide: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'center',
  },
  column: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.column,
    gap: space.gap,
  },
  afterLessons: { marginTop: space.gap },
  sidebar: { maxWidth: sizes.sidebar },
  cover: {
    borderRadius: radii.card,
    borderWidth: sizes.border,
    borderColor: colors.border,
  },
});
