import { BUILT_IN_PURPOSES, groupBy } from "@meetup/model";
import { createIdSpeller, halvesOf } from "./misspelled-ids.ts";
import type { Found } from "./shapes.ts";
import type { Survey } from "./survey.ts";

/** The friends or the purposes, matched with the meetups' references to them. */
interface Referenced {
  found: Found[];
  /** Ids that a meetup refers to, but whose row is lost. */
  lostIds: string[];
  spell(id: unknown): string;
}

export interface References {
  friends: Referenced;
  /** Without the built-in ones. */
  purposes: Referenced;
  spellMeetupId(id: unknown): string;
  friendIdsOf(meetupId: string): string[];
  photosOf(meetupId: string): Found[];
  /** How many are known only from their links. */
  lostMeetups: number;
  lostPhotos: number;
}

function matchReferences(rows: readonly Found[], references: readonly string[]): Referenced {
  const mentions = new Map<string, number>();
  for (const id of references) mentions.set(id, (mentions.get(id) ?? 0) + 1);
  const spell = createIdSpeller(new Set(rows.map(({ id }) => `${id}`)), mentions);
  const found = rows.map((row) => ({ ...row, id: spell(row.id) }));
  const ids = new Set(found.map(({ id }) => id));
  const lostIds = [...new Set([...mentions.keys()].map(spell))].filter((id) => !ids.has(id));
  return { found, lostIds, spell };
}

const BUILT_INS = BUILT_IN_PURPOSES.map(({ id }) => ({ id }));
const BUILT_IN_HALVES = new Set(BUILT_INS.flatMap(({ id }) => halvesOf(id)));
const isOwnPurpose = ({ id }: Found): boolean =>
  !halvesOf(`${id}`).some((half) => BUILT_IN_HALVES.has(half));

/** Works out which records belong together, though an id may be damaged or its record lost. */
export function resolveReferences({ rowsOf, links, meetupIds, purposeIds }: Survey): References {
  const friends = matchReferences(rowsOf("friends"), [...links.values()].flat());
  const ownPurposes = rowsOf("purposes").filter(isOwnPurpose);
  const purposes = matchReferences([...BUILT_INS, ...ownPurposes], purposeIds);

  const mentions = new Map<string, number>();
  for (const [id, friendIds] of links) mentions.set(id, friendIds.length);
  const spellMeetupId = createIdSpeller(meetupIds, mentions);
  const saved = new Set([...meetupIds].map(spellMeetupId));
  const isSaved = (meetupId: unknown): boolean => saved.has(spellMeetupId(meetupId));

  const allPhotos = rowsOf("photos");
  const photos = allPhotos.filter(({ id, meetupId }) => id && isSaved(meetupId));
  const photosByMeetup = groupBy(photos, ({ meetupId }) => spellMeetupId(meetupId));
  return {
    friends,
    purposes: { ...purposes, found: purposes.found.filter(isOwnPurpose) },
    spellMeetupId,
    friendIdsOf: (meetupId) => [...new Set(links.get(meetupId)?.map(friends.spell))],
    photosOf: (meetupId) =>
      photosByMeetup.get(meetupId)?.map((photo) => ({ ...photo, meetupId })) ?? [],
    lostMeetups: [...links.keys()].filter((id) => !isSaved(id)).length,
    lostPhotos: allPhotos.length - photos.length,
  };
}
