import { OTHER_PURPOSE_ID, type MeetupSummary } from "@meetup/model";
import { useIsPlanned } from "../../state/hooks";
import { useText } from "../../text/catalogue";
import { useFormats } from "../../text/formats";
import { meetupTitle, purposeName } from "../../text/wording";
import { useMoreFaces } from "./Faces";

/** A meetup in the words of a card or a row. What it doesn't say is empty. */
export interface Glance {
  meetup: MeetupSummary;
  time: string;
  /** Unless the title says it. */
  purpose: string;
  noPlace: string;
  planned: string;
  title: string;
  names: string;
  /** All of them in the order shown, so that voice control finds it. */
  label: string;
}

export function useGlance(meetup: MeetupSummary): Glance {
  const { startAt, place, purposeId, purposeLabel, friends, memoLine } = meetup;
  const text = useText();
  const time = useFormats().time(startAt);
  const more = useMoreFaces(friends);
  const planned = useIsPlanned(startAt) ? text.meetups.planned : "";
  const isInTitle = place === "" && purposeId !== OTHER_PURPOSE_ID;
  const purpose = isInTitle ? "" : purposeName(text, purposeId, purposeLabel);
  const noPlace = place === "" ? text.meetups.noPlace : "";
  const title = meetupTitle(text, meetup);
  const names = text.meetups.friends(friends);
  const label = text.writing.series(
    [time, purpose, noPlace, planned, title, more, names, memoLine].filter(Boolean),
  );
  return { meetup, time, purpose, noPlace, planned, title, names, label };
}
