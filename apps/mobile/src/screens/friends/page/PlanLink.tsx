import { dateKeyOf, daysBetween, OTHER_PURPOSE_ID, type NextPlan } from "@meetup/model";
import type { ReactNode } from "react";
import { LinkCard } from "../../../components/controls/LinkCard";
import { useToday } from "../../../state/hooks";
import { useText } from "../../../text/catalogue";
import { useFormats } from "../../../text/formats";
import { purposeName } from "../../../text/wording";
import { useOpenMeetup } from "../../meetups/use-open-meetup";

const WEEK = 7;

export function PlanLink({ plan }: { plan: NextPlan }): ReactNode {
  const text = useText();
  const today = useToday();
  const openMeetup = useOpenMeetup();
  const { weekday, dayNear, time } = useFormats();
  const { id, startAt, place, purposeId, purposeLabel } = plan;
  const days = daysBetween(today, dateKeyOf(startAt));
  const day = days < WEEK ? weekday(startAt) : dayNear(startAt, today);
  const when = text.friendPage.next(days, day, time(startAt));
  const purpose = purposeId === OTHER_PURPOSE_ID ? "" : purposeName(text, purposeId, purposeLabel);
  const line = text.writing.line([when, purpose, place].filter(Boolean));
  return <LinkCard icon="calendar" label={line} onPress={() => openMeetup(id)} />;
}
