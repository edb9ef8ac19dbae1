import isEqual from 'fast-deep-equal';

/** Returns a function that calls `onChange` unless its argument deeply equals the previous one. */
export function createChangeFilter(onChange) {
  let previousValue;
  return value => {
    if (isEqual(value, previousValue)) return;
    previousValue = value;
    onChange(value);
  };
}
