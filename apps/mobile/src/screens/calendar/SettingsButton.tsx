import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View } from "react-native";
import { IconButton } from "../../components/controls/IconButton";
import { useAppSelector } from "../../state/hooks";
import { useBackupStatusQuery, useCopyStatusQuery } from "../../state/queries/backups";
import { awaitsReading } from "../../state/slices/backup";
import { useText } from "../../text/catalogue";
import { themedStyles } from "../../theme/theme";
import { RADIUS } from "../../theme/tokens";

/** The gear, with a dot when a backup is due, or the last one or the kept copy has something to report. */
export function SettingsButton(): ReactNode {
  const styles = useStyles();
  const text = useText();
  const navigation = useNavigation();
  const { data: status } = useBackupStatusQuery(undefined, { isOptional: true });
  const hasReport = useAppSelector(({ backup }) => awaitsReading(backup.step));
  const { data: copy } = useCopyStatusQuery(undefined, { isOptional: true });
  const mark = [
    hasReport && text.backup.hasReport,
    copy?.problem && text.backup.copy.needsAttention,
    status?.isDue && text.backup.due,
  ].find(Boolean);
  return (
    <View>
      <IconButton
        label={text.common.settings}
        icon="gear"
        onPress={() => navigation.navigate("Settings")}
      />
      {mark && <View accessible role="img" aria-label={mark} style={styles.mark} />}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  mark: {
    position: "absolute",
    top: 6,
    right: 6,
    width: 12,
    height: 12,
    borderWidth: 2,
    borderColor: palette.bar,
    borderRadius: RADIUS.round,
    backgroundColor: palette.accent,
    pointerEvents: "none",
  },
}));
