export const reminders = {
  /** The name of the notification category in Android's settings. */
  channel: "Memo reminders",
  body: (place: string): string =>
    place === ""
      ? "How was your meetup? Add a memo."
      : `How was your meetup at ${place}? Add a memo.`,
};
