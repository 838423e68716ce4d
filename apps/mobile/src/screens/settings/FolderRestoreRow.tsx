import type { ReactNode } from "react";
import { folderAbilities } from "../../device/copy/copy-store";
import { confirm } from "../../device/dialogs/confirm";
import { useAppDispatch } from "../../state/hooks";
import { startFolderRestore } from "../../state/jobs/backup-jobs";
import { keepCopy } from "../../state/jobs/copy-jobs";
import { useCopyStatusQuery } from "../../state/queries/backups";
import { useText } from "../../text/catalogue";
import { SettingsRow } from "./SettingsRow";

export function FolderRestoreRow(): ReactNode {
  const text = useText();
  const dispatch = useAppDispatch();
  const { data: status } = useCopyStatusQuery(undefined, { isOptional: true });
  const lacksCopy = folderAbilities.keeps && status?.problem !== null;

  async function restore(): Promise<void> {
    const folder = await dispatch(startFolderRestore());
    if (folder && lacksCopy && (await confirm(text.backup.copy.goOnQuestion)))
      await dispatch(keepCopy(folder));
  }

  if (!folderAbilities.picks) return null;
  return (
    <SettingsRow
      title={text.backup.copy.restoreFrom}
      tone="accent"
      onPress={() => void restore()}
    />
  );
}
