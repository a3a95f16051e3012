import { transformAsync } from '@babel/core';
import { fileURLToPath } from 'node:url';
import { defineConfig, type Plugin } from 'vite';

const {
  PREVIEW_PORT = '5173',
  API_PORT = '8000',
  LIVE_PORT = '8001',
  MAIL_HTTP_PORT = '8025',
} = process.env;

/** Lets libraries supply their own browser builds. The app itself has no `.web` files. */
const EXTENSIONS = [
  '.web.tsx',
  '.web.ts',
  '.web.mjs',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

/** gifted-charts probes for these gradient packages, which the charts here never use. */
const OPTIONAL_PACKAGES = ['react-native-linear-gradient', 'expo-linear-gradient'];

const transformWithBabel = (name: string, id: RegExp, plugins: string[]): Plugin => ({
  name,
  transform: {
    filter: { id },
    handler: async (code, filename) => {
      const result = await transformAsync(code, {
        filename,
        babelrc: false,
        configFile: false,
        parserOpts: { plugins: ['jsx'] },
        plugins,
      });
      return { code: result?.code ?? code, map: null };
    },
  },
});

const createLibraryPlugins = (): Plugin[] => [
  transformWithBabel('strip-flow', /react-native-swipe-gestures\/.*\.js$/, [
    '@babel/plugin-transform-flow-strip-types',
  ]),
  transformWithBabel(
    'worklets',
    /(@gorhom\/bottom-sheet|react-native-keyboard-controller)\/lib\/module\/.*\.js$/,
    ['react-native-worklets/plugin'],
  ),
];

const rolldownOptions = { external: OPTIONAL_PACKAGES, moduleTypes: { '.js': 'jsx' as const } };

const proxy = {
  '/api': {
    target: `http://127.0.0.1:${API_PORT}`,
    rewrite: (path: string) => path.replace(/^\/api/, ''),
  },
  '/socket.io': { target: `http://127.0.0.1:${LIVE_PORT}`, ws: true },
  '/messages': `http://127.0.0.1:${MAIL_HTTP_PORT}`,
};

export default defineConfig(({ mode }) => {
  const define = { __DEV__: String(mode === 'development'), global: 'globalThis' };
  const server = { host: '127.0.0.1', port: Number(PREVIEW_PORT), strictPort: true, proxy };
  return {
    root: fileURLToPath(new URL('.', import.meta.url)),
    publicDir: '../assets',
    cacheDir: '../node_modules/.vite',
    plugins: createLibraryPlugins(),
    define,
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions: EXTENSIONS },
    optimizeDeps: {
      rolldownOptions: {
        ...rolldownOptions,
        resolve: { extensions: EXTENSIONS },
        transform: { define },
        plugins: createLibraryPlugins(),
      },
    },
    build: { outDir: '../dist', emptyOutDir: true, chunkSizeWarningLimit: 8000, rolldownOptions },
    server,
    preview: server,
  };
});
