// Hermes offers Persian and Thai only in their own calendars, and the grid is Gregorian.

import { toUtcDate } from "@meetup/model";

const PERSIAN = "ژانویه فوریه مارس آوریل مه ژوئن ژوئیه اوت سپتامبر اکتبر نوامبر دسامبر";

/** From January, as Unicode's CLDR has them. */
const MONTHS: Record<string, { long: string; short: string }> = {
  fa: { long: PERSIAN, short: PERSIAN },
  th: {
    long: "มกราคม กุมภาพันธ์ มีนาคม เมษายน พฤษภาคม มิถุนายน กรกฎาคม สิงหาคม กันยายน ตุลาคม พฤศจิกายน ธันวาคม",
    short: "ม.ค. ก.พ. มี.ค. เม.ย. พ.ค. มิ.ย. ก.ค. ส.ค. ก.ย. ต.ค. พ.ย. ธ.ค.",
  },
};

/** Both languages write weekday, day, month, year. Null for any other. */
export function spellDates(
  language: string,
  { weekday, day, month, year }: Intl.DateTimeFormatOptions,
): ((time: string) => string) | null {
  const months = MONTHS[language]?.[month === "long" ? "long" : "short"].split(" ");
  if (!months) return null;
  // Every calendar has the same week.
  const weekdays = weekday && new Intl.DateTimeFormat(language, { weekday, timeZone: "UTC" });
  return (time) => {
    const date = toUtcDate(time);
    const name = months[date.getUTCMonth()];
    return [
      weekdays?.format(date),
      day && date.getUTCDate(),
      month === "narrow" && language === "fa" ? name?.[0] : name,
      year && date.getUTCFullYear(),
    ]
      .filter(Boolean)
      .join(" ");
  };
}
