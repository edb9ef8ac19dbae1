import {createFakeBilling} from '../../dev/fakes/createFakeBilling';
import {createAndroidBridge} from '../../src/native/createAndroidBridge';
import {createPlayBilling} from '../../src/native/createPlayBilling';
import {createHarness} from '../support/createHarness';
import {createSampleArguments, installNativeModule} from './installNativeModule';
import {listReactMethods, loadKotlinParser} from './kotlinSource';

const SUPPORTED_TYPE_PATTERN =
  /^(Boolean|Int|Float|Double|String|ReadableMap|ReadableArray|Dynamic|Callback)\??$/;

const MODULES = [
  {
    fileName: 'bridge/BridgeModule.kt',
    createWrapper: createAndroidBridge,
    createFake: () => createHarness().device.bridge,
    javaScriptOnlyNames: ['requestNotificationPermission', 'subscribe'],
  },
  {
    fileName: 'billing/BillingModule.kt',
    createWrapper: createPlayBilling,
    createFake: createFakeBilling,
    javaScriptOnlyNames: [],
  },
];

function listNames(methods) {
  return methods.map(({name}) => name);
}

function getArgumentCounts(object) {
  const functionEntries = Object.entries(object).filter(([, value]) => typeof value === 'function');
  return Object.fromEntries(functionEntries.map(([name, value]) => [name, value.length]));
}

beforeAll(loadKotlinParser);

describe.each(MODULES)(
  '$fileName',
  ({fileName, createWrapper, createFake, javaScriptOnlyNames}) => {
    let methods;

    beforeAll(() => {
      methods = listReactMethods(fileName);
      installNativeModule(fileName);
    });

    describe('follows the rules that the interop layer enforces only at run time', () => {
      test('asynchronous methods have a block body and no return type', () => {
        const invalidMethods = methods
          .filter(({isSynchronous}) => !isSynchronous)
          .filter(({hasBlockBody, returnType}) => !hasBlockBody || returnType !== null);

        expect(listNames(invalidMethods)).toEqual([]);
      });

      test('synchronous methods return a WritableMap', () => {
        const invalidMethods = methods
          .filter(({isSynchronous}) => isSynchronous)
          .filter(({returnType}) => returnType !== 'WritableMap');

        expect(listNames(invalidMethods)).toEqual([]);
      });

      test('parameters have supported types, with a Promise only at the end', () => {
        const types = methods.flatMap(({argumentTypes}) => argumentTypes);

        expect(types.filter(type => !SUPPORTED_TYPE_PATTERN.test(type))).toEqual([]);
      });

      test('no method is overloaded', () => {
        const names = listNames(methods);

        expect(names).toEqual([...new Set(names)]);
      });
    });

    test('the wrapper has exactly the Kotlin methods', () => {
      const expectedNames = [...listNames(methods), ...javaScriptOnlyNames];

      expect(Object.keys(createWrapper()).sort()).toEqual(expectedNames.sort());
    });

    test('the wrapper passes exactly the declared arguments and returns the result', () => {
      const wrapper = createWrapper();
      const expectedCalls = methods.map(method => ({
        name: method.name,
        args: createSampleArguments(method),
      }));

      const calls = expectedCalls.map(({name, args}) => wrapper[name](...args, 'surplus argument'));

      expect(calls).toStrictEqual(expectedCalls);
    });

    test('the fake has the methods and argument counts of the wrapper', () => {
      expect(getArgumentCounts(createFake())).toEqual(getArgumentCounts(createWrapper()));
    });

    test('the fake returns a promise exactly where Kotlin does', () => {
      const fake = createFake();

      const promiseMethods = methods.filter(
        method => fake[method.name](...createSampleArguments(method)) instanceof Promise,
      );

      expect(listNames(promiseMethods)).toEqual(
        listNames(methods.filter(({returnsPromise}) => returnsPromise)),
      );
    });
  },
);
