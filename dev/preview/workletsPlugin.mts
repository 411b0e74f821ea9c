import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';

const LIBRARIES =
  /node_modules\/react-native-(reanimated|worklets|gesture-handler|sortables)\//;
const HAS_WORKLETS =
  /['"]worklet['"]|use(Animated[A-Z]\w+|DerivedValue|FrameCallback)\(|runOnUI\w*\(|scheduleOnUI\(|Gesture\.\w+\(/;

/** Reanimated needs its Babel plugin in a browser too, on our code and on the libraries that use it. */
export function workletsPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: { id: /\.[jt]sx?$/, code: HAS_WORKLETS },
      async handler(source, filename) {
        if (filename.includes('node_modules') && !LIBRARIES.test(filename)) {
          return null;
        }
        const result = await transformAsync(source, {
          filename,
          configFile: false,
          babelrc: false,
          sourceMaps: true,
          parserOpts: {
            plugins: filename.endsWith('.ts')
              ? ['typescript']
              : ['typescript', 'jsx'],
          },
          plugins: [
            [
              'react-native-worklets/plugin',
              { omitNativeOnlyData: true, disableSourceMaps: true },
            ],
          ],
        });
        return { code: result?.code ?? source, map: result?.map };
      },
    },
  };
}
