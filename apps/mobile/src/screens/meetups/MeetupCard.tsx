import type { ComponentProps, ReactNode } from "react";
import { Touch } from "../../components/controls/Touch";
import { cardStyle } from "../../theme/surfaces";
import { themedStyles } from "../../theme/theme";
import { SPACE } from "../../theme/tokens";
import { useOpenMeetup } from "./use-open-meetup";

interface Props extends Pick<ComponentProps<typeof Touch>, "label" | "style" | "children"> {
  meetupId: string;
}

/** A card that opens a meetup, with its children in a row. */
export function MeetupCard({ meetupId, style, ...touch }: Props): ReactNode {
  const styles = useStyles();
  const openMeetup = useOpenMeetup();
  return <Touch {...touch} onPress={() => openMeetup(meetupId)} style={[styles.card, style]} />;
}

const useStyles = themedStyles((palette) => ({
  card: {
    flexDirection: "row",
    gap: SPACE.m,
    paddingHorizontal: SPACE.l - 2,
    paddingVertical: SPACE.m,
    ...cardStyle(palette),
  },
}));
