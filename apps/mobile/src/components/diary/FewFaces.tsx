import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "../../theme/tokens";
import { Character } from "./Character";

const POSES = [
  { look: { colorIndex: 6, faceIndex: 1 }, size: 52, rotate: "-10deg" },
  { look: { colorIndex: 2, faceIndex: 2 }, size: 68, rotate: "0deg" },
  { look: { colorIndex: 9, faceIndex: 3 }, size: 52, rotate: "10deg" },
];

/** Three characters, to keep an empty screen company. */
export function FewFaces(): ReactNode {
  return (
    <View style={styles.row}>
      {POSES.map(({ look, size, rotate }) => (
        <View key={rotate} style={{ transform: [{ rotate }] }}>
          <Character look={look} size={size} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-end", alignSelf: "center", gap: SPACE.xs },
});
