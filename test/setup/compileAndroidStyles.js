const {mkdir, readFile, writeFile} = require('node:fs/promises');
const path = require('node:path');

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const OUTPUT_PATH = path.join(ROOT_DIRECTORY, 'node_modules/.cache/sunspot/androidStyles.json');

/** Compiles `global.css` for NativeWind's Android runtime, with the options of `metro.config.js`. */
module.exports = async function compileAndroidStyles() {
  // NativeWind's Tailwind preset reads the platform when it is loaded.
  process.env.NATIVEWIND_OS = 'android';
  const postcss = require('postcss');
  const tailwindcss = require('tailwindcss');
  const {cssToReactNativeRuntimeOptions} = require('nativewind/dist/metro/common');
  const {cssToReactNativeRuntime} = require('react-native-css-interop/dist/css-to-rn');

  const inputPath = path.join(ROOT_DIRECTORY, 'global.css');
  const processor = postcss([tailwindcss(path.join(ROOT_DIRECTORY, 'tailwind.config.js'))]);
  const {css} = await processor.process(await readFile(inputPath, 'utf8'), {from: inputPath});
  const styles = cssToReactNativeRuntime(css, {...cssToReactNativeRuntimeOptions, inlineRem: 16});

  await mkdir(path.dirname(OUTPUT_PATH), {recursive: true});
  await writeFile(OUTPUT_PATH, JSON.stringify({css, styles}));
  process.env.ANDROID_STYLES_PATH = OUTPUT_PATH;
};
