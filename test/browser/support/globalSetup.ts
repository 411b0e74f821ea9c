import { startScratchBackend } from '../../../dev/backend/scratchBackend';

export default async function globalSetup() {
  const { buildPreview, serveBuiltPreview } =
    await import('../../../dev/preview/builtPreview.mts');
  if (!process.env.SKIP_BUILD) {
    await buildPreview();
  }
  const backend = await startScratchBackend();
  const preview = await serveBuiltPreview({ ...backend, port: 0 });
  process.env.PREVIEW_URL = preview.url;
  process.env.API_URL = backend.apiUrl;
  process.env.MAIL_URL = backend.mailUrl;
  return async () => {
    await preview.stop();
    await backend.stop();
  };
}
