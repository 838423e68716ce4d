import { wallTimeAt } from "@meetup/model";
import type { ReactNode } from "react";
import { readTimeZone } from "../../device/time-zone";
import { BackupFlow } from "../../components/backup/BackupFlow";
import { confirm } from "../../device/confirm";
import { startBackup, startRestore } from "../../state/backup-jobs";
import { useAppDispatch } from "../../state/hooks";
import { deleteSetAside, useLastBackupQuery, useSetAsideQuery } from "../../state/queries/backups";
import { useText } from "../../text/catalogue";
import { useFormats } from "../../text/formats";
import { SettingsRow } from "./SettingsRow";
import { SettingsSection } from "./SettingsSection";

export function BackupSection(): ReactNode {
  const text = useText();
  const dispatch = useAppDispatch();
  const formats = useFormats();
  const { data: lastMadeAt } = useLastBackupQuery();
  const { data: hasSetAside } = useSetAsideQuery();
  const last = lastMadeAt && wallTimeAt(Date.parse(lastMadeAt), readTimeZone());

  async function askToDeleteSetAside(): Promise<void> {
    if (await confirm(text.backup.deleteSetAsideQuestion)) await dispatch(deleteSetAside());
  }

  return (
    <SettingsSection
      title={text.backup.section}
      note={hasSetAside ? text.backup.setAsideNote : text.backup.note}
    >
      <SettingsRow
        title={text.backup.lastBackup}
        detail={
          last ? text.backup.madeAt(formats.shortDate(last), formats.time(last)) : text.backup.never
        }
      />
      <BackupFlow>
        <SettingsRow
          title={text.backup.backUp}
          tone="accent"
          onPress={() => void dispatch(startBackup())}
        />
        <SettingsRow
          title={text.backup.restoreFrom}
          tone="accent"
          onPress={() => void dispatch(startRestore())}
        />
      </BackupFlow>
      {hasSetAside && (
        <SettingsRow
          title={text.backup.deleteSetAside}
          tone="danger"
          onPress={() => void askToDeleteSetAside()}
        />
      )}
    </SettingsSection>
  );
}
