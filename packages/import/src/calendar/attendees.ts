import type { CalendarEvent } from "./event.ts";

/** "mina.kim@example.com" is Mina Kim. */
function nameInAddress(address: string): string {
  const [local = ""] = address.includes("@") ? address.split(/[@+]/) : [];
  return local
    .split(/[._]+/)
    .map((word) => word.charAt(0).toUpperCase() + word.slice(1))
    .join(" ");
}

/**
 * One name for each address, from whichever event gives one. Google names a calendar after its
 * owner's address, and the owner is nobody's friend.
 */
export function createAttendeeNamer(
  events: readonly CalendarEvent[],
  owners: ReadonlySet<string>,
): (event: CalendarEvent) => string[] {
  const names = new Map<string, string>();
  for (const { address, name } of events.flatMap(({ attendees }) => attendees)) {
    if (name && address.includes("@") && !names.has(address)) names.set(address, name);
  }
  return ({ attendees }) =>
    attendees
      .filter(({ address, hasDeclined }) => !hasDeclined && !owners.has(address))
      .map(({ address, name }) => name || (names.get(address) ?? nameInAddress(address)));
}

/** Google keeps the invitations that its user turned down. */
export function wasDeclined({ attendees }: CalendarEvent, owners: ReadonlySet<string>): boolean {
  const invited = attendees.filter(({ address }) => owners.has(address));
  return invited.length > 0 && invited.every(({ hasDeclined }) => hasDeclined);
}
