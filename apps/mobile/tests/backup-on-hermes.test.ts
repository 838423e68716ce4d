// On iOS and Android.
// Node has much that a phone lacks. This runs a round trip with only what Hermes and Expo provide.
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { runInNewContext } from "node:vm";
import { createPickedFile, pickBackupFile } from "../src/device/picked-files/picked-files";
import { en } from "../src/text/en";
import { disk, filePicker } from "./doubles";
import { copyFixtureBackup, filesIn } from "./support/backups";

const ABSENT = [
  "WebAssembly",
  "Worker",
  "CompressionStream",
  "DecompressionStream",
  "Blob",
  "FileReader",
  "Response",
  "crypto",
];
const STREAMS = ["ReadableStream", "WritableStream", "TransformStream"];

class Utf8OnlyDecoder extends TextDecoder {
  constructor(label = "utf-8", options?: TextDecoderOptions) {
    if (label !== "utf-8") throw new RangeError(`Unknown encoding: ${label}`);
    super(label, options);
  }
}

function replaceGlobal(name: string, value: unknown) {
  Object.defineProperty(globalThis, name, { value, configurable: true, writable: true });
}

test("backing up, restoring and importing need no workers, WebAssembly, Blob or native compression", async () => {
  for (const name of ABSENT) replaceGlobal(name, undefined);
  // The very streams that Metro puts into a phone's bundle.
  const phone = { queueMicrotask, Promise, TypeError, AbortController };
  runInNewContext(readFileSync(require.resolve("expo/virtual/streams"), "utf8"), phone);
  for (const name of STREAMS) replaceGlobal(name, phone[name]);
  replaceGlobal("TextDecoder", Utf8OnlyDecoder);

  // Only now, as the ZIP library looks at the globals when it loads.
  const { openDiary } = require("@meetup/diary");
  const { createDevice } = require("../src/device/device");
  const open = (name: string) => openDiary(createDevice({ name, photoRoot: [name] }, () => en));
  const [first, second] = [await open("first"), await open("second")];

  async function restore(diary, name) {
    filePicker.willChoose(name);
    const source = await pickBackupFile();
    return (await diary.backups.check(source)).restore().finally(source.close);
  }
  await restore(first, copyFixtureBackup());
  filePicker.willChoose();
  await first.backups.backUp(await createPickedFile("new.zip"));

  expect(await restore(second, "new.zip")).toMatchObject({ meetups: 2, friends: 2, photos: 3 });
  const photosOf = (name: string) => filesIn(join(disk.documents(), name, "photos"));
  expect(photosOf("second")).toEqual(photosOf("first"));

  // The backup's own CSV has the catalogue's headings, which the import must know.
  const { importInto, daylioBackup, ticking } = require("../../../packages/diary/testing/imports");
  const { unzipSync } = require("fflate");
  const csv = unzipSync(readFileSync(join(disk.shared(), "new.zip")))["meetups.csv"];
  const third = await open("third");
  expect(await importInto(third, csv)).toMatchObject({ meetups: 2 });
  const daylio = daylioBackup([{ at: "2024-03-05", activities: ["Ava"], note: "<b>é</b>" }]);
  expect(await importInto(third, daylio, ticking("ava"))).toMatchObject({ meetups: 1 });
});
