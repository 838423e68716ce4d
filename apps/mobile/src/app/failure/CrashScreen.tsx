import type { ReactNode } from "react";
import { Button } from "../../components/Button";
import { BackupFlow } from "../../screens/settings/backup/BackupFlow";
import { startBackup } from "../../state/backup-jobs";
import { useAppDispatch } from "../../state/hooks";
import { backupText } from "../../text/backup";
import { commonText } from "../../text/common";
import { failureText } from "../../text/failure";
import { FailureScreen } from "./FailureScreen";

/** A screen failed to draw. The diary is open, so it can still be carried out. */
export function CrashScreen({ onRetry }: { onRetry(): void }): ReactNode {
  const dispatch = useAppDispatch();
  return (
    <FailureScreen situation={failureText.crash}>
      <BackupFlow>
        <Button look="filled" label={commonText.tryAgain} onPress={onRetry} />
        <Button label={backupText.backUp} onPress={() => void dispatch(startBackup())} />
      </BackupFlow>
    </FailureScreen>
  );
}
