import {
  addFriend,
  answer,
  control,
  expect,
  expectAccessible,
  fillMeetup,
  logMeetup,
  openApp,
  restartApp,
  save,
  tap,
  test,
} from "./support/index.ts";

test("acceptance 2: a meetup without a friend is refused, and nothing is saved", async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 400 });
  await openApp(page);
  await tap(page, "Add meetup");
  await fillMeetup(page, { date: "2027-01-12", purpose: "Coffee", memo: "Far down the form" });
  await tap(page, "Save");
  await expect(page.getByText("At least one friend is required")).toBeInViewport();
  await expectAccessible(page);
  await tap(page, "Cancel");
  await expectAccessible(page);
  await answer(page, "Discard");
  await tap(page, "Meetups", "tab");
  await expect(page.getByText("No meetups yet")).toBeVisible();
});

test("a reload in mid-sentence brings the form back", async ({ page }) => {
  await openApp(page);
  await tap(page, "Add meetup");
  await tap(page, "New friend");
  await control(page, "Name", "textbox").fill("Mina");
  await tap(page, "Save");
  await expect(control(page, "Mina", "checkbox")).toBeChecked();
  await control(page, "Memo", "textbox").pressSequentially("We walked and");
  // A burst of typing is stored four times a second.
  await page.clock.runFor(300);
  await tap(page, "New friend");
  await expect(control(page, "Name", "textbox")).toBeVisible();

  await restartApp(page);
  await expect(control(page, "Memo", "textbox")).toHaveValue("We walked and");
  await expect(control(page, "Mina", "checkbox")).toBeChecked();
});

test("a length error and its counter agree, and are brought into view", async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 400 });
  await openApp(page);
  await addFriend(page, "Mina");
  await tap(page, "Calendar", "tab");
  await tap(page, "Add meetup");
  await fillMeetup(page, { memo: "m".repeat(1960) });
  await page.keyboard.type(`${"m".repeat(40)}\n`);
  await expect(page.getByText(/^2,?001 of/)).toBeInViewport({ ratio: 1 });
  await fillMeetup(page, { friends: ["Mina"], purpose: "Coffee" });
  await tap(page, "Save");
  for (const line of [/^Memo can have at most 2,?000/, /^2,?001 of 2,?000$/])
    await expect(page.getByText(line)).toBeInViewport({ ratio: 1 });
});

test("the form works from a keyboard", async ({ page }) => {
  await openApp(page);
  await addFriend(page, "Mina");
  await tap(page, "Meetups", "tab");
  await control(page, "Add meetup").press("Enter");
  await control(page, "Mina", "checkbox").press("Space");
  await control(page, "Meal", "radio").press("Space");
  await control(page, "Save").press("Enter");
  await expect(control(page, /Meal with Mina/)).toBeVisible();
});

for (const timezoneId of ["America/Los_Angeles", "Pacific/Auckland"]) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });
    test("meetups at 00:15 and 23:45 show on the date that was typed", async ({ page }) => {
      await openApp(page);
      await addFriend(page, "Mina");
      for (const time of ["00:15", "23:45"])
        await logMeetup(page, { friends: ["Mina"], date: "2027-01-12", time });
      await expect(control(page, /^Tue 12, (12:15\sAM|11:45\sPM)/)).toHaveCount(2);
    });
  });
}

test.describe("travelling", () => {
  test.use({ timezoneId: "" });
  test("08:00 in Seoul is still 08:00 after a memo is added in Honolulu", async ({ page }) => {
    const browser = await page.context().newCDPSession(page);
    await browser.send("Emulation.setTimezoneOverride", { timezoneId: "Asia/Seoul" });
    await openApp(page);
    await addFriend(page, "Mina");
    await logMeetup(page, { friends: ["Mina"], date: "2027-01-12", time: "08:00" });

    await browser.send("Emulation.setTimezoneOverride", { timezoneId: "Pacific/Honolulu" });
    await restartApp(page);
    await tap(page, "Meetups", "tab");
    await tap(page, /Coffee with Mina/);
    await tap(page, "Edit");
    await fillMeetup(page, { memo: "Aloha" });
    await save(page);
    await expect(
      page.getByText(/^Tuesday, January 12, 2027 · 8:00\sAM · Coffee · Place not set$/),
    ).toBeVisible();
  });
});

test.describe("with many friends", () => {
  test.use({ edition: "demo" });
  test("the recent ones come first, and a filter finds the rest", async ({ page }) => {
    await openApp(page, { size: 20, friendCount: 200 });
    await tap(page, "Add meetup");
    await expect(page.getByRole("checkbox")).toHaveCount(9);
    await control(page, "Search", "textbox").fill("tomas e.");
    await tap(page, "Tomás E.", "checkbox");
    await expect(control(page, "Search", "textbox")).toBeFocused();
    await expect(page.getByRole("checkbox")).toHaveCount(10);
    await expect(control(page, "Tomás E.", "checkbox")).toBeChecked();
    await control(page, "Add photo").scrollIntoViewIfNeeded();
    await expect(page.getByText("1 friend · Tomás E.")).toBeInViewport({ ratio: 1 });
  });

  test("on a small phone, offering a circle moves nothing, and Move opens at the date", async ({
    page,
  }) => {
    const friends = Array.from({ length: 20 }, (_, at) => `Singer ${10 + at}`);
    const meetups = [
      { startAt: "2027-01-05T19:00", friends },
      { startAt: "2027-01-12T19:00", friends, isPlan: true },
    ];
    await page.setViewportSize({ width: 375, height: 667 });
    await openApp(page, { diary: { meetups } });
    await tap(page, "Add meetup");
    const places = () =>
      Promise.all(
        [control(page, "Meal", "radio"), control(page, /^Show more/)].map((one) =>
          one.boundingBox(),
        ),
      );
    await control(page, "Meal", "radio").tap({ trial: true });
    const before = await places();
    for (const group of ["Friends", "Often with them"])
      await control(page, group, "group").getByRole("checkbox").first().tap();
    await expect(page.getByRole("checkbox", { checked: true })).toHaveCount(2);
    expect(await places()).toEqual(before);
    await expectAccessible(page);
    await tap(page, "Meal", "radio");
    await save(page);

    await tap(page, "Meetups", "tab");
    await tap(page, "Move");
    await expect(control(page, "Date", "textbox")).toBeInViewport({ ratio: 1 });
  });
});
