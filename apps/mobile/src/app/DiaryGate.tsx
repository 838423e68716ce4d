import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";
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
  switch (state.phase) {
    case "opening":
      if (state.intent !== "repair") return null;
      return (
        <FailureScreen situation={text.repair.working}>
          <ActivityIndicator aria-label={text.repair.working.title} color={accent} />
        </FailureScreen>
      );
    case "failed":
      return <OpenFailureScreen reason={state.reason} relaunch={relaunch} />;
    case "open":
      return (
        <FaultBar fault={fault} onRepair={() => relaunch("repair")} onDismiss={dismissFault}>
          <OpenDiary launch={state.launch} />
        </FaultBar>
      );
  }
}
