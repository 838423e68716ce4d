import { confirm } from "../../device/dialogs/confirm";
import type { Catalogue } from "../../text/catalogue";

export async function confirmErase({ erase }: Catalogue): Promise<boolean> {
  return (await confirm(erase.first)) && confirm(erase.second);
}
