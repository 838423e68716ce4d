import { expect, test } from "vitest";
import { joinNotes } from "./merge-form.ts";
import { readNames } from "./name-list.ts";

test.each([
  [" Mina ", ["Mina"]],
  [" \n\u200b\n, ", []],
  ["Mina, Joon;Ava\t민준、Sam\n", ["Mina", "Joon", "Ava", "민준", "Sam"]],
  ['"Kim, Mina"\r\n\r\nSam\nSam', ["Kim, Mina", "Sam", "Sam"]],
  ["Kim, Mina; Lee, Bo", ["Kim, Mina", "Lee, Bo"]],
  ["Mina,\nJoon,\n", ["Mina", "Joon"]],
  ["Mina, Joon\nAva", ["Mina", "Joon", "Ava"]],
  ["Al, Bo, Cy\nDi, Ed, Flo", ["Al", "Bo", "Cy", "Di", "Ed", "Flo"]],
  ["Mina And Joon/Ava, and Sam", ["Mina", "Joon", "Ava", "Sam"]],
  ["Ana y Luis e Inés + Bo", ["Ana", "Luis", "Inés", "Bo"]],
  ["민지랑 지훈과 하늘이와 Bo하고 서연", ["민지", "지훈", "하늘", "Bo", "서연"]],
  ["지훈이랑 클로이랑 민지와 김사랑", ["지훈", "클로이", "민지", "김사랑"]],
  ["김사랑 언니, 수학과 민지, 피부과 지훈", ["김사랑 언니", "수학과 민지", "피부과 지훈"]],
  ["민아·서연, Gal·la, Bo </3", ["민아", "서연", "Gal·la", "Bo </3"]],
  ["Sam (work; new), Tom Y & Jo E Li, Andy", ["Sam (work; new)", "Tom Y", "Jo E Li", "Andy"]],
  ["- [ ] Mina\n• Joon\n-\n12. Ava\n2Pac\nMary-Jo", ["Mina", "Joon", "Ava", "2Pac", "Mary-Jo"]],
])("%j names %j", (text, names) => {
  expect(readNames(text)).toEqual({ names, rest: "" });
});

test("a friend's own name is not split", () => {
  expect(readNames("Tom and Ann and Bo", [{ name: "tom and ann" }]).names).toEqual([
    "Tom and Ann",
    "Bo",
  ]);
});

test("a name that is too long is left over, uncut", () => {
  const long = "x".repeat(21);
  expect(readNames(`${long}\nMina\n${long}y`)).toEqual({
    names: ["Mina"],
    rest: `${long}\n${long}y`,
  });
});

test.each([
  ["a\n", "b", "a\n\nb"],
  ["", "b", "b"],
  ["a", "", "a"],
  ["a", "a ", "a"],
])("the notes %j and %j make %j", (kept, added, joined) => {
  expect(joinNotes(kept, added)).toBe(joined);
});
