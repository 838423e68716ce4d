import type { CopyLabel } from "@meetup/backup";
import { Fragment, type ReactNode } from "react";
import { View } from "react-native";
import { Button } from "../components/controls/Button";
import { Text } from "../components/controls/Text";
import { Touch } from "../components/controls/Touch";
import { useAppDispatch } from "../state/hooks";
import { chooseCopy } from "../state/jobs/backup-jobs";
import { cancelJob } from "../state/jobs/run-job";
import { useText } from "../text/catalogue";
import { themedStyles } from "../theme/theme";
import { SPACE } from "../theme/tokens";
import { BackupCard } from "./BackupCard";
import { useMoment } from "./use-moment";

/** Enough of an installation's id to tell it from the others, and to find its subfolder. */
const TAG_LENGTH = 4;

function CopyRow({ copy, place }: { copy: CopyLabel; place: number }): ReactNode {
  const styles = useStyles();
  const { backup, writing } = useText();
  const dispatch = useAppDispatch();
  const moment = useMoment()(copy.madeAt);
  const title = place === 0 ? backup.copy.newest(moment) : moment;
  const counts = copy.counts && backup.copy.counts(copy.counts);
  return (
    <Touch
      label={counts ? writing.series([title, counts]) : title}
      onPress={() => dispatch(chooseCopy(place))}
      style={styles.row}
    >
      <Text kind="control" tone="accent">
        {title}
      </Text>
      {counts && <Text kind="caption">{counts}</Text>}
    </Touch>
  );
}

/** The copies that a folder holds. None is singled out, as the newest may be a nearly empty diary. */
export function CopyChoice({ copies }: { copies: readonly CopyLabel[] }): ReactNode {
  const styles = useStyles();
  const text = useText();
  const dispatch = useAppDispatch();
  const { whichCopy, fromHere, fromElsewhere } = text.backup.copy;
  const hasSeveralDiaries = new Set(copies.map(({ installation }) => installation)).size > 1;
  const cancel = <Button label={text.common.cancel} onPress={() => dispatch(cancelJob())} />;
  return (
    <BackupCard title={whichCopy} lines={[]} actions={cancel}>
      <View>
        {[...copies.entries()].map(([place, copy]) => (
          <Fragment key={place}>
            {hasSeveralDiaries && copy.installation !== copies[place - 1]?.installation && (
              <Text
                role="heading"
                aria-level={3}
                kind="small"
                tone="secondary"
                style={place > 0 && styles.laterHeading}
              >
                {copy.isOwn ? fromHere : fromElsewhere(copy.installation.slice(-TAG_LENGTH))}
              </Text>
            )}
            <CopyRow copy={copy} place={place} />
          </Fragment>
        ))}
      </View>
    </BackupCard>
  );
}

const useStyles = themedStyles((palette) => ({
  row: {
    alignItems: "flex-start",
    paddingVertical: SPACE.s,
    borderBottomWidth: 1,
    borderBottomColor: palette.divider,
  },
  laterHeading: { marginTop: SPACE.l },
}));
