import type { PickedPhoto } from "@meetup/diary";
import { fromFile } from "./photo-picker.web";
import { mimeTypeOf } from "./photo-type";

/** An image out of an archive, as if it had been picked. */
export const photoFromBytes = async (bytes: Uint8Array<ArrayBuffer>): Promise<PickedPhoto> =>
  fromFile(new File([bytes], "", { type: mimeTypeOf(bytes) }));
