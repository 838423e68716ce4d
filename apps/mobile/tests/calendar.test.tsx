import { fireEvent, screen, within } from "@testing-library/react-native";
import { processColor, StyleSheet } from "react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { COLORS } from "../src/theme/character-art";
import {
  addFriend,
  alerts,
  appState,
  buttonNames,
  clock,
  database,
  display,
  fillMeetup,
  launchApp,
  launchWithMeetups,
  localization,
  logMeetup,
  press,
  restartApp,
  settle,
} from "./support";

jest.unmock("../src/device/lifecycle/spare-time");

const HIDDEN = { includeHiddenElements: true };
const DAY = /^\w+day,? .*\d{4}/;
const CHIP = /^(Mina|Joon|Ava|Theo), /;
const CARD = /^\d+:\d\d/;

const button = (name) => screen.queryByRole("button", { name });
const page = (month = "2027-01") => screen.getByTestId(`page-${month}`, HIDDEN);
const shownMonth = () => buttonNames(/show the year$/)[0].split(",")[0];
const selectedDay = () =>
  screen.queryByRole("button", { name: DAY, selected: true })?.props.accessibilityLabel;

/** The colours of the faces that a month draws, with how strongly. */
function faces(month?: string) {
  const drawn = {};
  for (const { props } of page(month).queryAll(({ type }) => type === "RNSVGPath")) {
    const color = [...COLORS, { name: "Grey", hex: "#BDB5AA" }].find(
      ({ hex }) => processColor(hex) === props.fill?.payload,
    );
    if (color) (drawn[color.name] ??= []).push(props.fillOpacity);
  }
  return drawn;
}

/** The day that the open editor will save, found by saving it. */
async function savedDay() {
  await fillMeetup({ friends: ["Mina"], purpose: "Coffee" });
  await press("Save");
  return database.query("SELECT dateKey FROM meetups ORDER BY rowid DESC")[0].dateKey;
}

describe("cells", () => {
  test("acceptance 4: a meetup with Mina on the 12th shows her face there, and tapping lists it", async () => {
    await launchApp();
    await addFriend("Mina", ["Lime", "Flower"]);
    await logMeetup({ friends: ["Mina"], date: "2027-01-12", time: "18:00", place: "The pier" });
    await press("Calendar", "tab");
    expect(page()).toContainElement(screen.getByTestId("arriving-face", HIDDEN));
    await settle();
    await settle();
    expect(faces()).toEqual({ Lime: [1] });
    expect(screen.queryByTestId("arriving-face", HIDDEN)).toBeNull();

    await press("Tuesday, January 12, 2027, with Mina");
    expect(buttonNames(CARD)).toEqual([
      expect.stringMatching(/^6:00\sPM, Coffee, The pier, Mina$/),
    ]);
  });

  test("acceptance 5: four friends on one day show three faces and +1", async () => {
    await launchWithMeetups([
      ["2027-01-12T12:00", "Mina", "Joon"],
      ["2027-01-12T18:00", "Ava", "Mina", "Theo"],
    ]);
    expect(faces()).toEqual({ Coral: [1], Orange: [1], Yellow: [1] });
    expect(within(page()).getByText("+1", HIDDEN)).toBeOnTheScreen();
    expect(button("Tuesday, January 12, 2027, with Mina, Joon, Ava, Theo")).toBeOnTheScreen();
  });

  test("a meetup whose friends were all removed shows one grey face", async () => {
    await launchWithMeetups([["2027-01-12T12:00"]]);
    expect(faces()).toEqual({ Grey: [1] });
    expect(button("Tuesday, January 12, 2027, Friend removed")).toBeOnTheScreen();
  });

  test("a planned meetup is lighter and uncounted until the minute it begins", async () => {
    await launchWithMeetups([["2027-01-20T10:30", "Mina"]]);
    expect(faces()).toEqual({ Coral: [0.6] });
    expect(screen.getByHintText("Today, Planned")).toBeOnTheScreen();
    expect(buttonNames(CHIP)).toEqual(["Mina, planned"]);
    expect(screen.getByText("Log your first meetup!")).toBeOnTheScreen();

    await clock.advance(30);
    expect(faces()).toEqual({ Coral: [1] });
    expect(buttonNames(CHIP)).toEqual(["Mina, 1 meetup"]);
    expect(screen.getByText("Nice catch-ups this month.")).toBeOnTheScreen();
  });

  test("weeks and dates follow the device, and only the month in view can be reached", async () => {
    localization.set({ languageTag: "de-DE", firstWeekday: 2 });
    await clock.set("2026-11-10T10:00");
    await launchApp();
    expect(
      screen
        .getAllByText(/^[MDFS]$/, HIDDEN)
        .map(({ props }) => props.children)
        .join(""),
    ).toBe("MDMDFSS");
    const days = buttonNames(/\d\. \w+ 20\d\d$/);
    expect(days).toHaveLength(30);
    expect([days[0], days[29]]).toEqual(["Sonntag, 1. November 2026", "Montag, 30. November 2026"]);
  });
});

