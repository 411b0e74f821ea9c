import react from '@vitejs/plugin-react';
import path from 'node:path';
import type { InlineConfig } from 'vite';
import { workletsPlugin } from './workletsPlugin.mts';

export interface PreviewOptions {
  /** 0 takes any free port. */
  port: number;
  apiUrl: string;
  mailUrl: string;
}

export const PROJECT_ROOT = path.resolve(import.meta.dirname, '../..');

// The libraries ship their browser code as .web files. The app has none of its own.
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

export function viteConfig(mode: 'development' | 'production'): InlineConfig {
  const define = {
    __DEV__: JSON.stringify(mode === 'development'),
    global: 'globalThis',
  };
  return {
    configFile: false,
    mode,
    root: path.join(PROJECT_ROOT, 'dev'),
    cacheDir: path.join(PROJECT_ROOT, '.cache/vite'),
    logLevel: 'error',
    define,
    plugins: [workletsPlugin(), react()],
    resolve: {
      extensions,
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    },
    optimizeDeps: {
      exclude: ['@sqlite.org/sqlite-wasm'],
      rolldownOptions: {
        resolve: { extensions },
        transform: { define },
        plugins: [workletsPlugin()],
      },
    },
    worker: { format: 'es' },
    build: {
      outDir: path.join(PROJECT_ROOT, '.cache/preview'),
      emptyOutDir: true,
      reportCompressedSize: false,
    },
  };
}

/** The page reaches the API and the caught mail through its own origin, so neither needs CORS. */
export function listenOptions({ port, apiUrl, mailUrl }: PreviewOptions) {
  const forward = (prefix: string, target: string) => ({
    [`^${prefix}(/|$)`]: {
      target,
      rewrite: (url: string) => url.slice(prefix.length),
    },
  });
  return {
    host: '127.0.0.1',
    port,
    strictPort: true,
    proxy: { ...forward('/api', apiUrl), ...forward('/caught-mail', mailUrl) },
  };
}
