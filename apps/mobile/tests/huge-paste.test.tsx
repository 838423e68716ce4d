import { screen } from "@testing-library/react-native";
import { database, fillIn, fillMeetup, launchWith, press, restartApp } from "./support";

const HUGE = "a short line\n".repeat(77_000);

// By length, so that a failure does not print a megabyte.
const lengthOf = (label) => screen.getByLabelText(label).props.value.length;

test("a huge paste is refused, and one that an old draft holds is kept until it is cut down", async () => {
  await launchWith({ friends: ["Mina"] });
  await press("Friends", "tab");
  await press("Add friend");
  await fillIn("Name", HUGE);
  expect(lengthOf("Name")).toBe(0);
  expect(screen.getByRole("alert", { name: /far too long/ })).toBeVisible();
  await press("Cancel");
  await press("Meetups", "tab");
  await press("Add meetup");
  await fillMeetup({ friends: ["Mina"], purpose: "Coffee", memo: "Mine" });
  await fillIn("Memo", `Mine${HUGE}`);
  await restartApp();
  expect(lengthOf("Memo")).toBe("Mine".length);

  database.query("UPDATE drafts SET form = json_set(form, '$.memo', ?)", HUGE);
  await restartApp();
  await fillIn("Place", "Park");
  expect(lengthOf("Memo")).toBeLessThan(3000);
  await press("Edit the whole text");
  expect(lengthOf("Memo")).toBe(HUGE.length);
  await fillIn("Memo", HUGE.slice(1));
  await fillIn("Memo", HUGE);
  await press("Save");
  expect(screen.getByRole("alert", { name: /at most 2,?000 characters/ })).toBeVisible();
  await restartApp();
  await press("Edit the whole text");
  expect([lengthOf("Memo"), lengthOf("Place")]).toEqual([HUGE.length - 1, "Park".length]);

  await fillIn("Memo", "Short again");
  await press("Save");
  await press("Meetups", "tab");
  await fillIn("Search", HUGE);
  expect(lengthOf("Search")).toBe(0);
  expect(database.query("SELECT memo FROM meetups")).toEqual([{ memo: "Short again" }]);
});
