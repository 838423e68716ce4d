/** Only Android sorts notifications into channels. */
export async function openReminderChannel(_name: string): Promise<string | undefined> {
  return undefined;
}
