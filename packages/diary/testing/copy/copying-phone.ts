import { randomUUID } from "node:crypto";
import { listCopies } from "@meetup/backup";
import { photoFileUri, type ValidMeetup } from "@meetup/model";
import { stateOf, type DiaryState } from "../backup-helpers.ts";
import { createMemoryCard, type MemoryCard } from "../memory-card.ts";
import { openTestDiary, type TestDiary } from "../test-diary.ts";

export interface CopyingPhone extends TestDiary {
  card: MemoryCard;
  /** A meetup with these photos, or with this many. */
  log(photos?: number | string[]): Promise<ValidMeetup>;
  remove(meetup: ValidMeetup): Promise<void>;
  update(): Promise<string>;
  /** Each of these days has a change, which is copied. */
  live(days: number): Promise<void>;
}

/** A diary with one friend, which keeps its copy on `card`. */
export async function openCopyingPhone(card = createMemoryCard()): Promise<CopyingPhone> {
  const base = await openTestDiary();
  const mina = await base.addFriend("Mina");
  await base.diary.backups.copy.keepIn(base.copyStore.pick(card.root));
  const phone: CopyingPhone = {
    ...base,
    card,
    log: async (wanted = 0) => {
      const ids = Array.isArray(wanted)
        ? wanted
        : Array.from({ length: wanted }, () => randomUUID());
      const photos = ids.map((id) => ({
        id,
        fileUri: photoFileUri(id, "jpg"),
        width: 4,
        height: 3,
      }));
      for (const { id, fileUri } of photos)
        await base.photoFiles.write(fileUri, new TextEncoder().encode(id.repeat(10)));
      return base.addMeetup("2027-01-10T18:00", [mina], { photos });
    },
    remove: async ({ id }) => (await phone.diary.meetups.delete(id)).end(),
    update: () => phone.diary.backups.copy.update(),
    live: async (days) => {
      for (let day = 0; day < days; day += 1) {
        base.clock.advanceMinutes(24 * 60);
        await phone.log();
        await phone.update();
      }
    },
  };
  return phone;
}

export const filesOn = ({ entries }: MemoryCard, ending: string): string[] =>
  [...entries.keys()].filter((path) => path.endsWith(ending));

/** What a new phone holds after restoring the newest copy, or the one at this place in the list. */
export async function restoredFrom(card: MemoryCard, at = 0): Promise<DiaryState> {
  const phone = await openTestDiary();
  const copies = await listCopies(card.root);
  await (await phone.diary.backups.check(copies.at(at) ?? copies[0])).restore();
  return stateOf(phone);
}

/** It has restored the newest copy, and has yet to write its own. */
export async function secondPhoneOn(card: MemoryCard): Promise<CopyingPhone> {
  const phone = await openCopyingPhone(card);
  const [newest] = await listCopies(card.root);
  await (await phone.diary.backups.check(newest)).restore();
  return phone;
}
