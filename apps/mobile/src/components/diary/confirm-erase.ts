import { createCopyStore } from "../../device/copy/copy-store";
import { confirm } from "../../device/dialogs/confirm";
import { STORAGE } from "../../device/storage/storage-place";
import type { Catalogue } from "../../text/catalogue";

export async function confirmErase({ erase, backup }: Catalogue): Promise<boolean> {
  // It asks the device, as the diary may be one that can't be opened.
  const hasCopy = await createCopyStore(STORAGE.name)
    .folder()
    .catch(() => null);
  const message = hasCopy
    ? `${erase.first.message} ${backup.copy.staysAfterErase}`
    : erase.first.message;
  return (await confirm({ ...erase.first, message })) && confirm(erase.second);
}
