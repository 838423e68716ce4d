/** Does `work` once for each value, or for each `keyOf` a value. */
export function remember<Value, Result>(
  work: (value: Value) => Result,
  keyOf?: (value: Value) => unknown,
): (value: Value) => Result {
  const results = new Map<unknown, { result: Result }>();
  return (value) => {
    const key = keyOf ? keyOf(value) : value;
    let known = results.get(key);
    if (!known) results.set(key, (known = { result: work(value) }));
    return known.result;
  };
}
