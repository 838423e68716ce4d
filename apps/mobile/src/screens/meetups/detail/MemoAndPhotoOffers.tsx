import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "../../../components/controls/Icon";
import { Text } from "../../../components/controls/Text";
import { Touch } from "../../../components/controls/Touch";
import { useText } from "../../../text/catalogue";
import { themedStyles } from "../../../theme/theme";
import { RADIUS, SPACE } from "../../../theme/tokens";

const OFFERS = [
  { focus: "memo", icon: "notebook" },
  { focus: "photos", icon: "addPhoto" },
] as const;

interface Props {
  meetupId: string;
  hasMemo: boolean;
}

/** For a meetup with no photo. Each opens the editor at that field. */
export function MemoAndPhotoOffers({ meetupId, hasMemo }: Props): ReactNode {
  const styles = useStyles();
  const text = useText();
  const navigation = useNavigation();
  return (
    <View style={styles.offers}>
      {OFFERS.filter(({ focus }) => focus !== "memo" || !hasMemo).map(({ focus, icon }) => (
        <Touch
          key={focus}
          label={text.meetups.offers[focus]}
          onPress={() => navigation.navigate("MeetupEditor", { meetupId, focus })}
          style={styles.offer}
        >
          <Icon name={icon} />
          <Text kind="caption" tone="accent" style={styles.label}>
            {text.meetups.offers[focus]}
          </Text>
        </Touch>
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  offers: { flexDirection: "row", gap: SPACE.s },
  offer: {
    flex: 1,
    alignItems: "center",
    gap: SPACE.s - 2,
    paddingHorizontal: SPACE.s,
    paddingVertical: SPACE.xl,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: palette.accent,
    borderRadius: RADIUS.card,
  },
  label: { textAlign: "center" },
}));
