import { dateKeyOf, daysBetween, type NextPlan } from "@meetup/model";
import type { ReactNode } from "react";
import { Icon } from "../../../components/controls/Icon";
import { Text } from "../../../components/controls/Text";
import { Touch } from "../../../components/controls/Touch";
import { useToday } from "../../../state/hooks";
import { useText } from "../../../text/catalogue";
import { useFormats } from "../../../text/formats";
import { purposeName } from "../../../text/wording";
import { cardStyle } from "../../../theme/surfaces";
import { themedStyles } from "../../../theme/theme";
import { SPACE, TOUCH } from "../../../theme/tokens";
import { useOpenMeetup } from "../../meetups/use-open-meetup";

const WEEK = 7;

export function PlanLink({ plan }: { plan: NextPlan }): ReactNode {
  const styles = useStyles();
  const text = useText();
  const today = useToday();
  const openMeetup = useOpenMeetup();
  const { weekday, dayNear, time } = useFormats();
  const { id, startAt, purposeId, purposeLabel } = plan;
  const days = daysBetween(today, dateKeyOf(startAt));
  const day = days < WEEK ? weekday(startAt) : dayNear(startAt, today);
  const line = text.friendPage.next(
    days,
    day,
    time(startAt),
    purposeName(text, purposeId, purposeLabel),
  );
  return (
    <Touch label={line} onPress={() => openMeetup(id)} style={styles.card}>
      <Icon name="calendar" size={22} />
      <Text kind="caption" style={styles.line}>
        {line}
      </Text>
      <Icon name="right" tone="secondary" size={18} />
    </Touch>
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.m - 2,
    minHeight: TOUCH + 4,
    paddingHorizontal: SPACE.m + 2,
    paddingVertical: SPACE.s,
    ...cardStyle(palette),
  },
  line: { flex: 1 },
}));
