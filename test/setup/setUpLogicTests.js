import {failOnConsoleOutput} from './failOnConsoleOutput';

failOnConsoleOutput(['error', 'warn']);
