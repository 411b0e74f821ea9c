import { useNavigation } from '@react-navigation/native';
import Layers from 'lucide-react-native/icons/layers';
import Play from 'lucide-react-native/icons/play';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ScreenProps } from '../../config/routes';
import { radii, space } from '../../config/theme';
import { useFormFactor } from '../../hooks/common/useFormFactor';
import { useCourse } from '../../hooks/course/useCourses';
import { useLessons } from '../../hooks/course/useLessons';
import { useStageListEdits, useStages } from '../../hooks/course/useStages';
import type { LessonRef } from '../../storage/courses/lessons';
import type { StageSummary } from '../../storage/courses/readStages';
import { Typography } from '../common/Typography';
import { Button } from '../common/Button';
import { Heading } from '../common/Heading';
import { ReorderGrid } from '../common/ReorderGrid';
import { StateMessage } from '../common/StateMessage';
import { LoadedScreen } from '../layout/LoadedScreen';
import { Screen } from '../layout/Screen';
import { AddStageTile } from './AddStageTile';
import { StageCard } from './StageCard';
import { StageOptions, type OpenOptions } from './StageOptions';

interface StageGridProps {
  lesson: LessonRef;
  stages: StageSummary[];
}

/** No row of cards is lower than this, so counting in it never leaves one in view without its picture. */
const LEAST_ROW_HEIGHT = 170;

export function LessonScreen({ route: { params } }: ScreenProps<'Lesson'>) {
  return (
    <LoadedScreen query={useStages(params)}>
      {stages => <StageGrid lesson={params} stages={stages} />}
    </LoadedScreen>
  );
}

function LessonTitle({ courseId, lessonId }: LessonRef) {
  const { t } = useTranslation();
  const { data: course } = useCourse(courseId);
  const lessons = useLessons(courseId).data ?? [];
  const index = lessons.findIndex(({ id }) => id === lessonId);
  return course && lessons[index] ? (
    <View>
      <Typography
        size="small"
        tone="secondary"
      >{`${course.title} · ${t('course.lesson.numbered', { number: index + 1 })}`}</Typography>
      <Heading size="display">{lessons[index].title}</Heading>
    </View>
  ) : null;
}

function StageGrid({ lesson, stages }: StageGridProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();
  const { width, height, columnsFor } = useFormFactor();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const { reorder } = useStageListEdits(lesson);
  const [options, setOptions] = useState<OpenOptions | null>(null);
  const [rowsScrolled, setRowsScrolled] = useState(0);
  const columns = columnsFor(width);
  const picturedCount =
    (rowsScrolled + Math.ceil(height / LEAST_ROW_HEIGHT)) * columns;

  return (
    <Screen
      fill
      actions={
        <Button
          variant="glass"
          compact
          icon={Play}
          label={t('common.play')}
          disabled={stages.length === 0}
          onPress={() => navigation.navigate('Player', lesson)}
          style={styles.play}
        />
      }
    >
      <Animated.ScrollView
        ref={scrollRef}
        scrollEventThrottle={100}
        onScroll={({ nativeEvent }) =>
          setRowsScrolled(
            Math.max(
              rowsScrolled,
              Math.ceil(nativeEvent.contentOffset.y / LEAST_ROW_HEIGHT),
            ),
          )
        }
        contentContainerStyle={[
          styles.page,
          { paddingBottom: bottom + space.gutter },
        ]}
      >
        <LessonTitle {...lesson} />
        {stages.length === 0 ? (
          <StateMessage
            icon={Layers}
            title={t('course.stage.none')}
            message={t('course.stage.noneHint')}
          />
        ) : (
          <ReorderGrid
            items={stages}
            columns={columns}
            scrollRef={scrollRef}
            onReorder={reorder}
            renderItem={(stage, index, unlessDragged) => (
              <StageCard
                courseId={lesson.courseId}
                stage={stage}
                number={index + 1}
                showsPicture={index < picturedCount}
                onOpen={unlessDragged(() =>
                  navigation.navigate('StageEditor', {
                    ...lesson,
                    stageId: stage.id,
                  }),
                )}
                onOptions={() => setOptions({ stage, step: 'menu' })}
              />
            )}
          />
        )}
        <AddStageTile lesson={lesson} stageCount={stages.length} />
      </Animated.ScrollView>
      <StageOptions
        lesson={lesson}
        stages={stages}
        open={options}
        onChange={setOptions}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: {
    gap: space.gap,
    paddingHorizontal: space.gutter,
    paddingTop: space.tight,
  },
  play: { borderRadius: radii.round, paddingHorizontal: space.gutter },
});
