import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../config/theme';
import { useProgress } from '../../hooks/player/useProgress';
import { Typography } from '../common/Typography';
import { ProgressBar } from '../common/ProgressBar';

interface PlayedShareProps {
  courseId: string;
}

// How far a course has been played, if at all.
export function PlayedShare({ courseId }: PlayedShareProps) {
  const { t } = useTranslation();
  const fraction = useProgress(courseId).data?.fraction;
  if (!fraction) {
    return null;
  }
  const isComplete = fraction === 1;
  const label = isComplete
    ? t('home.completed')
    : t('home.played', { percent: Math.max(1, Math.floor(fraction * 100)) });
  return (
    <View style={styles.row}>
      <View aria-hidden style={styles.bar}>
        <ProgressBar
          fraction={fraction}
          label={label}
          color={isComplete ? colors.right : colors.accent}
        />
      </View>
      <Typography size="caption" tone={isComplete ? 'right' : 'accent'}>
        {label}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.tight },
  bar: { flex: 1 },
});
