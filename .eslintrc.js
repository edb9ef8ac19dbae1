const DEVELOPMENT_MODULES = ['**/dev/**', '**/test/**'];
const UI_MODULES = ['**/screens/**', '**/stacks/**', '**/components/**', '**/context/**'];
const DEVICE_MODULES = ['**/storage/**', '**/native/**'];
const REACT_MODULES = ['react', 'react-*'];

function restrictImports(files, patterns) {
  return {files, rules: {'no-restricted-imports': ['error', {patterns}]}};
}

module.exports = {
  root: true,
  extends: '@react-native',
  env: {es2022: true},
  ignorePatterns: ['/android/', '/build/', '/coverage/'],
  overrides: [
    // Imports point one way: screens → services → engine. The last matching override applies.
    restrictImports(['index.js'], DEVELOPMENT_MODULES),
    restrictImports(['src/**'], [...DEVELOPMENT_MODULES, '**/native/create*']),
    restrictImports(
      ['src/services/**', 'src/storage/**', 'src/views/**'],
      [...DEVELOPMENT_MODULES, ...UI_MODULES, ...REACT_MODULES, '**/native/**'],
    ),
    restrictImports(
      ['src/engine/**'],
      [
        ...DEVELOPMENT_MODULES,
        ...UI_MODULES,
        ...REACT_MODULES,
        ...DEVICE_MODULES,
        '**/services/**',
      ],
    ),
    {
      files: ['src/engine/**', 'src/views/**'],
      rules: {'no-restricted-globals': ['error', 'Date', 'setTimeout', 'setInterval']},
    },
    {files: ['test/**'], env: {jest: true, node: true}},
    {files: ['dev/**'], env: {browser: true, node: true}},
    {files: ['*.mjs'], parserOptions: {ecmaVersion: 2022, sourceType: 'module'}},
  ],
};
