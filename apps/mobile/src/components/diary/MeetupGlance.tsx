import type { ReactNode } from "react";
import { PixelRatio, StyleSheet, View } from "react-native";
import { useText } from "../../text/catalogue";
import { RADIUS, SPACE } from "../../theme/tokens";
import { marked } from "../controls/Marked";
import { Text } from "../controls/Text";
import { Faces } from "./Faces";
import { Photo } from "./Photo";
import type { Glance } from "./use-glance";

/** Past this scale of text, the cover gives most of its room to the words. */
const LARGE_TEXT = 1.5;

interface Props {
  glance: Glance;
  /** Of the search that found it. */
  words?: readonly string[];
}

/** The inside of a Day sheet card or a list row, to be put in a row. */
export function MeetupGlance({ glance, words }: Props): ReactNode {
  const { time, purpose, noPlace, planned, title, names } = glance;
  const { friends, memoLine, coverUri } = glance.meetup;
  const dot = useText().writing.line(["", ""]);
  return (
    <>
      <View style={styles.lines}>
        <Text kind="small" tone="secondary">
          {purpose === "" ? time : time + dot}
          {purpose !== "" && marked(purpose, words)}
          {noPlace !== "" && dot + noPlace}
          {planned !== "" && (
            <Text kind="label" tone="accent">
              {dot + planned}
            </Text>
          )}
        </Text>
        <Text kind="section" numberOfLines={2} style={styles.written}>
          {marked(title, words)}
        </Text>
        <View style={styles.friends}>
          <Faces friends={friends} />
          <Text kind="small" tone="secondary" numberOfLines={1} style={styles.names}>
            {marked(names, words)}
          </Text>
        </View>
        {memoLine !== "" && (
          <Text kind="excerpt" numberOfLines={words ? 3 : 1} style={styles.written}>
            {marked(memoLine, words)}
          </Text>
        )}
      </View>
      {coverUri !== null && (
        <Photo
          fileUri={coverUri}
          use="thumbnail"
          style={[styles.cover, PixelRatio.getFontScale() > LARGE_TEXT && styles.small]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  lines: { flex: 1, gap: 2 },
  cover: {
    alignSelf: "flex-start",
    width: 76,
    height: 76,
    borderRadius: RADIUS.control,
  },
  small: { width: 40, height: 40 },
  friends: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: 2,
    paddingVertical: SPACE.xs,
  },
  // With no room beside the faces, the names go below them.
  names: { flexGrow: 1, flexShrink: 1, flexBasis: 56, paddingLeft: SPACE.s - 2, textAlign: "left" },
  // Right-to-left text would otherwise drift away from the lines around it.
  written: { textAlign: "left" },
});
