import { useEffect, useState, type ReactNode } from "react";
import { Button } from "../components/controls/Button";
import { ProgressBar } from "../components/controls/ProgressBar";
import { useIsInFront } from "../components/hooks/use-is-in-front";
import { useAppDispatch, useAppSelector } from "../state/hooks";
import { leaveBackup, pendingReview } from "../state/jobs/backup-jobs";
import { cancelJob } from "../state/jobs/run-job";
import { backupShown, isFailure } from "../state/slices/backup";
import { useText } from "../text/catalogue";
import { BackupCard } from "./BackupCard";
import { CopyChoice } from "./CopyChoice";
import { CopyOffer } from "./CopyOffer";
import { FlawList } from "./FlawList";
import { outcomeLines } from "./outcome-lines";
import { Review } from "./review/Review";

function PendingReview(): ReactNode {
  const dispatch = useAppDispatch();
  const [pending] = useState(() => dispatch(pendingReview()));
  const isInFront = useIsInFront();
  if (!pending || !isInFront) return null;
  return (
    <Review
      backup={pending.backup}
      onRestore={pending.answer}
      onCancel={() => dispatch(cancelJob())}
    />
  );
}

/** A backup or restore as it goes, in place of `children`, the controls that start one. */
export function BackupFlow({ children }: { children: ReactNode }): ReactNode {
  const text = useText();
  const dispatch = useAppDispatch();
  const step = useAppSelector((state) => state.backup.step);
  useEffect(() => {
    dispatch(backupShown());
    return () => dispatch(leaveBackup());
  }, [dispatch]);

  if (step.name === "working") {
    const title = text.backup.jobs[step.job];
    const cancel = <Button label={text.common.cancel} onPress={() => dispatch(cancelJob())} />;
    return (
      <BackupCard title={title} lines={[text.backup.keepOpen]} actions={cancel}>
        <ProgressBar label={title} percent={step.percent} />
      </BackupCard>
    );
  }
  if (step.name === "chooseCopy") return <CopyChoice copies={step.copies} />;
  if (step.name === "review") return <PendingReview />;
  const outcome = step.name === "idle" ? step.outcome : null;
  return (
    <>
      {outcome && (
        <BackupCard
          title={text.notices[outcome.code]}
          lines={outcomeLines(text, outcome)}
          isFailure={isFailure(outcome)}
        >
          {outcome.code === "backedUp" && <FlawList flaws={outcome.report.flaws} />}
        </BackupCard>
      )}
      {outcome?.code === "restored" && outcome.place !== null && (
        <CopyOffer place={outcome.place} />
      )}
      {children}
    </>
  );
}
