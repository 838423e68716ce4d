import type { TimeZone } from "@meetup/model";

export const readTimeZone = (): TimeZone => new Intl.DateTimeFormat().resolvedOptions().timeZone;
