import type { PickedPhoto } from "@meetup/diary";
import { wallTimeOfExif } from "@meetup/model";
import {
  getPendingResultAsync,
  launchImageLibraryAsync,
  type ImagePickerAsset,
} from "expo-image-picker";
import { photoText } from "../../text/photos";
import { deletePickedCopy, leavingNoCopiesOnFailure } from "./photo-cache";
import { formatFor, shrinkPhoto } from "./photo-resizer";

function fromAsset({ uri, fileName, mimeType, exif }: ImagePickerAsset, at: number): PickedPhoto {
  const format = formatFor(mimeType);
  return {
    name: fileName ?? photoText.unnamed(at),
    format,
    takenAt: wallTimeOfExif(exif?.DateTimeOriginal),
    shrink: () => shrinkPhoto(uri, format),
    release: () => deletePickedCopy(uri),
  };
}

/** In the order chosen; none if the user cancels. */
export async function pickPhotos(room: number): Promise<PickedPhoto[]> {
  const { assets } = await leavingNoCopiesOnFailure(() =>
    launchImageLibraryAsync({
      mediaTypes: ["images"],
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: room,
      exif: true,
      // Anything less has the picker decode and encode every photo before it returns.
      quality: 1,
    }),
  );
  return assets?.map(fromAsset) ?? [];
}

/** What the user chose while Android had ended the app behind the picker. It is reported once. */
export async function recoverPickedPhotos(): Promise<PickedPhoto[]> {
  const result = await leavingNoCopiesOnFailure(getPendingResultAsync);
  if (result && "code" in result) throw new Error(result.message);
  return result?.assets?.map(fromAsset) ?? [];
}
