// Taps that have a place and a time, which `press` leaves out.
import { act, fireEvent } from "@testing-library/react-native";

export const wait = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));

// Every test starts at the same time, and its first tap must not pass for another test's second.
let uptime = 0;
beforeEach(() => void (uptime += 1e9));

/** It waits for nothing. There is no layout, so the test says where the control is. */
export function tapAt(control, x = 200, y = 400) {
  return fireEvent.press(control, {
    nativeEvent: { pageX: x, pageY: y, timestamp: uptime + Date.now() },
  });
}
