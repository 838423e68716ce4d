import { expect, expectAccessible, openApp, test } from "./support/index.ts";

test("acceptance 1: a first launch has no friends, an empty calendar and an invitation", async ({
  page,
}) => {
  await openApp(page);

  await page.getByRole("tab", { name: "Friends" }).tap();
  await expect(page.getByText("Create your first friend")).toBeVisible();
  await expectAccessible(page);

  await page.getByRole("tab", { name: "Calendar" }).tap();
  await expect(page.getByText("Log your first meetup!")).toBeVisible();
  await expect(page.getByRole("button", { name: /January 20, 2027/ })).toBeVisible();
  await expect(page.getByRole("button", { name: /2027, with / })).toHaveCount(0);
  await expectAccessible(page);
});
