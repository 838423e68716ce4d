import { describe, expect, test } from "vitest";
import {
  blankMeetupDraft,
  checkCharacter,
  checkMeetup,
  checkPurpose,
  OTHER_PURPOSE_ID,
  isSameForm,
  MEETUP_FIELDS,
} from "../index.ts";

const FAMILY = "👨‍👩‍👧‍👦";
const named = (name) => checkCharacter({ name, colorIndex: 0, faceIndex: 0 });

describe("a name", () => {
  test.each([
    ["20 Hangul syllables", "한".repeat(20), "한".repeat(20)],
    ["20 Hangul syllables typed as jamo", "한".normalize("NFD").repeat(20), "한".repeat(20)],
    ["19 letters and a family emoji", "a".repeat(19) + FAMILY, "a".repeat(19) + FAMILY],
    ["stray spaces and a loose accent", " \u00a0E\u0301mile\u200b\n", "Émile"],
    ["a run of spaces", "Anne \u00a0 Marie", "Anne Marie"],
    ["20 letters and half an emoji", `${"a".repeat(20)}\ud83c`, "a".repeat(20)],
    ["20 of the longest emoji", "👩🏽‍❤️‍💋‍👨🏻".repeat(20), "👩🏽‍❤️‍💋‍👨🏻".repeat(20)],
    ["SQL", "'); DROP TABLE--", "'); DROP TABLE--"],
  ])("of %s is accepted", (_kind, typed, stored) => {
    expect(named(typed).value.name).toBe(stored);
  });

  test.each([
    ["", "required"],
    [" \u200b\t", "required"],
    ["\u200e", "required"],
    ["\u2060 \u3164", "required"],
    ["a".repeat(20) + FAMILY, "tooLong"],
  ])("of %j is refused as %s", (typed, problem) => {
    expect(named(typed).problems).toEqual({ name: problem });
  });
});

test("marks that are piled on one letter count towards the limit", () => {
  expect(named(`a${"\u0301\u0323".repeat(10_000)}`).problems).toEqual({ name: "tooLong" });
});

test("a label that differs only in spaces, case or unseen marks is a duplicate", () => {
  const purposes = [{ id: crypto.randomUUID(), label: "Board games" }];
  for (const label of ["Board  games", "board games\u200e"]) {
    const { problems } = checkPurpose({ id: crypto.randomUUID(), label }, purposes);
    expect(problems).toEqual({ label: "duplicate" });
  }
});

describe("a meetup", () => {
  const id = crypto.randomUUID();
  const blank = blankMeetupDraft(id, "2027-01-12", "2027-01-20T10:00");
  const check = (fields) =>
    checkMeetup({ ...blank, friendIds: [id], purposeId: OTHER_PURPOSE_ID, ...fields });

  test("has no memo if the memo shows nothing", () => {
    expect(check({ memo: "\u200e\n\u3164" }).value.memo).toBe("");
  });

  test("needs a friend, a purpose, a date and a time", () => {
    expect(checkMeetup({ ...blank, date: "", time: "" }).problems).toEqual({
      friendIds: "required",
      purposeId: "required",
      date: "required",
      time: "required",
    });
  });

  test.each([
    [{ date: "2027-02-30" }, { date: "invalid" }],
    [{ date: "0027-01-12" }, { date: "outOfRange" }],
    [{ time: "24:00" }, { time: "invalid" }],
    [{ place: "p".repeat(51) }, { place: "tooLong" }],
    [{ memo: "m".repeat(2001) }, { memo: "tooLong" }],
  ])("is refused at the faulty field (%#)", (fields, problems) => {
    expect(check(fields).problems).toEqual(problems);
  });

  test("keeps a time that a clock change skips", () => {
    expect(check({ date: "2027-03-28", time: "01:30" }).value.startAt).toBe("2027-03-28T01:30");
  });

  test("keeps its memo's lines, and treats white space as no memo", () => {
    expect(check({ memo: "one\r\n\r\n  two\0!" }).value.memo).toBe("one\n\n  two!");
    expect(check({ memo: " \n\t" }).value.memo).toBe("");
    expect(check({ memo: FAMILY.repeat(2000) }).ok).toBe(true);
  });

  test("is unchanged when its friends are ticked in another order", () => {
    expect(
      isSameForm(
        MEETUP_FIELDS,
        { ...blank, friendIds: ["a", "b"] },
        { ...blank, friendIds: ["b", "a"] },
      ),
    ).toBe(true);
    expect(isSameForm(MEETUP_FIELDS, { ...blank, friendIds: ["a"] }, blank)).toBe(false);
  });
});
