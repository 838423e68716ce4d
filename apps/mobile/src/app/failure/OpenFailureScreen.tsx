import type { OpenFailure } from "@meetup/diary";
import type { ReactNode } from "react";
import { Button } from "../../components/controls/Button";
import { confirmErase } from "../../components/diary/confirm-erase";
import { confirm } from "../../device/dialogs/confirm";
import { useText } from "../../text/catalogue";
import type { Intent } from "../launch";
import { FailureDetails } from "./FailureDetails";
import { FailureScreen } from "./FailureScreen";

interface Props {
  reason: OpenFailure;
  relaunch(intent: Intent): void;
}

/** Only a damaged diary may be moved or deleted from here: any other is whole, and can wait. */
export function OpenFailureScreen({ reason, relaunch }: Props): ReactNode {
  const text = useText();
  const isDamaged = reason === "damaged";

  async function askToErase(): Promise<void> {
    if (await confirmErase(text)) relaunch("erase");
  }

  async function askToSkip(): Promise<void> {
    if (await confirm(text.repair.skipQuestion)) relaunch("skipRepair");
  }

  if (reason === "unrepaired") {
    return (
      <FailureScreen situation={text.repair.stopped}>
        <Button
          look="filled"
          label={text.common.tryAgain}
          onPress={() => relaunch("retryRepair")}
        />
        <Button label={text.repair.skip} onPress={() => void askToSkip()} />
        <FailureDetails />
      </FailureScreen>
    );
  }
  return (
    <FailureScreen situation={text.failure[reason]}>
      {isDamaged && (
        <Button look="filled" label={text.repair.action} onPress={() => relaunch("repair")} />
      )}
      <Button
        look={isDamaged ? "plain" : "filled"}
        label={text.common.tryAgain}
        onPress={() => relaunch("open")}
      />
      {isDamaged && (
        <Button look="danger" label={text.erase.action} onPress={() => void askToErase()} />
      )}
      <FailureDetails />
    </FailureScreen>
  );
}
