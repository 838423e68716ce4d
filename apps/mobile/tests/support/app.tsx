import { createQueue } from "@meetup/model";
import { cleanup, render } from "@testing-library/react-native";
import { App } from "../../src/app/App";
import { launches } from "../../src/app/use-launch";
import { endAppProcess, onAppKilled } from "./native";
import { settle } from "./settle";

// A new process waits for no diary to close.
const forgetLaunches = () => void (launches.inTurn = createQueue());
onAppKilled(forgetLaunches);
beforeEach(forgetLaunches);

/** Starts the app on whatever the test's disk holds. Every test begins as a fresh install. */
export async function launchApp() {
  await render(<App />);
  await settle();
}

/** Ends the app without warning: what it hasn't stored by now is lost. */
export async function killApp() {
  endAppProcess();
  await cleanup();
  // Clearing the timers also winds the clock back to its start.
  const now = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(now);
}

export async function restartApp() {
  await killApp();
  await launchApp();
}
