// The other tests trust the doubles to be as awkward as a phone.
import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { render } from "@testing-library/react-native";
import { Directory, File, FileMode, Paths } from "expo-file-system";
import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import { openSettings } from "expo-linking";
import { getCalendars, getLocales } from "expo-localization";
import { openDatabaseAsync } from "expo-sqlite";
import { Platform } from "react-native";
import { database, datePicker, disk, filePicker, haptics, linking, localization } from "./doubles";
import { endAppProcess } from "./support/native";

test("a killed app keeps its committed rows and loses the rest", async () => {
  const db = await openDatabaseAsync("test.db");
  expect(await db.getFirstAsync("PRAGMA foreign_keys")).toEqual({ foreign_keys: 0 });
  await db.execAsync("CREATE TABLE t (a, b)");
  expect((await db.runAsync("INSERT INTO t VALUES (?2, ?1)", "one", 1)).changes).toBe(1);
  await db.execAsync("BEGIN");
  await db.runAsync("INSERT INTO t VALUES ($a, $b)", { $a: 2, $b: "two" });

  endAppProcess();
  disk.moveApp();

  const reopened = await openDatabaseAsync("test.db");
  expect(await reopened.getAllAsync("SELECT typeof(a) AS a, b FROM t")).toEqual([
    { a: "integer", b: "one" },
  ]);
});

test("the database fails once when told to", async () => {
  database.failNextOpen();
  await expect(openDatabaseAsync("test.db")).rejects.toThrow("Could not open");
  const db = await openDatabaseAsync("test.db");
  database.failNextWrite(/INSERT/);
  await db.execAsync("CREATE TABLE t (a)");
  await expect(db.runAsync("INSERT INTO t VALUES (1)")).rejects.toThrow("I/O error");
  await db.runAsync("INSERT INTO t VALUES (2)");
  expect(database.query("SELECT a FROM t")).toEqual([{ a: 2 }]);
});

test("a full disk fails a transaction at its end, and a new connection with another error", async () => {
  const db = await openDatabaseAsync("test.db");
  await db.execAsync("CREATE TABLE t (a)");
  disk.full = true;
  await expect(db.runAsync("INSERT INTO t VALUES (1)")).rejects.toThrow(/^Error code 13: /);
  await db.execAsync("BEGIN");
  await db.runAsync("INSERT INTO t VALUES (1)");
  await expect(db.execAsync("COMMIT")).rejects.toThrow(/^database or disk is full$/);
  expect(await db.getAllAsync("SELECT a FROM t")).toEqual([]);

  const second = await openDatabaseAsync("test.db");
  await expect(second.getAllAsync("SELECT a FROM t")).rejects.toThrow(/^Error code 10: /);
});

test("files refuse a copy onto another, a second delete and a full disk", async () => {
  const folder = new Directory(Paths.document, "my photos");
  folder.create();
  const file = new File(Paths.cache, "a.txt");
  await file.write("hello");
  await file.copy(folder);
  expect(await folder.list()[0].text()).toBe("hello");

  await expect(file.copy(folder)).rejects.toThrow("already exists");
  file.delete();
  expect(() => file.delete()).toThrow("does not exist");
  disk.full = true;
  await expect(file.write("again")).rejects.toThrow("ENOSPC");
});

test("a file written to a picked folder can be picked and read from any offset", async () => {
  await expect(Directory.pickDirectoryAsync()).rejects.toThrow("cancelled");
  filePicker.willChoose();
  const folder = await Directory.pickDirectoryAsync();
  const writer = folder.createFile("a b.zip", "application/zip").open(FileMode.WriteOnly);
  await writer.writeBytes(new Uint8Array([1, 2, 3]));
  writer.close();

  filePicker.willChoose("a b.zip");
  const { result } = await File.pickFileAsync();
  expect(result.uri).toMatch(Platform.OS === "android" ? /^content:/ : /^file:/);
  const reader = result.open(FileMode.ReadOnly);
  reader.offset = 1;
  expect(await reader.readBytes(10)).toEqual(new Uint8Array([2, 3]));
  reader.close();
});

test.each([
  ["UTC", "2027-01-12", "2027-02-03T02:30:00.000Z"],
  [undefined, "2027-01-11", "2027-02-04T02:30:00.000Z"],
])("a date picker works in its own zone (%s)", async (timeZoneName, shown, chosen) => {
  const onValueChange = jest.fn();
  const props = { mode: "date", value: new Date("2027-01-12T02:30Z"), timeZoneName, onValueChange };
  if (Platform.OS === "android") DateTimePickerAndroid.open(props);
  else await render(<DateTimePicker {...props} />);

  expect(datePicker.shown("date")).toBe(shown);
  await datePicker.choose("2027-02-03");
  expect(onValueChange.mock.calls[0][1].toISOString()).toBe(chosen);
});

test("haptics, system settings and the region reach their doubles", async () => {
  localization.set({ languageTag: "de-DE", firstWeekday: 2 });
  await impactAsync(ImpactFeedbackStyle.Light);
  await openSettings();

  expect([getLocales()[0].regionCode, getCalendars()[0].firstWeekday]).toEqual(["DE", 2]);
  expect(haptics.played).toEqual(["impact light"]);
  expect(linking.settingsOpened).toBe(1);
});
