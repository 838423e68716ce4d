import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "../components/controls/Button";
import { useAppDispatch } from "../state/hooks";
import { chooseCopy } from "../state/jobs/backup-jobs";
import { cancelJob } from "../state/jobs/run-job";
import { useText } from "../text/catalogue";
import { BackupCard } from "./BackupCard";
import { useMoment } from "./use-moment";

/** The copies that a folder holds, by when they were made. The newest comes first. */
export function CopyChoice({ timestamps }: { timestamps: readonly string[] }): ReactNode {
  const text = useText();
  const dispatch = useAppDispatch();
  const moment = useMoment();
  const cancel = <Button label={text.common.cancel} onPress={() => dispatch(cancelJob())} />;
  return (
    <BackupCard title={text.backup.copy.whichCopy} lines={[]} actions={cancel}>
      <View style={styles.copies}>
        {[...timestamps.entries()].map(([place, timestamp]) => (
          <Button
            key={place}
            label={place === 0 ? text.backup.copy.newest(moment(timestamp)) : moment(timestamp)}
            look={place === 0 ? "strong" : "plain"}
            onPress={() => dispatch(chooseCopy(place))}
          />
        ))}
      </View>
    </BackupCard>
  );
}

const styles = StyleSheet.create({ copies: { alignItems: "flex-start" } });
