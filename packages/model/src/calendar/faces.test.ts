import { expect, test } from "vitest";
import {
  castLedBy,
  castOf,
  countPhotos,
  isDimmed,
  lastStart,
  metDays,
  shownFaces,
} from "../index.ts";

const NOW = "2027-01-20T10:00";

const friend = (name: string) => ({ id: name, name, colorIndex: 0, faceIndex: 0 });
const mark = (startAt: string, names: string[], fileUri?: string) => ({
  startAt,
  photoCount: fileUri ? 1 : 0,
  cover: fileUri ? { fileUri } : null,
  friends: names.map(friend),
});
const dayOf = (...marks) => [...metDays(marks, NOW).values()][0];
const namesOf = (faces) => faces.map((face) => face?.name ?? null);
const countsOf = (cast) => cast.map(({ friend: { name }, count }) => `${name} ${count}`);

test("a day shows each friend once, by their first meetup and then by name", () => {
  const day = dayOf(
    mark("2027-01-12T09:00", ["Mina", "Zoe"]),
    mark("2027-01-12T18:00", ["Ava", "Mina"]),
  );
  expect(namesOf(day.faces)).toEqual(["Mina", "Zoe", "Ava"]);
});

test("meetups whose friends were removed share one face, behind the friends who remain", () => {
  const day = dayOf(
    mark("2027-01-12T09:00", []),
    mark("2027-01-12T10:00", []),
    mark("2027-01-12T18:00", ["Ava"]),
  );
  expect(namesOf(day.faces)).toEqual(["Ava", null]);
});

test("a day is planned only when all of its meetups are", () => {
  const later = mark("2027-01-20T10:01", ["Ava"]);
  expect(dayOf(later).isPlanned).toBe(true);
  expect(dayOf(mark(NOW, ["Mina"]), later).isPlanned).toBe(false);
});

test("a day has photos if any of its meetups has", () => {
  const plain = mark("2027-01-12T09:00", ["Ava"]);
  expect(dayOf(plain).hasPhotos).toBe(false);
  expect(dayOf(plain, mark("2027-01-12T10:00", ["Ava"], "a.jpg"), plain).hasPhotos).toBe(true);
});

test("within a meetup, those met most that month come first, and plans don't count", () => {
  const day = dayOf(
    mark("2027-01-12T09:00", ["A", "B", "C", "D", "E"]),
    mark("2027-01-13T09:00", ["D", "E"]),
    mark("2027-01-14T09:00", ["E"]),
    mark("2027-01-25T09:00", ["C"]),
  );
  expect(namesOf(day.faces)).toEqual(["E", "D", "A", "B", "C"]);
});

test("a friend who is only planned that day is marked, and their spotlight makes the day a plan", () => {
  const marks = [mark(NOW, ["Mina"]), mark("2027-01-20T18:00", ["Ava", "Mina"])];
  expect(dayOf(...marks).faces).toMatchObject([
    { name: "Mina", isPlanned: false },
    { name: "Ava", isPlanned: true },
  ]);
  const isPlan = (id) => metDays(marks, NOW, id).get("2027-01-20").isPlanned;
  expect([null, "Mina", "Ava", "Zoe"].map(isPlan)).toEqual([false, false, true, false]);
});

test("a day's cover is its first, or the first with the friend in the spotlight", () => {
  const marks = [
    mark("2027-01-12T08:00", ["Zoe"]),
    mark("2027-01-12T09:00", ["Ava"], "a.jpg"),
    mark("2027-01-12T18:00", ["Mina"], "m.jpg"),
  ];
  const coverFor = (id) => metDays(marks, NOW, id).get("2027-01-12").cover?.fileUri;
  expect([null, "Mina", "Zoe"].map(coverFor)).toEqual(["a.jpg", "m.jpg", undefined]);
});

test("three faces fit, and the friend in the spotlight is always one of them", () => {
  const day = dayOf(mark("2027-01-12T09:00", ["A", "B", "C", "D", "E"]));
  expect(namesOf(shownFaces(day, [null]))).toEqual(["A", "B", "C"]);
  expect(namesOf(shownFaces(day, ["B"]))).toEqual(["A", "B", "C"]);
  expect(namesOf(shownFaces(day, ["E"]))).toEqual(["A", "B", "E"]);
  expect([null, "E", "Z"].map((id) => isDimmed(day, id))).toEqual([false, false, true]);
});

test("several favoured friends keep places, and the first named wins when there are too few", () => {
  const day = dayOf(
    mark("2027-01-12T09:00", ["A", "B", "C", "D", "E"]),
    mark("2027-01-12T10:00", []),
  );
  expect(namesOf(shownFaces(day, [null, "E", "C", "Z"]))).toEqual(["A", "C", "E"]);
  expect(namesOf(shownFaces(day, ["E", "C", "D"], 2))).toEqual(["C", "E"]);
});

test("the photos that are counted are those of the meetups that can give a cover", () => {
  const marks = [
    mark("2027-01-02T09:00", ["Mina"], "past.jpg"),
    mark("2027-01-25T09:00", ["Joon"], "plan.jpg"),
  ];
  expect([null, "Joon", "Zoe"].map((id) => countPhotos(marks, id))).toEqual([2, 1, 0]);
});

const MONTH = [
  mark("2027-01-02T12:00", ["Émile", "Zoe"]),
  mark("2027-01-02T18:00", ["Eva", "Zoe"]),
  mark("2027-01-25T12:00", ["Ava", "Eva"]),
];

test("the cast is ordered by meetups that have begun, then by name", () => {
  const cast = castOf(MONTH, NOW);
  expect(countsOf(cast)).toEqual(["Zoe 2", "Émile 1", "Eva 1", "Ava 0"]);
  expect(cast.map(({ hasPlanned }) => hasPlanned)).toEqual([false, false, true, true]);
});

test("a friend can lead the cast, whether or not they are in it", () => {
  const cast = castOf(MONTH, NOW);
  expect(countsOf(castLedBy(cast, friend("Eva")))).toEqual(["Eva 1", "Zoe 2", "Émile 1", "Ava 0"]);
  expect(countsOf(castLedBy(cast, friend("Leo")))).toEqual(["Leo 0", ...countsOf(cast)]);
});

test("the last start tells past from planned as now does, and moves only when a meetup begins", () => {
  for (const now of ["2027-01-01T00:00", "2027-01-02T12:00", NOW, "2027-02-01T00:00"])
    expect(castOf(MONTH, lastStart(MONTH, now))).toEqual(castOf(MONTH, now));
  expect(lastStart(MONTH, "2027-01-25T11:59")).toBe(lastStart(MONTH, NOW));
});
