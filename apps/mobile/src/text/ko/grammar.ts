// Korean is in the polite 해요 style. Its terms: 다이어리 diary, 만남 meetup, 약속 plan, 목적 purpose,
// 메모 memo, 노트 a friend's note, 보관 archive, 복원 restore, 복구 repair.

export const figure = (count: number): string => String(count).replace(/\B(?=(\d{3})+$)/g, ",");

export const meetupCount = (count: number): string => `만남 ${figure(count)}개`;
export const friendCount = (count: number): string => `친구 ${figure(count)}명`;
export const photoCount = (count: number): string => `사진 ${figure(count)}장`;

/** How often somebody was met. */
export const timesMet = (count: number): string => `${figure(count)}번 만남`;

/** In a control's name, where the bare number that it shows must be a word of its own. */
export const timesSpoken = (count: number): string => `${figure(count)} 회 만남`;

export const listOf = (items: readonly string[]): string => items.join(", ");

/** After a final consonant, and after a vowel. */
const PARTICLES = { 이: "가", 은: "는", 을: "를", 과: "와" };

const FIRST_SYLLABLE = 0xac00;
const FINALS = 28;

/** Undefined where the spelling doesn't tell, as with Kate and Anne, or an emoji. */
function endsInConsonant(word: string): boolean | undefined {
  const spoken = word
    .normalize("NFD")
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, "")
    .normalize("NFC");
  if (/[가-힣]$/.test(spoken))
    return (spoken.charCodeAt(spoken.length - 1) - FIRST_SYLLABLE) % FINALS > 0;
  if (/([013678lmnㄱ-ㅎ]|ng)$/.test(spoken)) return true;
  return /([2459aiouydfhjrsvwxz]|[aeiou]e)$/.test(spoken) ? false : undefined;
}

/** The word with the form of the particle that fits it, or with both where that can't be known. */
export function marked(word: string, particle: keyof typeof PARTICLES): string {
  const isClosed = endsInConsonant(word);
  if (isClosed === undefined) return `${word}${particle}(${PARTICLES[particle]})`;
  return word + (isClosed ? particle : PARTICLES[particle]);
}
