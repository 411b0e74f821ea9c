import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, space, textColors } from '../../config/theme';
import type { StageFigures } from '../../course/api/results';
import { useFormats } from '../../hooks/common/useFormats';
import { AppText } from '../common/AppText';
import { ProgressBar } from '../common/ProgressBar';

interface StageBarsProps {
  stage: StageFigures;
  /** What a full bar stands for. */
  scale: { ms: number; taps: number };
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
      fraction: wrongTaps / scale.taps,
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
        <AppText size="caption" weight="bold" tone="accent">
          {t(wrongTaps > 0 ? 'results.chart.hardest' : 'results.chart.slowest')}
        </AppText>
      )}
      <AppText size="small" weight="medium" numberOfLines={2}>
        {`${stage.lessonNumber}.${stage.stageNumber} ${stage.title}`}
      </AppText>
      {stage.runs === 0 ? (
        <AppText size="caption" tone="secondary">
          {t('results.chart.notReached')}
        </AppText>
      ) : (
        <View style={styles.bars}>
          {bars.map(bar => (
            <View key={bar.color} style={styles.bar}>
              <View aria-hidden>
                <ProgressBar {...bar} />
              </View>
              <AppText size="caption" tone="secondary">
                {bar.label}
              </AppText>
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
  bars: { flexDirection: 'row', gap: space.gap, paddingTop: sizes.border },
  bar: { flex: 1, gap: space.hair },
});
