/** Suppresses an expected `console.warn` or `console.error` for one test, and returns the spy. */
export function silenceConsole(methodName) {
  return jest.spyOn(console, methodName).mockImplementation(() => {});
}
