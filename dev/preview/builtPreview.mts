import { build, preview, type InlineConfig } from 'vite';
import {
  listenOptions,
  viteConfig,
  type PreviewOptions,
} from './viteConfig.mts';

// Browser tests and benchmarks run on a production build, which loads and runs far faster.

export async function buildPreview(
  config: InlineConfig = viteConfig('production'),
): Promise<void> {
  await build(config);
}

export async function serveBuiltPreview(
  options: PreviewOptions,
  config: InlineConfig = viteConfig('production'),
) {
  const server = await preview({ ...config, preview: listenOptions(options) });
  return { url: server.resolvedUrls!.local[0]!, stop: () => server.close() };
}
