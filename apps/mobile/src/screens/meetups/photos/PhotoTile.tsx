import type { TrayTile } from "@meetup/diary";
import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { Icon } from "../../../components/controls/Icon";
import { Text } from "../../../components/controls/Text";
import { Touch } from "../../../components/controls/Touch";
import { Photo } from "../../../components/diary/Photo";
import { useText } from "../../../text/catalogue";
import { themedStyles, usePalette } from "../../../theme/theme";
import { BAR_TEXT_SCALE, RADIUS, SPACE } from "../../../theme/tokens";
import { Badge } from "./Badge";
import { BadgeButton } from "./BadgeButton";

interface Props {
  photo: TrayTile["photo"];
  index: number;
  count: number;
  isChosen: boolean;
  onPress(): void;
  onStep(step: -1 | 1): void;
  onRemove(): void;
}

export function PhotoTile(props: Props): ReactNode {
  const text = useText();
  const { photo, index, count, isChosen, onPress, onStep, onRemove } = props;
  const styles = useStyles();
  const { accent } = usePalette();
  const actions = [
    ...(index > 0 ? [{ name: "moveEarlier", label: text.photos.moveEarlier }] : []),
    ...(index < count - 1 ? [{ name: "moveLater", label: text.photos.moveLater }] : []),
  ];

  return (
    <>
      {typeof photo === "string" ? (
        <View
          accessible
          role="progressbar"
          aria-label={text.photos[photo](index)}
          style={[styles.tile, styles.pending]}
        >
          {photo === "working" ? (
            <ActivityIndicator aria-hidden color={accent} />
          ) : (
            <Icon name="photo" tone="secondary" />
          )}
        </View>
      ) : (
        <Touch
          label={text.photos.arrange(index, count)}
          aria-expanded={count > 1 ? isChosen : undefined}
          accessibilityActions={actions}
          onAccessibilityAction={({ nativeEvent }) =>
            onStep(nativeEvent.actionName === "moveEarlier" ? -1 : 1)
          }
          onPress={onPress}
          style={styles.tile}
        >
          <Photo
            fileUri={photo.fileUri}
            use="thumbnail"
            label={text.photos.name(index, count)}
            style={styles.tile}
          />
        </Touch>
      )}
      {isChosen && <View style={[StyleSheet.absoluteFill, styles.ring]} />}
      {index === 0 && count > 1 && (
        <Badge style={styles.cover}>
          <Text kind="tab" maxFontSizeMultiplier={BAR_TEXT_SCALE}>
            {text.photos.cover}
          </Text>
        </Badge>
      )}
      <BadgeButton
        label={text.photos.remove(index)}
        icon="close"
        size={24}
        onPress={onRemove}
        style={styles.remove}
      />
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  tile: { flex: 1, borderRadius: RADIUS.control },
  pending: { alignItems: "center", justifyContent: "center", backgroundColor: palette.divider },
  ring: {
    margin: -4,
    borderWidth: 2,
    borderColor: palette.accent,
    borderRadius: RADIUS.control + 4,
    pointerEvents: "none",
  },
  cover: {
    position: "absolute",
    left: SPACE.xs,
    bottom: SPACE.xs,
    paddingHorizontal: SPACE.s - 1,
    paddingVertical: 2,
  },
  // Over half of the target hangs outside the tile, so that a tap near its middle can't remove it.
  remove: { position: "absolute", top: -SPACE.l, right: -SPACE.l },
}));
