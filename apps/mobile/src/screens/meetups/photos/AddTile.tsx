import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";
import { Icon } from "../../../components/controls/Icon";
import { Text } from "../../../components/controls/Text";
import { Touch } from "../../../components/controls/Touch";
import { useText } from "../../../text/catalogue";
import { themedStyles, usePalette } from "../../../theme/theme";
import { BAR_TEXT_SCALE, RADIUS, SPACE } from "../../../theme/tokens";
import type { Point } from "./grid";

interface Props {
  corner: Point;
  size: number;
  /** The picker may have closed and still be fetching the originals. */
  isBusy: boolean;
  onPress(): void;
}

export function AddTile({ corner, size, isBusy, onPress }: Props): ReactNode {
  const styles = useStyles();
  const text = useText();
  const { accent } = usePalette();
  return (
    <Touch
      label={text.photos.add}
      onPress={onPress}
      style={[styles.tile, { left: corner.x, top: corner.y, width: size, height: size }]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={accent} style={styles.spinner} />
      ) : (
        <Icon name="addPhoto" />
      )}
      <Text kind="small" tone="accent" maxFontSizeMultiplier={BAR_TEXT_SCALE} style={styles.label}>
        {text.photos.add}
      </Text>
    </Touch>
  );
}

const useStyles = themedStyles((palette) => ({
  tile: {
    position: "absolute",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.xs,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: palette.accent,
    borderRadius: RADIUS.control,
  },
  spinner: { height: 24 },
  label: { textAlign: "center" },
}));
