// What a search understands besides the diary's own text. It knows every language at once.

import { foldText } from "./fold.ts";
import { asKeys } from "./hangul.ts";

const wordsOf = (list: string): string[] => asKeys(foldText(list)).split(/\s+/);

/** What a row is titled when it has neither a place nor a purpose. */
export const MEETUP_WORDS = wordsOf("meetup meetups encuentro encuentros quedada quedadas 만남");

/** Words that only join the others, or make a question of them. */
export const FILLER_WORDS = new Set([
  ...MEETUP_WORDS,
  ...wordsOf("a an and at for from in met my of on our the to with & +"),
  ...wordsOf("did do eat go had have i last meet see time was we went were what when where who"),
  ...wordsOf("a al con de del e el en la las los mi para por un una y"),
  ...wordsOf("comi comimos cuando donde fue fui fuimos que quedamos quede quien ultima vez vi"),
  ...wordsOf("같이 그리고 만난 및 함께 님 님과 님이랑 님하고 씨 씨랑 씨와 씨하고"),
  ...wordsOf("갔더라 갔지 내가 만났더라 만났지 먹었더라 먹었지 어디서 언제"),
]);

export const MONTH_NAMES = [
  "january february march april may june july august september october november december",
  "enero febrero marzo abril mayo junio julio agosto septiembre octubre noviembre diciembre",
].map(wordsOf);

export const WEEKDAY_NAMES = new Set([
  ...wordsOf(
    "monday tuesday wednesday thursday friday saturday sunday mon tue wed thu fri sat sun",
  ),
  ...wordsOf("lunes martes miercoles jueves viernes sabado domingo lun mar mie jue vie sab dom"),
  ...wordsOf("월요일 화요일 수요일 목요일 금요일 토요일 일요일 월 화 수 목 금 토 일"),
]);

/** Korean writes these after the number. */
export const YEAR_UNIT = asKeys("년도");
export const MONTH_UNIT = asKeys("월달");
export const DAY_UNIT = asKeys("일날");

/** English's possessive, or Korean's honorific and particle. 과 to 을 only follow a consonant. */
export const WORD_ENDING = new RegExp(
  asKeys("(님|씨)?('s|(?<![ㅏ-ㅣ])(과의|과|이랑|을)|와의|와|랑|를|하고|에서|에게|한테|에|의)?$"),
);

/** How a crowded meetup's title ends, and the second particle in a Korean "Kate과(와)". */
export const TITLE_PADDING = /\s(and \d+ others|y \d+ m[aá]s|외 \d+명)\S*|\(와\)/gi;
