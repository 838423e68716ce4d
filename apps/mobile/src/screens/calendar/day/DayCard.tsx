import type { MeetupSummary } from "@meetup/model";
import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { MeetupGlance } from "../../../components/MeetupGlance";
import { Touch } from "../../../components/Touch";
import { useGlance } from "../../../components/use-glance";
import { cardStyle } from "../../../theme/surfaces";
import { themedStyles } from "../../../theme/theme";
import { SPACE } from "../../../theme/tokens";

export function DayCard({ meetup }: { meetup: MeetupSummary }): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const glance = useGlance(meetup);
  const isPlanned = glance.planned !== "";

  function open(): void {
    navigation.dispatch(StackActions.push("Meetup", { meetupId: meetup.id }));
  }

  return (
    <Touch label={glance.label} onPress={open} style={[styles.card, isPlanned && styles.planned]}>
      <MeetupGlance glance={glance} />
    </Touch>
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    flexDirection: "row",
    gap: SPACE.m,
    paddingHorizontal: SPACE.l - 2,
    paddingVertical: SPACE.m,
    ...cardStyle(palette),
  },
  planned: { borderStyle: "dashed", borderColor: palette.secondary },
}));
