import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "../components/controls/Text";
import { useAnnouncement } from "../components/hooks/use-announcement";
import { cardStyle } from "../theme/surfaces";
import { themedStyles } from "../theme/theme";
import { SPACE } from "../theme/tokens";

interface Props {
  title: string;
  lines: readonly string[];
  isFailure?: boolean;
  children?: ReactNode;
  actions?: ReactNode;
}

export function BackupCard({ title, lines, isFailure, children, actions }: Props): ReactNode {
  const styles = useStyles();
  const spoken = useAnnouncement([title, ...lines].join("\n"), "appears");
  return (
    <View style={[styles.card, isFailure && styles.failure]}>
      <View {...spoken} style={styles.words}>
        <Text kind="strong" tone={isFailure ? "danger" : "text"}>
          {title}
        </Text>
        {lines.map((line) => (
          <Text key={line} kind="caption" tone="secondary">
            {line}
          </Text>
        ))}
      </View>
      {children}
      {actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    width: "100%",
    gap: SPACE.m,
    marginVertical: SPACE.s,
    padding: SPACE.l,
    ...cardStyle(palette),
  },
  failure: { borderColor: palette.danger },
  words: { gap: SPACE.xs },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    columnGap: SPACE.xl,
  },
}));
