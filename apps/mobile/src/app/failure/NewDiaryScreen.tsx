import { DEFAULT_PREFERENCES } from "@meetup/model";
import type { ReactNode } from "react";
import { Button } from "../../components/Button";
import { BackupFlow } from "../../screens/settings/backup/BackupFlow";
import { startRestore } from "../../state/backup-jobs";
import { useAppDispatch, useAppSelector } from "../../state/hooks";
import { backupText } from "../../text/backup";
import { setAsideText } from "../../text/failure";
import { FailureScreen } from "./FailureScreen";

/** Follows setting a diary aside: the new one is open, and ready for a backup. */
export function NewDiaryScreen({ onDone }: { onDone(): void }): ReactNode {
  const dispatch = useAppDispatch();
  const isRestored = useAppSelector(
    ({ backup: { step } }) => step.name === "idle" && step.outcome?.isFailure === false,
  );
  return (
    <FailureScreen situation={setAsideText.done} look={DEFAULT_PREFERENCES}>
      <BackupFlow>
        {!isRestored && (
          <Button
            look="filled"
            label={backupText.restoreFrom}
            onPress={() => void dispatch(startRestore())}
          />
        )}
        <Button
          look={isRestored ? "filled" : "plain"}
          label={setAsideText.openDiary}
          onPress={onDone}
        />
      </BackupFlow>
    </FailureScreen>
  );
}
