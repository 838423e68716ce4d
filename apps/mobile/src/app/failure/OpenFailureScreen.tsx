import type { OpenFailure } from "@meetup/diary";
import { useState, type ReactNode } from "react";
import { ActivityIndicator } from "react-native";
import { Announcement } from "../../components/Announcement";
import { Button } from "../../components/Button";
import { setDiaryAside } from "../../device/backup/set-aside";
import { confirm } from "../../device/confirm";
import { STORAGE } from "../../device/storage-place";
import { useText } from "../../text/catalogue";
import { usePalette } from "../../theme/theme";
import { FailureScreen } from "./FailureScreen";

interface Props {
  reason: OpenFailure;
  onRetry(): void;
  onSetAside(): void;
}

export function OpenFailureScreen({ reason, onRetry, onSetAside }: Props): ReactNode {
  const text = useText();
  const { accent } = usePalette();
  const [moving, setMoving] = useState<"no" | "now" | "failed">("no");

  async function askToSetAside(): Promise<void> {
    if (!(await confirm(text.setAside.question))) return;
    setMoving("now");
    await setDiaryAside(STORAGE).then(onSetAside, () => setMoving("failed"));
  }

  return (
    <FailureScreen situation={text.failure[reason]}>
      {moving === "now" ? (
        <ActivityIndicator aria-label={text.setAside.working} color={accent} />
      ) : (
        <>
          <Button look="filled" label={text.common.tryAgain} onPress={onRetry} />
          {reason === "damaged" && (
            <Button label={text.setAside.action} onPress={() => void askToSetAside()} />
          )}
          {moving === "failed" && <Announcement message={text.setAside.failed} />}
        </>
      )}
    </FailureScreen>
  );
}
