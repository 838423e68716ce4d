import {
  differingFields,
  photosOnlyIn,
  type ComparedField,
  type Difference,
  type Side,
  type WholeMeetup,
} from "@meetup/backup";
import {
  byName,
  isSameName,
  type Friend,
  type Look,
  type Meetup,
  type PhotoFile,
} from "@meetup/model";
import type { Catalogue } from "../../text/catalogue";
import type { Formats } from "../../text/formats";
import { myName, purposeName } from "../../text/wording";

/** One thing in which a version differs from the other. */
export interface Detail {
  label?: string;
  value: string;
  /** In the user's own words. */
  isWritten?: boolean;
  faces?: readonly Look[];
  photos?: readonly PhotoFile[];
  isWarning?: boolean;
}

export interface Wording {
  text: Catalogue;
  formats: Formats;
}

const only = (details: readonly (Detail | false)[]): Detail[] =>
  details.filter((detail) => detail !== false);

/** In the order of `details`, so that both versions list them alike. */
function detailsThatDiffer<Item extends object>(
  details: Record<string, Detail | false>,
  own: Item,
  other: Item,
): (Detail | false)[] {
  const differing = new Set<PropertyKey>(differingFields(own, other));
  return Object.entries(details).map(([field, detail]) => differing.has(field) && detail);
}

const idsOf = (records: readonly { id: string }[]): string => records.map(({ id }) => id).join();

function written(label: string, value: string, blank: string): Detail {
  return value === "" ? { value: blank } : { label, value, isWritten: true };
}

function character({ friends, review }: Catalogue, name: string, look: Look, other: Look): Detail {
  const isAlike = look.colorIndex === other.colorIndex && look.faceIndex === other.faceIndex;
  const [color = "", face = ""] = [friends.colors[look.colorIndex], friends.faces[look.faceIndex]];
  return { value: isAlike ? name : review.look(name, color, face), faces: [look] };
}

function friendDetails({ text, formats }: Wording, own: Friend, other: Friend): Detail[] {
  const { labels, noNote, archived, notArchived } = text.review;
  const details: Record<ComparedField<Friend>, Detail | false> = {
    // The character shows these three, whether or not they differ.
    name: false,
    colorIndex: false,
    faceIndex: false,
    note: written(labels.note, own.note, noNote),
    birthday: own.birthday
      ? { label: text.friends.birthday.label, value: formats.birthday(own.birthday) }
      : { value: text.friends.birthday.none },
    archivedAt: { value: own.archivedAt ? archived : notArchived },
  };
  return only([character(text, own.name, own, other), ...detailsThatDiffer(details, own, other)]);
}

function photoDetails(
  { review }: Catalogue,
  own: WholeMeetup,
  other: WholeMeetup,
  side: Side,
): Detail[] {
  if (idsOf(own.photos) === idsOf(other.photos)) return [];
  const lacked = photosOnlyIn(other, own);
  const count = own.photos.length;
  if (side === "diary") return [{ value: review.photos(count), photos: own.photos }];
  const isReordered = lacked.length === 0 && count === other.photos.length;
  return only([
    { value: isReordered ? review.reordered(count) : review.photos(count) },
    lacked.length > 0 && { value: review.deletesPhotos(lacked.length), isWarning: true },
  ]);
}

function meetupDetails({ text, formats }: Wording, own: WholeMeetup, other: WholeMeetup): Detail[] {
  const { labels, when, noMemo } = text.review;
  const { startAt, place, purposeId, memo } = own.meetup;
  const friends = [...own.friends].sort(byName);
  const details: Record<ComparedField<Meetup>, Detail> = {
    startAt: { label: labels.when, value: when(formats.fieldDate(startAt), formats.time(startAt)) },
    place: written(labels.place, place, text.meetups.noPlace),
    purposeId: { label: labels.purpose, value: purposeName(text, purposeId, own.purpose.label) },
    memo: written(labels.memo, memo, noMemo),
  };
  return only([
    idsOf(friends) !== idsOf([...other.friends].sort(byName)) && {
      label: labels.friends,
      value: text.meetups.friends(friends),
      faces: friends,
    },
    ...detailsThatDiffer(details, own.meetup, other.meetup),
  ]);
}

/** What the diary's version gains. */
function combinedDetails(wording: Wording, { kind, diary, combined }: Difference): Detail[] {
  if (kind === "friend" && combined) return friendDetails(wording, combined, diary);
  if (kind !== "meetup" || !combined) return [];
  return [
    ...meetupDetails(wording, combined, diary),
    ...photoDetails(wording.text, combined, diary, "combined"),
  ];
}

/** What one side has. Whatever both have alike is left unsaid. */
export function detailsOf(wording: Wording, difference: Difference, side: Side): Detail[] {
  const { text } = wording;
  const other = side === "diary" ? "backup" : "diary";
  if (side === "combined") return combinedDetails(wording, difference);
  if (side === "both") return [{ value: text.review.keepsBoth }];
  switch (difference.kind) {
    case "character":
      return [
        character(text, myName(text, difference[side].name), difference[side], difference[other]),
      ];
    case "reminders": {
      const { reminderEnabled, reminderDelayHours } = difference[side];
      return [{ value: text.review.remindsAfter(reminderEnabled, reminderDelayHours) }];
    }
    case "memories":
      return [{ value: difference[side].showsMemories ? text.review.on : text.review.off }];
    case "namesake": {
      const faces = side === "diary" ? [difference.diary] : [difference.diary, difference.backup];
      return [{ value: text.review.namesake[side], faces }];
    }
    case "friend":
      return friendDetails(wording, difference[side], difference[other]);
    case "purpose":
      return [{ value: difference[side].label, isWritten: true }];
    case "meetup":
      return [
        ...meetupDetails(wording, difference[side], difference[other]),
        ...photoDetails(text, difference[side], difference[other], side),
      ];
  }
}

export const meetupTitle = (text: Catalogue, { meetup, purpose }: WholeMeetup): string =>
  meetup.place || purposeName(text, purpose.id, purpose.label);

const namesakeTitle = ({ review }: Catalogue, theirs: string, ours: string): string =>
  isSameName(theirs, ours) ? review.namesake.title(ours) : review.namesake.renamed(theirs, ours);

/** The record's kind and its name, as the diary has them. */
export function headingOf({ text, formats }: Wording, difference: Difference): [string, string] {
  const { kinds, titles, meetupOn, pairOn } = text.review;
  switch (difference.kind) {
    case "namesake":
      return [kinds.friend, namesakeTitle(text, difference.backup.name, difference.diary.name)];
    case "friend":
      return [kinds.friend, difference.diary.name];
    case "purpose":
      return [kinds.purpose, difference.diary.label];
    case "meetup":
      return [
        (difference.both ? pairOn : meetupOn)(formats.fieldDate(difference.diary.meetup.startAt)),
        meetupTitle(text, difference.diary),
      ];
    default:
      return [kinds.setting, titles[difference.kind]];
  }
}
