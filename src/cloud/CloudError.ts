import type { ErrorCode, ErrorDetails } from '../course/api/errors';
import { UserError, type MessageKey } from '../course/UserError';

/** The server's own codes, and the ways in which a call can end without its answer. */
export type FailureCode =
  ErrorCode | 'offline' | 'unreachable' | 'timeout' | 'cancelled';

interface FailureDetails extends ErrorDetails {
  retryAfterSeconds?: number;
}

const MESSAGES: Partial<Record<FailureCode, MessageKey>> = {
  offline: 'account.failure.offline',
  unreachable: 'account.failure.unreachable',
  timeout: 'account.failure.timeout',
  internal_error: 'account.failure.serverTrouble',
  storage_failed: 'account.failure.serverTrouble',
  rate_limited: 'account.failure.tooManyTries',
  unauthorized: 'account.expired',
  wrong_code: 'account.failure.wrongCode',
  wrong_phone_code: 'account.failure.wrongCode',
  mail_failed: 'account.failure.codeNotSent',
  sms_failed: 'account.failure.codeNotSent',
  sms_not_set_up: 'account.failure.codeNotSent',
  not_found: 'sharing.failure.notOnServer',
  link_revoked: 'sharing.failure.revoked',
  newer_schema: 'sharing.failure.serverTooOld',
  storage_full: 'sharing.failure.storageFull',
  too_large: 'sharing.failure.tooLarge',
  version_conflict: 'sharing.failure.changedMeanwhile',
};

const TEMPORARY: FailureCode[] = [
  'offline',
  'unreachable',
  'timeout',
  'internal_error',
  'storage_failed',
  'rate_limited',
];

export class CloudError extends UserError {
  constructor(
    readonly code: FailureCode,
    readonly details: FailureDetails = {},
  ) {
    super(MESSAGES[code] ?? 'account.failure.refused', {
      minutes: Math.ceil((details.retryAfterSeconds || 60) / 60),
    });
  }
}

export function failedWith(
  error: unknown,
  ...codes: FailureCode[]
): error is CloudError {
  return error instanceof CloudError && codes.includes(error.code);
}

/** Whether the same call may succeed later, with nothing done about it. */
export function isTemporary(error: unknown): boolean {
  return failedWith(error, ...TEMPORARY);
}

/** Whether the server has judged the request itself, so that repeating it is of no use. */
export function isRefusal(error: unknown): boolean {
  return (
    error instanceof CloudError &&
    !failedWith(error, ...TEMPORARY, 'cancelled', 'unauthorized')
  );
}

export function requireNotCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) {
    throw new CloudError('cancelled');
  }
}

/** For `catch`: turns these failures into null, and passes on any other. */
export function tolerate(...codes: FailureCode[]): (error: unknown) => null {
  return error => {
    if (failedWith(error, ...codes)) {
      return null;
    }
    throw error;
  };
}
