import type { PickedPhoto } from "@meetup/diary";
import { randomUUID } from "expo-crypto";
import { deletePickedCopy, writePickedCopy } from "./photo-cache";
import { shrinkPhoto } from "./photo-resizer";

/** An image out of an archive, as if it had been picked. The resizer reads only files. */
export async function photoFromBytes(bytes: Uint8Array<ArrayBuffer>): Promise<PickedPhoto> {
  const name = randomUUID();
  const uri = await writePickedCopy(name, bytes);
  return {
    name,
    takenAt: null,
    shrink: () => shrinkPhoto(uri),
    release: () => deletePickedCopy(uri),
  };
}
