import { act } from "@testing-library/react-native";

const STEP_MS = 100;

/** Does something outside React, then lets half a second of reads, timers and animations run. */
export async function settle(action?: () => unknown) {
  if (action) await act(async () => void action());
  // React renders between the steps, so work that a render starts gets its turn too.
  for (let step = 0; step < 5; step++) await act(() => jest.advanceTimersByTimeAsync(STEP_MS));
}
