import { useEffect, useState, type ReactNode } from "react";
import { backupShown, isFailure } from "../../state/backup";
import { leaveBackup, pendingReview } from "../../state/backup-jobs";
import { useAppDispatch, useAppSelector } from "../../state/hooks";
import { cancelJob } from "../../state/jobs";
import { useText } from "../../text/catalogue";
import { Button } from "../Button";
import { ProgressBar } from "../ProgressBar";
import { useIsInFront } from "../use-is-in-front";
import { BackupCard } from "./BackupCard";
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
  if (step.name === "review") return <PendingReview />;
  const outcome = step.name === "idle" && step.outcome;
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
      {children}
    </>
  );
}
