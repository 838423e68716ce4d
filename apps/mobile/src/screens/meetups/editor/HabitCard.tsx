import type { Habit } from "@meetup/model";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "../../../components/controls/Text";
import { Touch } from "../../../components/controls/Touch";
import { Character } from "../../../components/diary/Character";
import { useText } from "../../../text/catalogue";
import { cardStyle, chosenStyle } from "../../../theme/surfaces";
import { themedStyles } from "../../../theme/theme";
import { SPACE } from "../../../theme/tokens";

interface Props {
  habit: Habit;
  /** Empty for Other, which says nothing. */
  purpose: string;
  isOn: boolean;
  mostWidth: number;
  onPress(): void;
}

const FACE_SIZE = 26;
const FACE_GAP = 2;
const MOST_FACES = 12;

export function HabitCard({ habit, purpose, isOn, mostWidth, onPress }: Props): ReactNode {
  const styles = useStyles();
  const text = useText();
  const { friends, place } = habit;
  const who = text.meetups.friends(friends);
  const what = text.writing.line([purpose, place].filter(Boolean));
  const faces = friends.slice(0, MOST_FACES);
  // A large group huddles, since it is by its faces that a habit is known.
  const room = mostWidth - SPACE.m * 2 - FACE_SIZE;
  const width = Math.min(FACE_SIZE + FACE_GAP, room / faces.length);
  return (
    <Touch
      label={text.writing.series([who, what].filter(Boolean))}
      aria-pressed={isOn}
      accessibilityState={{ selected: isOn }}
      onPress={onPress}
      style={[styles.card, isOn && styles.on, { maxWidth: mostWidth }]}
    >
      <View style={[styles.faces, { paddingRight: Math.max(0, FACE_SIZE - width) }]}>
        {faces.map((friend) => (
          <View key={friend.id} style={{ width }}>
            <Character look={friend} size={FACE_SIZE} />
          </View>
        ))}
      </View>
      <Text kind="small" numberOfLines={1} style={styles.words}>
        {who}
      </Text>
      {what !== "" && (
        <Text kind="small" tone="secondary" numberOfLines={1} style={styles.words}>
          {what}
        </Text>
      )}
    </Touch>
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    gap: SPACE.xs,
    minWidth: 88,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.s,
    ...cardStyle(palette),
  },
  on: chosenStyle(palette),
  faces: { flexDirection: "row" },
  words: { textAlign: "left" },
}));
