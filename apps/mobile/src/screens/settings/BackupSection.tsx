import type { ReactNode } from "react";
import { BackupFlow } from "../../backup/BackupFlow";
import { useMoment } from "../../backup/use-moment";
import { REFUSES_DOWNLOADS } from "../../device/picked-files/picked-files";
import { DIARY_HOME } from "../../device/storage/diary-home";
import { useAppDispatch } from "../../state/hooks";
import { startBackup, startRestore } from "../../state/jobs/backup-jobs";
import { useBackupStatusQuery } from "../../state/queries/backups";
import { useText } from "../../text/catalogue";
import { useBringIn } from "../import/use-bring-in";
import { FolderRestoreRow } from "./FolderRestoreRow";
import { LastImportRow } from "./LastImportRow";
import { SetAsideRows } from "./SetAsideRows";
import { SettingsRow } from "./SettingsRow";
import { SettingsSection } from "./SettingsSection";

export function BackupSection(): ReactNode {
  const text = useText();
  const dispatch = useAppDispatch();
  const { startImport } = useBringIn();
  const moment = useMoment();
  const status = useBackupStatusQuery(undefined, { isOptional: true });
  const { lastMadeAt, newerMeetups = 0 } = status.data ?? {};
  const madeAt = lastMadeAt ? moment(lastMadeAt) : text.backup.never;
  const newer = lastMadeAt ? text.backup.newerMeetups : text.backup.unsavedMeetups;
  const ofIPhone = DIARY_HOME === "iPhone" ? [text.backup.copy.inDeviceBackup] : [];

  return (
    <SettingsSection
      title={text.backup.section}
      note={[text.backup.note, ...ofIPhone, text.importing.sources].join("\n")}
    >
      {!status.isError && (
        <SettingsRow
          title={text.backup.lastBackup}
          detail={newerMeetups > 0 ? `${madeAt}\n${newer(newerMeetups)}` : madeAt}
        />
      )}
      <BackupFlow>
        <SettingsRow
          title={text.backup.backUp}
          detail={REFUSES_DOWNLOADS ? text.backup.notDownloads : undefined}
          tone="accent"
          onPress={() => void dispatch(startBackup())}
        />
        <SettingsRow
          title={text.backup.restoreFrom}
          tone="accent"
          onPress={() => void dispatch(startRestore())}
        />
        <FolderRestoreRow />
        <SettingsRow
          title={text.importing.title}
          tone="accent"
          onPress={() => void startImport()}
        />
        <LastImportRow />
        <SetAsideRows />
      </BackupFlow>
    </SettingsSection>
  );
}
