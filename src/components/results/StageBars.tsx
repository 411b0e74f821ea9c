import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { wrongTapsPerRun } from '../../cloud/results/authorResults';
import { colors, radii, sizes, space, textColors } from '../../config/theme';
import type { StageFigures } from '../../course/api/results';
import { useFormats } from '../../hooks/common/useFormats';
import { Typography } from '../common/Typography';
import { ProgressBar } from '../common/ProgressBar';

interface StageBarsProps {
  stage: StageFigures;
  /** What a full bar stands for. */
  scale: { ms: number; tapsPerRun: number };
  isHardest: boolean;
}

// One stage of the chart. Each bar has its figure in words, so colour alone says nothing.
export function StageBars({ stage, scale, isHardest }: StageBarsProps) {
  const { t } = useTranslation();
  const { duration } = useFormats();
  const { averageActiveMs, wrongTaps } = stage;
  const bars = [
    {
      label: t('results.chart.time', { time: duration(averageActiveMs) }),
      fraction: averageActiveMs / scale.ms,
      color: textColors.link,
    },
    {
      label: t('results.chart.wrongTaps', { count: wrongTaps }),
      fraction: wrongTapsPerRun(stage) / scale.tapsPerRun,
      color: colors.wrong,
    },
  ];
  return (
    <View
      accessible
      role="listitem"
      style={[styles.stage, isHardest && styles.hardest]}
    >
      {isHardest && (
        <Typography size="caption" weight="bold" tone="accent">
          {t(wrongTaps > 0 ? 'results.chart.hardest' : 'results.chart.slowest')}
        </Typography>
      )}
      <View style={styles.halves}>
        <Typography
          size="small"
          weight="medium"
          numberOfLines={2}
          style={styles.half}
        >
          {`${stage.lessonNumber}.${stage.stageNumber} ${stage.title}`}
        </Typography>
        <Typography size="caption" tone="secondary">
          {t('results.runs', { count: stage.runs })}
        </Typography>
      </View>
      {stage.runs > 0 && (
        <View style={styles.halves}>
          {bars.map(bar => (
            <View key={bar.color} style={styles.half}>
              <View aria-hidden>
                <ProgressBar {...bar} />
              </View>
              <Typography size="caption" tone="secondary">
                {bar.label}
              </Typography>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    gap: space.hair,
    paddingHorizontal: space.gap - sizes.border,
    paddingVertical: space.tight,
    borderRadius: radii.field,
    borderWidth: sizes.border,
    borderColor: colors.clear,
  },
  hardest: { borderColor: colors.accent },
  halves: { flexDirection: 'row', gap: space.gap },
  half: { flex: 1, gap: space.hair },
});
