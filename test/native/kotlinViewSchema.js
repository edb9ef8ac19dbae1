import {array, boolean, integer, nullable, number, object, string, validate} from 'superstruct';
import {listReturnedArguments} from './kotlinSource';

const STRUCT_BY_GETTER = {
  getBoolean: boolean(),
  getDouble: number(),
  getDoubleOrNull: nullable(number()),
  getLong: integer(),
  getLongOrNull: nullable(integer()),
  getString: string(),
};

/** Returns the `[fieldName, struct]` entries that one constructor argument in ViewParsers.kt reads. */
function listFieldEntries(argumentText) {
  const [nestedParserName] = argumentText.match(/\bparse\w+/) ?? [];
  const [, getterName, fieldName] = argumentText.match(/json\.(\w+)\("(\w+)"\)/) ?? [];
  if (getterName === undefined) return Object.entries(createStruct(nestedParserName).schema);
  if (getterName === 'getJSONObject') return [[fieldName, createStruct(nestedParserName)]];
  if (getterName === 'getObjectList') return [[fieldName, array(createStruct(nestedParserName))]];
  return [[fieldName, STRUCT_BY_GETTER[getterName]]];
}

function createStruct(parserName) {
  const argumentTexts = listReturnedArguments('bridge/ViewParsers.kt', parserName);
  return object(Object.fromEntries(argumentTexts.flatMap(listFieldEntries)));
}

/** Lists each field of `view` that the Kotlin function `parserName` lacks, ignores or reads as another type. */
export function listViewMismatches(parserName, view) {
  const [error] = validate(view, createStruct(parserName));
  return error?.failures().map(({path, message}) => `${path.join('.')}: ${message}`) ?? [];
}
