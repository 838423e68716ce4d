import type { PickedPhoto } from "@meetup/diary";
import { fromFile } from "./photo-picker.web";

/** An image out of an archive, as if it had been picked. */
export const photoFromBytes = async (bytes: Uint8Array<ArrayBuffer>): Promise<PickedPhoto> =>
  fromFile(new File([bytes], ""));
