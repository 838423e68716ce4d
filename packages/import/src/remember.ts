/** Names, labels and titles repeat all through a file, so each is worked on once. */
export function remember<Key, Result>(work: (key: Key) => Result): (key: Key) => Result {
  const results = new Map<Key, { result: Result }>();
  return (key) => {
    let known = results.get(key);
    if (!known) results.set(key, (known = { result: work(key) }));
    return known.result;
  };
}
