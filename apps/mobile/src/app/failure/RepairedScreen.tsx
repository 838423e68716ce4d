import type { RepairReport } from "@meetup/diary";
import { DEFAULT_PREFERENCES } from "@meetup/model";
import type { ReactNode } from "react";
import { BackupCard } from "../../backup/BackupCard";
import { BackupFlow } from "../../backup/BackupFlow";
import { FlawList } from "../../backup/FlawList";
import { flawLines, lossLines } from "../../backup/outcome-lines";
import { Button } from "../../components/controls/Button";
import { useAppDispatch } from "../../state/hooks";
import { startBackup, startRestore } from "../../state/jobs/backup-jobs";
import { useText } from "../../text/catalogue";
import { FailureScreen } from "./FailureScreen";

interface Props {
  report: RepairReport;
  onDone(): void;
}

export function RepairedScreen({ report, onDone }: Props): ReactNode {
  const text = useText();
  const dispatch = useAppDispatch();
  const { repair, backup } = text;
  const isEmpty = report.meetups + report.friends === 0;
  const costs = [...lossLines(text, report.losses), ...flawLines(text, report.flaws)];
  return (
    <FailureScreen
      situation={
        isEmpty ? repair.nothingRead : { title: repair.done, message: repair.holds(report) }
      }
      look={DEFAULT_PREFERENCES}
    >
      {!isEmpty && costs.length > 0 && (
        <BackupCard title={repair.cost} lines={[...costs, repair.restoreAdvice]}>
          <FlawList flaws={report.flaws} />
        </BackupCard>
      )}
      <BackupFlow>
        <Button look="filled" label={repair.openDiary} onPress={onDone} />
        <Button label={backup.restoreFrom} onPress={() => void dispatch(startRestore())} />
        {!isEmpty && <Button label={backup.backUp} onPress={() => void dispatch(startBackup())} />}
      </BackupFlow>
    </FailureScreen>
  );
}
