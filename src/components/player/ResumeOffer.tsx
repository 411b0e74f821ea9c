import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, space } from '../../config/theme';
import { useCourse } from '../../hooks/course/useCourses';
import type {
  LessonOutline,
  StageHeading,
} from '../../storage/courses/readStages';
import { Typography } from '../common/Typography';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { Heading } from '../common/Heading';
import { ProgressBar } from '../common/ProgressBar';
import { Screen } from '../layout/Screen';
import { StoredStageThumbnail } from '../stage/StageThumbnail';
import { LessonChoices } from './LessonChoices';

interface ResumeOfferProps {
  courseId: string;
  outline: LessonOutline[];
  stages: StageHeading[];
  /** The index of the stage where the learner left off. */
  leftAt: number;
  onPlayFrom(stageId: string): void;
  onStartOver(): void;
}

export function ResumeOffer({
  courseId,
  outline,
  stages,
  leftAt,
  onPlayFrom,
  onStartOver,
}: ResumeOfferProps) {
  const { t } = useTranslation();
  const { data: course } = useCourse(courseId);
  const stage = stages[leftAt] as StageHeading;
  const position = t('player.position', {
    number: leftAt + 1,
    count: stages.length,
  });
  return (
    <Screen title={course?.title}>
      <View style={styles.picture}>
        <StoredStageThumbnail courseId={courseId} stageId={stage.id} />
      </View>
      <View style={styles.place}>
        <Heading>{stage.title}</Heading>
        <ProgressBar fraction={leftAt / stages.length} label={position} />
        <Typography size="small" tone="secondary">
          {position}
        </Typography>
      </View>
      <ButtonRow>
        <Button
          icon={RotateCcw}
          label={t('player.startOver')}
          onPress={onStartOver}
        />
        <Button
          variant="primary"
          icon={Play}
          label={t('player.continue')}
          onPress={() => onPlayFrom(stage.id)}
        />
      </ButtonRow>
      <Heading size="large">{t('course.lesson.heading')}</Heading>
      <LessonChoices
        outline={outline}
        currentStageId={stage.id}
        onChoose={onPlayFrom}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  picture: {
    height: 170,
    borderRadius: radii.card,
    overflow: 'hidden',
    backgroundColor: colors.thumbnail,
  },
  place: { gap: space.tight },
});
