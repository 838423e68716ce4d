import { cp, readdir, readFile, rename, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { webBuildDirs } from "../scripts/lib/expo.ts";
import { serveFolder } from "../scripts/lib/serve.ts";
import { writeServiceWorker } from "../scripts/site/write-service-worker.ts";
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
  swipe,
  tap,
  test as base,
} from "./support/index.ts";

// A copy of the site in a sub-folder of a server that hides dotfiles, and that a test can stop.
const test = base.extend({
  host: async ({ edition }, provide, { outputDir }) => {
    const dir = join(outputDir, "my", "diary");
    await cp(webBuildDirs[edition], dir, {
      recursive: true,
      filter: (name) => !name.endsWith(".map"),
    });
    let server = await serveFolder(outputDir);
    const { port, href } = new URL("my/diary/", server.url);
    await provide({
      url: href,
      dir,
      find: async (pattern) => (await readdir(dir)).find((name) => pattern.test(name)),
      stop: async () => {
        await server.close();
        server = undefined;
      },
      /** The server lists its files once, so it starts again after they change. */
      change: async (edit) => {
        await server.close();
        await edit();
        server = await serveFolder(outputDir, Number(port));
      },
    });
    await server?.close();
  },
  baseURL: ({ host }, provide) => provide(host.url),
});

test("a download that fails says so, and trying again opens the diary", async ({ page, host }) => {
  for (const part of [/^worker-.*\.js$/, /\.wasm$/]) {
    const path = join(host.dir, await host.find(part));
    await host.change(() => rename(path, `${path}.away`));
    await openApp(page);
    await expect(page.getByRole("heading", { name: /download/ }), String(part)).toBeVisible();
    await expect(page.getByRole("button")).toHaveText(["Try again", "Show details"]);

    await host.change(() => rename(`${path}.away`, path));
    await tap(page, "Try again");
    await expect(page.getByText("Log your first meetup!")).toBeVisible();
    await page.route("**", (route) => route.continue()); // Turns the browser's cache off.
  }

  await page.route("**/index-*.js", (route) => route.abort());
  await page.reload();
  await page.evaluate(() => document.getAnimations().forEach((wait) => wait.finish()));
  await expect(page.getByText("The app hasn't finished downloading")).toBeVisible();
});

test("a reload while SQLite is busy waits for its files, and opens the diary", async ({ page }) => {
  await openApp(page);
  await page.evaluate(() => {
    const { postMessage } = Worker.prototype;
    const source = "WITH n(i) AS (SELECT 1 UNION ALL SELECT i FROM n) SELECT count(*) FROM n";
    Worker.prototype.postMessage = function ({ id, data }) {
      postMessage.call(this, { id, type: "exec", data: { ...data, source } });
      globalThis.isBusy = true;
    };
  });
  await tap(page, "Stats", "tab");
  await page.waitForFunction(() => globalThis.isBusy);
  await restartApp(page);
  await expect(page.getByText("Log your first meetup!")).toBeVisible();
});

test.describe("once installed", () => {
  test.use({ serviceWorkers: "allow" });

  const untilInstalled = (page) => page.waitForFunction(() => navigator.serviceWorker.controller);

  test("acceptance 12: with the server stopped, an added, an edited and a deleted meetup stay so after a restart", async ({
    page,
    context,
    host,
  }) => {
    const missing = [];
    context.on("response", (response) => response.ok() || missing.push(response.url()));
    await openApp(page);
    await untilInstalled(page);
    const session = await context.newCDPSession(page);
    const { installabilityErrors } = await session.send("Page.getInstallabilityErrors");
    expect(installabilityErrors).toEqual([]);
    expect((await session.send("Page.getAppManifest")).manifest.startUrl).toBe(host.url);
    await host.stop();
    await session.send("Network.clearBrowserCache");

    await addFriend(page, "Mina");
    for (const place of ["Café", "Market"]) await logMeetup(page, { friends: ["Mina"], place });
    await tap(page, /Café/);
    await expectAccessible(page);
    await tap(page, "Edit");
    await fillMeetup(page, { place: "Bakery" });
    await save(page);
    await tap(page, "Back");
    await swipe(control(page, /Market/), "left");
    await tap(page, "Delete");
    await answer(page, "Delete");
    await expect(control(page, /Market/)).toBeHidden();

    await restartApp(page);
    await tap(page, "Meetups", "tab");
    await expect(control(page, /Coffee, .*Mina/)).toHaveText([/Bakery/]);
    await expectAccessible(page);
    const fonts = await page.evaluate(() => [...document.fonts].map(({ status }) => status));
    expect({ fonts, missing }).toEqual({ fonts: ["loaded", "loaded"], missing: [] });
  });

  test("a new version takes over whole at the next launch, and never under an open tab", async ({
    page,
    context,
    host,
  }) => {
    const versionOf = (tab) => tab.evaluate(() => [document.title, globalThis.version ?? 1]);
    const [OLD, NEW] = [
      ["Friend Meetup Log", 1],
      ["Newer", 2],
    ];
    /** Resolves to how the install of the server's version ends. */
    const update = () =>
      page.evaluate(async () => {
        const registration = await (await navigator.serviceWorker.ready).update();
        const worker = registration.installing ?? registration.waiting;
        while (worker.state === "installing")
          await new Promise((resolve) => worker.addEventListener("statechange", resolve));
        return worker.state;
      });
    await openApp(page);
    await addFriend(page, "Mina");
    await untilInstalled(page);

    const script = await host.find(/^index-.*\.js$/);
    const htmlPath = join(host.dir, "index.html");
    const oldHtml = await readFile(htmlPath, "utf8");
    const newHtml = oldHtml.replace(script, "index-2.js").replace(/(?<=<title>)[^<]+/, "Newer");
    await host.change(async () => {
      await rename(join(host.dir, script), join(host.dir, "index-2.js"));
      await writeFile(join(host.dir, "index-2.js"), "\nglobalThis.version = 2;", { flag: "a" });
      await writeFile(htmlPath, newHtml);
      await writeServiceWorker(host.dir);
      await writeFile(htmlPath, oldHtml); // The upload has not reached this file yet.
    });
    expect(await update()).toBe("redundant");
    await host.change(() => writeFile(htmlPath, newHtml));
    expect(await update()).toBe("installed");
    await host.stop();

    const second = await context.newPage();
    await second.goto(host.url);
    await expect(control(second, "Try again")).toBeVisible();
    expect([await versionOf(page), await versionOf(second)]).toEqual([OLD, OLD]);
    await second.close();

    await page.reload({ waitUntil: "commit" });
    await expect(page).toHaveTitle("Newer", { timeout: 30_000 });
    await tap(page, "Friends", "tab");
    await expect(control(page, /^Mina/)).toBeVisible();
    expect(await versionOf(page)).toEqual(NEW);
    const kept = await page.evaluate(async () => {
      const cache = await caches.open((await caches.keys())[0]);
      return (await cache.keys()).map(({ url }) => url).filter((url) => url.includes("/index-"));
    });
    expect(kept).toEqual([expect.stringContaining("index-2.js")]);
  });
});
