// Files as other apps write them, for tests and benchmarks.

export const eventOf = (...lines: string[]): string =>
  ["BEGIN:VEVENT", ...lines, "END:VEVENT"].join("\r\n");

export const calendarOf = (parts: readonly string[]): string =>
  ["BEGIN:VCALENDAR", "VERSION:2.0", ...parts, "END:VCALENDAR", ""].join("\r\n");

export interface DaylioDay {
  /** `YYYY-MM-DDTHH:mm`, or only the day. */
  at: string;
  activities: readonly string[];
  title?: string;
  note?: string;
  /** Checksums, which name the files under `assets/photos/`. */
  photos?: readonly string[];
}

/** The content of `backup.daylio`. `groups` gives each group's activities. */
export function daylioJson(
  days: readonly DaylioDay[],
  groups: Record<string, string[]> = {},
): string {
  const titles = Object.keys(groups);
  const tags = [...new Set(days.flatMap(({ activities }) => activities))];
  const photos = [...new Set(days.flatMap((day) => day.photos ?? []))];
  const backup = {
    version: 15,
    tag_groups: titles.map((name, index) => ({ id: index + 1, name })),
    tags: tags.map((name, id) => ({
      id,
      name,
      id_tag_group: 1 + titles.findIndex((title) => groups[title]?.includes(name)),
    })),
    assets: photos.map((checksum, id) => ({ id, type: 1, checksum })),
    dayEntries: days.map((entry, id) => {
      const [year, month = 1, day, hour = -1, minute = -1] = entry.at.split(/\D/).map(Number);
      return {
        id,
        minute,
        hour,
        day,
        month: month - 1,
        year,
        datetime: Date.parse(entry.at),
        timeZoneOffset: 0,
        mood: 1,
        note: entry.note ?? "",
        note_title: entry.title ?? "",
        tags: entry.activities.map((name) => tags.indexOf(name)),
        assets: entry.photos?.map((checksum) => photos.indexOf(checksum)) ?? [],
      };
    }),
  };
  return Buffer.from(JSON.stringify(backup)).toString("base64").replace(/.{76}/g, "$&\n");
}
