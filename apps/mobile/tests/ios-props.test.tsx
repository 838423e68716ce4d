// Jest draws nothing, so these look for the props that iOS is known to draw wrongly.
import { screen } from "@testing-library/react-native";
import { launchApp, press } from "./support";
import { imageViews, saveMeetupWith } from "./support/photos";

jest.unmock("../src/device/lifecycle/spare-time");

test("a thumbnail is not decoded to fit inside its frame, which would blur it", async () => {
  await saveMeetupWith("a.jpg");
  const [thumbnail] = imageViews();
  expect(thumbnail.props.contentFit).toBe("cover");
  expect(thumbnail.props.enforceEarlyResizing).toBeFalsy();
});

test("quick add has no limit on its lines, which would hide names that wrap", async () => {
  await launchApp();
  await press("Friends", "tab");
  const { multiline, rows, numberOfLines } = screen.getByLabelText("Name").props;
  expect({ multiline, rows, numberOfLines }).toEqual({ multiline: true });
});
