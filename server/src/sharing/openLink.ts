import type { Request } from 'express';
import { parseShareCode } from '../../../src/course/api/sharing';
import { endSession, notSignedIn, tokenHashOf } from '../accounts/sessions';
import type { CourseKey } from '../backups/tables';
import { batched } from '../database/batched';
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
  OpenLink | { learnerId: string | null; code: string | null; version: null };

const FIND_SESSIONS_AND_LINKS = `
  SELECT session.user_id AS "learnerId", link.code, snapshot.version,
         snapshot.owner_id AS "ownerId", snapshot.course_id AS "courseId"
  FROM unnest($1::text[], $2::text[]) WITH ORDINALITY AS asked (token_hash, code, place)
  LEFT JOIN sessions session
    ON session.token_hash = asked.token_hash AND session.expires_at > $3
  LEFT JOIN share_links link ON link.code = asked.code
  LEFT JOIN snapshots snapshot ON snapshot.code = asked.code
  ORDER BY asked.place`;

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

/** Returns the check of a `/shared/{code}` request's token and link, made afresh each time. */
export function createLinkOpener(services: Services) {
  const find = batched((asked: { tokenHash: string; code: string | null }[]) =>
    preparedQuery<Found>(services.database, {
      name: 'open-links',
      text: FIND_SESSIONS_AND_LINKS,
      values: [
        asked.map(({ tokenHash }) => tokenHash),
        asked.map(({ code }) => code),
        services.clock(),
      ],
    }),
  );

  return async (request: Request<{ code: string }>): Promise<OpenLink> => {
    const found = await find({
      tokenHash: tokenHashOf(request),
      code: parseShareCode(request.params.code),
    });
    if (!found?.learnerId) {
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
  };
}
