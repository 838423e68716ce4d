import type { PickedPhoto } from "@meetup/diary";
import { randomUUID } from "expo-crypto";
import { deletePickedCopy, writePickedCopy } from "./photo-cache";
import { shrinkable } from "./photo-resizer";
import { mimeTypeOf } from "./photo-type";

/** An image out of an archive, as if it had been picked. The resizer reads only files. */
export async function photoFromBytes(bytes: Uint8Array<ArrayBuffer>): Promise<PickedPhoto> {
  const mimeType = mimeTypeOf(bytes);
  const name = mimeType.replace("image/", `${randomUUID()}.`);
  const uri = await writePickedCopy(name, bytes);
  return {
    name,
    takenAt: null,
    ...shrinkable(uri, mimeType),
    release: () => deletePickedCopy(uri),
  };
}
