import { webBuildDirs } from "../scripts/lib/expo.ts";
import { serveFolder } from "../scripts/lib/serve.ts";
import { expect, openApp, test } from "./support/index.ts";

test("the page can't reach another server, and trying would fail any test", async ({
  page,
  faults,
}) => {
  const other = await serveFolder(webBuildDirs.release);
  await openApp(page);
  expect(faults).toEqual([]);

  const outcome = await page.evaluate(
    (url) =>
      fetch(url, { mode: "no-cors" }).then(
        () => "reached",
        () => "refused",
      ),
    other.url,
  );
  await other.close();

  expect(outcome).toBe("refused");
  await expect.poll(() => faults.join()).toContain(other.url);
  faults.length = 0;
});
