import type { ReactNode } from "react";
import { View } from "react-native";
import { themedStyles } from "../../theme/theme";
import { RADIUS, SPACE } from "../../theme/tokens";
import { Announcement } from "./Announcement";
import { Button } from "./Button";

interface Props {
  message: string;
  action: string;
  onPress(): void;
}

/** A remark with one thing to do about it, which drops below it when large text needs the width. */
export function Banner({ message, action, onPress }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.banner}>
      <View style={styles.message}>
        <Announcement message={message} tone="text" />
      </View>
      <Button look="strong" label={action} onPress={onPress} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  banner: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACE.m,
    marginVertical: 2,
    paddingHorizontal: SPACE.m,
    borderRadius: RADIUS.control,
    backgroundColor: palette.selection,
  },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 170, paddingVertical: SPACE.m },
}));
