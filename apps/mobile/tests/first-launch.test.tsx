import { screen } from "@testing-library/react-native";
import { launchApp, press } from "./support";

jest.unmock("../src/device/lifecycle/spare-time");

test("acceptance 1: a first launch has no friends, an empty calendar and an invitation", async () => {
  await launchApp();

  await press("Friends", "tab");
  expect(screen.getByText("Create your first friend")).toBeVisible();

  await press("Calendar", "tab");
  expect(screen.getByText("Log your first meetup!")).toBeVisible();
  expect(screen.getByRole("button", { name: /January 20, 2027/ })).toBeVisible();
  expect(screen.queryAllByRole("button", { name: /2027, with / })).toEqual([]);
});
