import { wallTimeAt } from "@meetup/model";
import { useEffect, type ReactNode } from "react";
import { backupShown, isFailure } from "../../state/backup";
import { cancelBackupJob, confirmRestore, leaveBackup } from "../../state/backup-jobs";
import { readTimeZone } from "../../device/time-zone";
import { useAppDispatch, useAppSelector } from "../../state/hooks";
import { useText } from "../../text/catalogue";
import { useFormats } from "../../text/formats";
import { Button } from "../Button";
import { BackupCard } from "./BackupCard";
import { outcomeLines, summaryLines } from "./outcome-lines";
import { ProgressBar } from "./ProgressBar";

/** A backup or restore as it goes, in place of `children`, the controls that start one. */
export function BackupFlow({ children }: { children: ReactNode }): ReactNode {
  const text = useText();
  const dispatch = useAppDispatch();
  const formats = useFormats();
  const step = useAppSelector((state) => state.backup.step);
  useEffect(() => {
    dispatch(backupShown());
    return () => dispatch(leaveBackup());
  }, [dispatch]);

  const cancel = <Button label={text.common.cancel} onPress={() => dispatch(cancelBackupJob())} />;
  if (step.name === "working") {
    const title = text.backup.jobs[step.job];
    return (
      <BackupCard title={title} lines={[text.backup.keepOpen]} actions={cancel}>
        <ProgressBar label={title} percent={step.percent} />
      </BackupCard>
    );
  }
  if (step.name === "review") {
    const date = formats.shortDate(wallTimeAt(Date.parse(step.summary.exportedAt), readTimeZone()));
    return (
      <BackupCard
        title={text.backup.reviewTitle(date)}
        lines={summaryLines(text, step.summary, "review")}
        actions={
          <>
            {cancel}
            <Button
              look="filled"
              label={text.backup.restore}
              onPress={() => dispatch(confirmRestore())}
            />
          </>
        }
      />
    );
  }
  return (
    <>
      {step.name === "idle" && step.outcome && (
        <BackupCard
          title={text.notices[step.outcome.code]}
          lines={outcomeLines(text, step.outcome)}
          isFailure={isFailure(step.outcome)}
        />
      )}
      {children}
    </>
  );
}
