import { asOpenError, type OpenFailure } from "@meetup/diary";
import { useEffect, useState } from "react";
import { noteFailure } from "../device/failures/failure-log";
import { useText } from "../text/catalogue";
import { launch, type Launch } from "./launch";

export type LaunchState =
  | { phase: "opening" }
  | { phase: "open"; launch: Launch }
  | { phase: "failed"; reason: OpenFailure };

/** Opens the diary for as long as the calling component is mounted. */
export function useLaunch(): LaunchState {
  const [state, setState] = useState<LaunchState>({ phase: "opening" });
  const [text] = useState(useText());
  useEffect(() => {
    const launching = launch(text);
    launching.then(
      (opened) => setState({ phase: "open", launch: opened }),
      (error: unknown) => {
        noteFailure("launch", error);
        setState({ phase: "failed", reason: asOpenError(error).reason });
      },
    );
    return () => {
      launching.then((opened) => opened.close()).catch(() => undefined);
    };
  }, [text]);
  return state;
}
