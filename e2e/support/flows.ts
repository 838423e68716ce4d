// What a user does again and again, through the screens.

import { expect, type Locator, type Page } from "@playwright/test";

type Role = Parameters<Page["getByRole"]>[0];

/** The control with exactly this name, or with a name that matches. */
export function control(page: Page, name: string | RegExp, role: Role = "button"): Locator {
  return page.getByRole(role, { name, exact: true });
}

export async function tap(page: Page, name: string | RegExp, role?: Role): Promise<void> {
  await control(page, name, role).tap();
}

export async function answer(page: Page, name: string): Promise<void> {
  await page.getByRole("alertdialog").getByRole("button", { name, exact: true }).tap();
}

/** Taps Save, and waits for the editor to close. */
export async function save(page: Page): Promise<void> {
  await tap(page, "Save");
  await expect(control(page, "Save")).toBeHidden();
}

/** From any tab. Ends on the Friends tab. */
export async function addFriend(page: Page, name: string, look: string[] = []): Promise<void> {
  await tap(page, "Friends", "tab");
  await tap(page, "Add friend");
  await control(page, "Name", "textbox").fill(name);
  for (const choice of look) await tap(page, choice, "radio");
  await save(page);
  await expect(page.getByText("Create your first friend")).toBeHidden();
}

export interface MeetupFields {
  friends?: string[];
  purpose?: string;
  date?: string;
  time?: string;
  place?: string;
  memo?: string;
}

/** In an open editor. */
export async function fillMeetup(
  page: Page,
  { friends = [], purpose, date, time, place, memo }: MeetupFields,
): Promise<void> {
  for (const friend of friends) await tap(page, friend, "checkbox");
  if (purpose) await tap(page, purpose, "radio");
  for (const [name, text] of Object.entries({ Date: date, Time: time, Place: place, Memo: memo })) {
    if (text) await control(page, name, "textbox").fill(text);
  }
}

/** From any tab. Ends on the Meetups tab. */
export async function logMeetup(page: Page, fields: MeetupFields): Promise<void> {
  await tap(page, "Meetups", "tab");
  await tap(page, "Add meetup");
  await fillMeetup(page, { purpose: "Coffee", ...fields });
  await save(page);
  await expect(page.getByText("No meetups yet")).toBeHidden();
}
