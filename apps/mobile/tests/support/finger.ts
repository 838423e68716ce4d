// Taps that have a place and a time, which `press` leaves out.
import { act, fireEvent } from "@testing-library/react-native";

export const wait = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));

/** It waits for nothing. There is no layout, so the test says where the control is. */
export function tapAt(control, x = 200, y = 400) {
  return fireEvent.press(control, { nativeEvent: { pageX: x, pageY: y, timestamp: Date.now() } });
}
