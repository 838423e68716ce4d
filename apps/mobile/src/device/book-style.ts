import type { BookStyle } from "@meetup/backup";
import { DEFAULT_PREFERENCES, type Look } from "@meetup/model";
import type { Catalogue } from "../text/catalogue";
import { createFormats } from "../text/formats";
import { capitalised, meetupTitle, purposeName } from "../text/wording";
import { artOf, INK, LINE_WIDTH } from "../theme/character-art";
import { CAKE, HAT, type PropArt } from "../theme/prop-art";
import { readLocale } from "./settings/locale";

const LINE = `stroke-width="${LINE_WIDTH}" stroke-linecap="round" stroke-linejoin="round"`;

function drawShapes(shapes: PropArt): string {
  return shapes
    .map(
      ({ d, fill = "none", stroke = "none" }) =>
        `<path d="${d}" fill="${fill}" stroke="${stroke}" ${LINE}/>`,
    )
    .join("");
}

function drawFace(look: Look | null): string {
  const { color, face } = artOf(look);
  return drawShapes([
    { d: face.body, fill: color.hex },
    { d: face.fill, fill: INK },
    { d: face.line, stroke: INK },
  ]);
}

export function bookStyleOf(text: Catalogue): BookStyle {
  const { title, unnamedTitle, madeOn, ...words } = text.book;
  const formats = createFormats(readLocale());
  return {
    ...words,
    language: text.writing.language,
    title: (name) => (name === DEFAULT_PREFERENCES.name ? unnamedTitle : title(name)),
    madeOn: (day) => madeOn(formats.shortDate(day)),
    friends: text.common.tabs.Friends,
    friendRemoved: text.meetups.friendRemoved,
    photo: text.photos.name,
    purposeName: ({ id, label }) => purposeName(text, id, label),
    untitled: ({ id, label }, friends) =>
      meetupTitle(text, { place: "", purposeId: id, purposeLabel: label, friends }),
    month: (month) => capitalised(formats.monthTitle(month)),
    weekday: formats.shortWeekday,
    time: formats.time,
    birthday: text.friends.birthday.label,
    dayOfYear: formats.birthday,
    drawFace,
    hat: drawShapes(HAT),
    cake: drawShapes(CAKE),
  };
}
