// Timers are fake, so no test depends on how fast the machine is. Time passes only while a test
// waits: in `settle`, in `findBy…` and here.
import { act, configure } from "@testing-library/react-native";
import { settle } from "../support/settle";

/** A Wednesday. Times here are wall-clock times in the phone's zone. */
export const START_TIME = "2027-01-20T10:00";

const MINUTE = 60_000;

async function jumpTo(instant: number) {
  // A minute of timers runs while the clock stands at the new time.
  const stopped = jest.spyOn(Date, "now").mockReturnValue(instant);
  await act(() => jest.advanceTimersByTimeAsync(MINUTE));
  stopped.mockRestore();
  jest.setSystemTime(instant);
  await settle();
}

export const clock = {
  /** Jumps to a time, earlier or later, and lets a running app's minute timer notice. */
  set: (time: string) => jumpTo(new Date(time).getTime()),
  advance: (minutes: number) => jumpTo(Date.now() + minutes * MINUTE),
};

configure({ asyncUtilTimeout: 3000 });

beforeEach(() => {
  jest.useFakeTimers({
    now: new Date(START_TIME),
    doNotFake: ["nextTick", "queueMicrotask", "setImmediate", "clearImmediate"],
  });
});
