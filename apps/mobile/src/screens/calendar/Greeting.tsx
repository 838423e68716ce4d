import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect, useRef, type ReactNode } from "react";
import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSequence,
  withSpring,
  withTiming,
} from "react-native-reanimated";
import { Text } from "../../components/controls/Text";
import { Touch } from "../../components/controls/Touch";
import { Character } from "../../components/diary/Character";
import { Prop } from "../../components/diary/Prop";
import { useAnnouncement } from "../../components/hooks/use-announcement";
import { useGreetingQuery } from "../../state/queries/calendar";
import { useProfileQuery } from "../../state/queries/profile";
import { useText } from "../../text/catalogue";
import { MOODS } from "../../theme/prop-art";
import { cardStyle } from "../../theme/surfaces";
import { themedStyles, usePalette } from "../../theme/theme";
import { SPACE, TOUCH } from "../../theme/tokens";

/** Hops when the message changes, once there is somebody to see it. */
function Hop({ message, children }: { message?: string; children: ReactNode }): ReactNode {
  const isInView = useIsFocused();
  const seen = useRef(message);
  const lift = useSharedValue(0);
  const motion = useAnimatedStyle(() => ({
    transform: [{ translateY: lift.get() * -7 }, { rotate: `${lift.get() * -9}deg` }],
  }));
  useEffect(() => {
    if (!isInView) return;
    if (seen.current !== undefined && seen.current !== message) {
      const landing = withSpring(0, { duration: 500, dampingRatio: 0.35 });
      lift.set(withDelay(200, withSequence(withTiming(1, { duration: 140 }), landing)));
    }
    seen.current = message;
  }, [isInView, lift, message]);
  return (
    <Animated.View testID="my-character" style={motion}>
      {children}
    </Animated.View>
  );
}

/** My character, and what it makes of the last thirty days. */
export function Greeting({ isCompact }: { isCompact: boolean }): ReactNode {
  const styles = useStyles();
  const { page } = usePalette();
  const text = useText();
  const navigation = useNavigation();
  const { data: profile } = useProfileQuery();
  const { data: greeting } = useGreetingQuery();
  const message = greeting && text.calendar.greetings[greeting];
  const spoken = useAnnouncement(message, "changes");
  const size = isCompact ? TOUCH : 52;

  return (
    <View style={[styles.row, isCompact && styles.compact]}>
      <Touch
        label={text.calendar.editMyCharacter}
        onPress={() => navigation.navigate("MyCharacter")}
        style={{ width: size, height: size }}
      >
        <Hop message={message}>
          {profile && (
            <Prop art={greeting ? MOODS[greeting] : []} size={size} rim={page}>
              <Character look={profile} size={size} />
            </Prop>
          )}
        </Hop>
      </Touch>
      {message && (
        <View style={[styles.bubble, isCompact && styles.compactBubble]}>
          <View style={styles.tail} />
          <Text kind="excerpt" {...spoken} style={isCompact ? styles.small : styles.large}>
            {message}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.m + 2,
    minHeight: 72,
    paddingHorizontal: SPACE.l,
    paddingTop: SPACE.s + 2,
  },
  compact: { minHeight: 54, paddingTop: SPACE.s - 2 },
  bubble: {
    flexShrink: 1,
    justifyContent: "center",
    minHeight: TOUCH + 2,
    paddingHorizontal: SPACE.l - 2,
    paddingVertical: SPACE.s,
    ...cardStyle(palette),
  },
  compactBubble: { minHeight: 40, paddingHorizontal: SPACE.m, paddingVertical: SPACE.xs },
  tail: {
    position: "absolute",
    top: "50%",
    left: -6,
    width: 10,
    height: 10,
    borderLeftWidth: 1,
    borderBottomWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
    transform: [{ translateY: -5 }, { rotate: "45deg" }],
  },
  large: { fontSize: 16 },
  small: { fontSize: 14, lineHeight: 19 },
}));
