import type { PhotoTray, TrayProblems } from "@meetup/diary";
import { useState, useSyncExternalStore, type ReactNode } from "react";
import { ActivityIndicator, View } from "react-native";
import { Announcement } from "../../../components/controls/Announcement";
import { IconButton } from "../../../components/controls/IconButton";
import { useText } from "../../../text/catalogue";
import { themedStyles, usePalette } from "../../../theme/theme";
import { BAR_TEXT_SCALE, SPACE } from "../../../theme/tokens";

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
  const problems = useSyncExternalStore(tray.subscribe, () => tray.state().problems);
  const [closed, setClosed] = useState<TrayProblems>();
  const failures = problems === closed ? [] : text.photos.problems(problems);
  return (
    <>
      {(isSaveWaiting || hasLostPhotos) && (
        <View style={styles.bar}>
          {isSaveWaiting && <ActivityIndicator aria-hidden color={accent} />}
          <View style={styles.message}>
            <Announcement
              message={isSaveWaiting ? text.photos.saveWaits : text.photos.lost}
              tone="text"
            />
          </View>
        </View>
      )}
      {failures.length > 0 && (
        <View style={[styles.bar, styles.closable]}>
          <View style={styles.message}>
            {failures.map((message) => (
              <Announcement
                key={message}
                message={message}
                tone="text"
                maxTextScale={BAR_TEXT_SCALE}
              />
            ))}
          </View>
          <IconButton label={text.common.close} icon="close" onPress={() => setClosed(problems)} />
        </View>
      )}
    </>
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
  closable: {
    justifyContent: "space-between",
    paddingVertical: SPACE.s,
    paddingLeft: SPACE.l,
    paddingRight: SPACE.xs,
  },
  message: { flexShrink: 1, gap: SPACE.xs },
}));
