import { wallTimeAt } from "@meetup/model";
import type { ReactNode } from "react";
import { BackupFlow } from "../../backup/BackupFlow";
import { REFUSES_DOWNLOADS } from "../../device/picked-files/picked-files";
import { readTimeZone } from "../../device/settings/time-zone";
import { useAppDispatch } from "../../state/hooks";
import { startBackup, startRestore } from "../../state/jobs/backup-jobs";
import { useBackupStatusQuery } from "../../state/queries/backups";
import { useText } from "../../text/catalogue";
import { useFormats } from "../../text/formats";
import { useBringIn } from "../import/use-bring-in";
import { SetAsideRows } from "./SetAsideRows";
import { SettingsRow } from "./SettingsRow";
import { SettingsSection } from "./SettingsSection";

export function BackupSection(): ReactNode {
  const text = useText();
  const dispatch = useAppDispatch();
  const { startImport } = useBringIn();
  const formats = useFormats();
  const status = useBackupStatusQuery(undefined, { isOptional: true });
  const { lastMadeAt, newerMeetups = 0 } = status.data ?? {};
  const last = lastMadeAt && wallTimeAt(Date.parse(lastMadeAt), readTimeZone());
  const madeAt = last
    ? text.backup.madeAt(formats.shortDate(last), formats.time(last))
    : text.backup.never;
  const newer = last ? text.backup.newerMeetups : text.backup.unsavedMeetups;

  return (
    <SettingsSection
      title={text.backup.section}
      note={`${text.backup.note}\n${text.importing.sources}`}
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
        <SettingsRow
          title={text.importing.title}
          tone="accent"
          onPress={() => void startImport()}
        />
        <SetAsideRows />
      </BackupFlow>
    </SettingsSection>
  );
}
