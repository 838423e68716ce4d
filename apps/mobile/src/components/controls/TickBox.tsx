import type { ReactNode } from "react";
import { View } from "react-native";
import { themedStyles } from "../../theme/theme";
import { Icon } from "./Icon";

/** Only the picture of a checkbox. The row that holds it is the control. */
export function TickBox({ isTicked }: { isTicked: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.box, isTicked && styles.ticked]}>
      {isTicked && <Icon name="check" size={16} />}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  box: { width: 20, height: 20, borderWidth: 2, borderRadius: 4, borderColor: palette.secondary },
  ticked: { borderColor: palette.accent },
}));
