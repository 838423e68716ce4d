import { control, expect, fillMeetup, openApp, restartApp, tap, test } from "./support/index.ts";

const HUGE = "a short line\n".repeat(77_000);

test.use({ permissions: ["clipboard-write"] });

test("a huge paste never reaches a field, which keeps what it had", async ({ page }) => {
  await openApp(page);
  await page.evaluate((text) => navigator.clipboard.writeText(text), HUGE);
  async function expectRefused(name) {
    const field = control(page, name, "textbox");
    await field.fill("Mine");
    // The browser freezes as it takes the text in, before the app would hear of a change.
    await field.evaluate((node) => node.addEventListener("input", () => (node.wasChanged = true)));
    await field.press("ControlOrMeta+v");
    await expect(page.getByRole("alert")).toHaveText(/far too long/);
    await expect(field).toHaveValue("Mine");
    expect(await field.evaluate((node) => node.wasChanged)).toBeUndefined();
  }

  await tap(page, "Add meetup");
  for (const name of ["Place", "Memo"]) await expectRefused(name);
  await tap(page, "New friend");
  await expectRefused("Name");
});

test("a draft that already holds such a paste opens folded, and loses nothing", async ({
  page,
}) => {
  await openApp(page);
  // The first release stored whatever was pasted. No field lets that in now, so it goes in beneath.
  await page.evaluate((huge) => {
    const { postMessage } = Worker.prototype;
    Worker.prototype.postMessage = function (message) {
      const params = message.data?.bindParams ?? {};
      for (const [key, value] of Object.entries(params)) {
        if (typeof value !== "string" || !value.includes("PASTE")) continue;
        params[key] = value.replace("PASTE", JSON.stringify(huge).slice(1, -1));
        globalThis.isSent = true;
      }
      if (globalThis.isSent && message.data?.source === "COMMIT")
        this.addEventListener(
          "message",
          ({ data }) => (globalThis.isKept ||= data.id === message.id),
        );
      postMessage.call(this, message);
    };
  }, HUGE);
  await tap(page, "Add meetup");
  await fillMeetup(page, { memo: "Before PASTE after" });
  await page.waitForFunction(() => globalThis.isKept);
  await restartApp(page);

  const memo = control(page, "Memo", "textbox");
  expect((await memo.inputValue()).length).toBeLessThan(3000);
  await expect(memo).not.toBeEditable();
  await tap(page, "Edit the whole text");
  const isWhole = (text) => memo.evaluate((node, expected) => node.value === expected, text);
  expect(await isWhole(`Before ${HUGE} after`)).toBe(true);
  // With "auto", Chromium looks for the direction again at each line, which took half a minute.
  await expect(memo).toHaveAttribute("dir", "ltr");
  expect((await memo.boundingBox()).height).toBeLessThan(500);

  await memo.fill("Short again");
  await expect(memo).toHaveValue("Short again");
});
