import {format} from 'node:util';

/** Fails each test that calls one of the console's `methodNames` without `silenceConsole`. */
export function failOnConsoleOutput(methodNames) {
  const messages = [];

  beforeEach(() => {
    methodNames.forEach(methodName =>
      jest.spyOn(console, methodName).mockImplementation((...args) => {
        messages.push(`console.${methodName}: ${format(...args)}`);
      }),
    );
  });

  afterEach(() => {
    if (messages.length === 0) return;
    throw new Error(`Unexpected console output:\n${messages.splice(0).join('\n')}`);
  });
}
