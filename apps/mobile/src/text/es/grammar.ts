// Spanish says "tú", and avoids words of one country and a gender for any one friend. Its terms:
// diario diary, encuentro meetup, motivo purpose, nota memo, apuntes a friend's note, copia backup.

/** 2140 and 21 400, as the Academies advise: countries disagree on the point and the comma. */
export const figure = (count: number): string =>
  count < 10_000 ? String(count) : String(count).replace(/\B(?=(\d{3})+$)/g, "\u00a0");

export const plural = (count: number, one: string, many: string): string =>
  count === 1 ? one : many;

export const counted = (count: number, one: string, many = `${one}s`): string =>
  `${figure(count)} ${plural(count, one, many)}`;

export const meetupCount = (count: number): string => counted(count, "encuentro");
export const friendCount = (count: number): string => counted(count, "amigo");
export const photoCount = (count: number): string => counted(count, "foto");

/** "Y" becomes "e" before the sound of "i": Ana e Inés, but Ana y Hierro. */
export function listOf(items: readonly string[]): string {
  if (items.length < 2) return items.join("");
  const last = items.at(-1) ?? "";
  return `${items.slice(0, -1).join(", ")} ${/^h?(í|i(?![aeoáéó]))/i.test(last) ? "e" : "y"} ${last}`;
}
