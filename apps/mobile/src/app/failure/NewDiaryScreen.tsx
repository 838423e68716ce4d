import { DEFAULT_PREFERENCES } from "@meetup/model";
import type { ReactNode } from "react";
import { BackupFlow } from "../../components/backup/BackupFlow";
import { Button } from "../../components/Button";
import { startRestore } from "../../state/backup-jobs";
import { useAppDispatch, useAppSelector } from "../../state/hooks";
import { useText } from "../../text/catalogue";
import { FailureScreen } from "./FailureScreen";

/** Follows setting a diary aside: the new one is open, and ready for a backup. */
export function NewDiaryScreen({ onDone }: { onDone(): void }): ReactNode {
  const text = useText();
  const dispatch = useAppDispatch();
  const isRestored = useAppSelector(
    ({ backup: { step } }) => step.name === "idle" && step.outcome?.code === "restored",
  );
  return (
    <FailureScreen situation={text.setAside.done} look={DEFAULT_PREFERENCES}>
      <BackupFlow>
        {!isRestored && (
          <Button
            look="filled"
            label={text.backup.restoreFrom}
            onPress={() => void dispatch(startRestore())}
          />
        )}
        <Button
          look={isRestored ? "filled" : "plain"}
          label={text.setAside.openDiary}
          onPress={onDone}
        />
      </BackupFlow>
    </FailureScreen>
  );
}
