// Brings an entry within a meetup's limits, and notes each thing that it changes.

import {
  fitted,
  meetupSchema,
  PHOTO_LIMIT,
  purposeSchema,
  remember,
  shortened,
  TEXT_LIMITS,
} from "@meetup/model";
import { joinLines, type Change, type Entry, type ImportKind } from "../entry.ts";

const ELLIPSIS = "…";

export function createFitter(kind: ImportKind): (entry: Entry) => Entry {
  const { place: placeField, memo: memoField } = meetupSchema.shape;
  const labelOf = remember((label: string) =>
    fitted(label, purposeSchema.shape.label, TEXT_LIMITS.label),
  );
  // An address starts with the name of the place.
  const placeOf = remember((place: string) => {
    const whole = fitted(place, placeField, TEXT_LIMITS.place);
    if (whole !== null) return { place: whole, isLong: false };
    const [name = ""] = place.split(/[,\n]/, 1);
    const short = /\p{L}/u.test(name) && fitted(name, placeField, TEXT_LIMITS.place);
    return {
      place: short || shortened(place, ELLIPSIS, placeField, TEXT_LIMITS.place),
      isLong: true,
    };
  });

  function memoOf(text: string, moved: string): { memo: string; isLong: boolean } {
    const joined = moved ? joinLines(text, moved) : text;
    const whole = fitted(joined, memoField, TEXT_LIMITS.memo);
    if (whole !== null) return { memo: whole, isLong: false };
    // What was moved here stays whole, if the memo can hold it at all.
    const keepsMoved = moved !== "" && moved.length < TEXT_LIMITS.memo / 2;
    const [start, ending] = keepsMoved ? [text, `${ELLIPSIS}\n${moved}`] : [joined, ELLIPSIS];
    return { memo: shortened(start, ending, memoField, TEXT_LIMITS.memo), isLong: true };
  }

  // The repeats of an event come one after another, and share one memo.
  let last = { text: "", moved: "", memo: "", isLong: false };

  return (entry) => {
    const changes: Change[] = [...entry.changes];
    const { place, isLong } = placeOf(entry.place);
    let moved = isLong ? entry.place.trim() : "";
    if (isLong) changes.push("longPlace");

    const labels = entry.labels.map(labelOf);
    if (kind === "spreadsheet" && labels[0] === null) {
      moved = joinLines(entry.labels[0]?.trim() ?? "", moved);
      changes.push("longLabel");
    }
    if (last.text !== entry.memo || last.moved !== moved) {
      last = { text: entry.memo, moved, ...memoOf(entry.memo, moved) };
    }
    if (last.isLong) changes.push("longMemo");
    if (entry.photos.length > PHOTO_LIMIT) changes.push("manyPhotos");

    return {
      ...entry,
      place,
      memo: last.memo,
      labels: labels.filter((label): label is string => Boolean(label)),
      photos: entry.photos.slice(0, PHOTO_LIMIT),
      changes,
    };
  };
}
