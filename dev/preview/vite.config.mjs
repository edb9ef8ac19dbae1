import {transformAsync} from '@babel/core';
import {fileURLToPath} from 'node:url';
import tailwindcss from 'tailwindcss';
import {defineConfig} from 'vite';

const resolvePath = relativePath => fileURLToPath(new URL(relativePath, import.meta.url));

// `.web.js` comes first so that the libraries' web files are selected. The app has none.
const extensions = ['.web.js', '.mjs', '.js', '.jsx', '.json'];
// react-native-css-interop ships JSX in `.js` files.
const moduleTypes = {'.js': 'jsx'};

/** Reanimated needs its Babel plugin to find the values that an animated style depends on. */
const workletsPlugin = {
  name: 'worklets',
  enforce: 'pre',
  transform(code, filename) {
    if (filename.includes('node_modules') || !code.includes('react-native-reanimated')) return null;
    return transformAsync(code, {
      filename,
      configFile: false,
      sourceMaps: true,
      parserOpts: {plugins: ['jsx']},
      plugins: ['react-native-worklets/plugin'],
    });
  },
};

export default defineConfig(({mode}) => ({
  root: resolvePath('.'),
  plugins: [workletsPlugin],
  define: {global: 'globalThis', __DEV__: mode === 'development'},
  resolve: {extensions, alias: [{find: /^react-native$/, replacement: 'react-native-web'}]},
  oxc: {jsx: {runtime: 'automatic', importSource: 'nativewind'}},
  css: {postcss: {plugins: [tailwindcss(resolvePath('../../tailwind.config.js'))]}},
  optimizeDeps: {
    include: ['nativewind/jsx-dev-runtime'],
    rolldownOptions: {resolve: {extensions}, moduleTypes},
  },
}));
