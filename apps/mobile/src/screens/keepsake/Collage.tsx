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
  const [first, second, third, fourth] = tiles;
  return (
    <View style={styles.collage}>
      <View style={styles.column}>{[first, fourth && third]}</View>
      {second && <View style={styles.column}>{[second, fourth ?? third]}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  collage: { flex: 1, flexDirection: "row", gap: inPoints(6) },
  column: { flex: 1, gap: inPoints(6) },
  tile: { flex: 1 },
  photo: { flex: 1, borderRadius: inPoints(9) },
});
