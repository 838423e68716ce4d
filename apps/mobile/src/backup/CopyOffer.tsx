import { useState, type ReactNode } from "react";
import { Button } from "../components/controls/Button";
import { folderAbilities } from "../device/copy/copy-store";
import { useAppDispatch } from "../state/hooks";
import { keepCopyWhereRestored } from "../state/jobs/backup-jobs";
import { useCopyStatusQuery } from "../state/queries/backups";
import { useText } from "../text/catalogue";
import { BackupCard } from "./BackupCard";

/** After a restore from a folder. A card and no dialog, as the user may have left Settings. */
export function CopyOffer({ place }: { place: string }): ReactNode {
  const { goOn } = useText().backup.copy;
  const dispatch = useAppDispatch();
  const { data: status } = useCopyStatusQuery(undefined, { isOptional: true });
  const [isTaken, setIsTaken] = useState(false);
  if (isTaken || !folderAbilities.keeps || status?.problem === null) return null;
  const take = (): void => void dispatch(keepCopyWhereRestored()).then(setIsTaken);
  const keep = <Button label={goOn.keep} look="strong" onPress={take} />;
  return <BackupCard title={goOn.question(place)} lines={[goOn.note]} actions={keep} />;
}
