import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Features } from '../../src/course/api/account';
import { accountRoutes } from './accounts/accountRoutes';
import { requireSession } from './accounts/sessions';
import { signInRoutes } from './accounts/signInRoutes';
import { aiRoutes } from './ai/aiRoutes';
import { backupRoutes } from './backups/backupRoutes';
import { answerFailure, answerUnknownRoute } from './http/failures';
import { logRequests } from './http/logRequests';
import { mediaRoutes } from './media/mediaRoutes';
import { resultRoutes } from './results/resultRoutes';
import type { Services } from './Services';
import { learnerRoutes } from './sharing/learnerRoutes';
import { linkRoutes } from './sharing/linkRoutes';
import { publishRoutes } from './sharing/publishRoutes';

export function createServer(services: Services): Express {
  const { logger, policy } = services;
  const features: Features = {
    sms: services.sms !== null,
    ai: services.courseWriter !== null,
  };

  const app = express();
  app.set('etag', false);
  app.set('trust proxy', policy.trustedProxies);
  app.use(helmet(), (_request, response, next) => {
    response.setHeader('Cache-Control', 'no-store');
    next();
  });
  app.get('/health', (_request, response) => {
    response.sendStatus(204);
  });
  app.use(logRequests(logger));
  app.get('/features', (_request, response) => {
    response.json(features);
  });

  // /shared checks the token itself, in the query that finds the link.
  learnerRoutes(app, services);
  app.use(
    ['/auth/logout', '/account', '/courses', '/assets', '/ai'],
    requireSession(services),
  );
  for (const addRoutes of [
    signInRoutes,
    accountRoutes,
    backupRoutes,
    mediaRoutes,
    publishRoutes,
    linkRoutes,
    resultRoutes,
    aiRoutes,
  ]) {
    addRoutes(app, services);
  }

  app.use(answerUnknownRoute, answerFailure(logger));
  return app;
}
