import type { Express, Request, Response } from 'express';
import { userIdOf } from '../accounts/sessions';
import { idInPath } from '../http/input';
import type { Services } from '../Services';
import { receiveUpload } from './receiveUpload';
import { createRunningHashes } from './runningHashes';
import { sendAsset } from './sendAsset';
import { readUploadHeaders } from './uploadHeaders';

function ownAsset(request: Request, response: Response) {
  return { ownerId: userIdOf(response), assetId: idInPath(request) };
}

export function mediaRoutes(app: Express, services: Services): void {
  const hashes = createRunningHashes(services.mediaStore);

  app
    .route('/assets/:id')
    .put(async (request, response) => {
      const upload = {
        ...ownAsset(request, response),
        ...readUploadHeaders(request),
      };
      const state = await receiveUpload(services, hashes, upload, request);
      response.status('remoteKey' in state ? 200 : 202).json(state);
    })
    .get((request, response) =>
      sendAsset(services, request, response, ownAsset(request, response)),
    );
}
