import { OTHER_PURPOSE_ID, type MeetupSummary } from "@meetup/model";
import { useIsPlanned } from "../../state/hooks";
import { useText } from "../../text/catalogue";
import { useFormats } from "../../text/formats";
import { titleNames } from "../../text/title-names";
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
  /** Those that the title doesn't have. */
  names: string;
  /** All of them in the order shown, so that voice control finds it. */
  label: string;
}

/** A card always gives the purpose. A row leaves out "Other", which says nothing. */
export function useGlance(meetup: MeetupSummary, form: "card" | "row" = "card"): Glance {
  const { startAt, place, purposeId, purposeLabel, friends, memoLine } = meetup;
  const text = useText();
  const time = useFormats().time(startAt);
  const more = useMoreFaces(friends);
  const planned = useIsPlanned(startAt) ? text.meetups.planned : "";
  const showsPurpose = purposeId === OTHER_PURPOSE_ID ? form === "card" : place !== "";
  const purpose = showsPurpose ? purposeName(text, purposeId, purposeLabel) : "";
  const noPlace = place === "" ? text.meetups.noPlace : "";
  const title = meetupTitle(text, meetup);
  const inTitle = place === "" ? titleNames(friends.map(({ name }) => name)).named.length : 0;
  const areAllNamed = inTitle > 0 && inTitle === friends.length;
  const names = areAllNamed ? "" : text.meetups.friends(friends.slice(inTitle));
  const label = text.writing.series(
    [time, purpose, noPlace, planned, title, more, names, memoLine].filter(Boolean),
  );
  return { meetup, time, purpose, noPlace, planned, title, names, label };
}
