import type { ReactNode } from "react";
import { folderAbilities } from "../../device/copy/copy-store";
import { useAppDispatch } from "../../state/hooks";
import { startFolderRestore } from "../../state/jobs/backup-jobs";
import { useText } from "../../text/catalogue";
import { SettingsRow } from "./SettingsRow";

export function FolderRestoreRow(): ReactNode {
  const text = useText();
  const dispatch = useAppDispatch();
  if (!folderAbilities.picks) return null;
  return (
    <SettingsRow
      title={text.backup.copy.restoreFrom}
      tone="accent"
      onPress={() => void dispatch(startFolderRestore())}
    />
  );
}
