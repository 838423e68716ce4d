import { addDays } from "@meetup/model";
import { outlinedDiary } from "@meetup/sample";
import { screen } from "@testing-library/react-native";
import {
  alerts,
  buttonNames,
  database,
  eraseDiary,
  fillIn,
  killApp,
  launchApp,
  launchWith,
  press,
  restartApp,
  settle,
  withDiary,
} from "./support";

const MINA = {
  friends: [{ name: "Mina", note: "No coriander." }, "Joon", "Noor"],
  meetups: [
    { startAt: "2026-12-31T18:00", friends: ["Mina", "Joon"], place: "Rooftop", photos: 2 },
    { startAt: "2027-01-07T18:00", friends: ["Mina", "Joon"], memo: "Older" },
    {
      startAt: "2027-01-14T18:00",
      friends: ["Mina"],
      place: "Riverside park",
      memo: "We walked.\nThen tea.",
      photos: 1,
    },
    { startAt: "2027-01-23T16:00", friends: ["Mina"], memo: "Bring the book" },
  ],
};

const heading = (name) => screen.queryByRole("heading", { name });

async function openPage(name) {
  await press("Friends", "tab");
  await press(new RegExp(`meetups? with ${name}$`));
}

test("one tap from Friends tells where things stand, and + starts a meetup with them", async () => {
  await launchWith(MINA);
  await openPage("Mina");
  for (const words of [
    "Last met 6 days ago",
    "Usually weekly",
    "3 meetups since December 2026",
    /^Next: Saturday, 4:00\sPM · Coffee$/,
    "No coriander.",
    "Last time · January 14 · Riverside park",
    "We walked.\nThen tea.",
  ])
    expect(screen.getByText(words)).toBeVisible();
  expect(
    screen.getByRole("img", {
      name: /^Meetups by month. February 2026: 0, .*December 2026: 1, January 2027: 2$/,
    }),
  ).toBeVisible();

  await press("Joon, 2 meetups together");
  expect(screen.getByText("Last met 13 days ago")).toBeVisible();
  await press("Add meetup");
  expect(screen.getByRole("checkbox", { name: "Joon" })).toBeChecked();
  await press("Meal", "radio");
  await press("Save");
  expect(screen.getByText(/^Last met today/)).toBeVisible();
  expect(screen.getByText("Last memo · January 7")).toBeVisible();
});

test("a friend not met yet has a bare page, which closes when they are deleted", async () => {
  await launchWith(MINA);
  await openPage("Noor");
  expect(screen.getAllByRole("heading")).toEqual([heading("Noor")]);
  await press("Edit");
  await press("Delete");
  await alerts.press("Delete");
  expect(heading("Friends")).toBeVisible();
});

test("a note has a limit, outlasts a restart, and is edited in only one editor", async () => {
  await launchWith(MINA);
  await press("Friends", "tab");
  await press(/^Joon, /);
  await fillIn("Note", "가".repeat(501));
  await press("Save");
  expect(screen.getByText("Note can have at most 500 characters")).toBeVisible();
  await fillIn("Note", "Ask about\nthe move");
  await press("2 meetups with Joon");
  await press("Edit");
  expect(screen.getByLabelText("Note")).toHaveDisplayValue("Ask about\nthe move");
  await restartApp();
  await press("Save");
  await openPage("Joon");
  expect(screen.getByText("Ask about\nthe move")).toBeVisible();
});

test("Stats leads to the page from a bubble, its legend, and a friend not met yet", async () => {
  await launchWith(MINA);
  await press("Stats", "tab");
  for (const [name, control, role] of [
    ["Mina", "1. Mina, 2 meetups", "img"],
    ["Joon", "No. 2, Joon, 1 meetup"],
    ["Noor", "Noor"],
  ]) {
    await press(control, role);
    expect(heading(name)).toBeVisible();
    await press("Back");
  }
});

test("the viewer runs across meetups, and its caption opens each", async () => {
  await launchWith(MINA);
  await openPage("Mina");
  await press("All 3 photos");
  expect(buttonNames(/^Open photo/)).toEqual([
    "Open photo 1, Riverside park, Jan 14, 2027",
    "Open photo 2, Rooftop, Dec 31, 2026",
    "Open photo 3, Rooftop, Dec 31, 2026",
  ]);
  await press(/^Open photo 3/);
  expect(screen.getByRole("img", { name: "Photo 3 of 3" })).toBeOnTheScreen();
  await press("Thursday, December 31, 2026, Rooftop");
  expect(screen.getByRole("img", { name: "Photo 2 of 2" })).toBeOnTheScreen();
  await press("Delete");
  await alerts.press("Delete");
  expect(screen.getByRole("img", { name: "Photo 1 of 1" })).toBeOnTheScreen();
  expect(buttonNames(/January 14, 2027, Riverside park$/)).toHaveLength(1);
});

async function queriesFor(size, photoCount) {
  const meetups = Array.from({ length: size }, (_, at) => ({
    startAt: `${addDays("2027-01-19", -at)}T12:00`,
    friends: ["Mina", "Joon"],
    photos: at < photoCount ? 1 : 0,
  }));
  await eraseDiary();
  await withDiary(async (diary) => {
    await diary.addRecords(outlinedDiary({ meetups }));
  });
  await launchApp();
  await press("Friends", "tab");
  // Reminders and the sweep come a second after launch.
  await settle();
  const counts = [];
  const [meetupsShown, photosShown] = [size, photoCount].map((n) => n.toLocaleString("en-US"));
  for (const name of [
    `${meetupsShown} meetups with Mina`,
    `All ${photosShown} photos`,
    /^Open photo 2,/,
  ])
    counts.push((await database.statementsDuring(() => press(name))).length);
  await killApp();
  return counts;
}

test("5,000 meetups and 3,000 photos take as many queries as 5 and 3", async () => {
  const few = await queriesFor(5, 3);
  expect(few[0]).toBeGreaterThan(0);
  expect(await queriesFor(5000, 3000)).toEqual(few);
});
