import { COURSE_END, type Route } from '../route';
import type { StageSurvey } from './surveyStage';

export type ProblemKind =
  | 'damaged'
  | 'deadEnd'
  | 'noWayToEnd'
  | 'instantLoop'
  | 'unreachable'
  | 'impossibleTaps'
  | 'deletedTarget'
  | 'missingMedia';

export interface Finding {
  problem: ProblemKind;
  /** The elements at fault, where the problem has any. */
  names: string[];
}

type Links = ReadonlyMap<string, readonly string[]>;

function reachedFrom(starts: readonly string[], links: Links): Set<string> {
  const reached = new Set(starts);
  for (const id of reached) {
    links.get(id)?.forEach(next => reached.add(next));
  }
  return reached;
}

function reversed(links: Links): Links {
  const back = new Map<string, string[]>();
  links.forEach((exits, from) =>
    exits.forEach(to => back.set(to, [from, ...(back.get(to) ?? [])])),
  );
  return back;
}

const when = (isSo: boolean, problem: ProblemKind): Finding[] =>
  isSo ? [{ problem, names: [] }] : [];
const naming = (names: string[], problem: ProblemKind): Finding[] =>
  names.length > 0 ? [{ problem, names }] : [];

/** What is wrong with each stage of the route. A stage without a survey could not be read. */
export function findProblems(
  route: Route,
  surveys: ReadonlyMap<string, StageSurvey>,
): Map<string, Finding[]> {
  const startLinks: Links = new Map(
    [...surveys].map(([id, { startExit }]) => [
      id,
      startExit ? [startExit] : [],
    ]),
  );
  const stages = route.map((id, index) => {
    const survey = surveys.get(id);
    const atStart = startLinks.get(id) ?? [];
    const isInLoop = reachedFrom(atStart, startLinks).has(id);
    // The Player stops a loop at one of its stages, and offers Skip where there is no way out.
    const isPassedThrough = atStart.length > 0 && !isInLoop;
    const onStaying = survey?.exits.length
      ? survey.exits
      : [route[index + 1] ?? COURSE_END];
    const exits = isPassedThrough ? atStart : [...atStart, ...onStaying];
    return { id, survey, isInLoop, isPassedThrough, exits };
  });
  const links: Links = new Map(stages.map(({ id, exits }) => [id, exits]));
  const reachable = reachedFrom(route.slice(0, 1), links);
  const leadingToEnd = reachedFrom([COURSE_END], reversed(links));

  return new Map(
    stages.map(({ id, survey, isInLoop, isPassedThrough, exits }, index) => {
      if (!survey) {
        return [id, when(true, 'damaged')];
      }
      // Of all the stages in and before a circle, blame the one that turns back.
      const closesCircle =
        !leadingToEnd.has(id) && exits.every(to => route.indexOf(to) < index);
      return [
        id,
        [
          ...when(isInLoop, 'instantLoop'),
          ...when(survey.exits.length === 0 && !survey.startExit, 'deadEnd'),
          ...when(closesCircle && reachable.has(id), 'noWayToEnd'),
          ...when(!reachable.has(id), 'unreachable'),
          ...naming(
            isPassedThrough ? survey.awaitedTaps : survey.impossibleTaps,
            'impossibleTaps',
          ),
          ...when(survey.hasDeletedTarget, 'deletedTarget'),
          ...naming(survey.missingMedia, 'missingMedia'),
        ],
      ];
    }),
  );
}
