import type { TimeZone } from "@meetup/model";
import { getCalendars } from "expo-localization";

/** Asked afresh each time: after a flight, `Date` is still in the zone that the app started in. */
export const readTimeZone = (): TimeZone => getCalendars()[0].timeZone ?? "UTC";
