import { expect, test } from "vitest";
import { stateOf } from "../backup-helpers.ts";
import { filesOn, openCopyingPhone, restoredFrom, secondPhoneOn } from "./copying-phone.ts";

const JPEG = Uint8Array.of(0xff, 0xd8, 0xff, ...Array(400).fill(7), 0xff, 0xd9);

async function phoneWithJpeg() {
  const phone = await openCopyingPhone();
  const { photos } = await phone.log(1);
  await phone.photoFiles.write(photos[0].fileUri, JPEG);
  await phone.update();
  return { phone, card: phone.card, fileUri: photos[0].fileUri };
}

const replaceLast = (card, ending, bytes) => card.entries.set(filesOn(card, ending).at(-1), bytes);

const DAMAGES = [
  ["all zeros", new Uint8Array(JPEG.length)],
  ["longer and all zeros", new Uint8Array(4096)],
  ["zeroed in the middle", JPEG.slice().fill(0, 100, 300)],
  ["cut short", JPEG.slice(0, 100)],
  ["no picture", JPEG.toReversed()],
];

test.each([...DAMAGES, ["wrong in one byte", JPEG.with(50, 8)]])(
  "a new phone writes a photo whose file from the old phone is %s",
  async (_, damaged) => {
    const { card } = await phoneWithJpeg();
    const second = await secondPhoneOn(card);
    replaceLast(card, ".jpg", damaged);
    await second.live(1);
    expect(await restoredFrom(card)).toEqual(await stateOf(second));
  },
);

test("a new phone writes a photo whose file from the old phone can't be read", async () => {
  const { card } = await phoneWithJpeg();
  const second = await secondPhoneOn(card);
  const [unreadable] = filesOn(card, ".jpg");
  card.beforeStep = (step) => {
    if (step === `read ${unreadable}`) throw new Error("EIO");
  };
  await second.live(1);
  expect(await restoredFrom(card)).toEqual(await stateOf(second));
});

test.each(DAMAGES)(
  "a photo that is %s on the phone leaves the good file alone",
  async (_, damaged) => {
    const { phone, card, fileUri } = await phoneWithJpeg();
    const before = await stateOf(phone);
    await phone.photoFiles.write(fileUri, damaged);
    await phone.diary.backups.copy.keepIn(phone.copyStore.pick(card.root));
    await phone.update();
    expect(await restoredFrom(card)).toEqual(before);
  },
);
