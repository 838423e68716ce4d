import type { SqlValue } from "../sql.ts";
import { friendTable, meetupTable } from "../tables.ts";
import type { Cell } from "./cells.ts";

/** A cell's values by column. Any may be damaged, or missing from a row of an earlier format. */
export type Found = Record<string, SqlValue | undefined> & { isCut?: 1 };

/** The columns that are named, followed by the record's other fields in their declared order. */
function withOtherFields(named: string, { stored }: { stored: readonly string[] }): string {
  return [named, ...stored.filter((field) => !named.split(" ").includes(field))].join(" ");
}

/**
 * The schema may be lost, so a cell is known by its shape: `R` for a row with a rowid or `K` for a
 * key, then a letter for each value. Columns are in the order in which the migrations added them,
 * and `-` is one that a repair has no use for.
 */
export const SHAPES = {
  profile: [
    /^R..nnnn/,
    "id name colorIndex faceIndex reminderEnabled reminderDelayHours createdAt showsMemories",
  ],
  friends: [
    /^K..nn.../,
    withOtherFields(
      "id name colorIndex faceIndex createdAt updatedAt - note archivedAt restedOn",
      friendTable,
    ),
  ],
  friendMerges: [/^Kii$/, "friendId intoId"],
  purposes: [/^K..nn.$/, "id label builtIn sortOrder"],
  meetups: [
    /^R.{12}/,
    withOtherFields(
      "id startAt place purposeId - - - createdAt updatedAt - foldedMemo memo - -",
      meetupTable,
    ),
  ],
  meetupFriends: [/^Kiiw$/, "meetupId friendId"],
  photos: [/^R...nnn$/, "id meetupId fileUri width height order"],
  drafts: [/^R.\{.?$/, "id form kind"],
  milestones: [/^Rss$/, "name at"],
  origins: [/^Kssi...$/, "digest kind recordId friendIds roughAsOf gist"],
  lastImport: [/^Kis$/, "- -"],

  // Indexes, which hold copies of some columns.
  meetupsByTime: [/^Kwin$/, "startAt id rowid"],
  meetupsInOrder: [/^Kwsin$/, "startAt createdAt id rowid"],
  meetupsByPurpose: [/^Kiwn$/, "purposeId startAt rowid"],
  meetupsByPlace: [/^K.w.n$/, "- startAt place rowid"],
  meetupFriendsByFriend: [/^Kiwi$/, "friendId - meetupId"],
  photosByMeetup: [/^Kinn$/, "meetupId order rowid"],
  primaryKeys: [/^Kin$/, "id rowid"],
} as const;

const ID_LENGTH = 36;
const WALL_TIME = /^\d{4}-\d\d-\d\dT\d\d:\d\d$/;

/** `n`: a number. `i`: an id. `w`: a wall time. `{`: JSON. `s`: other text. `-`: null. */
function letterOf(value: SqlValue): string {
  if (typeof value !== "string") return value === null ? "-" : "n";
  if (value.startsWith("{")) return "{";
  if (value.length === ID_LENGTH) return "i";
  return WALL_TIME.test(value) ? "w" : "s";
}

export type Finder = (name: keyof typeof SHAPES) => Found[];

/** Gives the cells that belong to a table or an index. */
export function createFinder(cells: readonly Cell[]): Finder {
  const shaped = cells.map((cell) => ({
    cell,
    shape: (cell.rowid === null ? "K" : "R") + cell.values.map(letterOf).join(""),
  }));
  return (name) => {
    const [pattern, columnList] = SHAPES[name];
    const columns = columnList.split(" ");
    return shaped
      .filter(({ shape }) => pattern.test(shape))
      .map(({ cell: { rowid, values, isWhole } }) => {
        const found: Found = isWhole ? { rowid } : { rowid, isCut: 1 };
        values.forEach((value, index) => {
          const column = columns[index] ?? "-";
          if (column !== "-") found[column] = value;
        });
        return found;
      });
  };
}
