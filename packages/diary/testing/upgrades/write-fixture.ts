// Freezes the present format. Until that is released, `--again` replaces its fixture:
//   node packages/diary/testing/upgrades/write-fixture.ts [--again]
import { mkdirSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { MIGRATIONS } from "@meetup/storage/testing";
import { openDiary } from "../../src/index.ts";
import { diskDevice } from "../disk-diary.ts";
import { backupOf } from "../index.ts";
import { bytesOf, DRAFT, fillSmallDiary } from "../small-diary.ts";

const folder = join(import.meta.dirname, "fixtures", `format-${MIGRATIONS.length}`);
if (process.argv.includes("--again")) rmSync(folder, { recursive: true });
// Throws if the folder is there: a released fixture is never written again.
mkdirSync(folder);

const device = diskDevice(folder);
const diary = await openDiary(device);
await fillSmallDiary({ diary, photoFiles: device.photoFiles });
for (const photo of DRAFT.photos) await device.photoFiles.write(photo.fileUri, bytesOf(photo));
await diary.drafts.save(DRAFT);
writeFileSync(join(folder, "backup.zip"), await backupOf(diary));
await diary.close();
