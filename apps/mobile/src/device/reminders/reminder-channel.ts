/** Only Android sorts notifications into channels. */
export async function openReminderChannel(): Promise<string | undefined> {
  return undefined;
}
