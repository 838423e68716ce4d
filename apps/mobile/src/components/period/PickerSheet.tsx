import { useEffect, useEffectEvent, type ReactNode } from "react";
import { Modal, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { onDismissKey } from "../../device/dialogs/dismiss-key";
import { useText } from "../../text/catalogue";
import { READING_COLUMN } from "../../theme/surfaces";
import { themedStyles } from "../../theme/theme";
import { BAR_TEXT_SCALE, RADIUS, SPACE } from "../../theme/tokens";
import { IconButton } from "../controls/IconButton";
import { Press } from "../controls/Press";
import { Text } from "../controls/Text";
import { useIsInFront } from "../hooks/use-is-in-front";

interface Props {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** A panel at the foot of the screen, where a thumb reaches. It is open while it is mounted. */
export function PickerSheet({ title, onClose, children }: Props): ReactNode {
  const styles = useStyles();
  const text = useText();
  const { top, bottom } = useSafeAreaInsets();
  const close = useEffectEvent(onClose);
  const isInFront = useIsInFront();
  useEffect(() => (isInFront ? onDismissKey(() => close()) : close()), [isInFront]);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={["portrait", "landscape"]}
      aria-label={title}
      onRequestClose={onClose}
    >
      <View style={[styles.scrim, { paddingTop: top }]}>
        <Press aria-hidden tabIndex={-1} onPress={onClose} style={styles.outside} />
        <View style={[styles.sheet, { paddingBottom: bottom + SPACE.m }]}>
          <View style={styles.head}>
            <Text
              role="heading"
              kind="section"
              maxFontSizeMultiplier={BAR_TEXT_SCALE}
              style={styles.title}
            >
              {title}
            </Text>
            <IconButton label={text.common.close} icon="close" tone="secondary" onPress={onClose} />
          </View>
          {children}
        </View>
      </View>
    </Modal>
  );
}

const useStyles = themedStyles((palette) => ({
  scrim: { flex: 1, backgroundColor: palette.scrim },
  outside: { flexGrow: 1 },
  sheet: {
    flexShrink: 1,
    ...READING_COLUMN,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    backgroundColor: palette.page,
  },
  head: { flexDirection: "row", alignItems: "center", padding: SPACE.s, paddingLeft: SPACE.l },
  title: { flex: 1 },
}));
