import * as fc from "fast-check";
import { expect, test } from "vitest";
import { markMatches, matchesSearch, searchWords } from "../index.ts";

const finds = (query, text) => matchesSearch(text, searchWords(query));
const marked = (query, text) =>
  markMatches(text, searchWords(query))
    .map((run) => (run.isMatch ? `[${run.text}]` : run.text))
    .join("");

test.each([
  ["박지훈", "ㅂ 바 박 박ㅈ 박지 박짛 박지후 박지훈 ㅂㅈㅎ ㅈㅎ"],
  ["일기", "이 일 읽 일기"],
  ["광화문", "고 과 광 광ㅎ 광호 광화 광홤 광화무"],
  ["김수현", "ㄳ ㄳㅎ"],
  ["박서준", "ㅄ ㅄㅈ 밗"],
])("every step of typing %s finds it, and so do its initials", (name, steps) => {
  expect(steps.split(" ").filter((step) => !finds(step, name))).toEqual([]);
});

test.each([
  ["すし", "スシ"],
  ["ガス", "ｶﾞｽ"],
  ["علي كريم", "علی کریم"],
  ["שלום", "שָׁלוֹם"],
  ["24", "۲۴"],
  ["٢٤", "२४"],
  ["mina", "Mi\u200fn\u00ada"],
  ["mi\u200dna\u200e", "Mina"],
  ["محمد", "مـحـمـد"],
  ["o'neil", "OʼNeil"],
  ["o´neil", "O’Neil"],
  ["anne-marie", "Anne\u2011Marie"],
  ["9—5", "9-5"],
  ["strasse", "STRAẞE"],
  ["gudrun thor", "Guðrún Þór"],
])("%j finds %j", (query, text) => {
  expect(finds(query, text)).toBe(true);
});

test.each([
  ["박준", "박지훈"],
  ["ㄱㅈ", "박지훈"],
  ["ㅂㅎ", "박지훈"],
  ["か", "ガス"],
])("%j does not find %j", (query, text) => {
  expect(finds(query, text)).toBe(false);
});

test.each([
  ["strasse cafe", "Große Straße, Cafe\u0301s", "Große [Straße], [Cafe\u0301]s"],
  ["tom h", "Tom H, the (hut)", "[Tom] [H], the ([h]ut)"],
  ["joes", "Joe’s Pizza", "[Joe’s] Pizza"],
  ["박짛", "어제 박지훈과", "어제 [박지훈]과"],
  ["ㅈㅎ", "어제 박지훈과", "어제 박[지훈]과"],
  ["mina", "🎉 Mi\u00adna 👨‍👩‍👧", "🎉 [Mi\u00adna] 👨‍👩‍👧"],
  ["がす", "ﾊﾟﾝとｶﾞｽ", "ﾊﾟﾝと[ｶﾞｽ]"],
  ["שלום", "אמר שָׁלוֹם", "אמר [שָׁלוֹם]"],
])("the match for %j in %j is marked on its own letters", (query, text, expected) => {
  expect(marked(query, text)).toBe(expected);
});

test("a word is marked exactly where it is found, and the text stays as written", () => {
  const unit = fc.constantFrom(..."aÉßﬁΣς 박지훈ㅈㄳガすي۲’-🎉", "e\u0301", "\u200e");
  const text = (maxLength) => fc.string({ unit, minLength: 1, maxLength });
  fc.assert(
    fc.property(text(12), text(2), (written, query) => {
      const words = searchWords(query).slice(0, 1);
      fc.pre(words.length > 0);
      const runs = markMatches(written, words);
      expect(runs.map((run) => run.text).join("")).toBe(written);
      expect(runs.some((run) => run.isMatch)).toBe(matchesSearch(written, words));
    }),
    { seed: 1, numRuns: 500 },
  );
});
