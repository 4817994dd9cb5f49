import path from 'node:path';

import { defineConfig, transformWithOxc } from 'vite';

import { HOST, PORTS } from '../stack/addresses.mjs';
import { ROOT_DIRECTORY } from '../stack/processes.mjs';
import { createWorkletsPlugin } from './workletsPlugin.mjs';

const EXTENSIONS = ['.web.mjs', '.web.js', '.mjs', '.js', '.json'];
const DEPENDENCY_OPTIONS = {
  moduleTypes: { '.js': 'jsx' },
  // Some libraries import names that only the native react-native exports, and never use them here.
  shimMissingExports: true,
};

const jsxPlugin = {
  name: 'jsx-in-js-files',
  enforce: 'pre',
  transform: {
    filter: { id: { include: /\.js$/, exclude: /node_modules/ } },
    handler: (code, id) =>
      transformWithOxc(code, id, {
        lang: 'jsx',
        jsx: { runtime: 'automatic' },
      }),
  },
};

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  cacheDir: path.join(ROOT_DIRECTORY, '.cache/vite'),
  plugins: [createWorkletsPlugin(), jsxPlugin],
  define: {
    global: 'globalThis',
    __DEV__: mode !== 'production',
    'process.env.NODE_ENV': JSON.stringify(mode),
  },
  resolve: {
    alias: { 'react-native': 'react-native-web' },
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    entries: ['index.html', 'phone.html'],
    include: ['react/jsx-runtime', 'react/jsx-dev-runtime', 'react-dom/client'],
    rolldownOptions: {
      ...DEPENDENCY_OPTIONS,
      resolve: { extensions: EXTENSIONS },
      plugins: [createWorkletsPlugin()],
    },
  },
  server: { host: HOST, port: PORTS.preview, strictPort: true },
  build: {
    minify: false,
    reportCompressedSize: false,
    rolldownOptions: {
      ...DEPENDENCY_OPTIONS,
      input: path.join(import.meta.dirname, 'phone.html'),
    },
  },
}));
