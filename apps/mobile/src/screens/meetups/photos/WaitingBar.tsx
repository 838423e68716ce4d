import type { ReactNode } from "react";
import { ActivityIndicator, View } from "react-native";
import { Announcement } from "../../../components/Announcement";
import { useText } from "../../../text/catalogue";
import { themedStyles, usePalette } from "../../../theme/theme";
import { SPACE } from "../../../theme/tokens";

/** Under the header, beside the Save that was tapped. */
export function WaitingBar(): ReactNode {
  const styles = useStyles();
  const text = useText();
  const { accent } = usePalette();
  return (
    <View style={styles.bar}>
      <ActivityIndicator aria-hidden color={accent} />
      <View style={styles.message}>
        <Announcement message={text.photos.saveWaits} tone="text" />
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.s,
    padding: SPACE.m,
    backgroundColor: palette.selection,
  },
  message: { flexShrink: 1 },
}));
