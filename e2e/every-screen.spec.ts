import { readFile } from "node:fs/promises";
import { sampleDiary } from "@meetup/sample";
import {
  advanceClock,
  chooseBackup,
  control,
  expect,
  expectAccessibleInBothThemes,
  expectTranslated,
  OLD_BACKUP,
  openApp,
  restartApp,
  revokeFolder,
  standInForFolderPicker,
  tap,
  test,
} from "./support/index.ts";

const CONTROLS =
  "button, input, textarea, [role=checkbox], [role=radio], [role=switch], [role=tab]";

const SHEET = "Date,Who,Cost\n03/04/2024,Mina & Christopher Alexander Smith,12\nsoon,Ava,";

const sample = sampleDiary({ seed: 1, size: 600, today: "2027-01-20" });
/** What users wrote in these tours, which no language translates. */
const WRITTEN = [
  ...sample.friends.flatMap(({ name, note }) => [name, note]),
  ...sample.meetups.flatMap(({ place, memo }) => [place, memo]),
  ...sample.purposes.map(({ label, builtIn }) => (builtIn ? "" : label)),
  SHEET,
  "Alexande Moved Sol Café Ünye She said Two lines one backslash",
  "Sync/Friend Meetup Log",
].join(" ");

async function expectUsable(page) {
  await expectAccessibleInBothThemes(page);
  const tooSmall = await page.locator(CONTROLS).evaluateAll((nodes) =>
    nodes
      .filter((node) => node.checkVisibility() && !node.closest("[aria-hidden=true]"))
      .filter((node) => Math.min(node.offsetWidth, node.offsetHeight) < 44)
      .map((node) => `${node.ariaLabel}: ${node.offsetWidth} by ${node.offsetHeight}`),
  );
  expect(tooSmall).toEqual([]);
  await expectTranslated(page, WRITTEN);
}

const ROUTES = {
  "the calendar and a meetup": [
    /January 12, 2027/,
    /Riverside park/,
    /^Open photo/,
    "Close",
    "Edit",
    "New friend",
  ],
  "the year": [/show the year/, /choose a year/],
  settings: ["Settings", "Add purpose", "Save", "Cancel", /My character/],
};

test.use({ edition: "demo", viewport: { width: 320, height: 568 }, reducedMotion: "reduce" });

