import { join } from "node:path";
import { faultOf, openRepository } from "@meetup/storage";
import { MIGRATIONS, openMemoryRepository } from "@meetup/storage/testing";
import { describe, expect, test } from "vitest";
import { phoneWith } from "./damaged-phone.ts";

const NOW = "2027-01-01T00:00:00.000Z";
const faultOfMistake = (repository) =>
  repository.whileIdle((sql) => sql.all("SELECT meno FROM meetups")).catch(faultOf);
const flipColumnName = (bytes) =>
  Buffer.from(bytes.toString("latin1").replaceAll("sortOrder", "sortOrdes"), "latin1");

test("a mistake in a query is not damage to a new diary", async () => {
  expect(await faultOfMistake(await openMemoryRepository())).toBeNull();
});

describe.each(MIGRATIONS.map((_, index) => index + 1))("a diary from format %i", (format) => {
  const fixture = join(import.meta.dirname, "../upgrades/fixtures", `format-${format}`);

  test("is not called damaged for a mistake in a query, even after a rewrite", async () => {
    const connection = await phoneWith(fixture).device.connect();
    const repository = await openRepository(connection, NOW);
    await connection.exec("VACUUM");
    expect(await faultOfMistake(repository).finally(repository.close)).toBeNull();
  });

  test.each(["before", "after"])(
    "is damaged by a flip in a column's name %s its upgrade",
    async (when) => {
      const phone = phoneWith(fixture);
      if (when === "after") await phone.contents();
      phone.spoil(flipColumnName);
      expect(await phone.contents().catch(faultOf)).toBe("damaged");
    },
  );
});
