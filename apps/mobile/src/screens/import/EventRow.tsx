import type { ListedEvent } from "@meetup/import";
import type { ReactNode } from "react";
import { useText } from "../../text/catalogue";
import { useFormats } from "../../text/formats";
import { purposeName } from "../../text/wording";
import { withAnswers, type StepProps } from "./choices";
import { excerptOf } from "./excerpt";
import { TickRow } from "./TickRow";

interface Props extends Pick<StepProps, "choices" | "onChange"> {
  event: ListedEvent;
}

export function EventRow({ event, choices, onChange }: Props): ReactNode {
  const text = useText();
  const { importing, writing } = text;
  const formats = useFormats();
  const { key, entry, friends, doubt, purpose, count, pace } = event;
  const names = writing.series(friends.map(({ name }) => name));
  const when =
    count > 1
      ? [pace && importing.paces[pace], importing.times(count)]
      : [formats.shortDate(entry.startAt)];
  const what = doubt
    ? importing.doubt(doubt, names)
    : purpose && purposeName(text, purpose.id ?? "", purpose.label);
  return (
    <TickRow
      title={excerptOf(entry.title) || names}
      details={[writing.line([...when, what].filter((part) => part !== null))]}
      // The tick shows at once, ahead of the plan.
      isTicked={choices.entryTicks.get(key) ?? event.isTicked}
      onTick={(isTicked) => onChange(withAnswers("entryTicks", [key], isTicked))}
    />
  );
}
