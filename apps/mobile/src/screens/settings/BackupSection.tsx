import { wallTimeAt } from "@meetup/model";
import type { ReactNode } from "react";
import { confirm } from "../../device/confirm";
import { startBackup, startRestore } from "../../state/backup-jobs";
import { deleteSetAside, useLastBackupQuery, useSetAsideQuery } from "../../state/backup-reads";
import { useAppDispatch } from "../../state/hooks";
import { backupText } from "../../text/backup";
import { useFormats } from "../../text/formats";
import { BackupFlow } from "./backup/BackupFlow";
import { SettingsRow } from "./SettingsRow";
import { SettingsSection } from "./SettingsSection";

export function BackupSection(): ReactNode {
  const dispatch = useAppDispatch();
  const formats = useFormats();
  const { data: lastMadeAt } = useLastBackupQuery();
  const { data: hasSetAside } = useSetAsideQuery();
  const last = lastMadeAt && wallTimeAt(Date.parse(lastMadeAt));

  async function askToDeleteSetAside(): Promise<void> {
    if (await confirm(backupText.deleteSetAsideQuestion)) await dispatch(deleteSetAside());
  }

  return (
    <SettingsSection
      title={backupText.section}
      note={hasSetAside ? backupText.setAsideNote : backupText.note}
    >
      <SettingsRow
        title={backupText.lastBackup}
        detail={
          last ? backupText.madeAt(formats.shortDate(last), formats.time(last)) : backupText.never
        }
      />
      <BackupFlow>
        <SettingsRow
          title={backupText.backUp}
          tone="accent"
          onPress={() => void dispatch(startBackup())}
        />
        <SettingsRow
          title={backupText.restoreFrom}
          tone="accent"
          onPress={() => void dispatch(startRestore())}
        />
      </BackupFlow>
      {hasSetAside && (
        <SettingsRow
          title={backupText.deleteSetAside}
          tone="danger"
          onPress={() => void askToDeleteSetAside()}
        />
      )}
    </SettingsSection>
  );
}
