// A repair reads cells by position, so its shapes must be those that the migrations build.

import { expect, test } from "vitest";
import { openMemoryRepository } from "../../testing/index.ts";
import * as tables from "../tables.ts";
import { SHAPES } from "./shapes.ts";

const { connection } = await openMemoryRepository();
const namesFrom = async (query, ...params) =>
  (await connection.all(`SELECT name FROM ${query}`, params)).map(({ name }) => name);
const columnsOf = (shape) => SHAPES[shape][1].split(" ");

/** In the order of a cell's values. A table without rowids is stored as an index. */
async function storedColumns(name) {
  const keys = await namesFrom("pragma_index_xinfo(?)", name);
  if (keys.length > 0) return keys.map((column) => column ?? "rowid");
  return namesFrom("pragma_table_info(?)", name);
}

test("every table has a shape", async () => {
  const names = await namesFrom("sqlite_schema WHERE type = 'table'");
  expect(Object.keys(SHAPES)).toEqual(expect.arrayContaining(names));
});

// That one stands for the primary key of any table.
test.each(Object.keys(SHAPES).filter((name) => name !== "primaryKeys"))(
  "the shape of %s has each column where SQLite stores it",
  async (name) => {
    const stored = await storedColumns(name);
    const columns = columnsOf(name);
    expect(columns).toEqual(columns.map((column, at) => (column === "-" ? "-" : stored[at])));
  },
);

test.each(Object.values(tables).filter(({ stored }) => stored))(
  "a repair reads every stored field of $name",
  ({ name, stored }) => expect(columnsOf(name)).toEqual(expect.arrayContaining(stored)),
);
