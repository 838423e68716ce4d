/** A meetup's title names up to three friends. Of any more, it names two and counts the others. */
export function titleNames(names: readonly string[]): { named: string[]; others: string[] } {
  const count = names.length > 3 ? 2 : names.length;
  return { named: names.slice(0, count), others: names.slice(count) };
}
