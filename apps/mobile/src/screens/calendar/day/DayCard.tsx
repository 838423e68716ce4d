import type { MeetupSummary } from "@meetup/model";
import type { ReactNode } from "react";
import { MeetupGlance } from "../../../components/diary/MeetupGlance";
import { useGlance } from "../../../components/diary/use-glance";
import { useIsPassedPlan } from "../../../state/queries/passed-plans";
import { themedStyles } from "../../../theme/theme";
import { MeetupCard } from "../../meetups/MeetupCard";
import { PassedPlanCard } from "../../meetups/passed/PassedPlanCard";

export function DayCard({ meetup }: { meetup: MeetupSummary }): ReactNode {
  const styles = useStyles();
  const glance = useGlance(meetup);
  const isPlanned = glance.planned !== "";
  const hasPassed = useIsPassedPlan(meetup.id);
  if (hasPassed) return <PassedPlanCard meetup={meetup} />;
  return (
    <MeetupCard label={glance.label} meetupId={meetup.id} style={isPlanned && styles.planned}>
      <MeetupGlance glance={glance} />
    </MeetupCard>
  );
}

const useStyles = themedStyles((palette) => ({
  planned: { borderStyle: "dashed", borderColor: palette.secondary },
}));
