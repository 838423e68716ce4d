// What keeps a long diary quick: how much a screen reads, and how much it redraws.

import { sampleDiary } from "@meetup/sample";
import {
  database,
  eraseDiary,
  fillIn,
  killApp,
  launchApp,
  press,
  settle,
  withDiary,
} from "./support";

const mockDraws = { friends: 0, photos: 0 };
jest.mock("../src/screens/meetups/editor/use-friend-choices", () => ({
  ...jest.requireActual("../src/screens/meetups/editor/use-friend-choices"),
  useFriendChoices: (...args) => {
    mockDraws.friends += 1;
    return jest
      .requireActual("../src/screens/meetups/editor/use-friend-choices")
      .useFriendChoices(...args);
  },
}));
jest.mock("../src/screens/meetups/photos/use-add-photos", () => ({
  useAddPhotos: (...args) => {
    mockDraws.photos += 1;
    return jest.requireActual("../src/screens/meetups/photos/use-add-photos").useAddPhotos(...args);
  },
}));

test("a keystroke in the memo redraws neither the friends nor the photos", async () => {
  await launchApp();
  await press("Add meetup");
  const before = { ...mockDraws };
  for (const memo of ["W", "We", "We met"]) await fillIn("Memo", memo);
  expect(before.friends * before.photos).toBeGreaterThan(0);
  expect(mockDraws).toEqual(before);
});

async function queriesPerScreen(size: number, friendCount: number) {
  await eraseDiary();
  await withDiary(async (diary) => {
    await diary.addRecords(sampleDiary({ seed: 1, size, friendCount, today: "2027-01-20" }));
  });

  const counts = {};
  async function count(screen, action) {
    counts[screen] = (await database.statementsDuring(() => action().then(() => settle()))).length;
  }
  await count("calendar", launchApp);
  // Reminders and the sweep come a second after launch.
  await settle();
  for (const tab of ["Stats", "Friends", "Meetups"]) await count(tab, () => press(tab, "tab"));
  await count("search", () => fillIn("Search", "corner"));
  await count("editor", () => press("Add meetup"));
  await killApp();
  return counts;
}

test("each screen makes as many queries for a long diary as for a short one", async () => {
  const short = await queriesPerScreen(40, 5);
  expect(Object.values(short)).not.toContain(0);
  expect(await queriesPerScreen(1500, 200)).toEqual(short);
});
