import { UserError, type MessageKey } from '../../course/UserError';
import { CloudError, type FailureCode } from '../CloudError';

const SECONDS_PER_HOUR = 3600;

const MESSAGES: Partial<Record<FailureCode, MessageKey>> = {
  invalid_ai_output: 'generate.failure.invalid',
  ai_busy: 'generate.failure.busy',
  ai_failed: 'generate.failure.failed',
  ai_timeout: 'generate.failure.tooSlow',
  timeout: 'generate.failure.tooSlow',
  ai_quota_used: 'generate.failure.quota',
  ai_not_set_up: 'generate.failure.notSetUp',
};

/** Gives a failure of generating its own words, and leaves any other as it is. */
export function explainFailure(error: unknown): unknown {
  const key = error instanceof CloudError && MESSAGES[error.code];
  if (!key) {
    return error;
  }
  const { retryAfterSeconds = 1 } = error.details;
  return new UserError(key, {
    count: Math.ceil(retryAfterSeconds / SECONDS_PER_HOUR),
  });
}
