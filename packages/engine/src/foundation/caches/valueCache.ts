import { isDeepEqual } from './equality';

/**
 * Caches the latest result of the pure function `computeResult` for each `key` object, for as long as
 * `input` has the same content. It suits an expensive result whose small input is rebuilt after every edit.
 */
export function memoizeByValue<Key extends object, Input, Result>(
  computeResult: (key: Key, input: Input) => Result,
): (key: Key, input: Input) => Result {
  const entries = new WeakMap<Key, { input: Input; result: Result }>();
  return (key, input) => {
    const entry = entries.get(key);
    if (entry && isDeepEqual(entry.input, input)) return entry.result;
    const result = computeResult(key, input);
    entries.set(key, { input, result });
    return result;
  };
}
