import { wallTimeAt } from "@meetup/model";
import { useEffect, type ReactNode } from "react";
import { Button } from "../../../components/Button";
import { backupShown } from "../../../state/backup";
import { cancelBackupJob, confirmRestore, leaveBackup } from "../../../state/backup-jobs";
import { useAppDispatch, useAppSelector } from "../../../state/hooks";
import { backupText, summaryLines } from "../../../text/backup";
import { commonText } from "../../../text/common";
import { useFormats } from "../../../text/formats";
import { BackupCard } from "./BackupCard";
import { ProgressBar } from "./ProgressBar";

/** A backup or restore as it goes, in place of `children`, the controls that start one. */
export function BackupFlow({ children }: { children: ReactNode }): ReactNode {
  const dispatch = useAppDispatch();
  const formats = useFormats();
  const step = useAppSelector((state) => state.backup.step);
  useEffect(() => {
    dispatch(backupShown());
    return () => dispatch(leaveBackup());
  }, [dispatch]);

  const cancel = <Button label={commonText.cancel} onPress={() => dispatch(cancelBackupJob())} />;
  if (step.name === "working") {
    const title = backupText.jobs[step.job];
    return (
      <BackupCard title={title} lines={[backupText.keepOpen]} actions={cancel}>
        <ProgressBar label={title} percent={step.percent} />
      </BackupCard>
    );
  }
  if (step.name === "review") {
    const date = formats.shortDate(wallTimeAt(Date.parse(step.summary.exportedAt)));
    return (
      <BackupCard
        title={backupText.reviewTitle(date)}
        lines={summaryLines(step.summary, "will")}
        actions={
          <>
            {cancel}
            <Button
              look="filled"
              label={backupText.restore}
              onPress={() => dispatch(confirmRestore())}
            />
          </>
        }
      />
    );
  }
  return (
    <>
      {step.name === "idle" && step.outcome && <BackupCard {...step.outcome} />}
      {children}
    </>
  );
}
