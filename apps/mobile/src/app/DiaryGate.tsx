import type { Diary } from "@meetup/diary";
import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";
import { confirm } from "../device/dialogs/confirm";
import { EraseContext } from "../state/jobs/erase";
import { isJobRunning } from "../state/jobs/run-job";
import { useText } from "../text/catalogue";
import { usePalette } from "../theme/theme";
import { FailureScreen } from "./failure/FailureScreen";
import { FaultBar } from "./failure/FaultBar";
import { OpenFailureScreen } from "./failure/OpenFailureScreen";
import { OpenDiary } from "./OpenDiary";
import { useLaunch } from "./use-launch";

/** The app once its diary is open, or the reason why it is not. */
export function DiaryGate(): ReactNode {
  const text = useText();
  const { accent } = usePalette();
  const { state, fault, dismissFault, relaunch } = useLaunch();

  async function askToRepair(diary: Diary): Promise<void> {
    const { question } = text.repair;
    const warning = isJobRunning(diary) ? `\n\n${text.failure.repairStopsJob}` : "";
    if (await confirm({ ...question, message: question.message + warning })) relaunch("repair");
  }

  switch (state.phase) {
    case "opening": {
      if (state.intent === "open" || state.intent === "skipRepair") return null;
      const { working } = state.intent === "erase" ? text.erase : text.repair;
      return (
        <FailureScreen situation={working}>
          <ActivityIndicator aria-label={working.title} color={accent} />
        </FailureScreen>
      );
    }
    case "failed":
      return <OpenFailureScreen reason={state.reason} relaunch={relaunch} />;
    case "open":
      return (
        <FaultBar
          fault={fault}
          onRepair={() => void askToRepair(state.launch.diary)}
          onDismiss={dismissFault}
        >
          <EraseContext value={() => relaunch("erase")}>
            <OpenDiary launch={state.launch} />
          </EraseContext>
        </FaultBar>
      );
  }
}
