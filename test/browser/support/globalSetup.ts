export default async function globalSetup() {
  const { buildPreview, serveBuiltPreview } =
    await import('../../../dev/preview/builtPreview.mts');
  if (!process.env.SKIP_BUILD) {
    await buildPreview();
  }
  const preview = await serveBuiltPreview({ port: 0 });
  process.env.PREVIEW_URL = preview.url;
  return async () => {
    await preview.stop();
  };
}
