import {silenceConsole} from './silenceConsole';

// Android sets this before JavaScript starts, and Reanimated reads it once: import this file first.
global._REANIMATED_IS_REDUCED_MOTION = true;

// Loading Reanimated with this setting prints a notice for developers.
const consoleWarn = silenceConsole('warn');
require('react-native-reanimated');
consoleWarn.mockRestore();
