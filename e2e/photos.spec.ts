import { existsSync } from "node:fs";
import { join } from "node:path";
import { rootDir } from "../scripts/lib/paths.ts";
import {
  addFriend,
  choosePhotos,
  control,
  drag,
  expect,
  expectAccessible,
  fillMeetup,
  openApp,
  paint,
  pinch,
  PRIVATE_NOTE,
  restartApp,
  save,
  swipe,
  tap,
  test,
} from "./support/index.ts";

const photo = (page, name) => control(page, `Photo ${name}`, "img");
const tile = (page, name) => control(page, `Arrange photo ${name}`);

async function startMeetup(page) {
  await openApp(page);
  await addFriend(page, "Mina");
  await tap(page, "Meetups", "tab");
  await tap(page, "Add meetup");
  await fillMeetup(page, { friends: ["Mina"], purpose: "Coffee" });
}

async function openMeetup(page) {
  await tap(page, "Meetups", "tab");
  await tap(page, /Coffee with Mina/);
}

/** Small pictures, which a test tells apart by their width. */
const paintWidths = (page, ...widths) =>
  Promise.all(widths.map((width) => paint(page, `${width}.jpg`, { width, height: 300 })));

const widthsIn = (locator) =>
  locator.locator("img").evaluateAll((images) => images.map((image) => image.naturalWidth));

const expectTiles = (page, widths) =>
  expect.poll(() => widthsIn(control(page, /^Arrange photo/))).toEqual(widths);

/** The file behind a photo on screen, and its pixels as 8 by 8 RGBA values. */
function fileOf(locator) {
  return locator.locator("img").evaluate(async (image) => {
    const blob = await (await fetch(image.src)).blob();
    const bitmap = await createImageBitmap(blob);
    const pen = new OffscreenCanvas(8, 8).getContext("2d");
    pen.imageSmoothingQuality = "high";
    pen.drawImage(bitmap, 0, 0, 8, 8);
    const pixels = [...pen.getImageData(0, 0, 8, 8).data];
    return { size: [bitmap.width, bitmap.height], pixels, text: await blob.text() };
  });
}

/** How many files the browser's photo store holds. It can also lose one and damage another. */
function countFiles(page, { spoilTwo = false } = {}) {
  return page.evaluate(async (spoil) => {
    const resultOf = (request) =>
      new Promise((done) => (request.onsuccess = () => done(request.result)));
    const writing = (await resultOf(indexedDB.open("photos"))).transaction("files", "readwrite");
    const files = writing.objectStore("files");
    const keys = await resultOf(files.getAllKeys());
    if (spoil) {
      files.delete(keys[0]);
      files.put(new File(["damaged"], keys[1]), keys[1]);
    }
    await new Promise((done) => (writing.oncomplete = done));
    return keys.length;
  }, spoilTwo);
}

test("chosen files are stored upright, small and without metadata, and survive a restart", async ({
  page,
}) => {
  await startMeetup(page);
  const transparent = await paint(page, "sticker.png", { width: 320, height: 240 });
  await choosePhotos(page, [
    await paint(page, "turned.jpg", { width: 4032, height: 3024, orientation: 6 }),
    { name: "broken.jpg", mimeType: "image/jpeg", buffer: Buffer.from("no image") },
    { name: "notes.txt", mimeType: "text/plain", buffer: Buffer.from("no image") },
    { name: "IMG_1.HEIC", mimeType: "image/heic", buffer: Buffer.from("\0\0\0\x18ftypheic") },
    { ...transparent, name: "sticker.jpg", mimeType: "image/jpeg" },
  ]);
  await expect(page.getByText(/Couldn't add broken.jpg, notes.txt/)).toBeInViewport({
    ratio: 1,
    timeout: 30_000,
  });
  await expect(page.getByText(/IMG_1.HEIC: the HEIC format/)).toBeInViewport({ ratio: 1 });
  await expectTiles(page, [1200, 320]);
  await expect(page.getByText(/space/)).toHaveCount(0);
  await expectAccessible(page);
  await save(page);

  await restartApp(page);
  await openMeetup(page);
  await tap(page, "Edit");
  const turned = await fileOf(tile(page, "1 of 2"));
  expect(turned.size).toEqual([1200, 1600]);
  expect(turned.text).toContain("JFIF");
  // A quarter turn clockwise puts the dark hill on the left.
  const [leftRed, rightRed] = [turned.pixels[0], turned.pixels[7 * 4]];
  expect(leftRed).toBeLessThan(rightRed / 2);
  const sticker = await fileOf(tile(page, "2 of 2"));
  expect(sticker.size).toEqual([320, 240]);
  expect(sticker.pixels[3]).toBeLessThan(128);
  for (const { text } of [turned, sticker])
    expect(text).not.toMatch(RegExp(`Exif|eXIf|${PRIVATE_NOTE}`));
});

