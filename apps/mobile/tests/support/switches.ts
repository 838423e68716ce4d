import { fireEvent, screen } from "@testing-library/react-native";
import { settle } from "./settle";

export async function flip(name: string) {
  const control = await screen.findByRole("switch", { name });
  await fireEvent(control, "valueChange", !control.props.accessibilityState.checked);
  await settle();
}
