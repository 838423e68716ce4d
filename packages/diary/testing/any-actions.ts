// Random things that a user can do, each entered through its form's rules.
import {
  checkCharacter,
  checkMeetup,
  checkMerge,
  checkPurpose,
  NEW_MEETUP,
  joinNotes,
  REMINDER_DELAYS,
} from "@meetup/model";
import * as fc from "fast-check";
import type { UndoOffer } from "../src/index.ts";
import { stateOf, type DiaryState } from "./backup-helpers.ts";
import { bytesOf, fixedId, photoFile } from "./small-diary.ts";
import type { TestDiary } from "./test-diary.ts";

/** `next` gives a number that no id has used. */
export type Action = (phone: TestDiary, state: DiaryState, next: () => number) => Promise<unknown>;

const HALF_AN_EMOJI = "\ud83d";

/** A few words recur, so that there are namesakes and labels that are taken. */
function text(maxLength: number): fc.Arbitrary<string> {
  return fc.oneof(
    { weight: 3, arbitrary: fc.constantFrom("Mina", "MÍNA", "Joon", "coffee", "Gym", " ") },
    fc.string({ unit: "binary", maxLength }),
    fc.string({ unit: "grapheme", maxLength }),
    fc.constant("x".repeat(maxLength - 1) + HALF_AN_EMOJI),
  );
}

const nth = <Item>(items: readonly Item[], n: number): Item | undefined => items[n % items.length];
/** Which record to edit, or null for a new one. */
const which = fc.option(fc.nat(9), { freq: 2 });
const character = fc.record({ name: text(20), colorIndex: fc.nat(11), faceIndex: fc.nat(9) });

function idAt(records: readonly { id: string }[], n: number | null, next: () => number): string {
  return (n === null ? undefined : nth(records, n)?.id) ?? fixedId(next());
}

const setCharacter = character.map((draft): Action => async ({ diary }) => {
  const form = checkCharacter(draft);
  if (form.ok) await diary.profile.save(form.value);
});

const setPreferences = fc
  .record(
    {
      reminderEnabled: fc.boolean(),
      reminderDelayHours: fc.constantFrom(...REMINDER_DELAYS),
      showsMemories: fc.boolean(),
    },
    { requiredKeys: [] },
  )
  .map(
    (changes): Action =>
      ({ diary }) =>
        diary.profile.save(changes),
  );

const details = fc.record({ note: text(100), birthday: fc.constantFrom(null, "02-29", "12-31") });

const saveFriend = fc
  .tuple(which, character, details, fc.boolean(), fc.boolean())
  .map(
    ([n, draft, added, isArchived, isRested]): Action =>
      async ({ diary, clock }, { friends }, next) => {
        const form = checkCharacter(draft);
        const now = new Date(clock.now()).toISOString();
        const archivedAt = isArchived ? now : null;
        const restedOn = isRested ? now.slice(0, 10) : null;
        const id = idAt(friends, n, next);
        if (form.ok)
          await diary.friends.save({ ...form.value, ...added, id, archivedAt, restedOn });
      },
  );

const savePurpose = fc
  .tuple(which, text(15))
  .map(([n, label]): Action => async ({ diary }, { purposes }, next) => {
    const id = idAt(
      purposes.filter(({ builtIn }) => !builtIn),
      n,
      next,
    );
    const form = checkPurpose({ id, label }, purposes);
    if (form.ok) await diary.purposes.save(form.value);
  });

const meetupForm = fc.record({
  at: fc.date({ min: new Date("1900-01-01"), max: new Date("2100-12-31"), noInvalidDate: true }),
  place: text(50),
  memo: text(200),
  purpose: fc.nat(3),
  friends: fc.array(fc.nat(9), { minLength: 1, maxLength: 3 }),
  keptPhotos: fc.nat(8),
  newPhotos: fc.array(fc.constantFrom("jpg", "png"), { maxLength: 2 }),
});

const saveMeetup = fc
  .tuple(which, meetupForm)
  .map(([n, wish]): Action => async ({ diary, photoFiles }, state, next) => {
    const id = idAt(state.meetups, n, next);
    const kept = (await diary.meetups.get(id))?.photos.slice(0, wish.keptPhotos) ?? [];
    const added = wish.newPhotos.map((format) => photoFile(next(), format));
    const form = checkMeetup({
      ...NEW_MEETUP,
      id,
      date: wish.at.toISOString().slice(0, 10),
      time: wish.at.toISOString().slice(11, 16),
      place: wish.place,
      memo: wish.memo,
      purposeId: state.purposes.at(-1 - wish.purpose)?.id ?? "",
      friendIds: [
        ...new Set(wish.friends.flatMap((friend) => nth(state.friends, friend)?.id ?? [])),
      ],
      photos: [...added, ...kept],
    });
    if (!form.ok) return;
    for (const photo of added) await photoFiles.write(photo.fileUri, bytesOf(photo));
    await diary.meetups.save(form.value);
  });

async function settle(offer: UndoOffer, isUndone: boolean): Promise<void> {
  if (isUndone) await offer.undo();
  await offer.end();
}

const isUndone = fc.constantFrom(false, false, true);

const remove = fc
  .tuple(fc.constantFrom("friends", "purposes", "meetups"), fc.nat(9), isUndone)
  .map(([kind, n, undoes]): Action => async ({ diary }, state) => {
    const records: readonly { id: string; builtIn?: boolean }[] = state[kind];
    const record = nth(
      records.filter(({ builtIn }) => !builtIn),
      n,
    );
    if (record) await settle(await diary[kind].delete(record.id), undoes);
  });

const merge = fc
  .tuple(fc.nat(9), fc.nat(9), isUndone)
  .map(([n, m, undoes]): Action => async ({ diary }, { friends }) => {
    const [friend, kept] = [nth(friends, n), nth(friends, m)];
    if (!friend || !kept) return;
    const note = joinNotes(kept.note, friend.note);
    const form = checkMerge({ friendId: friend.id, intoId: kept.id, note });
    if (form.ok) await settle(await diary.friends.merge(form.value), undoes);
  });

export const anyActions = fc.array(
  fc.oneof(
    setCharacter,
    setPreferences,
    { weight: 4, arbitrary: saveFriend },
    { weight: 2, arbitrary: savePurpose },
    { weight: 5, arbitrary: saveMeetup },
    { weight: 3, arbitrary: remove },
    { weight: 2, arbitrary: merge },
  ),
  { minLength: 3, maxLength: 25, size: "max" },
);

/** A minute apart, with new ids from `firstId`. */
export async function perform(
  phone: TestDiary,
  actions: readonly Action[],
  firstId: number,
): Promise<void> {
  let id = firstId;
  for (const action of actions) {
    phone.clock.advanceMinutes(1);
    await action(phone, await stateOf(phone), () => (id += 1));
  }
}
