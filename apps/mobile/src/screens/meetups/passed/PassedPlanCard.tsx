import type { MeetupSummary } from "@meetup/model";
import type { ReactNode } from "react";
import { View } from "react-native";
import { MeetupGlance } from "../../../components/diary/MeetupGlance";
import { useGlance } from "../../../components/diary/use-glance";
import { useText } from "../../../text/catalogue";
import { useFormats } from "../../../text/formats";
import { cardStyle } from "../../../theme/surfaces";
import { themedStyles } from "../../../theme/theme";
import { SPACE } from "../../../theme/tokens";
import { MeetupCard } from "../MeetupCard";
import { DidItHappen } from "./DidItHappen";

interface Props {
  meetup: MeetupSummary;
  /** There it has margins of its own, and names its day. */
  headsList?: boolean;
}

export function PassedPlanCard({ meetup, headsList }: Props): ReactNode {
  const styles = useStyles();
  const { line, series } = useText().writing;
  const { shortDate } = useFormats();
  const glance = useGlance(meetup);
  const day = headsList ? [shortDate(meetup.startAt)] : [];
  return (
    <View style={[styles.card, headsList && styles.inList]}>
      <MeetupCard label={series([...day, glance.label])} meetupId={meetup.id} style={styles.glance}>
        <MeetupGlance glance={{ ...glance, time: line([...day, glance.time]) }} />
      </MeetupCard>
      <DidItHappen meetup={meetup} style={styles.question} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  card: cardStyle(palette),
  inList: { marginHorizontal: SPACE.l, marginTop: SPACE.m, marginBottom: SPACE.xs },
  glance: { paddingBottom: SPACE.s, borderWidth: 0 },
  question: { marginHorizontal: SPACE.l - 2, borderTopWidth: 1, borderColor: palette.outline },
}));
