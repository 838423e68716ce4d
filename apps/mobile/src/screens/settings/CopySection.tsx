import type { CopyStatus } from "@meetup/diary";
import type { ReactNode } from "react";
import { useMoment } from "../../backup/use-moment";
import { folderAbilities } from "../../device/copy/copy-store";
import { confirm } from "../../device/dialogs/confirm";
import { useAppDispatch, useAppSelector } from "../../state/hooks";
import { keepCopy, mendCopy, stopCopy } from "../../state/jobs/copy-jobs";
import { useCopyStatusQuery } from "../../state/queries/backups";
import { useText } from "../../text/catalogue";
import { SettingsRow } from "./SettingsRow";
import { SettingsSection } from "./SettingsSection";

function CopyActions({ status }: { status: CopyStatus | null }): ReactNode {
  const text = useText();
  const { copy } = text.backup;
  const dispatch = useAppDispatch();

  async function askToStop(): Promise<void> {
    if (await confirm(copy.stopQuestion)) await dispatch(stopCopy());
  }

  return (
    <>
      {status?.problem && (
        <SettingsRow
          title={status.problem === "unreachable" ? copy.reconnect : text.common.tryAgain}
          detail={copy.problems[status.problem]}
          tone="danger"
          onPress={() => void dispatch(mendCopy())}
        />
      )}
      <SettingsRow
        title={status ? copy.change : copy.keep}
        tone="accent"
        onPress={() => void dispatch(keepCopy())}
      />
      {status && <SettingsRow title={copy.stop} tone="accent" onPress={() => void askToStop()} />}
    </>
  );
}

/** Where the automatic copy is kept, and how fresh it is. */
export function CopySection(): ReactNode {
  const { copy } = useText().backup;
  const moment = useMoment();
  const { data: status = null } = useCopyStatusQuery(undefined, { isOptional: true });
  const isFree = useAppSelector(({ backup }) => backup.step.name === "idle");

  function freshnessOf({ currentAt, problem }: CopyStatus): string {
    if (!currentAt) return copy.notYet;
    const lastCopied = copy.currentAt(moment(currentAt));
    return problem ? `${lastCopied}\n${copy.lacksLater}` : lastCopied;
  }

  if (!folderAbilities.keeps) return null;
  return (
    <SettingsSection title={copy.section} note={copy.note}>
      {status && <SettingsRow title={status.place} detail={freshnessOf(status)} />}
      {isFree && <CopyActions status={status} />}
    </SettingsSection>
  );
}
