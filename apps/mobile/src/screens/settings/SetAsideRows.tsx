import type { ReactNode } from "react";
import { confirm } from "../../device/dialogs/confirm";
import { useAppDispatch } from "../../state/hooks";
import { exportSetAside } from "../../state/jobs/backup-jobs";
import { deleteSetAside, useSetAsideQuery } from "../../state/queries/backups";
import { useText } from "../../text/catalogue";
import { SettingsRow } from "./SettingsRow";

export function SetAsideRows(): ReactNode {
  const text = useText();
  const dispatch = useAppDispatch();
  const { data: exists } = useSetAsideQuery(undefined, { isOptional: true });

  async function askToDelete(): Promise<void> {
    if (await confirm(text.setAside.deleteQuestion)) await dispatch(deleteSetAside());
  }

  if (!exists) return null;
  return (
    <>
      <SettingsRow
        title={text.setAside.export}
        detail={text.setAside.hint}
        tone="accent"
        onPress={() => void dispatch(exportSetAside())}
      />
      <SettingsRow title={text.setAside.delete} tone="danger" onPress={() => void askToDelete()} />
    </>
  );
}
