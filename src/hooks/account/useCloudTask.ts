import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { failedWith } from '../../cloud/CloudError';
import type { Session } from '../../cloud/connection';
import type { Task } from '../../cloud/Task';
import { useShowError } from '../common/useErrors';
import { useWithSession } from './useWithSession';

/** The `onFailure` of a screen that shows the task's `error` itself. */
export function shownInline(): void {}

/**
 * Something that the user asks of the server, by way of Sign-in if need be. A failure shows as
 * a toast unless `onFailure` takes it. `progress` is null until the work reports some.
 */
export function useCloudTask<Input = void, Result = void>(
  work: (session: Session, input: Input, task: Task) => Promise<Result>,
  onFailure?: (error: unknown) => void,
) {
  const withSession = useWithSession();
  const showError = useShowError();
  const [progress, onProgress] = useState<number | null>(null);
  const controller = useRef<AbortController>(null);
  const {
    mutate,
    mutateAsync,
    isPending,
    error: failure,
  } = useMutation({
    mutationFn(input: Input) {
      controller.current = new AbortController();
      const task = { signal: controller.current.signal, onProgress };
      return withSession(session =>
        work(session, input, task).finally(() => onProgress(null)),
      );
    },
    onError(error) {
      if (!failedWith(error, 'cancelled')) {
        (onFailure ?? showError)(error);
      }
    },
  });
  return {
    start: mutate,
    run: mutateAsync,
    cancel: () => controller.current?.abort(),
    isBusy: isPending,
    progress,
    error: failedWith(failure, 'cancelled') ? null : failure,
  };
}
