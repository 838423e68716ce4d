import { control, expect, fillMeetup, openApp, swipe, tap, test } from "./support/index.ts";

test.use({ edition: "demo" });

const question = (page) => page.getByRole("alertdialog");

/** Waits until the browser's history has this many of the app's entries behind the current one. */
const expectSteps = (page, steps) =>
  expect.poll(() => page.evaluate(() => navigation.currentEntry.index)).toBe(steps);

async function goBackFrom(page, steps) {
  await expectSteps(page, steps);
  await page.evaluate(() => history.back());
}

test("Back closes a dialog, then each screen, the sheet and a tab, and only then leaves", async ({
  page,
}) => {
  await openApp(page, { size: 60 });
  const address = page.url();
  const sheet = page.getByRole("dialog");
  await tap(page, /January 12, 2027/);
  await tap(page, /Riverside park/);
  await tap(page, /^Open photo/);
  await goBackFrom(page, 2);
  await tap(page, "Delete");
  await expect(question(page)).toBeVisible();
  await goBackFrom(page, 1);
  await expect(question(page)).toBeHidden();
  await expect(control(page, "Edit")).toBeVisible();
  await goBackFrom(page, 1);
  await expect(sheet.getByRole("button", { name: /Riverside park/ })).toBeVisible();
  await goBackFrom(page, 1);
  await expect(sheet).toBeHidden();

  await tap(page, "Stats", "tab");
  await goBackFrom(page, 1);
  await expect(control(page, "Calendar", "tab")).toHaveAttribute("aria-selected", "true");

  // Neither the app's own Back nor a reload leaves an entry that would take a press for nothing.
  for (const leave of [() => tap(page, "Back"), () => page.reload()]) {
    await tap(page, "Settings");
    await expectSteps(page, 1);
    await leave();
    await expectSteps(page, 0);
  }
  expect(page.url()).toBe(address);
  await page.goBack();
  expect(page.url()).toBe("about:blank");
});

test("Back or a right swipe on a changed form asks before it discards", async ({ page }) => {
  await openApp(page, { size: 0 });
  await tap(page, "Add meetup");
  await fillMeetup(page, { place: "Worth keeping" });
  const entries = await page.evaluate(() => navigation.entries().map(({ key }) => key));

  await swipe(page.getByText("Purpose", { exact: true }), "right", 340);
  await expect(question(page)).toHaveAccessibleName("Discard your changes?");
  await goBackFrom(page, 1);
  await expect(question(page)).toBeHidden();
  await expect(control(page, "Place", "textbox")).toHaveValue("Worth keeping");

  await goBackFrom(page, 1);
  await expect(question(page)).toBeVisible();
  await expectSteps(page, 1);
  // After an entry that was added without a tap, Chrome's own button would skip the whole site.
  expect(await page.evaluate(() => navigation.entries().map(({ key }) => key))).toEqual(entries);
  await tap(page, "Discard");
  await expect(control(page, "Save")).toBeHidden();
  await expectSteps(page, 0);
});
