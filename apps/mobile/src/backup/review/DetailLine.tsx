import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "../../components/controls/Text";
import { Character } from "../../components/diary/Character";
import { Photo } from "../../components/diary/Photo";
import { RADIUS, SPACE } from "../../theme/tokens";
import type { Detail } from "./describe";

const MOST_FACES = 4;

export function DetailLine({
  label,
  value,
  isWritten,
  isWarning,
  faces,
  photos,
}: Detail): ReactNode {
  return (
    <View style={styles.detail}>
      {label !== undefined && (
        <Text kind="small" tone="secondary">
          {label}
        </Text>
      )}
      <View style={styles.row}>
        {faces?.slice(0, MOST_FACES).map((look, place) => (
          <Character key={place} look={look} size={26} />
        ))}
        <Text
          kind={isWritten ? "excerpt" : isWarning ? "small" : "caption"}
          tone={isWarning ? "danger" : "text"}
          style={styles.value}
        >
          {value}
        </Text>
      </View>
      {photos && photos.length > 0 && (
        <View style={[styles.row, styles.photos]}>
          {photos.map(({ id, fileUri }) => (
            <Photo key={id} fileUri={fileUri} use="thumbnail" style={styles.photo} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  detail: { gap: 2 },
  row: { flexDirection: "row", alignItems: "center", gap: SPACE.xs + 2 },
  value: { flex: 1, textAlign: "left" },
  photos: { flexWrap: "wrap", paddingTop: 2 },
  photo: { width: 44, height: 44, borderRadius: RADIUS.control },
});