test.describe("on the smallest phone, in each theme and language, axe finds nothing, targets are 44 points and no word is cut", () => {
  for (const [name, buttons] of Object.entries(ROUTES)) {
    test(`through ${name}`, async ({ page }) => {
      await openApp(page, { size: 60 });
      for (const button of buttons) {
        await tap(page, button);
        await expectUsable(page);
      }
    });
  }

  test("while logging a habit, and on the bare meetup that it makes", async ({ page }) => {
    const friends = ["Ava", "Joon", "Mina", "Noor", "Sam", "Theo"];
    const meetups = ["05", "12"].map((day) => ({ startAt: `2027-01-${day}T19:00`, friends }));
    await openApp(page, { diary: { meetups } });
    for (const steps of [
      ["Add meetup", /Theo, Coffee$/],
      ["Save", /January 20,/],
      [/Coffee with/],
    ]) {
      for (const step of steps) await tap(page, step);
      await expectUsable(page);
    }
  });

  test.describe("in a real diary, which the app warns about", () => {
    test.use({ edition: "release" });

    test("with the calendar's backup line, and an automatic copy that has stopped", async ({
      page,
    }) => {
      const rows = Array.from({ length: 20 }, (_, day) => `2026-12-${10 + day},Mina`);
      await standInForFolderPicker(page);
      await openApp(page);
      for (const button of ["Settings", "Import"]) await tap(page, button);
      await chooseBackup(page, Buffer.from(["Date,Who", ...rows].join("\n")), "Choose a file");
      for (const button of ["Next", "Import 20 meetups"]) await tap(page, button);
      await tap(page, "Calendar", "tab");
      await expect(control(page, /only in this browser/)).toBeVisible();
      await expectUsable(page);

      for (const button of [/only in this browser/, "Keep a copy in a folder"])
        await tap(page, button);
      await expect(page.getByText("Sync/Friend Meetup Log")).toBeVisible();
      await revokeFolder(page);
      await restartApp(page);
      await advanceClock(page, 1);
      await tap(page, "Settings");
      await control(page, /^Reconnect the folder/).scrollIntoViewIfNeeded();
      await expectUsable(page);
    });
  });

  test("in the review of a restore", async ({ page }) => {
    const friends = [{ name: "Mina" }, { name: "준 👨‍👩‍👧", colorIndex: 11, faceIndex: 9 }];
    const names = friends.map(({ name }) => name);
    const meetups = [{ startAt: "2026-12-24T13:00", friends: names, purpose: "Meal" }];
    await openApp(page, { diary: { friends, meetups } });
    await tap(page, "Settings");
    await chooseBackup(page, await readFile(OLD_BACKUP));
    await expect(page.getByText("Is this the same Mina?")).toBeVisible();
    await tap(page, /^Keep both/, "radio");
    await expectUsable(page);
  });

  test("in an import", async ({ page }) => {
    await openApp(page, { diary: { friends: ["Mina"] } });
    await tap(page, "Settings");
    await tap(page, "Import");
    await chooseBackup(page, Buffer.from(SHEET), "Choose a file");
    for (const line of [/^Columns/, /^Cost/, "Next"]) await tap(page, line);
    await expect(page.getByText("Which day is 03/04/2024?")).toBeInViewport();
    await expectUsable(page);
    await tap(page, "Mar 4, 2024", "radio");
    for (const line of ["Next", /no date/]) await tap(page, line);
    await expectUsable(page);
  });

  test("among overdue and archived friends, and in a merge", async ({ page }) => {
    const days = ["2026-10-01", "2026-10-08", "2026-10-15"];
    const meetups = days.map((day) => ({ startAt: `${day}T10:00`, friends: ["Theo", "Yuki"] }));
    meetups.push({ startAt: "2027-02-01T10:00", friends: ["Yuki"] });
    const friends = [{ name: "Omar", note: "Moved", archivedAt: "2027-01-01T00:00:00.000Z" }];
    await openApp(page, { diary: { friends, meetups } });
    await tap(page, "Friends", "tab");
    for (const button of ["Archived (1)", /^Omar,/, "Merge"]) {
      await tap(page, button);
      await expectUsable(page);
    }
    await tap(page, /^Theo,/, "radio");
    await expect(control(page, "Note", "textbox")).toHaveValue("Moved");
    await expectUsable(page);
  });

  test("on a friend's page, and among their photos", async ({ page }) => {
    await openApp(page, { size: 60 });
    await tap(page, "Friends", "tab");
    for (const button of [/meetups with Mina$/, /^All \d+ photos$/, /^Open photo 2,/]) {
      await tap(page, button);
      await expectUsable(page);
    }
  });

  test("through the Meetups list", async ({ page }) => {
    await openApp(page, { size: 600 });
    await tap(page, "Meetups", "tab");
    await expect(control(page, /ago today/)).toBeVisible();
    await expect(control(page, /^Coming up/)).toBeVisible();
    await expectUsable(page);
    await control(page, "Search", "textbox").fill("mina the");
    await expect(page.getByText(/meetups match/)).toBeVisible();
    await expectUsable(page);
    await tap(page, "January 2027, choose a month");
    await expectUsable(page);
  });

  test("in an earlier year's stats, and while selecting a purpose's meetups", async ({ page }) => {
    await openApp(page, { size: 60 });
    await tap(page, "Stats", "tab");
    await tap(page, "This year", "radio");
    await tap(page, "Earlier");
    // The lower cards are drawn once the page has been scrolled.
    await page.getByText("Total meetups").evaluate((card) => card.scrollIntoView());
    await expect(control(page, /^\d\. Coffee,/)).toBeVisible();
    await expectUsable(page);
    for (const steps of [[/^\d\. Coffee,/], ["Select", "All"], ["Place"], ["Cancel", "Friends"]]) {
      for (const step of steps) await tap(page, step);
      await expectUsable(page);
    }
  });

  test("on each tab", async ({ page }) => {
    await openApp(page, { size: 60 });
    for (const tab of ["Meetups", "Stats", "Friends", "Calendar"]) {
      await tap(page, tab, "tab");
      await expect(control(page, tab, "tab")).toHaveAttribute("aria-selected", "true");
      await expectUsable(page);
    }
  });
});
