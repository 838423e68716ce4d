import type { MeetupSummary } from "@meetup/model";
import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { MeetupGlance, useIsPlanned, useMeetupLabel } from "../../../components/MeetupGlance";
import { Touch } from "../../../components/Touch";
import { themedStyles } from "../../../theme/theme";
import { RADIUS, SPACE } from "../../../theme/tokens";

export function DayCard({ meetup }: { meetup: MeetupSummary }): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const label = useMeetupLabel(meetup);
  const isPlanned = useIsPlanned(meetup.startAt);

  function open(): void {
    navigation.dispatch(StackActions.push("Meetup", { meetupId: meetup.id }));
  }

  return (
    <Touch label={label} onPress={open} style={[styles.card, isPlanned && styles.planned]}>
      <MeetupGlance meetup={meetup} />
    </Touch>
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    flexDirection: "row",
    paddingHorizontal: SPACE.l - 2,
    paddingVertical: SPACE.m,
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: RADIUS.card,
    backgroundColor: palette.card,
  },
  planned: { borderStyle: "dashed", borderColor: palette.secondary },
}));
