/** Every error that the server gives, with its HTTP status. docs/api.md explains each. */
export const ERROR_STATUS = {
  invalid_request: 400,
  invalid_course: 400,
  newer_schema: 400,
  missing_assets: 400,
  wrong_hash: 400,
  wrong_phone_code: 400,
  unauthorized: 401,
  wrong_code: 401,
  not_found: 404,
  version_conflict: 409,
  wrong_offset: 409,
  asset_changed: 409,
  link_revoked: 410,
  too_large: 413,
  storage_full: 413,
  wrong_range: 416,
  rate_limited: 429,
  ai_quota_used: 429,
  internal_error: 500,
  mail_failed: 502,
  sms_failed: 502,
  storage_failed: 502,
  invalid_ai_output: 502,
  ai_busy: 502,
  ai_failed: 502,
  ai_timeout: 502,
  sms_not_set_up: 503,
  ai_not_set_up: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

/** What some errors carry beside `error`. */
export interface ErrorDetails {
  /** With `version_conflict`. */
  remoteVersion?: number;
  /** With `missing_assets`. */
  assetIds?: string[];
  /** With `wrong_offset`. */
  received?: number;
}

export interface ErrorBody extends ErrorDetails {
  error: { code: ErrorCode; message: string };
}
