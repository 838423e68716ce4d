import { fireEvent, screen, within } from "@testing-library/react-native";
import { processColor } from "react-native";
import art from "../src/theme/character-art.json";
import {
  addFriend,
  alerts,
  buttonNames,
  database,
  fillIn,
  launchApp,
  launchWith,
  launchWithMeetups,
  press,
  settle,
} from "./support";

test("acceptance 3: a friend made with colour 3 and face 5 is listed with that character", async () => {
  await launchApp();
  await addFriend("Mina", ["Lime", "Flower"]);
  const row = screen.getByRole("button", { name: "Mina, Not met yet" });
  const [body] = row.queryAll((node) => node.props.d !== undefined);
  expect(body.props).toMatchObject({
    d: art.faces[5].body,
    fill: { payload: processColor(art.colors[3].hex) },
  });
  expect(within(row).getByText("Mina")).toBeVisible();
  expect(database.query("SELECT colorIndex, faceIndex FROM friends")).toEqual([
    { colorIndex: 3, faceIndex: 5 },
  ]);
});

test("acceptance 11: deleting a friend mentions their 2 meetups, which remain", async () => {
  await launchWithMeetups([
    ["2027-01-12T10:00", "Mina"],
    ["2027-02-01T10:00", "Mina"],
  ]);
  await press("Friends", "tab");
  const row = screen.getByRole("button", { name: "Mina, Last met Jan 12, 2027" });
  await fireEvent(row, "accessibilityAction", { nativeEvent: { actionName: "delete" } });
  await settle();
  expect(alerts.current().message).toContain("2 meetups");
  await alerts.press("Delete");
  expect(screen.getByText("Create your first friend")).toBeVisible();
  await press("Meetups", "tab");
  expect(buttonNames(/Friend removed/)).toHaveLength(2);
});

test("a name is required, and a namesake is pointed out but saved", async () => {
  await launchWith({ friends: ["Mina"] });
  await press("Friends", "tab");
  await press("Add friend");
  await press("Save");
  expect(screen.getByText("Name is required")).toBeVisible();
  await fillIn("Name", " mina ");
  expect(screen.getByText(/already have a friend called Mina/)).toBeVisible();
  await press("Save");
  expect(buttonNames(/^mina,/i)).toHaveLength(2);
});

test("a friend is renamed, and deleted, from their editor", async () => {
  await launchWith({ friends: ["Mina"] });
  await press("Friends", "tab");
  await press(/^Mina/);
  await fillIn("Name", "Minah");
  database.failNextWrite();
  await press("Save");
  expect(screen.getByText("Couldn't save, try again")).toBeVisible();
  await press("Save");
  await press(/^Minah/);
  await fillIn("Name", "Changed again");
  await press("Delete");
  await alerts.press("Delete");
  expect(screen.getByText("Create your first friend")).toBeVisible();
});
