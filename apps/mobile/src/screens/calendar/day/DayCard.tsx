import type { MeetupSummary } from "@meetup/model";
import type { ReactNode } from "react";
import { MeetupGlance } from "../../../components/diary/MeetupGlance";
import { useGlance } from "../../../components/diary/use-glance";
import { themedStyles } from "../../../theme/theme";
import { MeetupCard } from "../../meetups/MeetupCard";

export function DayCard({ meetup }: { meetup: MeetupSummary }): ReactNode {
  const styles = useStyles();
  const glance = useGlance(meetup);
  const isPlanned = glance.planned !== "";
  return (
    <MeetupCard label={glance.label} meetupId={meetup.id} style={isPlanned && styles.planned}>
      <MeetupGlance glance={glance} />
    </MeetupCard>
  );
}

const useStyles = themedStyles((palette) => ({
  planned: { borderStyle: "dashed", borderColor: palette.secondary },
}));
