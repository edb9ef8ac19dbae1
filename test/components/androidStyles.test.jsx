import {parseSync, traverse} from '@babel/core';
import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

const SOURCE_DIRECTORY = path.resolve(__dirname, '../../src');
// Classes are written in props, variables and fields with names such as `className` or `TINT_CLASSES`.
const CLASS_HOLDER_PATTERN = /class(name|es)?$/i;

const {rules} = require(process.env.ANDROID_STYLES_PATH).styles;

function isClassHolder({node}) {
  const identifier = node.name ?? node.id ?? node.key ?? node.left;
  return CLASS_HOLDER_PATTERN.test(identifier?.name ?? '');
}

function listClassNames(source) {
  const classNames = [];
  const collectClassNames = (nodePath, text) => {
    const isComparison = nodePath.parentPath.isBinaryExpression();
    if (!isComparison && nodePath.findParent(isClassHolder)) classNames.push(...text.split(' '));
  };
  traverse(parseSync(source, {configFile: false, parserOpts: {plugins: ['jsx']}}), {
    StringLiteral: nodePath => collectClassNames(nodePath, nodePath.node.value),
    TemplateElement: nodePath => collectClassNames(nodePath, nodePath.node.value.cooked),
  });
  return classNames.filter(className => className !== '');
}

/** NativeWind compiles a property that Android lacks to a warning, which it does not print. */
function isAppliedOnAndroid(className) {
  const rule = rules[className];
  return rule !== undefined && rule.warnings === undefined && rule.n.some(({d}) => d?.length > 0);
}

const sources = readdirSync(SOURCE_DIRECTORY, {recursive: true})
  .filter(fileName => /\.jsx?$/.test(fileName))
  .map(fileName => readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8'));

test('every class in src has a style on Android', () => {
  const classNames = [...new Set(sources.flatMap(listClassNames))];

  expect(classNames).toEqual(expect.arrayContaining(['inset-0', 'bg-chart', 'font-reddit-bold']));
  expect(classNames.filter(className => !isAppliedOnAndroid(className))).toEqual([]);
});

test('no animated view has a class, which NativeWind would ignore', () => {
  const openingTags = sources.flatMap(source => source.match(/<Animated\.\w+[^>]*>/g) ?? []);

  expect(openingTags).not.toHaveLength(0);
  expect(openingTags.filter(tag => tag.includes('className'))).toEqual([]);
});
