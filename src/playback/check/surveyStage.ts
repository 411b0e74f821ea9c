import { jumpTargets, requiredTaps } from '../../course/triggerRules';
import type { Stage, StageElement } from '../../course/types';
import { prospectsOf } from '../prospects';
import { navigatorFor, stageAfter, type Route } from '../route';
import { startStage } from '../stagePlay';
import { tryEveryWay } from './tryEveryWay';

/** All that the check keeps of a stage, so that it never holds a whole course. Elements go by name. */
export interface StageSurvey {
  /** Where it sends the learner the moment it starts. */
  startExit: string | null;
  /** The other places that a learner who stays in it can go on to. */
  exits: string[];
  awaitedTaps: string[];
  impossibleTaps: string[];
  hasDeletedTarget: boolean;
  missingMedia: string[];
}

/** Elements that merely react to a tap are required only in name, unless a trigger waits for them all. */
function awaitedTapsOf(stage: Stage): StageElement[] {
  const waitsForAll = stage.triggers.some(
    ({ event }) => event === 'allTapsDone',
  );
  return requiredTaps(stage).filter(
    ({ tapRole }) => waitsForAll || tapRole === 'required',
  );
}

export function surveyStage(
  stage: Stage,
  route: Route,
  readyAssetIds: ReadonlySet<string>,
): StageSurvey {
  const navigate = navigatorFor(route, stage.id);
  const started = startStage(stage, navigate);
  const play = { ...started, exit: null };

  // Prospects rule out much at little cost, but overlook what hiding or leaving takes away.
  const prospects = prospectsOf(stage, play);
  const awaited = awaitedTapsOf(stage);
  const likelyTaps = awaited
    .filter(element => !prospects.impossibleTaps.includes(element))
    .map(({ id }) => id);
  const likelyExits = prospects.triggers
    .flatMap(trigger => navigate(trigger) ?? [])
    .filter(to => to !== stage.id);
  const unmet = tryEveryWay(stage, play, navigate, [
    ...likelyTaps,
    ...likelyExits,
  ]);

  const names = (elements: StageElement[]) =>
    elements.map(
      element => element.name || `#${stage.elements.indexOf(element) + 1}`,
    );
  return {
    startExit: started.exit?.to ?? null,
    exits: [
      ...likelyExits.filter(to => !unmet.has(to)),
      ...(stage.advanceMode === 'buttons' ? [stageAfter(route, stage.id)] : []),
    ],
    awaitedTaps: names(awaited),
    impossibleTaps: names(
      awaited.filter(({ id }) => !likelyTaps.includes(id) || unmet.has(id)),
    ),
    hasDeletedTarget: jumpTargets(stage).some(id => !route.includes(id)),
    missingMedia: names(
      stage.elements.filter(
        ({ assetId }) => assetId !== null && !readyAssetIds.has(assetId),
      ),
    ),
  };
}
