import art from "../apps/mobile/src/theme/character-art.json" with { type: "json" };
import {
  addFriend,
  answer,
  control,
  expect,
  expectAccessible,
  logMeetup,
  openApp,
  save,
  swipe,
  tap,
  test,
} from "./support/index.ts";

test("acceptance 3: a friend made with colour 3 and face 5 is listed with that character", async ({
  page,
}) => {
  await openApp(page);
  await addFriend(page, "Mina", ["Lime", "Flower"]);
  const body = control(page, "Mina, Not met yet").locator("path").first();
  await expect(body).toHaveAttribute("d", art.faces[5].body);
  await expect(body).toHaveAttribute("fill", art.colors[3].hex);
  await expectAccessible(page);
  await tap(page, /^Mina/);
  await expect(control(page, "Lime Flower", "img")).toBeVisible();
  await expectAccessible(page);
});

test("acceptance 11: deleting a friend mentions their 2 meetups, which remain", async ({
  page,
}) => {
  await openApp(page);
  await addFriend(page, "Mina");
  for (const date of ["2027-01-12", "2027-01-13"])
    await logMeetup(page, { friends: ["Mina"], date });
  await tap(page, "Friends", "tab");
  await swipe(control(page, /^Mina, Last met/), "left");
  await tap(page, "Delete");
  await expect(page.getByRole("alertdialog")).toContainText("2 meetups");
  await answer(page, "Delete");
  await expect(page.getByText("Create your first friend")).toBeVisible();
  await tap(page, "Meetups", "tab");
  await expect(control(page, /Friend removed/)).toHaveCount(2);
});

test("names typed without a pause, or pasted, all become friends, and the field keeps the focus", async ({
  page,
}) => {
  await openApp(page);
  await tap(page, "Friends", "tab");
  await expectAccessible(page);
  await tap(page, "Name", "textbox");
  await page.keyboard.type("Mina\nJoon\nAva");
  await page.keyboard.press("ArrowLeft");
  await page.keyboard.press("Enter");
  await expect(control(page, /^Ava,/)).toBeVisible();
  await expect(control(page, "Name", "textbox")).toBeFocused();
  await page.keyboard.insertText("Theo\nYuki");
  await expect(control(page, /, Not met yet$/)).toHaveText([/Ava/, /Joon/, /Mina/, /Theo/, /Yuki/]);
  await expect(control(page, "Name", "textbox")).toHaveValue("");
});

test("a 20-syllable Hangul name is composed without interruption", async ({ page }) => {
  await openApp(page);
  await tap(page, "Friends", "tab");
  await tap(page, "Add friend");
  await expect(control(page, "Name", "textbox")).toBeFocused();
  const keyboard = await page.context().newCDPSession(page);
  for (let syllable = 0; syllable < 20; syllable++) {
    for (const text of ["ㅎ", "하", "한"])
      await keyboard.send("Input.imeSetComposition", { text, selectionStart: 1, selectionEnd: 1 });
    await keyboard.send("Input.insertText", { text: "한" });
  }
  await expect(page.getByText("20 of 20")).toBeVisible();
  await save(page);
  await expect(control(page, `${"한".repeat(20)}, Not met yet`)).toBeVisible();
});

test.describe("a full list", () => {
  test.use({ edition: "demo" });
  test("a tap on a row presses nothing on the screen that it opens", async ({ page }) => {
    await openApp(page, { size: 20 });
    await tap(page, "Friends", "tab");
    await tap(page, /^Mina,/);
    await expect(control(page, "Lime Flower", "img")).toBeVisible();
    await tap(page, "Cancel");
    await expect(control(page, "Add friend")).toBeVisible();
  });

  test("a mouse swipe shows Delete and does not open the row", async ({ page }) => {
    await openApp(page, { size: 20 });
    await tap(page, "Friends", "tab");
    const { y, height } = await control(page, /^Ava,/).boundingBox();
    await page.mouse.move(300, y + height / 2);
    await page.mouse.down();
    await page.mouse.move(150, y + height / 2, { steps: 10 });
    await page.mouse.up();
    // Until the row has slid clear of it, a click there would only close the row.
    await control(page, "Delete").hover();
    await control(page, "Delete").click();
    await expect(page.getByRole("alertdialog")).toContainText("Delete Ava?");
    await expect(control(page, "Save")).toBeHidden();
  });
});
