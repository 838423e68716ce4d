import { fillIn, launchWith, press, screenReader } from "./support";

jest.unmock("../src/device/lifecycle/spare-time");

const heard = () => screenReader.spoken.splice(0);

test("a screen reader is told what changes away from its focus, and nothing as a screen opens", async () => {
  await launchWith({
    meetups: [{ startAt: "2027-01-12T18:00", friends: ["Mina"], place: "Pier" }],
  });
  expect(heard()).toEqual([]);
  await press("Next month");
  expect(heard()).toEqual(["February 2027"]);

  await press("Stats", "tab");
  await press("Earlier");
  expect(heard()).toEqual(["December 2026"]);

  await press("Meetups", "tab");
  await fillIn("Search", "pier");
  expect(heard()).toEqual(["1 meetup matches"]);

  await press("Add meetup");
  await press("Save");
  expect(heard()).toEqual([expect.stringMatching(/friend/), "Purpose is required"]);
});
