/** Returns `computeValue` with a cache of its last result. Arguments are compared by identity. */
export function memoizeLast(computeValue) {
  let lastArguments = null;
  let lastValue;
  return (...currentArguments) => {
    if (!lastArguments?.every((argument, index) => argument === currentArguments[index])) {
      lastValue = computeValue(...currentArguments);
      lastArguments = currentArguments;
    }
    return lastValue;
  };
}
