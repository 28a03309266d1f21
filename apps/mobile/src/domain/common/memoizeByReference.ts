/** Caches one result per argument for as long as the argument is reachable. The argument must not be mutated. */
export function memoizeByReference<Key extends object, Value extends NonNullable<unknown>>(
  computeValue: (key: Key) => Value,
): (key: Key) => Value {
  const cache = new WeakMap<Key, Value>();
  return (key) => {
    let value = cache.get(key);
    if (value === undefined) {
      value = computeValue(key);
      cache.set(key, value);
    }
    return value;
  };
}
