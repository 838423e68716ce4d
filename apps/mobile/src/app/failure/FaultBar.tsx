import type { Fault } from "@meetup/diary";
import type { ReactNode } from "react";
import { View } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";
import { Announcement } from "../../components/controls/Announcement";
import { Button } from "../../components/controls/Button";
import { useText } from "../../text/catalogue";
import { themedStyles } from "../../theme/theme";
import { BAR_TEXT_SCALE, SPACE } from "../../theme/tokens";

interface Props {
  fault: Fault | null;
  onRepair(): void;
  onDismiss(): void;
  children: ReactNode;
}

/** Names damage or a full disk beneath every screen, since any of them may be unable to draw. */
export function FaultBar({ fault, onRepair, onDismiss, children }: Props): ReactNode {
  const styles = useStyles();
  const text = useText();
  const insets = useSafeAreaInsets();
  const { bottom, left, right } = insets;

  return (
    <View style={styles.fill}>
      <SafeAreaInsetsContext value={fault ? { ...insets, bottom: 0 } : insets}>
        <View style={styles.fill}>{children}</View>
      </SafeAreaInsetsContext>
      {fault && (
        <View
          role="region"
          aria-label={text.failure[fault].title}
          style={[
            styles.bar,
            { paddingBottom: bottom, paddingLeft: left + SPACE.l, paddingRight: right + SPACE.l },
          ]}
        >
          <View style={styles.words}>
            <Announcement message={text.failure[fault].title} maxTextScale={BAR_TEXT_SCALE} />
          </View>
          <Button
            look="strong"
            label={fault === "damaged" ? text.repair.shortAction : text.failure.dismiss}
            maxTextScale={BAR_TEXT_SCALE}
            onPress={fault === "damaged" ? onRepair : onDismiss}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  fill: { flex: 1, overflow: "hidden" },
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.m,
    borderTopWidth: 1,
    borderTopColor: palette.danger,
    backgroundColor: palette.card,
  },
  words: { flex: 1, paddingVertical: SPACE.s },
}));
