// What one of the diary's meetups gains from an entry that is the same meetup.

import {
  fitted,
  meetupSchema,
  OTHER_PURPOSE_ID,
  PHOTO_LIMIT,
  TEXT_LIMITS,
  type KnownMeetup,
  type Meetup,
} from "@meetup/model";
import { joinLines } from "../entry.ts";
import { cuesOf } from "../titles/cues.ts";
import { createPhraseLocator, wordsOf } from "../words.ts";
import { labelOf, readGist } from "./gist.ts";
import type { Person } from "./people.ts";
import type { PlannedMeetup } from "./planned-meetup.ts";
import type { PlannedPurpose } from "./purpose-words.ts";
import type { Arrival } from "./recall.ts";

export interface Gains {
  meetup: KnownMeetup;
  fields: Partial<Pick<Meetup, "startAt" | "place" | "memo">>;
  purpose?: PlannedPurpose;
  friends: Person[];
  photos: readonly string[];
  /** Its time is still one that a calendar's would replace. */
  staysRough: boolean;
}

export const gainsAnything = ({ fields, purpose, friends, photos }: Gains): boolean =>
  Boolean(purpose) || Object.keys(fields).length + friends.length + photos.length > 0;

const absentFrom = ({ friendIds }: KnownMeetup, people: readonly Person[]): Person[] =>
  people.filter(({ identity }) => !friendIds.includes(identity));

const PLAIN_CUES = new Set<string | undefined>(["with", "and", "at"]);

function saysOnlyWhoAndWhat({ entry, friends, purpose }: PlannedMeetup): boolean {
  const said = [purpose.label, ...friends.flatMap(({ written, name }) => [written, name])];
  const locate = createPhraseLocator(said.flatMap(wordsOf).map((word) => [word, true] as const));
  const isPlain = cuesOf(entry.titleWords).map(
    (cue) => PLAIN_CUES.has(cue) || (cue === "gathering" && purpose.id !== OTHER_PURPOSE_ID),
  );
  for (const { from, to } of locate(entry.titleWords)) isPlain.fill(true, from, to);
  return isPlain.every(Boolean);
}

/** The lines of the entry's memo that the diary's doesn't have. */
function wordsLackedBy(memo: string, planned: PlannedMeetup): string {
  const { title, memo: incoming } = planned.entry;
  if (incoming === memo) return "";
  const spaced = (text: string): string => ` ${wordsOf(text).join(" ")} `;
  const written = spaced(memo);
  const isWritten = (line: string): boolean =>
    spaced(line).trim() ? written.includes(spaced(line)) : memo.includes(line.trim());
  const lines = incoming.split("\n");
  if (lines[0] === title.trim() && saysOnlyWhoAndWhat(planned)) lines.shift();
  return lines
    .filter((line) => line === "" || !isWritten(line))
    .join("\n")
    .trim();
}

/** For a meetup that the entry resembles. Null if they would take it past its limits. */
export function gainsOfPair(
  meetup: KnownMeetup,
  planned: PlannedMeetup,
  { isRough, offersTime }: { isRough: boolean; offersTime: boolean },
): Gains | null {
  const { entry, purpose } = planned;
  const fields: Gains["fields"] = {};
  const words = wordsLackedBy(meetup.memo, planned);
  if (words) {
    const memo = fitted(joinLines(meetup.memo, words), meetupSchema.shape.memo, TEXT_LIMITS.memo);
    if (memo === null) return null;
    fields.memo = memo;
  }
  // An import that the diary has no record of brought this very entry, with its photos.
  const isCopy = entry.startAt === meetup.startAt && entry.memo === meetup.memo;
  const photos = isCopy && meetup.photoCount === entry.photos.length ? [] : entry.photos;
  if (meetup.photoCount + photos.length > PHOTO_LIMIT) return null;
  if (entry.place && !meetup.place) fields.place = entry.place;
  if (isRough && offersTime && entry.startAt !== meetup.startAt) fields.startAt = entry.startAt;
  const takesPurpose = meetup.purposeId === OTHER_PURPOSE_ID && purpose.id !== OTHER_PURPOSE_ID;
  return {
    meetup,
    fields,
    purpose: takesPurpose ? purpose : undefined,
    friends: absentFrom(meetup, planned.friends),
    photos,
    staysRough: isRough && !offersTime,
  };
}

/** What the meetup lacks of the parts that the entry left blank when it came in. */
function newlySaid(
  { kind, origin: { gist } }: Arrival,
  meetup: KnownMeetup,
  planned: PlannedMeetup,
): Pick<Gains, "fields" | "purpose"> {
  if (!gist) return { fields: {} };
  const [then, { entry }] = [readGist(gist), planned];
  const [place, memo] = [then.place ? "" : entry.place, then.memo ? "" : entry.memo];
  const hasNewLabel = !then.label && labelOf(kind, entry) !== "";
  if (!place && !memo && !hasNewLabel) return { fields: {} };
  const news = { ...planned, entry: { ...entry, place, memo, photos: [] } };
  const gains = gainsOfPair(meetup, news, { isRough: false, offersTime: false });
  return { fields: gains?.fields ?? {}, purpose: hasNewLabel ? gains?.purpose : undefined };
}

/** For the meetup that the entry became. Whoever the user has taken off it stays off. */
export function gainsSince(
  arrival: Arrival,
  meetup: KnownMeetup,
  planned: PlannedMeetup,
  staysRough: boolean,
): Gains {
  const { people, newPhotos } = arrival;
  const newlyTicked = planned.friends.filter(
    ({ identity }) => !people.some((each) => each.identity === identity),
  );
  const photos = meetup.photoCount + newPhotos.length > PHOTO_LIMIT ? [] : newPhotos;
  return {
    meetup,
    ...newlySaid(arrival, meetup, planned),
    friends: absentFrom(meetup, newlyTicked),
    photos,
    staysRough,
  };
}
