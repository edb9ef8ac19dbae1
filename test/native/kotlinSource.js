import {readFileSync} from 'node:fs';
import path from 'node:path';
import {Language, Parser} from 'web-tree-sitter';

const SOURCE_DIRECTORY = path.join(__dirname, '../../android/app/src/main/java/com/sunspot');
const GRAMMAR_PATH = path.join(
  __dirname,
  '../../node_modules/@tree-sitter-grammars/tree-sitter-kotlin/tree-sitter-kotlin.wasm',
);

let parser = null;

/** Must complete before any other function of this module is called. */
export async function loadKotlinParser() {
  await Parser.init();
  parser = new Parser();
  parser.setLanguage(await Language.load(readFileSync(GRAMMAR_PATH)));
}

function parseFile(fileName) {
  return parser.parse(readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8')).rootNode;
}

function findChild(node, type) {
  return node.namedChildren.find(child => child.type === type);
}

function findDeclaration(node, type, name) {
  const declaration = node
    .descendantsOfType(type)
    .find(candidate => candidate.childForFieldName('name').text === name);
  if (declaration === undefined) throw new Error(`No ${type} has the name ${name}`);
  return declaration;
}

function listArguments(callNode) {
  const argumentNodes = findChild(callNode, 'value_arguments').namedChildren;
  return argumentNodes.map(argument => argument.lastNamedChild);
}

function getReturnedExpression(functionNode) {
  return findChild(functionNode, 'function_body').firstNamedChild;
}

function describeMethod(node) {
  const parameters = findChild(node, 'function_value_parameters').namedChildren;
  const parameterTypes = parameters.map(parameter => parameter.lastNamedChild.text);
  const returnsPromise = parameterTypes.at(-1) === 'Promise';
  return {
    name: node.childForFieldName('name').text,
    argumentTypes: returnsPromise ? parameterTypes.slice(0, -1) : parameterTypes,
    returnsPromise,
    returnType: (findChild(node, 'user_type') ?? findChild(node, 'nullable_type'))?.text ?? null,
    hasBlockBody: getReturnedExpression(node).type === 'block',
    isSynchronous: findChild(node, 'modifiers').text.includes('isBlockingSynchronousMethod = true'),
  };
}

/** Describes each `@ReactMethod`. `argumentTypes` omits a final Promise, which JavaScript does not pass. */
export function listReactMethods(fileName) {
  return parseFile(fileName)
    .descendantsOfType('function_declaration')
    .filter(node => findChild(node, 'modifiers')?.text.includes('@ReactMethod'))
    .map(describeMethod);
}

export function getStringConstant(fileName, name) {
  const property = parseFile(fileName)
    .descendantsOfType('property_declaration')
    .find(node => findChild(node, 'variable_declaration').firstNamedChild.text === name);
  return JSON.parse(findChild(property, 'string_literal').text);
}

/** Returns each entry's string argument, or its name if it has none. */
export function listEnumValues(fileName, enumName) {
  return findDeclaration(parseFile(fileName), 'class_declaration', enumName)
    .descendantsOfType('enum_entry')
    .map(entry => (entry.descendantsOfType('string_content')[0] ?? entry.firstNamedChild).text);
}

/** Returns the string conditions of the `when` expression in a function. */
export function listWhenConditions(fileName, functionName) {
  return findDeclaration(parseFile(fileName), 'function_declaration', functionName)
    .descendantsOfType('when_entry')
    .map(entry => entry.childForFieldName('condition'))
    .filter(condition => condition?.type === 'string_literal')
    .map(condition => JSON.parse(condition.text));
}

/** Returns the source text of the arguments of the call that a function returns. */
export function listReturnedArguments(fileName, functionName) {
  const node = findDeclaration(parseFile(fileName), 'function_declaration', functionName);
  return listArguments(getReturnedExpression(node)).map(argument => argument.text);
}

function listMapKeyPaths(mapNode) {
  return listArguments(mapNode).flatMap(pair => {
    const key = JSON.parse(pair.firstNamedChild.text);
    const value = pair.lastNamedChild;
    const isNestedMap = value.text.startsWith('mapOf(');
    return isNestedMap ? listMapKeyPaths(value).map(keyPath => `${key}.${keyPath}`) : [key];
  });
}

/** Returns the sorted key paths, such as `display.widthPx`, that the `toMap` of a class sends. */
export function listKotlinFields(fileName, className) {
  const classNode = findDeclaration(parseFile(fileName), 'class_declaration', className);
  const toMapNode = findDeclaration(classNode, 'function_declaration', 'toMap');
  return listMapKeyPaths(getReturnedExpression(toMapNode)).sort();
}

/** Returns the sorted key paths of a JavaScript object, for comparison with `listKotlinFields`. */
export function listObjectFields(object) {
  return Object.entries(object)
    .flatMap(([key, value]) =>
      value !== null && typeof value === 'object'
        ? listObjectFields(value).map(keyPath => `${key}.${keyPath}`)
        : [key],
    )
    .sort();
}
