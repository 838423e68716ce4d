import type { ReactNode } from "react";
import { Platform, View } from "react-native";
import { Text, type Tone } from "../../components/controls/Text";
import { Touch } from "../../components/controls/Touch";
import { useText } from "../../text/catalogue";
import { themedStyles } from "../../theme/theme";
import { SPACE, TOUCH } from "../../theme/tokens";

interface Props {
  title: string;
  /** A grey second line. */
  detail?: string;
  tone?: Tone;
  /** Sets the title in the serif, as something that the user wrote. */
  isWritten?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Makes the row a button. */
  onPress?(): void;
  /** The button's name, where it should be more than the title. */
  label?: string;
}

export function SettingsRow({
  title,
  detail,
  tone,
  isWritten = false,
  leading,
  trailing,
  onPress,
  label,
}: Props): ReactNode {
  const styles = useStyles();
  const { writing } = useText();
  const content = (
    <>
      {leading}
      <View style={styles.lines}>
        <Text kind={isWritten ? "body" : "control"} tone={tone} style={styles.title}>
          {title}
        </Text>
        {detail !== undefined && (
          <Text kind="small" tone="secondary">
            {detail}
          </Text>
        )}
      </View>
      {trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  // A browser has no hints, so there the second line is part of the name.
  const name = detail && Platform.OS === "web" ? writing.series([title, detail]) : title;
  return (
    <Touch
      label={label ?? name}
      accessibilityHint={label === undefined ? detail : undefined}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touch>
  );
}

const useStyles = themedStyles((palette) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.m,
    minHeight: TOUCH + SPACE.s,
    paddingVertical: SPACE.s + 2,
    borderBottomWidth: 1,
    borderBottomColor: palette.divider,
  },
  lines: { flex: 1 },
  title: { textAlign: "left" },
}));
