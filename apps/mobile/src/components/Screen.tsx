import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { themedStyles } from "../theme/theme";

export function Screen({
  header,
  children,
}: {
  header: ReactNode;
  children?: ReactNode;
}): ReactNode {
  const styles = useStyles();
  const { left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingLeft: left, paddingRight: right }]}>
      {header}
      <View role="main" style={styles.body}>
        {children}
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.page },
  body: { flex: 1 },
}));
