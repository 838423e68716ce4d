import type { YearScope } from "@meetup/model";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "../../components/controls/Button";
import { Text } from "../../components/controls/Text";
import { Photo } from "../../components/diary/Photo";
import { PickerSheet } from "../../components/period/PickerSheet";
import { useText } from "../../text/catalogue";
import { BAR_TEXT_SCALE, RADIUS, READING_WIDTH, SPACE } from "../../theme/tokens";
import { AlbumGrid } from "../album/AlbumGrid";
import type { Mark } from "../album/PhotoMark";

interface Props {
  album: YearScope;
  count: number;
  inUse: readonly string[];
  /** The photo that is being changed. There is none while one is added. */
  current: string | undefined;
  onPick(fileUri: string): void;
  onLeaveOut(): void;
  onClose(): void;
}

export function PhotoChooser({
  inUse,
  current,
  onPick,
  onLeaveOut,
  onClose,
  ...grid
}: Props): ReactNode {
  const words = useText().keepsake;

  function markOf(fileUri: string): Mark | undefined {
    if (fileUri === current) return { label: words.thisPhoto, isChosen: true };
    return inUse.includes(fileUri)
      ? { label: words.inUse, isRefused: current === undefined }
      : undefined;
  }

  return (
    <PickerSheet title={words.choosePhoto} onClose={onClose}>
      {current !== undefined && (
        <View style={styles.current}>
          <Photo fileUri={current} use="thumbnail" style={styles.photo} />
          <View style={styles.beside}>
            <Button
              icon="noPhoto"
              label={words.leaveOut}
              maxTextScale={BAR_TEXT_SCALE}
              onPress={onLeaveOut}
            />
            {inUse.length > 1 && (
              <Text kind="small" tone="secondary" maxFontSizeMultiplier={BAR_TEXT_SCALE}>
                {words.swapHint}
              </Text>
            )}
          </View>
        </View>
      )}
      <AlbumGrid {...grid} picker={{ onPick, markOf }} widest={READING_WIDTH} />
    </PickerSheet>
  );
}

const styles = StyleSheet.create({
  current: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.m,
    paddingHorizontal: SPACE.l,
    paddingBottom: SPACE.m,
  },
  photo: { width: 64, height: 64, borderRadius: RADIUS.control },
  beside: { flex: 1, alignItems: "flex-start" },
});
