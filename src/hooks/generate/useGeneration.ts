import { useEffect, useState } from 'react';
import { explainFailure } from '../../cloud/generate/explainFailure';
import { generateDraft } from '../../cloud/generate/generateDraft';
import type { GenerationRequest } from '../../course/api/generation';
import type { Course } from '../../course/types';
import { shownInline, useCloudTask } from '../account/useCloudTask';
import { useDevice } from '../common/useDevice';
import { useStableCallback } from '../common/useStableCallback';

interface Outcome {
  isSecondTry?: boolean;
  draft?: Course;
}

/** Asks the server for a draft, by way of Sign-in if need be. Leaving the screen cancels it. */
export function useGeneration() {
  const { keepAwake } = useDevice();
  const [outcome, setOutcome] = useState<Outcome>({});
  const task = useCloudTask(
    ({ api }, request: GenerationRequest, { signal }) =>
      generateDraft(api, request, {
        signal,
        onSecondTry: () => setOutcome({ isSecondTry: true }),
      }),
    shownInline,
  );
  const { isBusy } = task;
  const cancel = useStableCallback(task.cancel);
  useEffect(() => cancel, [cancel]);
  // A phone that falls asleep drops the connection, and the draft with it.
  useEffect(() => (isBusy ? keepAwake.hold() : undefined), [isBusy, keepAwake]);

  const discard = () => setOutcome({});
  const start = (request: GenerationRequest) => {
    discard();
    task.start(request, { onSuccess: draft => setOutcome({ draft }) });
  };
  const failure = explainFailure(task.error);
  return { ...outcome, failure, isBusy, start, cancel, discard };
}
