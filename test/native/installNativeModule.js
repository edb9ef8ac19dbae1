import {NativeModules} from 'react-native';
import {getStringConstant, listReactMethods} from './kotlinSource';

const SAMPLE_BY_TYPE = {
  Boolean: true,
  Double: 5000,
  ReadableMap: {sample: 'map'},
  'ReadableMap?': null,
  String: 'sample',
};

export function createSampleArguments({argumentTypes}) {
  return argumentTypes.map(type => SAMPLE_BY_TYPE[type]);
}

/**
 * Registers a module with the name and methods of the Kotlin module in `fileName`.
 * Each method returns `{name, args}`, so a test sees which native call a wrapper made.
 */
export function installNativeModule(fileName) {
  const entries = listReactMethods(fileName).map(({name}) => [name, (...args) => ({name, args})]);
  NativeModules[getStringConstant(fileName, 'NAME')] = Object.fromEntries(entries);
}
