// How English counts and lists. Each language has its own, and no screen uses them.

/** 2,140. By hand, since a device's own format may use other digits than the grid's. */
export const figure = (count: number): string => String(count).replace(/\B(?=(\d{3})+$)/g, ",");

export const plural = (count: number, one: string, many: string): string =>
  count === 1 ? one : many;

export const meetupCount = (count: number): string =>
  plural(count, "1 meetup", `${figure(count)} meetups`);
export const friendCount = (count: number): string =>
  plural(count, "1 friend", `${figure(count)} friends`);
export const photoCount = (count: number): string =>
  plural(count, "1 photo", `${figure(count)} photos`);

export function listOf(items: readonly string[]): string {
  return items.length < 2 ? items.join("") : `${items.slice(0, -1).join(", ")} and ${items.at(-1)}`;
}
