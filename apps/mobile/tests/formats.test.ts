import { createFormats } from "../src/text/formats";

const formatsIn = (tag) => createFormats({ tag, firstWeekday: 0, uses24Hours: true });
const numbersIn = (date) => date.match(/\p{Nd}+/gu);

test.each([
  ["fa-IR", "January"],
  ["th-TH", "January"],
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

test("only a right-to-left date is set apart from the sentence around it", () => {
  expect(formatsIn("he-IL").monthTitle("2027-01")).toBe("\u200e\u2067ינואר 2027\u2069");
  expect(formatsIn("en-US").monthTitle("2027-01")).toBe("January 2027");
});
