import type { Pair } from "@meetup/import";
import { firstLineOf } from "@meetup/model";
import type { ReactNode } from "react";
import { useText, type Catalogue } from "../../text/catalogue";
import { useFormats, type Formats } from "../../text/formats";
import { purposeName } from "../../text/wording";
import { excerptOf } from "./excerpt";
import type { Match } from "./match-groups";
import { TickRow } from "./TickRow";

function diaryLineOf(text: Catalogue, formats: Formats, { gains, inDiary }: Pair): string {
  const { startAt, purposeId, place, memo } = gains.meetup;
  const parts = [
    formats.time(startAt),
    text.writing.series(inDiary.names),
    purposeName(text, purposeId, inDiary.purposeLabel),
    place,
    excerptOf(firstLineOf(memo)),
  ];
  return text.importing.inDiary(text.writing.line(parts.filter(Boolean)));
}

function gainsLineOf(text: Catalogue, formats: Formats, { gains }: Pair): string {
  const { importing } = text;
  const { fields, purpose, friends, photos } = gains;
  const parts = [
    ...friends.map(({ name }) => name),
    fields.startAt ? formats.time(fields.startAt) : "",
    fields.place ?? "",
    purpose ? purposeName(text, purpose.id ?? "", purpose.label) : "",
    fields.memo ? importing.gainedWords : "",
    photos.length > 0 ? importing.photoCount(photos.length) : "",
  ].filter(Boolean);
  return parts.length > 0 ? importing.gains(parts) : importing.gainsNothing;
}

interface Props {
  match: Match;
  isTicked: boolean;
  onTick(isTicked: boolean): void;
}

export function MatchRow({ match, isTicked, onTick }: Props): ReactNode {
  const text = useText();
  const { importing, writing } = text;
  const formats = useFormats();
  const { entry, friends } = match;
  const names = writing.series(friends.map(({ name }) => name));
  const title = excerptOf(entry.title || entry.memo);
  const day = formats.shortDate(entry.startAt);
  const details = [title ? writing.line([day, names]) : day];
  if ("gains" in match) {
    const outcome = isTicked ? gainsLineOf(text, formats, match) : importing.keptApart;
    details.push(diaryLineOf(text, formats, match), outcome);
  }
  return <TickRow title={title || names} details={details} isTicked={isTicked} onTick={onTick} />;
}
