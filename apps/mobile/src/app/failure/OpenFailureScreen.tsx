import type { OpenFailure } from "@meetup/diary";
import { useState, type ReactNode } from "react";
import { ActivityIndicator } from "react-native";
import { Announcement } from "../../components/Announcement";
import { Button } from "../../components/Button";
import { confirm } from "../../device/confirm";
import { setDiaryAside } from "../../device/backup/set-aside";
import { commonText } from "../../text/common";
import { failureText, setAsideText } from "../../text/failure";
import { usePalette } from "../../theme/theme";
import { edition } from "../edition";
import { FailureScreen } from "./FailureScreen";

interface Props {
  reason: OpenFailure;
  onRetry(): void;
  onSetAside(): void;
}

export function OpenFailureScreen({ reason, onRetry, onSetAside }: Props): ReactNode {
  const { accent } = usePalette();
  const [moving, setMoving] = useState<"no" | "now" | "failed">("no");

  async function askToSetAside(): Promise<void> {
    if (!(await confirm(setAsideText.question))) return;
    setMoving("now");
    await setDiaryAside(edition.storage).then(onSetAside, () => setMoving("failed"));
  }

  return (
    <FailureScreen situation={failureText[reason]}>
      {moving === "now" ? (
        <ActivityIndicator aria-label={setAsideText.working} color={accent} />
      ) : (
        <>
          <Button look="filled" label={commonText.tryAgain} onPress={onRetry} />
          {/* A diary that another tab holds is in use, and nothing is wrong with it. */}
          {reason !== "busy" && (
            <Button label={setAsideText.action} onPress={() => void askToSetAside()} />
          )}
          {moving === "failed" && <Announcement message={setAsideText.failed} />}
        </>
      )}
    </FailureScreen>
  );
}
