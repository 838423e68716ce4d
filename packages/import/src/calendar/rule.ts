import { fromUtcDate, type WallTime } from "@meetup/model";
import { RRuleTemporal } from "rrule-temporal";

// More days than a life has. The library gives up there, so no rule keeps it busy.
const MOST_TRIES = 50_000;
const DAILY_OR_SLOWER = /\bFREQ=(?:DAILY|WEEKLY|MONTHLY|YEARLY)\b/;
// The library would ask the phone's Intl, which can't be relied on for other calendars.
const OTHER_CALENDAR = /\bRSCALE=(?!GREGORIAN)/;
// Some programs write COUNT=-1 or COUNT=0 beside an end.
const NO_COUNT = /\bCOUNT=(?![1-9])/;

const asUtc = (time: WallTime, seconds: string): string =>
  `${time.replace(/[-:]/g, "")}${seconds}Z`;

/**
 * The times of an RRULE through `end`, which takes the place of its UNTIL, or null if it can't be
 * followed. It runs on wall time, so 19:00 stays 19:00 across a clock change.
 */
export function timesOfRule(rule: string, start: WallTime, end: WallTime): WallTime[] | null {
  if (!DAILY_OR_SLOWER.test(rule) || OTHER_CALENDAR.test(rule)) return null;
  if (NO_COUNT.test(rule) && !rule.includes("UNTIL=")) return null;
  const parts = rule
    .split(";")
    .filter((part) => part && !part.startsWith("UNTIL=") && !NO_COUNT.test(part));
  try {
    const parsed = new RRuleTemporal({
      rruleString: `DTSTART:${asUtc(start, "00")}\nRRULE:${parts.join(";")};UNTIL=${asUtc(end, "59")}`,
      maxIterations: MOST_TRIES,
      maxCandidateEvaluations: MOST_TRIES,
      cache: false,
    });
    // A part that makes no sense, such as BYMONTH=14, is dropped, which would invent days.
    const understood = parsed.toString();
    if (rule.match(/\bBY\w+=/g)?.some((name) => !understood.includes(name))) return null;
    return parsed.all().map(({ epochMilliseconds }) => fromUtcDate(new Date(epochMilliseconds)));
  } catch {
    return null;
  }
}
