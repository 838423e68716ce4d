import {
  birthdayIn,
  byName,
  dateKeyOf,
  dayOfMonth,
  groupBy,
  isArchived,
  monthKeyOf,
  remember,
  timeOfDayOf,
  toUtcDate,
  yearOf,
  type DiaryContents,
  type Friend,
  type Look,
  type Photo,
  type WallTime,
} from "@meetup/model";
import { BOOK_CSS } from "./book-css.ts";
import type { BookStyle } from "./book-style.ts";
import type { Page } from "./pages.ts";

export const BOOK = "index.html";

// A second guard beside the escaping: nothing may run, and only the archive's photos may load.
const POLICY = "default-src 'none'; style-src 'unsafe-inline'; img-src 'self' file:";
const ENTITIES: Record<string, string> = { "&": "&amp;", "<": "&lt;", '"': "&quot;" };

const escaped = (text: string): string => text.replace(/[&<"]/g, (mark) => ENTITIES[mark] ?? "");

const placed = (symbol: string): string => `<use href="#${symbol}"/>`;

function castEntry(friend: Friend, face: string, style: BookStyle): string {
  const { name, birthday, note } = friend;
  const cake = `<svg role="img" aria-label="${escaped(style.birthday)}">${placed("cake")}</svg>`;
  return (
    `<li><svg>${face}</svg>${escaped(name)}` +
    (birthday && !isArchived(friend)
      ? `<em>${cake}${escaped(style.dayOfYear(birthday))}</em>`
      : "") +
    (note && `<small>${escaped(note)}</small>`) +
    "</li>"
  );
}

function articleWriter(
  style: BookStyle,
  face: (look: Look | null) => string,
): (page: Page) => string {
  // Formatting a date is slow on a phone.
  const weekday = remember(style.weekday, (time) => toUtcDate(time).getUTCDay());
  const clock = remember(style.time, timeOfDayOf);
  const purposeName = remember((purpose: Page["purpose"]) => escaped(style.purposeName(purpose)));
  const tag = remember(
    (friend: Friend | null) =>
      `<span><svg>${face(friend)}</svg>${escaped(friend?.name ?? style.friendRemoved)}</span>`,
  );
  const tagAt =
    (startAt: WallTime) =>
    (friend: Friend): string =>
      birthdayIn(friend, yearOf(startAt)) === dateKeyOf(startAt)
        ? `<span><svg>${face(friend)}${placed("hat")}</svg>${escaped(friend.name)}<small>${escaped(style.birthday)}</small></span>`
        : tag(friend);
  const image = ({ fileUri, width, height }: Photo, at: number, all: Photo[]): string =>
    `<a href="${escaped(fileUri)}"><img loading="lazy" src="${escaped(fileUri)}" width="${width}" height="${height}" alt="${escaped(style.photo(at, all.length))}"></a>`;

  return ({ meetup: { startAt, place, memo }, purpose, friends, photos }) =>
    `<article><time>${weekday(startAt)}<b>${dayOfMonth(startAt)}</b></time>` +
    `<small>${clock(startAt)} · ${purposeName(purpose)}</small>` +
    `<h4>${escaped(place || style.untitled(purpose, friends))}</h4>` +
    `<p>${friends.length > 0 ? friends.map(tagAt(startAt)).join("") : tag(null)}</p>` +
    (memo && `<blockquote>${escaped(memo.trim())}</blockquote>`) +
    (photos.length > 0 ? `<figure>${photos.map(image).join("")}</figure>` : "") +
    "</article>\n";
}

/** One page with no script. `pages` are oldest first, with only the photos that the archive has. */
export function bookOf(
  { profile, friends }: Pick<DiaryContents, "profile" | "friends">,
  pages: readonly Page[],
  madeAt: WallTime,
  style: BookStyle,
): string {
  const symbol = (id: string, shapes: string): string =>
    `<symbol id="${id}" viewBox="0 0 48 48" overflow="visible">${shapes}</symbol>`;
  const symbols = [symbol("hat", style.hat), symbol("cake", style.cake)];
  const face = remember(
    (look: Look | null) => {
      const id = `f${symbols.length}`;
      symbols.push(symbol(id, style.drawFace(look)));
      return placed(id);
    },
    (look) => `${look?.colorIndex} ${look?.faceIndex}`,
  );
  const article = articleWriter(style, face);
  const years = [...groupBy(pages, ({ meetup }) => meetup.startAt.slice(0, 4))];

  const title = escaped(style.title(profile.name));
  const links = years.map(([year]) => `<a href="#y${year}">${year}</a>`);
  const cast = [...friends].sort(byName).map((each) => castEntry(each, face(each), style));
  const cover = `<header><svg>${face(profile)}</svg><h1>${title}</h1>
<p>${escaped(style.totals(pages.length, friends.length))}</p><p>${escaped(style.madeOn(madeAt))}</p>
<nav aria-label="${escaped(style.years)}">${links.join("")}</nav>
<ul aria-label="${escaped(style.friends)}">${cast.join("")}</ul></header>`;

  const sections = years.map(([year, ofYear]) => {
    const months = [...groupBy(ofYear, ({ meetup }) => monthKeyOf(meetup.startAt))].map(
      ([month, ofMonth]) => `<h3>${style.month(month)}</h3>\n${ofMonth.map(article).join("")}`,
    );
    return `<section id="y${year}"><h2>${year}</h2><small>${escaped(style.meetupCount(ofYear.length))}</small>\n${months.join("")}</section>\n`;
  });

  return `<!doctype html>
<html lang="${escaped(style.language)}"><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${POLICY}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title}</title><style>${BOOK_CSS}</style></head><body>
<svg style="display:none">${symbols.join("\n")}</svg>
${cover}
<main>${sections.join("")}</main></body></html>
`;
}
