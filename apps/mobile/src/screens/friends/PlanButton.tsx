import type { DateKey, FriendFace } from "@meetup/model";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "../../components/controls/Text";
import { Touch } from "../../components/controls/Touch";
import { useText } from "../../text/catalogue";
import { chosenStyle } from "../../theme/surfaces";
import { themedStyles } from "../../theme/theme";
import { RADIUS, SPACE, TOUCH } from "../../theme/tokens";
import { useAddMeetup } from "../meetups/use-add-meetup";

/** Opens the editor on a meetup with this friend. */
export function PlanButton({ friend, day }: { friend: FriendFace; day: DateKey }): ReactNode {
  const styles = useStyles();
  const text = useText();
  const addMeetup = useAddMeetup();
  return (
    <Touch
      label={text.friends.planWith(friend.name)}
      onPress={() => addMeetup(day, { friendIds: [friend.id] })}
      style={styles.target}
    >
      <View style={styles.pill}>
        <Text kind="caption" tone="accent">
          {text.friends.plan}
        </Text>
      </View>
    </Touch>
  );
}

const useStyles = themedStyles((palette) => ({
  target: { alignItems: "center", justifyContent: "center" },
  pill: {
    justifyContent: "center",
    minHeight: TOUCH - 4,
    paddingHorizontal: SPACE.l - 2,
    borderWidth: 1,
    borderRadius: RADIUS.round,
    ...chosenStyle(palette),
  },
}));