test("photos are reordered by dragging or with the keyboard, and the first is the cover", async ({
  page,
}) => {
  await startMeetup(page);
  await choosePhotos(page, await paintWidths(page, 401, 402, 403, 404, 405));
  await expectTiles(page, [401, 402, 403, 404, 405]);

  await drag(tile(page, "5 of 5"), tile(page, "1 of 5"), { holdMs: 900 });
  await expectTiles(page, [405, 401, 402, 403, 404]);
  await drag(tile(page, "2 of 5"), tile(page, "4 of 5"));
  await expectTiles(page, [405, 402, 403, 401, 404]);

  await expect(tile(page, "1 of 5").locator(".."), "the page scrolls from a tile").toHaveCSS(
    "touch-action",
    "pan-y",
  );

  // Each corner of a thumb-tip around the middle of a tile is the tile's own.
  const { x, y, width } = await tile(page, "2 of 5").boundingBox();
  for (const [dx, dy] of [
    [-11, -11],
    [11, -11],
    [11, 11],
  ]) {
    const point = [x + width / 2 + dx, y + width / 2 + dy];
    const hit = await page.evaluate((at) => document.elementFromPoint(...at).ariaLabel, point);
    expect(hit).toBe("Arrange photo 2 of 5");
  }

  await tile(page, "3 of 5").press("Enter");
  for (let step = 0; step < 3; step++) await control(page, "Move earlier").press("Enter");
  await expectTiles(page, [403, 405, 402, 401, 404]);
  await tap(page, "Remove photo 2");
  await save(page);
  await expect.poll(() => widthsIn(control(page, /Coffee with Mina/))).toEqual([403]);
  await expect.poll(() => countFiles(page)).toBe(4);
});

test("the carousel opens full screen at its photo, to swipe, zoom and pull closed", async ({
  page,
}) => {
  await startMeetup(page);
  await choosePhotos(page, await paintWidths(page, 401, 402, 403));
  await save(page);
  await openMeetup(page);
  await swipe(photo(page, "1 of 3"), "left");
  await expect(page.getByText("2 / 3")).toBeVisible();
  await expectAccessible(page);

  await tap(page, "Open photo 2 of 3");
  await expect(control(page, "Close")).toBeVisible();
  await expect.poll(() => widthsIn(photo(page, "2 of 3"))).toEqual([402]);
  await expectAccessible(page);
  await drag(photo(page, "2 of 3"), { dx: -130, dy: 0 });
  const last = photo(page, "3 of 3");
  await expect.poll(() => last.boundingBox()).toMatchObject({ x: 0, width: 390 });

  const shownWidth = async () => Math.round((await last.boundingBox()).width);
  const viewer = page.getByRole("main");
  await pinch(viewer, 2);
  await expect.poll(shownWidth).toBeGreaterThan(500);
  await pinch(viewer, 0.25);
  await expect.poll(shownWidth).toBe(390);
  // Zoomed as far as it goes, a double tap zooms out; anywhere else, in.
  for (const width of [390 * 4, 390]) {
    await expect(async () => {
      await page.mouse.dblclick(195, 422);
      await expect.poll(shownWidth, { timeout: 3000 }).toBe(width);
    }).toPass();
  }

  await expect(async () => {
    await swipe(viewer, "down", 300);
    await expect(control(page, "Open photo 3 of 3")).toBeVisible({ timeout: 3000 });
  }).toPass();
});

test("a slow drag most of the way turns the carousel, and a new width keeps its photo", async ({
  page,
}) => {
  await startMeetup(page);
  await choosePhotos(page, await paintWidths(page, 401, 402, 403));
  await save(page);
  await openMeetup(page);
  const widthInView = () =>
    page.evaluate(() => {
      const inView = [...document.images].filter((image) => {
        const { left, right } = image.getBoundingClientRect();
        return left < innerWidth / 2 && right > innerWidth / 2;
      });
      return inView.map((image) => image.naturalWidth);
    });

  async function turnPhoneAndBack(expected) {
    for (const [width, height] of [
      [640, 390],
      [390, 844],
    ]) {
      await page.setViewportSize({ width, height });
      await expect.poll(() => control(page, /^Open photo/).boundingBox()).toMatchObject({ width });
      await expect.poll(widthInView).toEqual([expected]);
    }
  }

  await turnPhoneAndBack(401);
  await drag(photo(page, "1 of 3"), { dx: -60, dy: 0 }, { stepMs: 60 });
  await expect.poll(widthInView).toEqual([401]);
  await swipe(photo(page, "1 of 3"), "left", 340, { stepMs: 60 });
  await expect(page.getByText("2 / 3")).toBeVisible();
  await expect.poll(widthInView).toEqual([402]);
  await swipe(photo(page, "2 of 3"), "left");
  await expect(page.getByText("3 / 3")).toBeVisible();

  await turnPhoneAndBack(403);
  await tap(page, "Open photo 3 of 3");
  await tap(page, "Previous photo");
  await tap(page, "Close");
  await expect.poll(widthInView).toEqual([402]);
});

