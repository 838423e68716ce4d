import type { FriendOverview } from "@meetup/model";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "../../../components/controls/Icon";
import { Text } from "../../../components/controls/Text";
import { Touch } from "../../../components/controls/Touch";
import { useTextRoom } from "../../../components/hooks/use-text-room";
import { useText } from "../../../text/catalogue";
import { themedStyles } from "../../../theme/theme";
import { RADIUS, SPACE, TOUCH } from "../../../theme/tokens";

interface Props {
  friend: FriendOverview;
  onPress(): void;
}

/** On a narrower screen, or with larger text, the number stands alone to leave the name its room. */
const WORDS_FROM = 350;

/** The end of a friend's row, which opens their page. */
export function CountButton({ friend, onPress }: Props): ReactNode {
  const styles = useStyles();
  const text = useText();
  const { name, meetupCount } = friend;
  const wordsFor = useTextRoom() < WORDS_FROM ? text.writing.figure : text.friendPage.count;
  return (
    <Touch label={text.friendPage.open(name, meetupCount)} onPress={onPress} style={styles.target}>
      <View style={styles.pill}>
        <Text kind="caption" tone="accent">
          {wordsFor(meetupCount)}
        </Text>
        <Icon name="right" size={15} />
      </View>
    </Touch>
  );
}

const useStyles = themedStyles((palette) => ({
  target: { flexGrow: 1, justifyContent: "center" },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.xs,
    minHeight: TOUCH - 4,
    paddingLeft: SPACE.l - 2,
    paddingRight: SPACE.s,
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: RADIUS.round,
  },
}));
