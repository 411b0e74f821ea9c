import type { Request } from 'express';
import { parseShareCode } from '../../../src/course/api/sharing';
import { endSession, notSignedIn, tokenHashOf } from '../accounts/sessions';
import type { CourseKey } from '../backups/tables';
import { preparedQuery } from '../database/preparedQuery';
import { ApiError } from '../http/ApiError';
import { countUse } from '../limits/rateLimits';
import type { Services } from '../Services';

export interface OpenLink extends CourseKey {
  learnerId: string;
  code: string;
  version: number;
}

type Found =
  OpenLink | { learnerId: string; code: string | null; version: null };

const FIND_SESSION_AND_LINK = `
  SELECT session.user_id AS "learnerId", link.code, snapshot.version,
         snapshot.owner_id AS "ownerId", snapshot.course_id AS "courseId"
  FROM sessions session
  LEFT JOIN share_links link ON link.code = $3
  LEFT JOIN snapshots snapshot ON snapshot.code = $3
  WHERE session.token_hash = $1 AND session.expires_at > $2`;

export function linkRevoked(): ApiError {
  return new ApiError('link_revoked', 'This course is no longer shared');
}

/** A 429 alone would still tell wrong codes from right ones, so a guesser is signed out. */
async function countWrongGuess(
  services: Services,
  request: Request,
  learnerId: string,
): Promise<void> {
  try {
    await countUse(services.database, 'unknownLinksByAccount', learnerId);
  } catch (refusal) {
    if (refusal instanceof ApiError) {
      await endSession(services, request);
    }
    throw refusal;
  }
}

/** Checks the token and the link of a `/shared/{code}` request, afresh and in one query. */
export async function openLink(
  services: Services,
  request: Request<{ code: string }>,
): Promise<OpenLink> {
  const [found] = await preparedQuery<Found>(services.database, {
    name: 'open-link',
    text: FIND_SESSION_AND_LINK,
    values: [
      tokenHashOf(request),
      services.clock(),
      parseShareCode(request.params.code),
    ],
  });
  if (!found) {
    throw notSignedIn();
  }
  if (found.code === null) {
    await countWrongGuess(services, request, found.learnerId);
    throw new ApiError('not_found', 'No course has this code');
  }
  if (found.version === null) {
    throw linkRevoked();
  }
  return found;
}
