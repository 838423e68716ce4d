import { screen } from "@testing-library/react-native";
import {
  alerts,
  buttonNames,
  clock,
  database,
  fillIn,
  fillMeetup,
  launchWith,
  notifications,
  press,
  restartApp,
} from "./support";

const plan = (startAt, place) => ({ startAt, place, friends: ["Zoe"], isPlan: true });
const asks = () => screen.queryByText("Did it happen?") !== null;
const atTop = () => buttonNames(/^Jan \d+, 2027/);

test("the newest passed plan heads Meetups, and Yes settles each for good", async () => {
  await launchWith({
    meetups: [plan("2027-01-12T16:00", "Pier"), plan("2027-01-18T16:00", "Park")],
  });
  await press("Meetups", "tab");
  await fillIn("Search", "pier");
  expect(asks()).toBe(false);
  await fillIn("Search", "");

  database.failNextWrite();
  await press("Yes");
  expect(screen.getByText("Couldn't save, try again")).toBeVisible();
  expect(atTop()).toEqual([expect.stringMatching(/^Jan 18.*Park/)]);
  await press("Yes");
  expect(atTop()).toEqual([expect.stringMatching(/^Jan 12.*Pier/)]);
  await press("Yes");
  await restartApp();
  await press("Meetups", "tab");
  expect(asks()).toBe(false);
  expect(buttonNames(/Pier|Park/)).toHaveLength(2);
});

test("a plan's card starts to ask after three hours, with no notification, and Move edits it", async () => {
  notifications.permission = "granted";
  await launchWith({ meetups: [{ ...plan("2027-01-20T07:05", "Pier"), memo: "Bring a kite" }] });
  await press(/^Wednesday, January 20/);
  expect(asks()).toBe(false);
  await clock.advance(5);
  expect([notifications.pending(), notifications.showing()]).toEqual([[], []]);
  await press("Move");
  await fillMeetup({ date: "2027-01-27" });
  await press("Save");
  expect(asks()).toBe(false);
  expect(buttonNames(/Planned.*Pier/)).toHaveLength(1);
});

test("No on a plan's screen is Delete, and after Undo it asks again", async () => {
  await launchWith({ meetups: [plan("2027-01-12T16:00", "Pier")] });
  await press("Meetups", "tab");
  await press(/^Jan 12/);
  await press("No");
  expect(alerts.current().title).toBe("Delete this meetup?");
  await alerts.press("Delete");
  expect(screen.getByRole("tab", { name: "Meetups" })).toBeVisible();
  expect(buttonNames(/Pier/)).toEqual([]);
  await press("Undo");
  expect(asks()).toBe(true);
});
