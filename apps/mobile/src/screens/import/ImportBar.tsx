import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Announcement } from "../../components/controls/Announcement";
import { Button } from "../../components/controls/Button";
import { ProgressBar } from "../../components/controls/ProgressBar";
import { useText } from "../../text/catalogue";
import { READING_COLUMN } from "../../theme/surfaces";
import { themedStyles } from "../../theme/theme";
import { BAR_TEXT_SCALE, SPACE } from "../../theme/tokens";

interface Props {
  label: string;
  /** Why the last tap led nowhere. */
  obstacle?: string;
  percent?: number | null;
  onPress(): void;
}

/** Fixed under the page, so that the next step is never a long scroll away. */
export function ImportBar({ label, obstacle, percent = null, onPress }: Props): ReactNode {
  const styles = useStyles();
  const { importing } = useText();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingBottom: bottom + SPACE.l }]}>
      {percent === null ? (
        <>
          {obstacle && <Announcement message={obstacle} maxTextScale={BAR_TEXT_SCALE} />}
          <Button look="filled" label={label} maxTextScale={BAR_TEXT_SCALE} onPress={onPress} />
        </>
      ) : (
        <>
          <Announcement
            message={importing.keepOpen}
            tone="secondary"
            maxTextScale={BAR_TEXT_SCALE}
          />
          <ProgressBar label={importing.writing} percent={percent} />
        </>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: {
    ...READING_COLUMN,
    gap: SPACE.s,
    paddingHorizontal: SPACE.l,
    paddingTop: SPACE.m,
    borderTopWidth: 1,
    borderTopColor: palette.divider,
  },
}));
