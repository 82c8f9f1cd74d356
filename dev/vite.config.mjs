import { transformAsync } from '@babel/core';
import { defineConfig } from 'vite';

// Libraries ship their browser code in .web.js files. The app has none.
const extensions = ['.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

function hasWorklets(code, id) {
  const isCandidate =
    !id.includes('node_modules') ||
    id.includes('node_modules/react-native-gesture-handler/');
  return (
    isCandidate &&
    /\.[jt]sx?$/.test(id) &&
    /worklet|reanimated|gesture-handler/.test(code)
  );
}

/** Runs the worklets Babel plugin, as Metro does for the phone. */
const workletsPlugin = {
  name: 'worklets',
  async transform(code, id) {
    if (!hasWorklets(code, id)) {
      return null;
    }
    const result = await transformAsync(code, {
      filename: id,
      configFile: false,
      babelrc: false,
      sourceMaps: true,
      parserOpts: {
        plugins: id.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'],
      },
      plugins: ['react-native-worklets/plugin'],
    });
    return { code: result.code, map: result.map };
  },
};

export default defineConfig({
  root: 'dev/preview',
  define: { __DEV__: true, global: 'globalThis' },
  plugins: [workletsPlugin],
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions,
  },
  optimizeDeps: {
    rolldownOptions: { resolve: { extensions }, plugins: [workletsPlugin] },
  },
  server: { host: '127.0.0.1', port: 5173, strictPort: true },
});
