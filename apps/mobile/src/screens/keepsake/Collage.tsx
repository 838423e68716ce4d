import { KEEPSAKE_PHOTOS } from "@meetup/model";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Touch } from "../../components/controls/Touch";
import { Photo } from "../../components/diary/Photo";
import { useText } from "../../text/catalogue";
import { inPoints } from "./units";

export interface CollageProps {
  photos: readonly string[];
  onChange(index: number): void;
  onMissing(fileUri: string): void;
}

/** One photo fills it, and more share two columns. Of three, the first has a column to itself. */
export function Collage({ photos, onChange, onMissing }: CollageProps): ReactNode {
  const text = useText();
  const tiles = photos.map((fileUri, index) => (
    <Touch
      key={index}
      label={text.keepsake.changePhoto(index)}
      onPress={() => onChange(index)}
      style={styles.tile}
    >
      <Photo
        fileUri={fileUri}
        use="thumbnail"
        onMissing={() => onMissing(fileUri)}
        style={styles.photo}
      />
    </Touch>
  ));
  const isGrid = tiles.length === KEEPSAKE_PHOTOS;
  const split = isGrid ? 2 : 1;
  const half = [styles.stack, isGrid && styles.across];
  return (
    <View style={[styles.stack, !isGrid && styles.across]}>
      <View style={half}>{tiles.slice(0, split)}</View>
      {tiles.length > split && <View style={half}>{tiles.slice(split)}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  across: { flexDirection: "row" },
  stack: { flex: 1, gap: inPoints(6) },
  tile: { flex: 1 },
  photo: { flex: 1, borderRadius: inPoints(9) },
});
