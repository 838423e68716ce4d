// A Korean keyboard builds each syllable key by key, and a consonant ends one syllable until a vowel
// takes it into the next: 박지훈 passes through 박짛. As keys, every step is a prefix of the word.

const INITIALS = "ㄱㄲㄴㄷㄸㄹㅁㅂㅃㅅㅆㅇㅈㅉㅊㅋㅌㅍㅎ";
const VOWELS = "ㅏ ㅐ ㅑ ㅒ ㅓ ㅔ ㅕ ㅖ ㅗ ㅗㅏ ㅗㅐ ㅗㅣ ㅛ ㅜ ㅜㅓ ㅜㅔ ㅜㅣ ㅠ ㅡ ㅡㅣ ㅣ";
const FINALS =
  "ㄱ ㄲ ㄱㅅ ㄴ ㄴㅈ ㄴㅎ ㄷ ㄹ ㄹㄱ ㄹㅁ ㄹㅂ ㄹㅅ ㄹㅌ ㄹㅍ ㄹㅎ ㅁ ㅂ ㅂㅅ ㅅ ㅆ ㅇ ㅈ ㅊ ㅋ ㅌ ㅍ ㅎ";

const FIRST_INITIAL = 0x1100;

const numbered = (first: number, keys: readonly string[]): [string, string][] =>
  keys.map((key, index) => [String.fromCharCode(first + index), key]);

/** The keys for each part of a decomposed syllable. */
const KEYS = new Map([
  ...numbered(FIRST_INITIAL, INITIALS.split("")),
  ...numbered(0x1161, VOWELS.split(" ")),
  ...numbered(0x11a8, FINALS.split(" ")),
  // Two pairs that Unicode takes for old initials when they stand alone.
  ["\u111a", "ㄹㅎ"],
  ["\u1121", "ㅂㅅ"],
]);

const HANGUL = /[\u1100-\u11ff\uac00-\ud7a3]+/g;
const CONSONANT_KEYS = /^[ㄱ-ㅎ][ㄱ-ㅎ ]*$/;

/** Folded text, with its Hangul as the keys that type it. */
export function asKeys(folded: string): string {
  return folded.replace(HANGUL, (run) =>
    run.normalize("NFD").replace(/./g, (part) => KEYS.get(part) ?? part),
  );
}

/** The first consonant of each syllable, in letters that no key uses. Runs are a space apart. */
export function initialsOf(folded: string): string {
  const runs = folded.match(HANGUL) ?? [];
  return runs.map((run) => run.normalize("NFD").replace(/[^\u1100-\u1112]/g, "")).join(" ");
}

/** Consonants typed on their own stand for initials. */
export function asTyped(folded: string): string {
  const keys = asKeys(folded);
  if (!CONSONANT_KEYS.test(keys)) return keys;
  return keys.replace(/\S/g, (key) => String.fromCharCode(FIRST_INITIAL + INITIALS.indexOf(key)));
}
