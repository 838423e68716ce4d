import {
  asOpenError,
  faultOf,
  OpenError,
  WriteError,
  type Fault,
  type OpenFailure,
} from "@meetup/diary";
import { createQueue } from "@meetup/model";
import { useEffect, useEffectEvent, useState } from "react";
import { forgetFailures, noteFailure, noting, onFailure } from "../device/failures/failure-log";
import { useText } from "../text/catalogue";
import { launch, markForErasing, type Intent, type Launch } from "./launch";

type LaunchState =
  | { phase: "opening"; intent: Intent }
  | { phase: "open"; launch: Launch }
  | { phase: "failed"; reason: OpenFailure };

interface Launcher {
  state: LaunchState;
  /** What has been found wrong since the diary opened. */
  fault: Fault | null;
  dismissFault(): void;
  /** Closes the diary if it is open, and starts again. */
  relaunch(intent: Intent): void;
}

/**
 * A launch keeps its turn until its diary has closed. The queue outlives the components, since
 * Android can recreate its activity, and with it the whole app, in a process that goes on running.
 */
export const launches = { inTurn: createQueue() };

/** Opens the diary for as long as the calling component is mounted. */
export function useLaunch(): Launcher {
  const [attempt, setAttempt] = useState<{ intent: Intent }>({ intent: "open" });
  const [state, setState] = useState<LaunchState>({ phase: "opening", intent: "open" });
  const [fault, setFault] = useState<Fault | null>(null);
  const text = useText();

  useEffect(
    () =>
      onFailure((error) => {
        const found = faultOf(error);
        if (error === null) setFault(null);
        else if (error instanceof OpenError) setState({ phase: "failed", reason: error.reason });
        else if (found === "damaged") setFault(found);
        // Any other lack of space may be on the drive that a backup was going to.
        else if (found && error instanceof WriteError) setFault((known) => known ?? found);
      }),
    [],
  );

  useEffect(() => {
    if (state.phase === "open") state.launch.reword(text);
  }, [state, text]);

  const start = useEffectEvent((intent: Intent) => launch(text, intent));
  useEffect(() => {
    let end: (() => void) | undefined;
    const ended = new Promise<void>((resolve) => (end = resolve));
    void launches.inTurn(() =>
      start(attempt.intent).then(
        async (opened) => {
          setState({ phase: "open", launch: opened });
          await ended;
          await opened.close().catch(noting("close"));
          // A job may find a fault even as it is being stopped.
          setFault(null);
        },
        (error: unknown) => noteFailure("launch", asOpenError(error)),
      ),
    );
    return end;
  }, [attempt]);

  async function relaunch(intent: Intent): Promise<void> {
    setState({ phase: "opening", intent });
    if (intent === "erase") await markForErasing().then(forgetFailures);
    setAttempt({ intent });
  }

  return {
    state,
    fault,
    dismissFault: () => setFault(null),
    relaunch: (intent) => void relaunch(intent),
  };
}
