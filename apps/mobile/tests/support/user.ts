import { fireEvent, screen } from "@testing-library/react-native";
import { settle } from "./settle";

type Name = string | RegExp;

/** Presses the control with this accessible name, and waits for what follows. */
export async function press(name: Name, role = "button") {
  await fireEvent.press(await screen.findByRole(role, { name }));
  await settle();
}

/** Replaces the text of the field with this label. */
export async function fillIn(label: Name, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
  await settle();
}
