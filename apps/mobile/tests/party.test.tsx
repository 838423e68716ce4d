import { fireEvent, screen } from "@testing-library/react-native";
import { buttonNames, database, fillIn, fillMeetup, launchWith, press, settle } from "./support";

const numbered = (word, length) => Array.from({ length }, (_, at) => `${word} ${10 + at}`);
const REGULARS = numbered("Regular", 45);
const CHOIR = numbered("Singer", 15);
/** Sixty friends. The choir last met years ago, so none of it is among the first tiles. */
const meetups = [
  ...["2021-03-01T19:00", "2021-04-01T19:00"].map((startAt) => ({ startAt, friends: CHOIR })),
  ...REGULARS.map((name, at) => ({ startAt: `2027-01-05T10:${10 + at}`, friends: [name] })),
];

const namesOf = (role, state) =>
  screen
    .queryAllByRole(role, state)
    .map(({ props }) => props.accessibilityLabel ?? props["aria-label"]);
const tiles = () => namesOf("checkbox");
const ticked = (role = "checkbox") => namesOf(role, { checked: true });

async function searchAndReturn(typed) {
  await fillIn("Search", typed);
  await fireEvent(screen.getByLabelText("Search"), "submitEditing");
  await settle();
}

test("a party of fifteen takes one search and a tap each, with no tile moved and all in view", async () => {
  await launchWith({ meetups });
  await press("Add meetup");
  expect(screen.queryByText("Often with them")).toBeNull();
  await fillIn("Search", "singer 17");
  await press("Singer 17", "checkbox");
  expect(screen.getByLabelText("Search")).toHaveDisplayValue("");
  for (let count = 1; count < CHOIR.length; count += 1) {
    const before = tiles();
    await press(
      namesOf("checkbox", { checked: false }).find((name) => CHOIR.includes(name)),
      "checkbox",
    );
    expect(tiles().slice(0, before.length)).toEqual(before);
  }
  expect(screen.getByText(/^15 friends · (Singer \d+, ){14}Singer 17$/)).toBeVisible();
  await press("Hobby", "radio");
  await press("Save");
  expect(database.query("SELECT 1 FROM meetupFriends WHERE startAt > '2027-01-20'")).toHaveLength(
    15,
  );
});

test("Return ticks a lone match and unticks nobody, and Show more opens everyone by name", async () => {
  await launchWith({ meetups });
  await press("Add meetup");
  await searchAndReturn("singer");
  expect(ticked()).toEqual([]);
  for (const typed of ["regular 12", "regular 12"]) await searchAndReturn(typed);
  expect(ticked()).toEqual(["Regular 12"]);
  expect(screen.getByLabelText("Search").props).toMatchObject({
    value: "",
    submitBehavior: "submit",
  });

  await press(`Show more (${60 - tiles().length})`);
  expect(tiles()).toEqual([...REGULARS, ...CHOIR]);
  expect(buttonNames(/^Show more/)).toEqual([]);
});

test("an exact name comes first and Return ticks it, unless two friends share it", async () => {
  await launchWith({ meetups, friends: ["Aidan", "Dani", "Dan", "Léa", "Lea"] });
  await press("Add meetup");
  await fillIn("Search", "dan ");
  expect(tiles()).toEqual(["Dan", expect.any(String), expect.any(String)]);
  for (const typed of ["dan ", "lea", ""]) await searchAndReturn(typed);
  expect(ticked()).toEqual(["Dan"]);
});

test("Same again names its people, leaves out Other, and a second tap puts back what was there", async () => {
  await launchWith({
    friends: ["Zoe"],
    meetups: ["2027-01-05T19:00", "2027-01-12T19:00"].flatMap((startAt) => [
      { startAt, friends: ["Ava", "Bo"], purpose: "Other" },
      { startAt, friends: ["Cy"], place: "Pier" },
    ]),
  });
  const form = () => [...ticked(), ...ticked("radio"), screen.getByLabelText("Place").props.value];
  await press("Add meetup");
  expect(screen.queryByText("Nobody chosen yet")).toBeNull();
  expect(screen.getByRole("button", { name: "Ava, Bo" })).toHaveTextContent("Ava, Bo");
  await fillMeetup({ friends: ["Zoe"], purpose: "Meal", place: "Home" });
  await press("Cy, Coffee · Pier");
  expect(form()).toEqual(["Cy", "Coffee", "Pier"]);
  await press("Ava, Bo");
  expect(form()).toEqual(["Ava", "Bo", "Other", "Home"]);
  await press("Ava, Bo");
  expect(form()).toEqual(["Zoe", "Meal", "Home"]);
});
