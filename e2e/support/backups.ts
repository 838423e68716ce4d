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

/** No test can answer the system's picker, so it hands over a folder of the browser's own. */
export async function standInForFolderPicker(page: Page): Promise<void> {
  await page.addInitScript(`
    window.showDirectoryPicker = async () =>
      (await navigator.storage.getDirectory()).getDirectoryHandle("Sync", { create: true });
    const { prototype } = FileSystemDirectoryHandle;
    const { values } = prototype;
    prototype.values = function () {
      if (sessionStorage.isRevoked) throw new DOMException("Not allowed", "NotAllowedError");
      return values.call(this);
    };
    prototype.requestPermission = async () => sessionStorage.removeItem("isRevoked");`);
}

export async function revokeFolder(page: Page): Promise<void> {
  await page.evaluate(() => sessionStorage.setItem("isRevoked", "yes"));
}
