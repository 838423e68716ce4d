// Whether an event reads as meeting somebody, and whom.

import { writtenWordsOf, type Located } from "../words.ts";
import { cuesOf } from "./cues.ts";
import { mayBeName, MONTHS } from "./name-words.ts";
import type { Cue } from "./title-words.ts";

/** Why an event with somebody in it may be no meetup. */
export type Doubt = "cancelled" | "call" | "errand" | "birthday" | "commonWord" | "unsure";

/** How a title uses a name: "with Mina", "Mina", "Mina's", "for Mina", or the "May" of "in May". */
type Role = "company" | "named" | "owner" | "spokenOf" | "commonWord";
type Cues = readonly (Cue | undefined)[];
type Written = ReturnType<typeof writtenWordsOf>;

const CAPITAL = /^\p{Lu}/u;
const LIST_MARK = /[,&+/·]/;
const BREAK_MARK = /[:;@|–—]| -/;
const WITH_PARTICLE = /(?:랑|하고|[와과]의?)$/;
const OWNER_PARTICLE = /네|의/;
const ABOUT_PARTICLE = /한테|에게|께/;
const SURNAME = /^\p{Lu}.*\p{Ll}/u;
const EMOJI = /\p{So}/u;
const JOINERS = new Set<Cue | undefined>(["with", "and", "at"]);

