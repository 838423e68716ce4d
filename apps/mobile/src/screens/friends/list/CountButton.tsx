import type { FriendOverview } from "@meetup/model";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Icon } from "../../../components/controls/Icon";
import { Text } from "../../../components/controls/Text";
import { Touch } from "../../../components/controls/Touch";
import { useTextRoom } from "../../../components/hooks/use-text-room";
import { useText } from "../../../text/catalogue";
import { SPACE } from "../../../theme/tokens";

interface Props {
  friend: FriendOverview;
  onPress(): void;
}

/** On a narrower screen, or with larger text, the number stands alone to leave the name its room. */
const WORDS_FROM = 350;

/** The end of a friend's row, which opens their page. */
export function CountButton({ friend, onPress }: Props): ReactNode {
  const text = useText();
  const { name, meetupCount } = friend;
  const wordsFor = useTextRoom() < WORDS_FROM ? text.writing.figure : text.friendPage.count;
  return (
    <Touch label={text.friendPage.open(name, meetupCount)} onPress={onPress} style={styles.target}>
      <Text kind="small" tone="secondary">
        {wordsFor(meetupCount)}
      </Text>
      <Icon name="right" tone="secondary" size={15} />
    </Touch>
  );
}

const styles = StyleSheet.create({
  target: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: SPACE.xs,
    paddingLeft: SPACE.s,
  },
});
