import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, space } from '../../config/theme';
import type { ResultTotals } from '../../course/api/results';
import { useFormats } from '../../hooks/common/useFormats';
import { Typography } from '../common/Typography';

interface TotalTilesProps {
  totals: ResultTotals;
}

export function TotalTiles({ totals }: TotalTilesProps) {
  const { t } = useTranslation();
  const { duration } = useFormats();
  const { learners, completedLearners, averageScore, averageActiveMs } = totals;
  const tiles = [
    ['started', learners],
    ['completed', completedLearners],
    [
      'score',
      averageScore === null
        ? null
        : t('results.percent', { percent: Math.round(averageScore * 100) }),
    ],
    ['time', averageActiveMs === null ? null : duration(averageActiveMs)],
  ] as const;
  return (
    <View style={styles.tiles}>
      {tiles.map(([name, figure]) => (
        <View key={name} accessible style={styles.tile}>
          <Typography size="display" weight="bold">
            {figure ?? '–'}
          </Typography>
          <Typography size="caption" tone="secondary">
            {t(`results.total.${name}`)}
          </Typography>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.tight },
  tile: {
    flexBasis: '40%',
    flexGrow: 1,
    paddingHorizontal: space.gutter,
    paddingVertical: space.gap,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
  },
});
