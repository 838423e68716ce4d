// What a search understands besides the diary's own text. It knows every language at once.

import { foldText } from "./fold.ts";
import { asKeys } from "./hangul.ts";

const wordsOf = (list: string): string[] => asKeys(foldText(list)).split(/\s+/);

/** What a row is titled when it has neither a place nor a purpose. */
export const MEETUP_WORDS = wordsOf("meetup meetups encuentro encuentros 만남");

/** Words that only join the others. */
export const FILLER_WORDS = new Set([
  ...MEETUP_WORDS,
  ...wordsOf("a an and at for from in met my of on our the to with & +"),
  ...wordsOf("a al con de del e el en la las los mi para por un una y"),
  ...wordsOf("같이 그리고 만난 및 함께"),
]);

export const MONTH_NAMES = [
  "january february march april may june july august september october november december",
  "enero febrero marzo abril mayo junio julio agosto septiembre octubre noviembre diciembre",
].map(wordsOf);

/** Korean writes these after the number. */
export const YEAR_UNIT = asKeys("년도");
export const MONTH_UNIT = asKeys("월달");

/** English's possessive, or a Korean particle. The first few of those only follow a consonant. */
export const WORD_ENDING = new RegExp(
  asKeys("('s|(?<![ㅏ-ㅣ])(과의|과|이랑|을)|와의|와|랑|를|하고|에서|에게|한테|에|의)$"),
);

/** How a crowded meetup's title ends, and the second particle in a Korean "Kate과(와)". */
export const TITLE_PADDING = /\s(and \d+ others|y \d+ m[aá]s|외 \d+명)\S*|\(와\)/gi;
