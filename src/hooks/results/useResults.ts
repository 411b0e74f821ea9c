import { skipToken, useInfiniteQuery } from '@tanstack/react-query';
import { fetchMoreRuns, fetchResults } from '../../cloud/results/authorResults';
import type { Results, RunPage } from '../../course/api/results';
import { useServerRead } from '../account/useServerQuery';

// Only the first page brings the totals and the stages.
const joinPages = ({ pages }: { pages: RunPage[] }): Results => ({
  ...(pages[0] as Results),
  runs: pages.flatMap(({ runs }) => runs),
});

/** A course's results, with as many pages of runs as have been asked for. */
export function useResults(courseId: string) {
  const { session, options } = useServerRead(['results', courseId]);
  return useInfiniteQuery<RunPage, Error, Results, unknown[], string | null>({
    ...options,
    queryFn: session
      ? ({ pageParam }) =>
          pageParam
            ? fetchMoreRuns(session, courseId, pageParam)
            : fetchResults(session, courseId)
      : skipToken,
    initialPageParam: null,
    getNextPageParam: ({ next }) => next,
    select: joinPages,
    // The next visit starts again with one page.
    gcTime: 0,
  });
}