function rolesOf(
  written: Written,
  words: readonly string[],
  cues: Cues,
  names: readonly Located<unknown>[],
  isName: readonly boolean[],
): Role[] {
  const isCapital = (at: number): boolean => CAPITAL.test(written[at]?.word ?? "");
  const isJoined = (at: number): boolean =>
    cues[at - 1] === "and" || LIST_MARK.test(written[at]?.before ?? "");

  // The list after a "with" runs on through people who aren't known, too.
  let isOpen = false;
  const isAfterWith = cues.map((cue, at) => {
    const isInList =
      isOpen && (cues[at - 1] === "with" || !BREAK_MARK.test(written[at]?.before ?? ""));
    const carriesOn = isName[at] || (cue ? cue === "and" : isCapital(at));
    isOpen = cue === "with" || (isInList && carriesOn);
    return isInList;
  });

  // As in "Pub - Will" and "☕ Grace". "Book club - May" says when.
  function isSetApart(at: number): boolean {
    const gap = Math.max(at, 1);
    return (
      (BREAK_MARK.test(written[gap]?.before ?? "") || words.some((word) => EMOJI.test(word))) &&
      cues.every((cue, other) => other === at || cue === "gathering") &&
      !MONTHS.has(words[at] ?? "")
    );
  }

  // "Mark Thompson" may well not be the friend Mark.
  function hasSurname({ to }: Located<unknown>): boolean {
    const { word = "", before } = written[to] ?? {};
    return before === " " && !isName[to] && !cues[to] && SURNAME.test(word) && mayBeName(word);
  }

  function roleOf({ from, to, particle }: Located<unknown>, index: number): Role {
    if (cues[to] === "absent" || cues[from - 1] === "honorific") return "spokenOf";
    if (WITH_PARTICLE.test(particle)) return "company";
    if (ABOUT_PARTICLE.test(particle)) return "spokenOf";
    if (OWNER_PARTICLE.test(particle)) return "owner";
    if (words[to] === "s" && /^['’]$/.test(written[to]?.before ?? "")) {
      return isAfterWith[from] ? "spokenOf" : "owner";
    }
    if (cues[from - 1] === "with") return "company";
    if (cues[from - 1] === "about") return "spokenOf";
    const role = isAfterWith[from] ? "company" : "named";
    if (to - from > 1 || cues[from] !== "commonWord") return role;

    const next = names[index + 1];
    const isListed =
      (index > 0 && isJoined(from)) || (next && next.from <= to + 1 && isJoined(next.from));
    const isLowerCase = /^\p{Ll}/u.test(written[from]?.word ?? "") && to < words.length;
    return (role === "company" || isListed || isSetApart(from)) && !isLowerCase
      ? role
      : "commonWord";
  }

  return names.map((name, index) => {
    const role = roleOf(name, index);
    return role !== "commonWord" && hasSurname(name) ? "spokenOf" : role;
  });
}

/** Whether a word is in a remark about somebody else: "Lunch with Bo (plan Al's gift)". */
function findAside(
  written: Written,
  cues: Cues,
  isName: readonly boolean[],
): (at: number) => boolean {
  const from = written.findIndex(({ before }) => before.includes("("));
  if (from <= isName.indexOf(true)) return () => false;
  const to = written.findIndex(({ before }, at) => at > from && before.includes(")"));
  const isInside = (at: number): boolean => at >= from && (to < 0 || at < to);
  const saysMore = written.some(
    ({ word }, at) => isInside(at) && !isName[at] && !JOINERS.has(cues[at]) && word !== "s",
  );
  return saysMore && isInside(isName.indexOf(true, from)) ? isInside : () => false;
}

/** `others` are the cues of the words that aren't names. */
function doubtOf(others: Cues, roles: readonly Role[], hasGuests: boolean): Doubt | null {
  if (others.includes("cancelled")) return "cancelled";
  if (others.includes("call")) return "call";
  if (others.includes("errand") || others[0] === "task") return "errand";
  if (others.includes("work")) return "unsure";
  if (roles.includes("company")) return null;
  if (others.includes("shopping")) return "errand";
  const isNamed = roles.includes("named");
  if (others.includes("gathering") && (hasGuests || isNamed || roles.includes("owner")))
    return null;
  if (others.includes("birthday")) return "birthday";
  if (isNamed && others.every((cue) => cue === "and" || cue === "with")) return null;
  return !hasGuests && roles.every((role) => role === "commonWord") ? "commonWord" : "unsure";
}

export interface TitleReading<Person> {
  /** Those who were there. If nobody was, those who would be if it is a meetup after all. */
  people: Person[];
  doubt: Doubt | null;
}

function markNames(words: readonly string[], names: readonly Located<unknown>[]): boolean[] {
  const isName = words.map(() => false);
  for (const { from, to } of names) isName.fill(true, from, to);
  return isName;
}

/** `words` are the title's, folded, and `names` the people who were found among them. */
export function readTitle<Person>(
  title: string,
  words: readonly string[],
  names: readonly Located<Person>[],
  hasGuests: boolean,
): TitleReading<Person> {
  const [cues, isName] = [cuesOf(words), markNames(words, names)];
  const written = writtenWordsOf(title);
  const isAside = findAside(written, cues, isName);
  const roles = rolesOf(written, words, cues, names, isName).map((role, at) =>
    isAside(names[at]?.from ?? 0) ? "spokenOf" : role,
  );
  const there = names.filter((_, at) => roles[at] !== "spokenOf" && roles[at] !== "commonWord");
  const others = cues.filter((cue, at) => !isName[at] && !(cue === "errand" && isAside(at)));
  return {
    people: (there.length > 0 || hasGuests ? there : names).map(({ value }) => value),
    doubt: doubtOf(others, roles, hasGuests),
  };
}

// As in "Mina's 30th birthday (1994) 🎉" and "Cumpleaños de Ana".
const BIRTHDAY_FILLER = /^(?:s|de|of|happy|feliz|\d+(?:st|nd|rd|th)?|\p{So})$/u;

/** Whose birthday a title gives, if it says no more: "Mina's mum's birthday" is not Mina's. */
export function whoseBirthday<Person>(
  words: readonly string[],
  names: readonly Located<Person>[],
): Person | undefined {
  const [cues, isName] = [cuesOf(words), markNames(words, names)];
  const saysNoMore = words.every(
    (word, at) => isName[at] || cues[at] === "birthday" || BIRTHDAY_FILLER.test(word),
  );
  return saysNoMore && names.length === 1 ? names[0]?.value : undefined;
}

const CALL_LINK =
  /zoom\.us\/|meet\.google\.com|teams\.(?:microsoft|live)\.com|webex\.com|meet\.jit\.si/i;
const CALL_PLACE =
  /^(?:(?:on|by|via|por) )?(?:zoom|skype|facetime|webex|whatsapp|discord|(?:microsoft |ms )?teams|(?:google )?meet|(?:tele)?phone|video|online|virtual|tel[eé]fono|videollamada|en línea|줌|전화|화상|온라인)(?: call| meeting| 회의)?$|microsoft teams/i;

/** A link to a call counts in the notes only if the event has no place of its own. */
export const isHeldOnline = (place: string, memo: string): boolean =>
  CALL_PLACE.test(place) || CALL_LINK.test(place || memo);
