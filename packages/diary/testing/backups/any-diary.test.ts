import * as fc from "fast-check";
import { expect, test } from "vitest";
import { anyActions, perform } from "../any-actions.ts";
import { stateOf } from "../backup-helpers.ts";
import { backupOf, memorySource, openTestDiary, restoreInto } from "../index.ts";
import { bytesOf } from "../small-diary.ts";

const RUNS = { seed: 6, numRuns: Number(process.env.PROPERTY_RUNS ?? 40) };
const ADDS_NOTHING = { friends: 0, purposes: 0, meetups: 0, refilledPhotos: 0, rejoinedMeetups: 0 };

test("any diary that the app can build backs up and restores to an equal one", async () => {
  const property = fc.asyncProperty(anyActions, async (actions) => {
    const [phone, next] = [await openTestDiary(), await openTestDiary({ now: "2029-06-01T08:00" })];
    await perform(phone, actions, 100);
    const backup = await backupOf(phone.diary);

    await restoreInto(next.diary, backup);
    expect(await stateOf(next)).toEqual(await stateOf(phone));
    const again = await next.diary.backups.check(memorySource(backup));
    expect(again.flaws).toEqual([]);
    expect(again.review()).toMatchObject({ summary: ADDS_NOTHING, differences: [] });
  });
  await fc.assert(property, RUNS);
});

test("whatever happened since the backup, a restore does what its review says, and no more", async () => {
  const sides = fc.array(fc.constantFrom("diary", "backup", "combined", "both"), {
    minLength: 7,
    maxLength: 7,
  });
  const property = fc.asyncProperty(anyActions, anyActions, sides, async (early, late, picked) => {
    const phone = await openTestDiary();
    await perform(phone, early, 100);
    const backup = await backupOf(phone.diary);
    await perform(phone, late, 1000);
    const before = await stateOf(phone);

    const { review, restore } = await phone.diary.backups.check(memorySource(backup));
    const picks = new Map(review().differences.map(({ key }, n) => [key, picked[n % 7]]));
    const { summary, differences } = review(picks);
    expect(await restore({}, picks)).toEqual(summary);

    const after = await stateOf(phone);
    for (const kind of ["friends", "purposes", "meetups"]) {
      expect(after[kind]).toHaveLength(before[kind].length + summary[kind]);
    }
    expect(after.files).toEqual(
      Object.fromEntries(after.photos.map((p) => [p.fileUri, bytesOf(p)])),
    );
    for (const difference of differences) {
      const version =
        difference[picks.get(difference.key) ?? difference.byDefault] ??
        difference[difference.byDefault];
      if (difference.kind === "friend")
        expect(after.friends).toContainEqual({ ...version, createdAt: expect.any(String) });
      if (difference.kind === "purpose") expect(after.purposes).toContainEqual(version);
      if (difference.kind === "character") expect(after.profile).toMatchObject(version);
      if (difference.kind !== "meetup") continue;
      const ofIt = ({ meetupId }) => meetupId === version.meetup.id;
      expect(after.meetups).toContainEqual(version.meetup);
      expect(after.photos.filter(ofIt)).toEqual(version.photos);
      expect(after.meetupFriends.filter(ofIt).map(({ friendId }) => friendId)).toEqual(
        version.friends.map(({ id }) => id).sort(),
      );
    }
    const named = new Set(differences.map(({ diary }) => diary.meetup?.id ?? diary.id));
    const unnamed = (records) => records.filter(({ id, meetupId }) => !named.has(meetupId ?? id));
    for (const kind of ["friends", "purposes", "meetupFriends", "photos"]) {
      expect(after[kind]).toEqual(expect.arrayContaining(unnamed(before[kind])));
    }
    expect(await restoreInto(phone.diary, backup)).toMatchObject(ADDS_NOTHING);
  });
  await fc.assert(property, RUNS);
});
