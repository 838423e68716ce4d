import { useEffect, useState, type ReactNode } from "react";
import { View } from "react-native";
import { onFailure, recentFailures } from "../../device/failures/failure-log";
import { useText } from "../../text/catalogue";
import { themedStyles } from "../../theme/theme";
import { RADIUS, SPACE } from "../../theme/tokens";
import { Text } from "../controls/Text";

export function useFailures(): string[] {
  const [failures, setFailures] = useState(recentFailures);
  useEffect(() => onFailure(() => setFailures(recentFailures())), []);
  return failures;
}

/** The causes of the last few failures, as one text that can be selected for a bug report. */
export function FailureList(): ReactNode {
  const styles = useStyles();
  const text = useText();
  const failures = useFailures();
  return (
    <View style={styles.card}>
      <Text kind="small" tone="secondary">
        {text.failure.detailsHint}
      </Text>
      <Text kind="small" selectable>
        {failures.join("\n\n")}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    width: "100%",
    gap: SPACE.m,
    marginVertical: SPACE.s,
    padding: SPACE.l,
    borderRadius: RADIUS.card,
    backgroundColor: palette.bar,
  },
}));
