import type { MeetupDetail } from "@meetup/model";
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

/** For whichever the meetup lacks. Each opens the editor at that field. */
export function MemoAndPhotoOffers({ meetup }: { meetup: MeetupDetail }): ReactNode {
  const styles = useStyles();
  const text = useText();
  const navigation = useNavigation();
  const offers = OFFERS.filter(({ focus }) => meetup[focus].length === 0);
  if (offers.length === 0) return null;
  return (
    <View style={styles.offers}>
      {offers.map(({ focus, icon }) => (
        <Touch
          key={focus}
          label={text.meetups.offers[focus]}
          onPress={() => navigation.navigate("MeetupEditor", { meetupId: meetup.id, focus })}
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
