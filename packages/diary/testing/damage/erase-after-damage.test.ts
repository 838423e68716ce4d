import { readFileSync } from "node:fs";
import { join } from "node:path";
import { createRandom } from "@meetup/sample";
import { expect, test } from "vitest";
import { eraseClosedDiary, openDiary } from "../../src/index.ts";
import { bytesOf, LUNCH } from "../small-diary.ts";
import { phoneWith } from "./damaged-phone.ts";

const FLIPS = Number(process.env.ERASE_FLIPS ?? 30);

test.each(["phone", "browser"])(
  "with a %s's error texts, Delete all data ends in a first launch whichever bit was flipped",
  async (errorTexts) => {
    const phone = phoneWith(join(import.meta.dirname, "../upgrades/fixtures/format-2"));
    const connect = async () => Object.assign(await phone.device.connect(), { errorTexts });
    const device = { ...phone.device, connect, clock: () => Date.parse("2027-01-21T12:00Z") };
    async function launch() {
      const diary = await openDiary(device);
      await Promise.allSettled([
        diary.sweep(),
        diary.reminders.settle(),
        diary.meetups.get(LUNCH.id),
      ]);
      await diary.close();
      return readFileSync(phone.path);
    }
    const used = await launch();
    await eraseClosedDiary(device);
    const firstLaunch = await launch();

    const random = createRandom(21);
    for (let flip = 0; flip < FLIPS; flip += 1) {
      const bytes = Buffer.from(used);
      // Most of a small diary's file is empty, and a flip there would test nothing.
      let at;
      do at = random.below(bytes.length);
      while (bytes[at] === 0);
      bytes[at] ^= 1 << random.below(8);
      phone.spoil(() => bytes);
      for (const photo of LUNCH.photos)
        await device.photoFiles.write(photo.fileUri, bytesOf(photo));
      // A diary that won't open offers Delete all data only if it is known to be damaged.
      const refusal = await launch().then(
        () => "damaged",
        ({ reason }) => reason,
      );
      expect.soft(refusal, `byte ${at}`).toBe("damaged");

      await eraseClosedDiary(device);
      expect(await device.reminders.pending()).toEqual([]);
      expect(await device.photoFiles.list()).toEqual([]);
      expect((await launch()).equals(firstLaunch), `byte ${at}`).toBe(true);
    }
  },
  FLIPS * 1000,
);
