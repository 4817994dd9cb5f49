import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readFileSync,
  renameSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY } from '../stack/processes.mjs';

const CACHE_DIRECTORY = path.join(ROOT_DIRECTORY, '.cache/worklets');
const WORKLET_LIBRARY =
  /node_modules\/(react-native-(reanimated|worklets|gesture-handler|keyboard-controller)|@gorhom\/bottom-sheet)\//;
const WORKLET_SYNTAX = /['"]worklet['"]|useAnimated|useDerivedValue|Gesture\./;

async function compileWorklets(code, filename) {
  const { transformAsync } = await import('@babel/core');
  const result = await transformAsync(code, {
    filename,
    babelrc: false,
    configFile: false,
    parserOpts: { plugins: ['jsx'] },
    plugins: [['react-native-worklets/plugin', { disableSourceMaps: true }]],
  });
  return result.code;
}

/** Runs the Babel plugin that Metro runs for Reanimated, caching its slow output on disk. */
export function createWorkletsPlugin() {
  mkdirSync(CACHE_DIRECTORY, { recursive: true });
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: {
        id: { include: /\.js$/, exclude: /\.cache\// },
        code: WORKLET_SYNTAX,
      },
      async handler(code, id) {
        if (id.includes('node_modules') && !WORKLET_LIBRARY.test(id)) {
          return null;
        }
        const cachePath = path.join(
          CACHE_DIRECTORY,
          createHash('sha256')
            .update(id + code)
            .digest('hex'),
        );
        if (!existsSync(cachePath)) {
          const temporaryPath = `${cachePath}.${process.pid}`;
          writeFileSync(temporaryPath, await compileWorklets(code, id));
          renameSync(temporaryPath, cachePath);
        }
        return { code: readFileSync(cachePath, 'utf8'), map: null };
      },
    },
  };
}
