import type { Page } from "@playwright/test";
import { tap } from "./flows.ts";

/** Made by the first release: two friends, two meetups, three photos and a custom purpose. */
export const OLD_BACKUP = "packages/diary/testing/upgrades/fixtures/format-1/backup.zip";

export async function chooseBackup(
  page: Page,
  buffer: Buffer,
  button = "Restore from backup",
): Promise<void> {
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), tap(page, button)]);
  await chooser.setFiles({ name: "renamed", mimeType: "application/octet-stream", buffer });
}
