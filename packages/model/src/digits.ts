// Arabic, Persian, N'Ko, Thai, Tibetan, Burmese and Ol Chiki digits start at a multiple of 16.
const DIGITS =
  /[\u0660-\u0669\u06f0-\u06f9\u07c0-\u07c9\u0e50-\u0e59\u0f20-\u0f29\u1040-\u1049\u1c50-\u1c59]/g;
// Devanagari and Bengali ones start 6 later.
const INDIC_DIGITS = /[\u0966-\u096f\u09e6-\u09ef]/g;

/** With 0 to 9 in place of another script's digits. */
export function plainDigits(text: string): string {
  return text
    .replace(DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(INDIC_DIGITS, (digit) => String((digit.charCodeAt(0) % 16) - 6));
}
