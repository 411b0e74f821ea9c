import { describeApi } from './api/describeApi';
import { hasSeaweed, startSeaweed } from './support/seaweed';
import { createSite } from './support/Site';

async function moveToBucket(site) {
  const { settings, storedKeys, stop } = await startSeaweed();
  site.afterwards(stop);
  site.storedKeys = storedKeys;
  Object.assign(site.settings, {
    MEDIA_DIR: '',
    S3_ENDPOINT: settings.endpoint,
    S3_BUCKET: settings.bucket,
    S3_ACCESS_KEY_ID: settings.accessKeyId,
    S3_SECRET_ACCESS_KEY: settings.secretAccessKey,
  });
}

describe(`two production servers that take turns, on one ${hasSeaweed ? 'bucket' : 'folder'}`, () => {
  describeApi(
    createSite(async site => {
      await site.prepareProduction();
      if (hasSeaweed) {
        await moveToBucket(site);
      }
      // Both find an empty database, and migrate it at the same moment.
      const servers = await Promise.all([
        site.startProcess(),
        site.startProcess(),
      ]);
      site.urls = servers.map(({ url }) => url);
    }),
  );
});
