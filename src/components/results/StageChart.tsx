import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  hardestStage,
  wrongTapsPerRun,
} from '../../cloud/results/authorResults';
import { colors, radii, space } from '../../config/theme';
import type { StageFigures } from '../../course/api/results';
import { Typography } from '../common/Typography';
import { Heading } from '../common/Heading';
import { IconButton } from '../common/IconButton';
import { StageBars } from './StageBars';

interface StageChartProps {
  stages: StageFigures[];
}

const PAGE_SIZE = 8;

// Time and wrong taps for each stage, on one scale. A long course opens at its hardest step.
export function StageChart({ stages }: StageChartProps) {
  const { t } = useTranslation();
  const hardest = hardestStage(stages);
  const [inView, show] = useState(hardest ? stages.indexOf(hardest) : 0);
  if (stages.length === 0) {
    return null;
  }
  const page = Math.floor(Math.min(inView, stages.length - 1) / PAGE_SIZE);
  const first = page * PAGE_SIZE;
  const end = Math.min(first + PAGE_SIZE, stages.length);
  const scale = {
    ms: Math.max(1, ...stages.map(stage => stage.averageActiveMs)),
    tapsPerRun: Math.max(1, ...stages.map(wrongTapsPerRun)),
  };

  return (
    <View style={styles.chart}>
      <Heading size="large" style={styles.title}>
        {t('results.chart.title')}
      </Heading>
      <View role="list">
        {stages.slice(first, end).map(stage => (
          <StageBars
            key={stage.stageId}
            stage={stage}
            scale={scale}
            isHardest={stage === hardest}
          />
        ))}
      </View>
      {stages.length > PAGE_SIZE && (
        <View style={styles.pager}>
          <IconButton
            icon={ChevronLeft}
            label={t('results.chart.earlier')}
            disabled={first === 0}
            onPress={() => show(first - 1)}
          />
          <Typography
            size="small"
            tone="secondary"
            centered
            style={styles.range}
          >
            {t('results.chart.range', {
              first: first + 1,
              last: end,
              total: stages.length,
            })}
          </Typography>
          <IconButton
            icon={ChevronRight}
            label={t('results.chart.later')}
            disabled={end === stages.length}
            onPress={() => show(end)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {
    padding: space.hair,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
  },
  title: { paddingHorizontal: space.gap, paddingVertical: space.tight },
  pager: { flexDirection: 'row', alignItems: 'center', padding: space.tight },
  range: { flex: 1 },
});
