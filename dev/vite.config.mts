import { fileURLToPath } from 'node:url';
import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';
import { serveFakeCloud } from './cloud/serveFakeCloud.mts';

const WORKLET_PACKAGES =
  /node_modules\/react-native-(reanimated|worklets|gesture-handler|draggable-flatlist)\//;
const WORKLET_SYNTAX = /worklet|react-native-reanimated|useAnimated|useDerivedValue/;

/** Runs Reanimated's Babel plugin, as Metro does on a phone. */
function compileWorklets(): Plugin {
  return {
    name: 'compile-worklets',
    enforce: 'pre',
    async transform(code, id) {
      const isCandidate = id.includes('node_modules')
        ? WORKLET_PACKAGES.test(id)
        : id.includes('/src/');
      if (!isCandidate || !/\.[jt]sx?$/.test(id) || !WORKLET_SYNTAX.test(code)) return null;
      const result = await transformAsync(code, {
        filename: id,
        babelrc: false,
        configFile: false,
        parserOpts: { plugins: id.endsWith('.ts') ? ['typescript'] : ['jsx', 'typescript'] },
        plugins: [
          ['react-native-worklets/plugin', { disableSourceMaps: true, omitNativeOnlyData: true }],
        ],
      });
      return result?.code ?? null;
    },
  };
}

const extensions = [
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
const define = { __DEV__: 'true', global: 'globalThis' };

export default defineConfig({
  root: fileURLToPath(new URL('.', import.meta.url)),
  cacheDir: '../node_modules/.vite',
  plugins: [compileWorklets(), serveFakeCloud()],
  define,
  resolve: {
    extensions,
    alias: [
      { find: /^react-native$/, replacement: 'react-native-web' },
      { find: /^@\//, replacement: fileURLToPath(new URL('../src/', import.meta.url)) },
    ],
  },
  optimizeDeps: {
    rolldownOptions: {
      plugins: [compileWorklets()],
      resolve: { extensions },
      transform: { define },
      moduleTypes: { '.js': 'jsx' },
    },
  },
  server: { host: '127.0.0.1', port: 5173, watch: { ignored: ['**/.data/**'] } },
});
