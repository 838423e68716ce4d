import type { ReactNode } from "react";
import { BackupFlow } from "../../backup/BackupFlow";
import { Button } from "../../components/controls/Button";
import { useAppDispatch } from "../../state/hooks";
import { startBackup } from "../../state/jobs/backup-jobs";
import { useText } from "../../text/catalogue";
import { FailureDetails } from "./FailureDetails";
import { FailureScreen } from "./FailureScreen";

/** A screen failed to draw. The diary is open, so it can still be carried out. */
export function CrashScreen({ onRetry }: { onRetry(): void }): ReactNode {
  const text = useText();
  const dispatch = useAppDispatch();
  return (
    <FailureScreen situation={text.failure.crash}>
      <BackupFlow>
        <Button look="filled" label={text.common.tryAgain} onPress={onRetry} />
        <Button label={text.backup.backUp} onPress={() => void dispatch(startBackup())} />
      </BackupFlow>
      <FailureDetails />
    </FailureScreen>
  );
}
