import type { Look } from "@meetup/model";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "../../components/controls/Text";
import { Character } from "../../components/diary/Character";
import { useAnnouncement } from "../../components/hooks/use-announcement";
import { useText } from "../../text/catalogue";
import { BAR_TEXT_SCALE, SPACE } from "../../theme/tokens";

/** The remark keeps its one line while it is empty, so that no swatch moves under the finger. */
export function CharacterPreview({ look, remark }: { look: Look; remark?: string }): ReactNode {
  const { colors, faces, preview } = useText().friends;
  const spoken = useAnnouncement(remark, "changes");
  const label = preview(colors[look.colorIndex] ?? "", faces[look.faceIndex] ?? "");
  return (
    <View style={styles.preview}>
      <View accessible role="img" aria-label={label}>
        <Character look={look} size={112} />
      </View>
      {remark !== undefined && (
        <Text
          {...spoken}
          kind="small"
          tone="secondary"
          numberOfLines={1}
          maxFontSizeMultiplier={BAR_TEXT_SCALE}
          style={styles.remark}
        >
          {remark || "\u00a0"}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { alignItems: "center" },
  remark: { marginBottom: -SPACE.m },
});
