import { createFormats } from "../src/text/formats";

const formatsIn = (tag) => createFormats({ tag, firstWeekday: 0, uses24Hours: true });
const numbersIn = (date) => date.match(/\p{Nd}+/gu);

test.each([
  ["fa-IR", "ژانویه"],
  ["th-TH", "มกราคม"],
  ["ps-AF", "January"],
  ["ar-SA", "يناير"],
  ["ar-EG", "يناير"],
  ["he-IL", "ינואר"],
  ["mr-IN", "जानेवारी"],
  ["my-MM", "ဇန်နဝါရီ"],
])("in %s, titles and labels have the grid's month, day, year and digits", (tag, january) => {
  const { monthTitle, fullDate, shortMonth, time } = formatsIn(tag);
  expect(monthTitle("2027-01")).toContain(january);
  expect(shortMonth("2027-01-01")).toBe(shortMonth("2027-01-31"));
  expect(numbersIn(monthTitle("2027-01"))).toEqual(["2027"]);
  expect(numbersIn(fullDate("2027-01-12")).sort()).toEqual(["12", "2027"]);
  expect(numbersIn(time("2027-01-12T19:05"))).toEqual(["19", "05"]);
});

test.each(["fa-IR", "th-TH"])(
  "in %s, every month and weekday is spelled as CLDR spells it",
  (tag) => {
    const { monthTitle, shortMonth, monthLetter, dayTitle } = formatsIn(tag);
    for (let month = 1; month <= 12; month += 1) {
      const day = `2027-${String(month).padStart(2, "0")}-12`;
      const cldr = (options) =>
        new Date(day).toLocaleDateString(tag, { ...options, calendar: "gregory", timeZone: "UTC" });
      expect(monthTitle(day)).toContain(`${cldr({ month: "long" })} 2027`);
      expect(shortMonth(day)).toBe(cldr({ month: "short" }));
      expect(monthLetter(day)).toBe(cldr({ month: "narrow" }));
      expect(dayTitle(day)).toContain(`${cldr({ weekday: "long" })} 12 `);
    }
  },
);

test("a numbered month is only its number under a narrow bar", () => {
  expect(["ko-KR", "ja-JP", "es-ES"].map((tag) => formatsIn(tag).monthLetter("2027-12"))).toEqual([
    "12",
    "12",
    "D",
  ]);
});

test("only a right-to-left date is set apart from the sentence around it", () => {
  expect(formatsIn("he-IL").monthTitle("2027-01")).toBe("\u200e\u2067ינואר 2027\u2069");
  expect(formatsIn("en-US").monthTitle("2027-01")).toBe("January 2027");
});
