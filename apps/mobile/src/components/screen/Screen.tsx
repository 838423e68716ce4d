import { createContext, use, type ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { Trouble } from "../../state/cache/screen-reads";
import { themedStyles } from "../../theme/theme";
import { ReadFailure } from "./ReadFailure";

export const TroubleContext = createContext<Trouble | null>(null);

/** Its children stay mounted through trouble with a read, so no typed text or scroll position is lost. */
export function Screen({
  header,
  children,
}: {
  header: ReactNode;
  children?: ReactNode;
}): ReactNode {
  const styles = useStyles();
  const trouble = use(TroubleContext);
  const { left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingLeft: left, paddingRight: right }]}>
      {header}
      <View role="main" style={styles.body}>
        {trouble === "failed" && <ReadFailure />}
        <View
          aria-hidden={trouble === "stale"}
          collapsable={false}
          style={trouble ? styles[trouble] : styles.body}
        >
          {children}
        </View>
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.page },
  body: { flex: 1 },
  stale: { flex: 1, opacity: 0 },
  failed: { display: "none" },
}));
