import '@testing-library/react-native';
// NativeWind registers its components only when `NODE_ENV` is not `test`.
import 'react-native-css-interop/dist/runtime/components';
import {injectData} from 'react-native-css-interop/dist/runtime/native/styles';
import {failOnConsoleOutput} from './failOnConsoleOutput';

// With an empty transform cache, a file's first test also compiles React Native's lazy modules.
const TEST_TIMEOUT_MS = 120_000;

jest.setTimeout(TEST_TIMEOUT_MS);
injectData(require(process.env.ANDROID_STYLES_PATH).styles);
// NativeWind reports a class that remounts its component with `console.log`.
failOnConsoleOutput(['error', 'warn', 'log']);
