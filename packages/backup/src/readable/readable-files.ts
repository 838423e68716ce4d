import type { DiaryContents, WallTime } from "@meetup/model";
import type { BookStyle } from "./book-style.ts";
import { BOOK, bookOf } from "./book.ts";
import { MEETUPS_CSV, meetupsCsv } from "./meetups-csv.ts";
import { pagesOf } from "./pages.ts";

/** What a backup holds for people to read, one file at a time. A restore ignores them. */
export function* readableFiles(
  contents: DiaryContents,
  madeAt: WallTime,
  style: BookStyle,
): Generator<[name: string, bytes: Uint8Array]> {
  const pages = pagesOf(contents);
  yield [BOOK, new TextEncoder().encode(bookOf(contents, pages, madeAt, style))];
  yield [MEETUPS_CSV, new TextEncoder().encode(meetupsCsv(contents.friends, pages, style))];
}
