import type { PhotoTray } from "@meetup/diary";
import { useSyncExternalStore, type ReactNode } from "react";
import { ActivityIndicator, View } from "react-native";
import { Announcement } from "../../../components/Announcement";
import { useText } from "../../../text/catalogue";
import { themedStyles, usePalette } from "../../../theme/theme";
import { SPACE } from "../../../theme/tokens";

interface Props {
  tray: PhotoTray;
  isSaveWaiting: boolean;
}

/** Under the header: what the user must see, wherever the form is scrolled to. */
export function PhotoBar({ tray, isSaveWaiting }: Props): ReactNode {
  const styles = useStyles();
  const text = useText();
  const { accent } = usePalette();
  const hasLostPhotos = useSyncExternalStore(tray.subscribe, () => tray.state().hasLostPhotos);
  if (!isSaveWaiting && !hasLostPhotos) return null;
  return (
    <View style={styles.bar}>
      {isSaveWaiting && <ActivityIndicator aria-hidden color={accent} />}
      <View style={styles.message}>
        <Announcement
          message={isSaveWaiting ? text.photos.saveWaits : text.photos.lost}
          tone="text"
        />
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
