import { expect, test } from "vitest";
import { calendarOf, eventOf } from "../../testing/index.ts";
import { friendCalled, preview } from "../../testing/preview.ts";

async function follow(start, rule) {
  const event = eventOf("SUMMARY:Mina", `DTSTART:${start}T190000`, `RRULE:${rule}`);
  const { rows, counts } = await preview(calendarOf([event]), { friends: [friendCalled("Mina")] });
  return { days: rows.map((row) => row.slice(0, 10)), counts };
}

test.each([
  ["20200130", "MONTHLY;BYMONTHDAY=28,29,30;BYSETPOS=-1", 84, "2026-12-30"],
  ["20200511", "YEARLY;BYWEEKNO=20;BYDAY=MO", 7, "2026-05-11"],
  ["20200131", "YEARLY;BYMONTH=1,4,7,10", 21, "2026-10-31"],
  ["20200229", "YEARLY;BYMONTH=2", 2, "2024-02-29"],
  ["20160229", "YEARLY;COUNT=2", 2, "2020-02-29"],
  ["20200106", "YEARLY;BYMONTH=2;BYMONTHDAY=30", 1, "2020-01-06"],
  ["20230602", "MONTHLY;COUNT=3;BYDAY=1FR;BYMONTH=2,6,7", 3, "2024-02-02"],
  ["20230602", "WEEKLY;COUNT=-1;UNTIL=20230616;", 3, "2023-06-16"],
  ["20230602", "WEEKLY;UNTIL=20230101", 1, "2023-06-02"],
  ["19900101", "DAILY", 13_535, "2027-01-21"],
  ...["DAILY", "WEEKLY;BYDAY=FR", "MONTHLY", "YEARLY"].map((rule) => [
    "20230602",
    `${rule};INTERVAL=888888888`,
    1,
    "2023-06-02",
  ]),
])("from %s, %s gives %i days", async (start, rule, count, last) => {
  const { days, counts } = await follow(start, `FREQ=${rule}`);
  expect([days.length, days.at(-1), counts]).toEqual([count, last, {}]);
});

test.each([
  "RSCALE=DANGI;FREQ=YEARLY",
  "FREQ=MINUTELY",
  "FREQ=SECONDLY;BYMONTH=2;BYMONTHDAY=30",
  "FREQ=DAILY;BYHOUR=1,2,3,4,5,6,7,8,9;BYMINUTE=1,2,3,4,5,6,7,8,9",
  "FREQ=FORTNIGHTLY",
  "FREQ=MONTHLY;BYMONTHDAY=45",
  "FREQ=YEARLY;BYEASTER=0",
  "FREQ=WEEKLY;INTERVAL=0",
  "FREQ=WEEKLY;COUNT=-1",
  "FREQ=WEEKLY;COUNT=few",
  "FREQ=WEEKLY;UNTIL=soon",
  "FREQ=DAILY\r\nEXRULE:FREQ=WEEKLY",
  "W1 FR #4",
])("%j gives its first day and a remark", async (rule) => {
  expect(await follow("20230602", rule)).toEqual({
    days: ["2023-06-02"],
    counts: { unreadRule: 1 },
  });
});
