// On iOS and Android.
import { screen } from "@testing-library/react-native";
import { alerts, database, fillIn, launchWith, press, restartApp, settle } from "./support";
import { backUp, chooseBackup, sharedFiles } from "./support/backups";

const stored = () => database.query("SELECT name, birthday FROM friends ORDER BY name");

async function editMina(birthday) {
  await launchWith({ friends: [{ name: "Mina", birthday }] });
  await press("Friends", "tab");
  await press("Mina, Not met yet");
}

test("a birthday is a month and a day, 29 February included, and can be removed", async () => {
  await editMina(null);
  await press("Add a birthday");
  await press("February");
  expect(screen.getByRole("button", { name: "30" })).toBeDisabled();
  await press("29");
  await press("Save");
  expect(stored()).toEqual([{ name: "Mina", birthday: "02-29" }]);

  await press("Mina, Not met yet");
  await press("Birthday: February 29");
  await press("March");
  await press("Close");
  expect(screen.getByText("February 29")).toBeVisible();
  await press("Remove birthday");
  await press("Save");
  expect(stored()).toEqual([{ name: "Mina", birthday: null }]);
});

test("an unsaved birthday outlives a restart, and is not left without a question", async () => {
  await editMina("07-04");
  await press("Birthday: July 4");
  await press("5");
  await settle();
  await restartApp();
  expect(await screen.findByText("July 5")).toBeVisible();
  await press("Cancel");
  await alerts.press("Discard");
  expect(stored()).toEqual([{ name: "Mina", birthday: "07-04" }]);
});

test("among names added in a run, only the first gets the birthday", async () => {
  await launchWith({});
  await press("Friends", "tab");
  await press("Add friend");
  await press("Add a birthday");
  await press("9");
  await fillIn("Name", "Ava\nBen\n");
  await fillIn("Name", "Cy\n");
  await settle();
  expect(stored().map(({ birthday }) => birthday)).toEqual(["01-09", null, null]);
});

test("a restore's review shows a birthday that was removed since", async () => {
  await launchWith({ friends: [{ name: "Mina", birthday: "02-29" }] });
  await press("Settings");
  await backUp();
  database.query("UPDATE friends SET birthday = NULL, updatedAt = '2027-01-21T00:00:00.000Z'");
  await restartApp();
  await press("Settings");
  await chooseBackup(sharedFiles()[0]);
  expect(screen.getByRole("radio", { name: "In your diary, Mina, No birthday" })).toBeChecked();
  await press("In the backup, Mina, Birthday: February 29", "radio");
  await press("Restore");
  expect(stored()).toEqual([{ name: "Mina", birthday: "02-29" }]);
});
