import { plainDigits } from "../digits.ts";
import { INVISIBLE, lowered, PILE_OF_MARKS } from "../text.ts";

// Most text needs none of the tables below.
const PLAIN_ASCII = /^[\n -_a-~]*$/;

// Latin, Greek and Cyrillic accents, Hebrew and Arabic points, and the Arabic stretching stroke.
// Other scripts' marks are letters in their own right, and stay.
const ACCENTS =
  /[\u0300-\u036f\u0591-\u05bd\u05bf\u05c1\u05c2\u05c4\u05c5\u05c7\u0610-\u061a\u064b-\u065f\u0670\u06d6-\u06ed]|\u0640/g;

// Taken first, as Unicode would take an acute accent apart into a space.
const APOSTROPHES = /[`´‘’‚‛ʹʻʼʽ′׳]/g;

/** Letters that Unicode does not take apart, and signs that keyboards substitute. */
const PLAIN_SPELLINGS: Record<string, string> = {
  ø: "o",
  ł: "l",
  đ: "d",
  ð: "d",
  ħ: "h",
  þ: "th",
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ς: "σ",
  // Arabic and Persian keyboards give different letters for the same word.
  "\u064a": "\u06cc",
  "\u0649": "\u06cc",
  "\u0643": "\u06a9",
  "\u0629": "\u0647",
  "\u06d5": "\u0647",
  "\u0671": "\u0627",
  // Hebrew letters as they end a word.
  "\u05da": "\u05db",
  "\u05dd": "\u05de",
  "\u05df": "\u05e0",
  "\u05e3": "\u05e4",
  "\u05e5": "\u05e6",
};
const RESPELLED = new RegExp(`[${Object.keys(PLAIN_SPELLINGS).join("")}]`, "g");
const QUOTES = /[“”„‟״]/g;
const DASHES = /[\u2010-\u2015\u2212\u05be]/g;

const KATAKANA = /[\u30a1-\u30f6]/g;
const toHiragana = (letter: string): string => String.fromCharCode(letter.charCodeAt(0) - 0x60);

/** One spelling for text that differs only in case, accents, script variant or unseen marks. */
export function foldText(text: string): string {
  if (PLAIN_ASCII.test(text)) return text.toLowerCase();
  const letters = text.replace(INVISIBLE, "").replace(PILE_OF_MARKS, "").replace(APOSTROPHES, "'");
  return plainDigits(lowered(letters.normalize("NFKD")))
    .replace(ACCENTS, "")
    .replace(RESPELLED, (letter) => PLAIN_SPELLINGS[letter] ?? letter)
    .replace(QUOTES, '"')
    .replace(DASHES, "-")
    .replace(KATAKANA, toHiragana)
    .normalize("NFC");
}
