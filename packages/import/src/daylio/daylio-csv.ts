import { remember } from "@meetup/model";
import { BLANK_ENTRY, joinLines, USUAL_TIME, type Reader } from "../entry.ts";
import { plainText } from "../plain-text.ts";
import { checkedNameList } from "../problems.ts";
import { readDate } from "../spreadsheet/dates.ts";
import { settleDayOrder } from "../spreadsheet/day-order.ts";
import type { Row, Table } from "../spreadsheet/table.ts";
import { readTime } from "../spreadsheet/times.ts";

const keyOf = (heading: string): string => heading.toLowerCase().replace(/[\s-]/g, "_");

export function isDaylioTable({ headings }: Table): boolean {
  const keys = headings.map(keyOf);
  const hasDate = keys.includes("full_date") || (keys.includes("year") && keys.includes("weekday"));
  return hasDate && keys.includes("activities");
}

export function readDaylioTable({ headings, rows }: Table): Reader {
  const places = new Map(headings.map((heading, at) => [keyOf(heading), at]));
  const cell = ({ cells }: Row, key: string): string => cells[places.get(key) ?? -1] ?? "";
  // Exports of 2018 have no full date.
  const dateOf = (row: Row): string =>
    cell(row, "full_date") || `${cell(row, "date")} ${cell(row, "year")}`;
  const timeIn = remember(readTime);

  return {
    kind: "daylio",
    *read() {
      const dates = new Map(
        [...new Set(rows.map(dateOf))].flatMap((text) => {
          const date = readDate(text);
          return date ? [[text, date] as const] : [];
        }),
      );
      // Saving the export from a spreadsheet can respell its dates.
      const { order, question } = settleDayOrder(dates);

      // Daylio writes the newest first.
      for (const row of [...rows].reverse()) {
        const days = dates.get(dateOf(row))?.days;
        const day = question && days?.dayFirst !== days?.monthFirst ? null : days?.[order];
        const memo = joinLines(plainText(cell(row, "note_title")), plainText(cell(row, "note")));
        if (!day) {
          yield { row: row.number, startAt: null, memo: dateOf(row), omission: "noDate" };
          continue;
        }
        const time = timeIn(cell(row, "time"))?.time;
        const names = checkedNameList(cell(row, "activities")).split("|");
        yield {
          ...BLANK_ENTRY,
          row: row.number,
          startAt: `${day}T${time ?? USUAL_TIME}`,
          names,
          labels: names,
          memo,
          changes: !time && cell(row, "time").trim() ? ["unreadTime"] : [],
        };
      }
    },
  };
}
