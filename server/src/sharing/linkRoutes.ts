import type { Express } from 'express';
import { parseShareCode } from '../../../src/course/api/sharing';
import type { Services } from '../Services';
import { phrasesFor } from '../text/phrases';
import { linkPage } from './linkPage';

const APP_ID = 'app.benchstep';

/** What makes a link open the app: its web page, and the files by which phones trust this host. */
export function linkRoutes(app: Express, { policy }: Services): void {
  // Anybody may ask, so the page does not look the code up.
  app.get('/s/:code', (request, response) => {
    const code = parseShareCode(request.params.code);
    response.status(code ? 200 : 404).send(linkPage(code, phrasesFor(request)));
  });

  if (policy.appleTeamId !== null) {
    app.get('/.well-known/apple-app-site-association', (_request, response) => {
      const appIDs = [`${policy.appleTeamId}.${APP_ID}`];
      response.json({
        applinks: { details: [{ appIDs, components: [{ '/': '/s/*' }] }] },
      });
    });
  }

  if (policy.androidCertificates.length > 0) {
    app.get('/.well-known/assetlinks.json', (_request, response) => {
      response.json([
        {
          relation: ['delegate_permission/common.handle_all_urls'],
          target: {
            namespace: 'android_app',
            package_name: APP_ID,
            sha256_cert_fingerprints: policy.androidCertificates,
          },
        },
      ]);
    });
  }
}
