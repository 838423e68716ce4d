import type { DayOrder } from "./dates.ts";
import type { DayOrderQuestion } from "./day-order.ts";
import type { Columns } from "./headings.ts";

/** What the user can correct about a spreadsheet. */
export interface SheetLayout {
  columns: Columns;
  /** Their answer to the question. */
  dayOrder: DayOrder | null;
}

export interface Sheet extends SheetLayout {
  headings: readonly string[];
  /** Each column's first value. */
  samples: readonly string[];
  question: DayOrderQuestion | null;
}
