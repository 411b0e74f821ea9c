import type { Express } from 'express';
import { ArrayContains } from 'typeorm';
import { idInPath } from '../http/input';
import { answeredUnchanged, sendGzippedJson } from '../http/output';
import { noSuchAsset, sendAsset } from '../media/sendAsset';
import type { Services } from '../Services';
import { createLinkOpener } from './openLink';
import { createSnapshotCache } from './snapshotCache';
import { Snapshots } from './tables';

export function learnerRoutes(app: Express, services: Services): void {
  const { database } = services;
  const openLink = createLinkOpener(services);
  const documentOf = createSnapshotCache(database);

  app.get('/shared/:code', async (request, response) => {
    const link = await openLink(request);
    if (!answeredUnchanged(request, response, `W/"${link.version}"`)) {
      await sendGzippedJson(request, response, await documentOf(link));
    }
  });

  app.get('/shared/:code/version', async (request, response) => {
    const { version } = await openLink(request);
    response.json({ version });
  });

  app.get('/shared/:code/assets/:id', async (request, response) => {
    const { code, ownerId } = await openLink(request);
    const assetId = idInPath(request);
    const isPublished = await database.manager.existsBy(Snapshots, {
      code,
      assetIds: ArrayContains([assetId]),
    });
    if (!isPublished) {
      throw noSuchAsset();
    }
    await sendAsset(services, request, response, { ownerId, assetId });
  });
}