test("black writing on a transparent picture can be read in the dark, and in the viewer", async ({
  page,
}) => {
  await page.emulateMedia({ colorScheme: "dark" });
  await startMeetup(page);
  const webp = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement("canvas"), { width: 400, height: 400 });
    canvas.getContext("2d").fillRect(0, 0, 200, 400);
    return canvas.toDataURL("image/webp").replace(/.*,/, "");
  });
  const buffer = Buffer.from(webp, "base64");
  await choosePhotos(page, [{ name: "note.webp", mimeType: "image/webp", buffer }]);

  /** How light the screen is in the middle of each half of the picture. */
  async function halves(picture) {
    const shot = [...(await picture.screenshot())];
    return page.evaluate(async (bytes) => {
      const pen = new OffscreenCanvas(2, 1).getContext("2d");
      pen.imageSmoothingEnabled = false;
      pen.drawImage(await createImageBitmap(new Blob([new Uint8Array(bytes)])), 0, 0, 2, 1);
      const { data } = pen.getImageData(0, 0, 2, 1);
      return [data[0], data[4]].map((red) => Math.round(red / 255));
    }, shot);
  }
  await expect.poll(() => halves(tile(page, "1 of 1"))).toEqual([0, 1]);
  await save(page);
  await openMeetup(page);
  await expect.poll(() => halves(photo(page, "1 of 1"))).toEqual([0, 1]);
  await tap(page, "Open photo 1 of 1");
  await expect(control(page, "Close")).toBeVisible();
  await expect.poll(() => halves(photo(page, "1 of 1"))).toEqual([0, 1]);
});

test("a missing or damaged file is a placeholder, and no object URL outlives its photo", async ({
  page,
}) => {
  await page.addInitScript(() => {
    const { createObjectURL, revokeObjectURL } = URL;
    window.liveUrls = new Set();
    URL.createObjectURL = (blob) => [...liveUrls.add(createObjectURL(blob))].at(-1);
    URL.revokeObjectURL = (url) => (liveUrls.delete(url), revokeObjectURL(url));
  });
  const liveUrlCount = () => page.evaluate(() => liveUrls.size);
  await startMeetup(page);
  const atFirst = await liveUrlCount();
  await choosePhotos(page, await paintWidths(page, 401, 402));
  await save(page);
  await expect.poll(liveUrlCount, "only the list's cover").toBe(atFirst + 1);

  await countFiles(page, { spoilTwo: true });
  await restartApp(page);
  await openMeetup(page);
  await expect(page.getByText("Photo missing")).toHaveCount(2);
  await tap(page, "Edit");
  await expect(control(page, /^Photo \d of 2, missing/, "img")).toHaveCount(2);
});

// Photos from real cameras, whose licences keep them out of the project.
const PUBLIC_PHOTOS = process.env.PUBLIC_PHOTOS ?? join(rootDir, "../shared/photos");

test("public photos: all eight orientations come out alike, and small ones keep their size", async ({
  page,
}) => {
  test.skip(!existsSync(PUBLIC_PHOTOS), "Set PUBLIC_PHOTOS to their folder");
  const landscapes = Array.from({ length: 8 }, (_, n) => `Landscape_${n + 1}.jpg`);
  await startMeetup(page);
  await choosePhotos(
    page,
    [...landscapes, "DSCN0010.jpg", "Canon_40D.jpg"].map((name) => join(PUBLIC_PHOTOS, name)),
  );
  await photo(page, "10 of 10").waitFor();

  const files = await Promise.all(
    Array.from({ length: 10 }, (_, n) => fileOf(tile(page, `${n + 1} of 10`))),
  );
  expect(files.map(({ size }) => size)).toEqual([
    ...landscapes.map(() => [1600, 1067]),
    [640, 480],
    [100, 68],
  ]);
  for (const { text } of files) expect(text).not.toContain("Exif");
  for (const { pixels } of files.slice(1, 8)) {
    const difference = pixels.reduce(
      (sum, value, at) => sum + Math.abs(value - files[0].pixels[at]),
      0,
    );
    expect(difference / pixels.length).toBeLessThan(4);
  }
});