describe("my character", () => {
  const inJanuary = (count) =>
    Array.from({ length: count }, (_, n) => [`2027-01-0${n + 1}T12:00`, "Mina"]);

  test.each([
    ["Log your first meetup!", [["2027-01-21T12:00", "Mina"]]],
    ["It's been quiet — time to see a friend?", [["2026-12-21T23:59", "Mina"]]],
    ["Nice catch-ups this month.", inJanuary(3)],
    ["You've been social lately!", [["2026-12-22T00:00", "Mina"], ...inJanuary(3)]],
    ["Busy month! Don't forget to rest.", inJanuary(8)],
  ])("says: %s", async (message, meetups) => {
    await launchWithMeetups(meetups);
    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test("opens its editor when tapped", async () => {
    await launchApp();
    await press("Edit my character");
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Me");
  });
});

describe("moving", () => {
  test("from the 31st of January the next month is February, and + is for today again", async () => {
    await launchWithMeetups([["2027-01-02T12:00", "Mina"]]);
    await press("Sunday, January 31, 2027");
    await press("Close");
    await press("Add meetup");
    expect(await savedDay()).toBe("2027-01-31");

    await press("Next month");
    expect(shownMonth()).toBe("February 2027");
    await press("Add meetup");
    expect(await savedDay()).toBe("2027-01-20");
    expect(shownMonth()).toBe("January 2027");
  });

  test.each([
    ["a long drag turns the page", { translationX: -150 }, "February 2027"],
    ["a short flick turns the page", { translationX: 30, velocityX: 900 }, "December 2026"],
    ["a short drag springs back", { translationX: -60 }, "January 2027"],
    ["a flick back undoes a drag", { translationX: -150, velocityX: 2000 }, "January 2027"],
    [
      "an interrupted drag springs back",
      { translationX: -150, state: State.CANCELLED },
      "January 2027",
    ],
  ])("%s", async (_name, release, month) => {
    await launchApp();
    await settle(() =>
      fireGestureHandler(getByGestureTestId("month-swipe"), [
        { state: State.BEGAN },
        { state: State.ACTIVE },
        { translationX: release.translationX },
        { state: State.END, velocityX: 0, ...release },
      ]),
    );
    expect(shownMonth()).toBe(month);
  });

  test("Today shows only on other months, and it or the active tab goes back", async () => {
    await launchApp();
    expect(button("Today")).toBeNull();
    await press("Previous month");
    await press("Today");
    expect(shownMonth()).toBe("January 2027");

    await press("Next month");
    await press("Friends", "tab");
    await press("Calendar", "tab");
    expect(shownMonth()).toBe("February 2027");
    await press("Calendar", "tab");
    expect(shownMonth()).toBe("January 2027");
  });

  test("the selected day goes back to today on the active tab, and at launch", async () => {
    await launchApp();
    for (const reset of [() => press("Calendar", "tab"), restartApp]) {
      await press("Tuesday, January 5, 2027");
      await press("Close");
      expect(selectedDay()).toBe("Tuesday, January 5, 2027");
      await reset();
      expect(selectedDay()).toBe("Wednesday, January 20, 2027");
    }
  });

  test("over midnight, today, the selected day, the month and the bubble move on", async () => {
    await launchWithMeetups([["2027-01-02T12:00", "Mina"]]);
    await clock.set("2027-01-31T23:58");
    await press("Tuesday, January 5, 2027");
    await press("Close");
    expect(screen.getByText("Nice catch-ups this month.")).toBeOnTheScreen();

    await clock.advance(5);
    expect(selectedDay()).toBe("Monday, February 1, 2027");
    expect(within(page("2027-02")).getByTestId("today-mark", HIDDEN)).toHaveTextContent("1");
    expect(screen.getByText("It's been quiet — time to see a friend?")).toBeOnTheScreen();
  });

  test("a new day leaves somebody who is reading another month on their page", async () => {
    await launchApp();
    await press("Previous month");
    await appState.background();
    await clock.set("2027-01-22T09:00");
    await appState.foreground();
    expect(shownMonth()).toBe("December 2026");
    await press("Today");
    expect(selectedDay()).toBe("Friday, January 22, 2027");
  });

  test("it turns to a meetup saved from it, and stays put for one saved from another tab", async () => {
    await launchWithMeetups([["2026-11-02T12:00", "Mina"]]);
    await press("Add meetup");
    await fillMeetup({ date: "2025-06-07" });
    await savedDay();
    expect(button("Saturday, June 7, 2025, with Mina")).toBeOnTheScreen();
    expect(page("2025-06")).toContainElement(screen.getByTestId("arriving-face", HIDDEN));

    await press("Meetups", "tab");
    for (const name of [/Meetup with Mina/, "Edit", "Save", "Back"]) await press(name);
    await press("Calendar", "tab");
    expect(shownMonth()).toBe("June 2025");
  });

  test("the neighbouring months are drawn, and each turn of the page is one query", async () => {
    await launchWithMeetups([
      ["2026-12-02T12:00", "Mina"],
      ["2027-02-02T12:00", "Joon"],
    ]);
    expect([faces("2026-12"), faces("2027-02")]).toEqual([{ Coral: [1] }, { Orange: [0.6] }]);
    await press("Next month");
    const statements = await database.statementsDuring(() => press("Next month"));
    expect(statements).toHaveLength(1);
  });

  test("a month that can't be read says so, and can be tried again", async () => {
    await launchWithMeetups([["2025-01-02T12:00", "Mina"]]);
    await press(/show the year$/);
    await press("Previous year");
    await press("Previous year");
    database.query("ALTER TABLE photos RENAME TO mislaid");
    await press("Jan, 1 meetup in 2025");
    expect(screen.getByText("Your diary couldn't be read.")).toBeOnTheScreen();
    database.query("ALTER TABLE mislaid RENAME TO photos");
    await press("Try again");
    expect(buttonNames(CHIP)).toEqual(["Mina, 1 meetup"]);
  });

  test.each([
    ["1900", "January", "Previous month"],
    ["2100", "December", "Next month"],
  ])("%s is four taps away, and the calendar ends there", async (year, month, beyond) => {
    await launchApp();
    await press(/show the year$/);
    await press("2027, choose a year");
    await press(year);
    await press(`${month.slice(0, 3)}, 0 meetups in ${year}`);
    await press(beyond);
    expect(shownMonth()).toBe(`${month} ${year}`);
  });
});

describe("the spotlight", () => {
  const MEETUPS = [
    ["2026-12-05T12:00", "Mina"],
    ["2027-01-05T12:00", "Mina"],
    ["2027-01-12T12:00", "Ava", "Joon", "Mina", "Theo"],
  ];

  test("dims other days, brings its friend out from behind +n, and lasts until tapped again", async () => {
    await launchWithMeetups(MEETUPS);
    const cast = ["Mina, 2 meetups", "Ava, 1 meetup", "Joon, 1 meetup", "Theo, 1 meetup"];
    await press("Theo, 1 meetup");
    expect(faces()).toEqual({ Coral: [0.16, 1], Orange: [1], Lime: [1] });
    expect(buttonNames(CHIP)).toEqual(cast);

    await press("Previous month");
    expect(buttonNames(CHIP)).toEqual(["Theo, 0 meetups", "Mina, 1 meetup"]);
    await press(/show the year$/);
    expect(button("Dec, 0 meetups in 2026")).toBeOnTheScreen();
    await press("Theo, 0 meetups");
    await press("Dec, 1 meetup in 2026");
    expect(faces("2026-12")).toEqual({ Coral: [1] });
    expect(buttonNames(CHIP)).toEqual(["Mina, 1 meetup"]);
  });

  test("goes out when its friend is deleted", async () => {
    await launchWithMeetups(MEETUPS);
    await press("Theo, 1 meetup");
    await press("Friends", "tab");
    await press(/^Theo/);
    await press("Delete");
    await alerts.press("Delete");
    await press("Calendar", "tab");
    expect(faces()).toEqual({ Coral: [1], Orange: [1], Yellow: [1] });
    expect(buttonNames(CHIP)).toHaveLength(3);
  });
});

describe("the Day sheet", () => {
  test("lists in time order, hides the calendar, and is up to date on return", async () => {
    await launchWithMeetups([
      ["2027-01-12T18:00", "Mina"],
      ["2027-01-12T09:00", "Joon"],
    ]);
    await press(/^Tuesday, January 12/);
    expect(buttonNames(CARD)).toEqual([
      expect.stringMatching(/Joon$/),
      expect.stringMatching(/Mina$/),
    ]);
    expect(button("Next month")).toBeNull();

    for (const card of [/Joon$/, /Mina$/]) {
      await press(card);
      await press("Delete");
      await alerts.press("Delete");
    }
    expect(screen.getByText("No meetups this day")).toBeOnTheScreen();
  });

  test("steps from day to day, across a month, and counts a day's meetups", async () => {
    await launchWithMeetups(Array.from({ length: 14 }, () => ["2026-12-31T12:00", "Mina"]));
    await press("Friday, January 1, 2027");
    await press("Previous day");
    expect(screen.getByRole("heading", { name: "Thursday, December 31, 2026" })).toBeOnTheScreen();
    expect(screen.getByText("14 meetups")).toBeOnTheScreen();
    await press("Previous day");
    await press("Add meetup here");
    expect(await savedDay()).toBe("2026-12-30");
    await press("Next day");
    expect(buttonNames(CARD)).toHaveLength(14);
    await press("Close");
    expect([shownMonth(), selectedDay()]).toEqual([
      "December 2026",
      "Thursday, December 31, 2026, with Mina",
    ]);
  });

  test("follows a meetup that is saved to another day", async () => {
    await launchWithMeetups([["2027-01-02T12:00", "Mina"]]);
    await press("Tuesday, January 5, 2027");
    await press("Add meetup here");
    await fillMeetup({ date: "2025-06-07" });
    await savedDay();
    expect(screen.getByRole("heading", { name: "Saturday, June 7, 2025" })).toBeOnTheScreen();
    expect(buttonNames(CARD)).toHaveLength(1);
  });

  test("a long press skips it and opens the editor on that day", async () => {
    await launchWithMeetups([["2027-01-02T12:00", "Mina"]]);
    await fireEvent(button("Friday, January 8, 2027"), "longPress");
    expect(await savedDay()).toBe("2027-01-08");
    expect(button("Add meetup here")).toBeNull();
  });
});

test("at a fractional density, Android's lines of day numbers are as high as the rows", async () => {
  const scale = 2.625;
  display.set({ scale });
  await launchApp();
  let grid = screen.getByTestId("month-pager");
  while (!grid.props.onLayout) grid = grid.parent;
  for (let rowPixels = 180; rowPixels < 200; rowPixels++) {
    const layout = { width: 390, height: (6 * (rowPixels + 0.5)) / scale };
    await fireEvent(grid, "layout", { nativeEvent: { layout } });
    const { lineHeight } = StyleSheet.flatten(
      within(page()).getByText(/^1\s8/, HIDDEN).props.style,
    );
    // It multiplies in 32-bit floats, and rounds up.
    expect(Math.ceil(Math.fround(Math.fround(lineHeight) * scale))).toBe(rowPixels);
  }
});
