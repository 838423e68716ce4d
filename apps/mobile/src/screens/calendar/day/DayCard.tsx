import type { MeetupSummary } from "@meetup/model";
import type { ReactNode } from "react";
import { MeetupGlance } from "../../../components/MeetupGlance";
import { Touch } from "../../../components/Touch";
import { useGlance } from "../../../components/use-glance";
import { cardStyle } from "../../../theme/surfaces";
import { themedStyles } from "../../../theme/theme";
import { SPACE } from "../../../theme/tokens";
import { useOpenMeetup } from "../../meetups/use-open-meetup";

export function DayCard({ meetup }: { meetup: MeetupSummary }): ReactNode {
  const styles = useStyles();
  const openMeetup = useOpenMeetup();
  const glance = useGlance(meetup);
  const isPlanned = glance.planned !== "";
  return (
    <Touch
      label={glance.label}
      onPress={() => openMeetup(meetup.id)}
      style={[styles.card, isPlanned && styles.planned]}
    >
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
