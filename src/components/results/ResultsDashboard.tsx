import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, space } from '../../config/theme';
import type { Results } from '../../course/api/results';
import { useFormFactor } from '../../hooks/common/useFormFactor';
import { useCourse } from '../../hooks/course/useCourses';
import { FailureBanner } from '../account/FailureBanner';
import { Typography } from '../common/Typography';
import { Button } from '../common/Button';
import { Heading } from '../common/Heading';
import { ExportResultsButton } from './ExportResultsButton';
import { RunListRow } from './RunListRow';
import { StageChart } from './StageChart';
import { TotalTiles } from './TotalTiles';

interface ResultsDashboardProps {
  courseId: string;
  results: Results;
  query: UseInfiniteQueryResult<Results>;
}

// Totals and the chart stand above the runs, or beside them where there is room.
export function ResultsDashboard({
  courseId,
  results,
  query,
}: ResultsDashboardProps) {
  const { t } = useTranslation();
  const { hasSidebar } = useFormFactor();
  const title = useCourse(courseId).data?.title ?? '';
  const paddingBottom = useSafeAreaInsets().bottom + space.gutter;
  const column = [styles.column, { paddingBottom }];
  const overview = (
    <View style={styles.overview}>
      <Typography tone="secondary" numberOfLines={2}>
        {title}
      </Typography>
      <FailureBanner error={query.isRefetchError && query.error} />
      <TotalTiles totals={results.totals} />
      <StageChart stages={results.stages} />
    </View>
  );

  return (
    <View style={[styles.page, hasSidebar && styles.sideBySide]}>
      {hasSidebar && (
        <ScrollView
          tabIndex={0}
          style={styles.pane}
          contentContainerStyle={column}
        >
          {overview}
        </ScrollView>
      )}
      <FlatList
        data={results.runs}
        renderItem={({ item }) => <RunListRow run={item} />}
        style={styles.pane}
        contentContainerStyle={column}
        ListHeaderComponent={
          <>
            {!hasSidebar && overview}
            <View style={styles.heading}>
              <Heading size="large">
                {t('results.runs', { count: results.totals.runs })}
              </Heading>
              <ExportResultsButton courseId={courseId} title={title} />
            </View>
          </>
        }
        ListFooterComponent={
          query.hasNextPage ? (
            <View style={styles.footer}>
              <FailureBanner
                error={query.isFetchNextPageError && query.error}
              />
              <Button
                label={t('results.more')}
                busy={query.isFetchingNextPage}
                onPress={query.fetchNextPage}
              />
            </View>
          ) : null
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  sideBySide: {
    flexDirection: 'row',
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.column * 2,
  },
  pane: { flex: 1 },
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.column,
    gap: space.tight,
    paddingHorizontal: space.gutter,
    paddingTop: space.tight,
  },
  overview: { gap: space.gap, paddingBottom: space.gutter },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.tight,
  },
  footer: { gap: space.tight },
});
