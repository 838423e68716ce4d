type Fields = Record<string, unknown>;

const isPlain = (value: unknown): value is Fields =>
  typeof value === "object" && value !== null && Object.getPrototypeOf(value) === Object.prototype;

const idOf = (item: unknown): unknown => (isPlain(item) ? item.id : undefined);

function keepItems(before: unknown[], after: unknown[]): unknown[] {
  const byId = new Map(before.map((item) => [idOf(item), item]));
  const items = after.map((item, index) => {
    const id = idOf(item);
    return keepUnchanged(id === undefined ? before[index] : byId.get(id), item);
  });
  const isSame = items.length === before.length && items.every((item, at) => item === before[at]);
  return isSame ? before : items;
}

function keepFields(before: Fields, after: Fields): Fields {
  const fields: Fields = {};
  let isSame = Object.keys(before).length === Object.keys(after).length;
  for (const name in after) {
    fields[name] = keepUnchanged(before[name], after[name]);
    isSame &&= name in before && fields[name] === before[name];
  }
  return isSame ? before : fields;
}

/**
 * Equal to `after`, but made of the objects of `before` wherever they didn't change, so that they
 * aren't redrawn. A list's item is followed by its id, wherever it has moved.
 */
export function keepUnchanged<Value>(before: Value | undefined, after: Value): Value;
export function keepUnchanged(before: unknown, after: unknown): unknown {
  if (before === after) return after;
  if (Array.isArray(before) && Array.isArray(after)) return keepItems(before, after);
  return isPlain(before) && isPlain(after) ? keepFields(before, after) : after;
}
