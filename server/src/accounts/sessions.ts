import { randomBytes } from 'node:crypto';
import type { Request, RequestHandler, Response } from 'express';
import { MoreThan, type EntityManager } from 'typeorm';
import { ApiError } from '../http/ApiError';
import type { Services } from '../Services';
import { sha256 } from '../sha256';
import { DAY, later } from '../time';
import { Sessions } from './tables';

const SESSION_MS = 90 * DAY;

export function notSignedIn(): ApiError {
  return new ApiError('unauthorized', 'Sign in first', {
    headers: { 'WWW-Authenticate': 'Bearer' },
  });
}

/** Returns the token, of which only the hash is kept. */
export async function startSession(
  manager: EntityManager,
  userId: string,
  now: Date,
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await manager.insert(Sessions, {
    tokenHash: sha256(token),
    userId,
    expiresAt: later(now, SESSION_MS),
  });
  return token;
}

export function tokenHashOf(request: Request): string {
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '');
  if (!token?.[1]) {
    throw notSignedIn();
  }
  return sha256(token[1]);
}

export async function endSession(
  { database }: Services,
  request: Request,
): Promise<void> {
  await database.manager.delete(Sessions, { tokenHash: tokenHashOf(request) });
}

export function requireSession({ database, clock }: Services): RequestHandler {
  return async (request, response, next) => {
    const session = await database.manager.findOneBy(Sessions, {
      tokenHash: tokenHashOf(request),
      expiresAt: MoreThan(clock()),
    });
    response.locals.userId = session?.userId;
    next(session ? undefined : notSignedIn());
  };
}

/** Whom `requireSession` let in. A route that was left outside it refuses everybody. */
export function userIdOf(response: Response): string {
  if (typeof response.locals.userId !== 'string') {
    throw notSignedIn();
  }
  return response.locals.userId;
}
