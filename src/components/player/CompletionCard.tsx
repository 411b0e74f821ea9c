import Copy from 'lucide-react-native/icons/copy';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, space } from '../../config/theme';
import { useFormats } from '../../hooks/common/useFormats';
import { useCourse } from '../../hooks/course/useCourses';
import { useDuplicateCourse } from '../../hooks/course/useDuplicateCourse';
import { useCue } from '../../hooks/player/useGuidanceSound';
import { MOST_STARS, summarizeRun, type Run } from '../../playback/run';
import { Typography } from '../common/Typography';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { Dialog } from '../common/Dialog';
import { DuplicateProgress } from '../course/DuplicateProgress';

interface CompletionCardProps {
  courseId: string;
  run: Run;
  onDone(): void;
  onPlayAgain(): void;
}

// The end of a run. A stray tap, left over from hurrying through the stages, does not close it.
export function CompletionCard({
  courseId,
  run,
  onDone,
  onPlayAgain,
}: CompletionCardProps) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { data: course } = useCourse(courseId);
  const duplicate = useDuplicateCourse();
  const { activeMs, right, asked, stars } = summarizeRun(run);
  useCue('finished', run.id);
  return (
    <>
      <Dialog
        picture={<Stars earned={stars} />}
        title={t('player.complete.title')}
        message={course?.title}
        ignoresOutsideTaps
        onClose={onDone}
      >
        <View style={styles.figures}>
          <Figure
            label={t('player.complete.time')}
            value={formats.duration(activeMs)}
          />
          {asked > 0 && (
            <Figure
              label={t('player.complete.firstTry')}
              value={t('player.tapsMade', { made: right, count: asked })}
            />
          )}
        </View>
        <ButtonRow>
          <Button
            icon={RotateCcw}
            label={t('player.complete.again')}
            onPress={onPlayAgain}
          />
          {course?.access === 'sample' && (
            <Button
              icon={Copy}
              label={t('common.duplicate')}
              onPress={() => duplicate.start(courseId)}
            />
          )}
          <Button variant="primary" label={t('common.done')} onPress={onDone} />
        </ButtonRow>
      </Dialog>
      <DuplicateProgress progress={duplicate.progress} />
    </>
  );
}

function Stars({ earned }: { earned: number }) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('player.complete.stars', { earned, most: MOST_STARS })}
      style={styles.stars}
    >
      {Array.from({ length: MOST_STARS }, (_, index) => (
        <Star
          key={index}
          size={index === 1 ? 64 : 48}
          strokeWidth={0}
          fill={index < earned ? colors.accent : colors.border}
        />
      ))}
    </View>
  );
}

function Figure({ label, value }: { label: string; value: string }) {
  return (
    <View accessible style={styles.figure}>
      <Typography size="title" weight="bold" centered>
        {value}
      </Typography>
      <Typography size="caption" tone="secondary" centered>
        {label}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  stars: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: space.hair,
  },
  figures: { flexDirection: 'row', gap: space.tight },
  figure: {
    flex: 1,
    padding: space.gap,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.border,
  },
});
