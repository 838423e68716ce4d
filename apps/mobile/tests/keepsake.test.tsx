// On iOS and Android.
import { fireEvent, screen, within } from "@testing-library/react-native";
import { PixelRatio, StyleSheet } from "react-native";
import { factsLayout, TEXT_ROOM } from "../src/screens/keepsake/fitting";
import { widthInTwoLines } from "../src/theme/text-width";
import { viewShot } from "./doubles/view-shot";
import { buttonNames, disk, filePicker, launchWith, press, screenReader, settle } from "./support";
import { filesIn, sharedFiles } from "./support/backups";
import { cachedFiles, imageViews } from "./support/photos";

const MEETUPS = [
  { startAt: "2025-05-01T18:00", friends: ["Mina"] },
  ...["03-01", "08-01", "08-02", "08-03", "11-05"].map((day) => ({
    startAt: `2026-${day}T18:00`,
    friends: ["Mina"],
    place: "Pier",
    memo: "A secret",
    photos: 1,
  })),
  { startAt: "2027-01-05T18:00", friends: ["Mina"], photos: 2 },
  { startAt: "2027-01-06T18:00", friends: ["Joon"], photos: 3 },
  { startAt: "2027-01-30T18:00", friends: ["Mina", "Ava"], photos: 4 },
];

const button = (name: string | RegExp) => screen.queryByRole("button", { name });
const tiles = () =>
  screen.queryAllByRole("button", { name: /^Change photo/ }).flatMap((tile) => imageViews(tile));
const shownFiles = () => tiles().map((view) => view.props.source[0].uri);

async function openFriendsKeepsake(meetups = MEETUPS, count = /meetups with Mina$/) {
  await launchWith({ meetups });
  await press("Friends", "tab");
  await press(count);
  await press("Keepsake");
}

async function save() {
  filePicker.willChoose();
  await press(/^Save picture|^Picture saved/);
}

test("the year's heading, photos and keepsake follow the spotlight, and leave out plans", async () => {
  await launchWith({ meetups: MEETUPS });
  await press(/show the year/);
  expect(button("All 5 photos")).toBeOnTheScreen();
  await press("Keepsake");
  expect(screen.getByText("2 meetups with 2 friends")).toBeOnTheScreen();
  expect(screen.getByText("Joon")).toBeOnTheScreen();
  expect(screen.queryByText("Ava")).toBeNull();
  await press("Close");

  await press(/^Ava,/);
  expect(screen.getByText("No meetups with Ava")).toBeOnTheScreen();
  expect(button(/^Keepsake|^Open photo/)).toBeNull();
  await press(/^Mina,/);
  expect(screen.getByText("1 meetup with Mina")).toBeOnTheScreen();
  expect(button("All 2 photos")).toBeOnTheScreen();
  await press("Keepsake");
  expect(screen.getByText("2027 with Mina")).toBeOnTheScreen();
});

test("a friend's keepsake has facts and no memo, and its photos and year can be changed", async () => {
  await openFriendsKeepsake();
  for (const words of ["2026 with Mina", "5 meetups", "Mostly", "Coffee", "Pier", "August"])
    expect(screen.getByText(words)).toHaveProp("allowFontScaling", false);
  expect(screen.queryByText(/secret/)).toBeNull();

  const [first, second, third, last] = shownFiles();
  await press("Change photo 1");
  expect(buttonNames(/This one$/)).toEqual([expect.stringContaining("Mar 1")]);
  expect(buttonNames(/In use$/)).toHaveLength(3);
  expect(screen.getByText(/to swap the two/)).toBeOnTheScreen();
  await press(/^Use photo .*Nov 5.*In use$/);
  expect(shownFiles()).toEqual([last, second, third, first]);
  await press("Change photo 2");
  await press("Leave out");
  await press("Add photo");
  expect(button(/^Use photo .*Nov 5/)).toBeDisabled();
  await press(/^Use photo .*Aug 1/);
  expect(shownFiles()).toEqual([last, third, first, second]);
  await fireEvent(tiles()[0], "error", { nativeEvent: { error: "No such file" } });
  await settle();
  expect(shownFiles()).toEqual([third, first, second]);

  await press("2026, choose a year");
  await press("2025");
  expect(screen.getByText("2025 with Mina")).toBeOnTheScreen();
  expect(button(/photo/)).toBeNull();
  expect(screen.queryByText("Mostly")).toBeNull();
  await press("2025, choose a year");
  await press("2026");
  expect(shownFiles()).toEqual([third, first, second]);
});

test("a long Korean name has a line of its own in an English title, and is as bold", async () => {
  const name = "김수한무거북이와두루미삼천갑자동방삭";
  await openFriendsKeepsake([{ startAt: "2026-05-01T18:00", friends: [name] }], /^1 meetup with/);
  const title = screen.getByText(`2026 with\n${name}`, { normalizer: (words) => words });
  expect(within(title).getByText(name)).toHaveStyle({ fontWeight: "700" });
});

test("long facts share the row, each on two lines at most", () => {
  const { valueSize, columns } = factsLayout([
    { label: "Mostly", value: "Bouldering club" },
    { label: "Most visited", value: "The Extraordinarily Long Climbing Hall of Munich" },
    { label: "Busiest month", value: "September" },
  ]);
  expect(valueSize).toBeGreaterThan(11);
  expect(columns.reduce((sum, { room }) => sum + room, 0)).toBeLessThan(TEXT_ROOM);
  for (const { value, room } of columns)
    expect(widthInTwoLines(value, valueSize)).toBeLessThan(room);
});

test("the picture is laid out 1,080 pixels wide, and saved without metadata beside any earlier one", async () => {
  await openFriendsKeepsake(
    [{ startAt: "2026-05-01T18:00", friends: ["../민아: #1?"] }],
    /^1 meetup with/,
  );
  const [paper] = screen
    .root!.queryAll(
      ({ props }) => props.collapsable === false && StyleSheet.flatten(props.style)?.width > 300,
    )
    .slice(-1);
  expect(StyleSheet.flatten(paper.props.style).width * PixelRatio.get()).toBe(1080);
  await save();
  expect(button("Picture saved")).toBeOnTheScreen();
  expect(screenReader.spoken).toContain("Picture saved");
  expect(sharedFiles()).toEqual(["2026-with-민아-1.png"]);
  await save();
  const bare = viewShot.barePicture.toString("hex");
  expect(Object.values(filesIn(disk.shared()))).toEqual([bare, bare]);
  expect(cachedFiles()).toEqual([]);
});

test("a cancelled picker, a full disk and a failed capture leave no file, and the next try works", async () => {
  await openFriendsKeepsake();
  await press("Save picture");
  expect(screen.queryByText(/Picture saved|Couldn't/)).toBeNull();
  for (const room of [0, 20]) {
    disk.leaveRoom(room);
    await save();
    expect(screen.getByText(/isn't enough free space/)).toBeOnTheScreen();
    expect(sharedFiles()).toEqual([]);
  }
  disk.full = false;
  viewShot.failsNext = true;
  await save();
  expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
  expect(sharedFiles()).toEqual([]);
  await save();
  expect(sharedFiles()).toEqual(["2026-with-Mina.png"]);
});
