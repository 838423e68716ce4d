import { remember } from "@meetup/model";
import {
  BLANK_ENTRY,
  joinLines,
  USUAL_TIME,
  type Entry,
  type LeftOut,
  type Present,
  type Reader,
} from "../entry.ts";
import { checkedNameList } from "../problems.ts";
import type { ColumnRole } from "../vocabulary.ts";
import { textOfCell } from "./cells.ts";
import { lacksYear, readDate, type WrittenDate } from "./dates.ts";
import { settleDayOrder } from "./day-order.ts";
import { FRIENDS_REMOVED, namesInCell } from "./friends-cell.ts";
import { columnsOf, isOneOf, withRole } from "./headings.ts";
import type { SheetLayout } from "./layout.ts";
import type { Row, Table } from "./table.ts";
import { readTime } from "./times.ts";

const SAMPLE_ROWS = 30;
const SAMPLE_LENGTH = 80;
const FIVE_FIGURES = /^\s*\d{5}\b/;
const MIDNIGHT = /^\D*(00?:00|12:00(:00)?\s*am)[0:.+]*\D*$/;

const isGuestsHeading = isOneOf(({ guests }) => guests);
const isAllDayHeading = isOneOf(({ allDay }) => allDay);
const isYes = isOneOf(({ yes }) => yes);

/** By their headings, except that the date is wherever the dates are. */
export function guessLayout({ headings, rows }: Table): SheetLayout {
  const columns = columnsOf(headings);
  const sample = rows.slice(0, SAMPLE_ROWS);
  const named = columns.indexOf("date");
  // A price passes for Excel's number of a day, so no such number overrules a heading.
  const isDate = (cell: string, at: number): boolean =>
    readDate(cell) !== null && (named < 0 || at === named || !FIVE_FIGURES.test(cell));
  const counts = headings.map(
    (_, at) => sample.filter(({ cells }) => isDate(cells[at] ?? "", at)).length,
  );
  const most = Math.max(...counts);
  const isRight = most === 0 || (counts[named] ?? 0) * 2 >= most;
  return {
    columns: isRight ? columns : withRole(columns, counts.indexOf(most), "date"),
    dayOrder: null,
  };
}

export function readSheet(
  { headings, rows }: Table,
  layout: SheetLayout,
  { fromUtc }: Present,
  isKnownName?: (name: string) => boolean,
): Reader {
  function column(role: ColumnRole): (row: Row) => string {
    const places = layout.columns.flatMap((each, at) => (each === role ? at : []));
    const [only = -1] = places;
    if (places.length <= 1) return ({ cells }) => textOfCell(cells[only] ?? "");
    return ({ cells }) => joinLines(...places.map((at) => textOfCell(cells[at] ?? "")));
  }
  const [dateOf, timeOf, friendsOf] = [column("date"), column("time"), column("friends")];
  const [placeOf, labelOf, memoOf] = [column("place"), column("purpose"), column("memo")];

  const dates = new Map<string, WrittenDate>();
  for (const row of rows) {
    const cell = dateOf(row);
    const date = dates.has(cell) ? null : readDate(cell);
    if (date) dates.set(cell, date);
  }
  const { order, question } = settleDayOrder(dates);
  const dayOrder = question && layout.dayOrder;
  // Programs write a bare date as midnight.
  const datesHaveTimes = [...dates.values()].some(({ rest }) => rest && !MIDNIGHT.test(rest));
  const timeIn = remember(readTime);
  // Its guests are written "Haddad, Noor".
  const isOutlook = headings.filter(isGuestsHeading).length > 1;
  const namesIn = remember((cell: string) =>
    isOutlook ? cell.split(/[;\n]/) : namesInCell(cell, isKnownName),
  );
  const allDayColumn = headings.findIndex(isAllDayHeading);
  function writtenTimeOf(row: Row, { rest }: WrittenDate): string {
    if (allDayColumn >= 0 && isYes(row.cells[allDayColumn] ?? "")) return "";
    return timeOf(row).trim() || (datesHaveTimes && /\d/.test(rest) ? rest : "");
  }

  function entryOf(row: Row): Entry | LeftOut {
    const date = dates.get(dateOf(row));
    const day =
      date && (date.days[dayOrder ?? order] ?? date.days.dayFirst ?? date.days.monthFirst);
    const hasExtraCells = row.cells.slice(headings.length).some((cell) => cell.trim() !== "");
    if (!day || hasExtraCells) {
      const memo = row.cells.filter(Boolean).join(", ");
      const omission = day ? "extraCells" : lacksYear(dateOf(row)) ? "noYear" : "noDate";
      return { row: row.number, startAt: null, memo, omission };
    }
    const written = writtenTimeOf(row, date);
    const time = timeIn(written);
    const startAt = `${day}T${time?.time ?? USUAL_TIME}`;
    const isTimeUnread = !time && /[\p{L}\d]/u.test(written);
    const friendsRemoved = friendsOf(row) === FRIENDS_REMOVED;
    return {
      ...BLANK_ENTRY,
      row: row.number,
      startAt: time?.isUtc ? fromUtc(startAt) : startAt,
      hasExactTime: Boolean(time),
      names: friendsRemoved ? [] : namesIn(checkedNameList(friendsOf(row))),
      friendsRemoved,
      labels: [labelOf(row)],
      place: placeOf(row),
      memo: isTimeUnread ? joinLines(memoOf(row), written.trim()) : memoOf(row),
      changes: isTimeUnread ? ["unreadTime"] : [],
    };
  }

  const samples = headings.map(
    (_, at) => rows.find(({ cells }) => cells[at])?.cells[at]?.slice(0, SAMPLE_LENGTH) ?? "",
  );
  return {
    kind: "spreadsheet",
    sheet: { columns: layout.columns, dayOrder, headings, samples, question },
    *read() {
      for (const row of rows) yield entryOf(row);
    },
  };
}
