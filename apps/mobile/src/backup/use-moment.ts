import { wallTimeAt } from "@meetup/model";
import { readTimeZone } from "../device/settings/time-zone";
import { useText } from "../text/catalogue";
import { useFormats } from "../text/formats";

/** Spells an ISO timestamp as a date and a time. */
export function useMoment(): (timestamp: string) => string {
  const text = useText();
  const formats = useFormats();
  return (timestamp) => {
    const time = wallTimeAt(Date.parse(timestamp), readTimeZone());
    return text.backup.madeAt(formats.shortDate(time), formats.time(time));
  };
}
