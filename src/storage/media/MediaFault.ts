import { MAX_ASSET_BYTES, MEGABYTE } from '../../course/limits';
import { ASSET_KINDS } from '../../course/types';
import { UserError, type Translate } from '../../course/UserError';
import { isDiskFull } from '../diskSpace';

export type FaultReason =
  | 'tooLarge'
  | 'empty'
  | 'unsupported'
  | 'notAPhoto'
  | 'unreadable'
  | 'damaged'
  | 'undecodable'
  | 'locked'
  | 'compressedModel'
  | 'modelExtension'
  | 'smallIndices'
  | 'splitModel'
  | 'complexModel'
  | 'diskFull'
  | 'interrupted';

export const LIMITS_IN_MB = Object.fromEntries(
  ASSET_KINDS.map(kind => [kind, MAX_ASSET_BYTES[kind] / MEGABYTE]),
);

/** Why a file cannot be used. Its key names the reason, and `advise` says what to do about it. */
export class MediaFault extends UserError {
  constructor(
    readonly reason: FaultReason,
    readonly detail = '',
  ) {
    super(`media.fault.${reason}`, { detail, ...LIMITS_IN_MB });
  }

  advise(translate: Translate): string {
    return translate(`media.advice.${this.reason}`, this.values);
  }

  override describe(translate: Translate): string {
    return `${super.describe(translate)}. ${this.advise(translate)}`;
  }
}

/** Puts a library's error, which has no words for the user, down to a full disk or else to `reason`. */
export function toMediaFault(error: unknown, reason: FaultReason): MediaFault {
  return error instanceof MediaFault
    ? error
    : new MediaFault(isDiskFull(error) ? 'diskFull' : reason);
}

export const failAs =
  (reason: FaultReason) =>
  (error: unknown): never => {
    throw toMediaFault(error, reason);
  };
