import type { PickedPhoto } from "@meetup/diary";
import { wallTimeOfExif } from "@meetup/model";
import {
  getPendingResultAsync,
  launchImageLibraryAsync,
  type ImagePickerAsset,
} from "expo-image-picker";
import { deletePickedCopy, leavingNoCopiesOnFailure } from "./photo-cache";
import { shrinkPhoto } from "./photo-resizer";
import { withRescue } from "./picker-rescue";

/** Names a photo whose file has no name, by its place in the pick. */
type Unnamed = (index: number) => string;

function fromAsset({ uri, fileName, exif }: ImagePickerAsset, unnamed: string): PickedPhoto {
  return {
    name: fileName ?? unnamed,
    takenAt: wallTimeOfExif(exif?.DateTimeOriginal),
    shrink: () => shrinkPhoto(uri),
    release: () => deletePickedCopy(uri),
  };
}

async function pickFromLibrary(room: number, unnamed: Unnamed): Promise<PickedPhoto[]> {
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
  return assets?.map((asset, at) => fromAsset(asset, unnamed(at))) ?? [];
}

/** In the order chosen; none if the user cancels. */
export const pickPhotos = (room: number, unnamed: Unnamed): Promise<PickedPhoto[]> =>
  withRescue(() => pickFromLibrary(room, unnamed));

/**
 * What the user chose while Android had ended the app behind the picker. It is reported once, and
 * only if Android destroyed the activity before it killed the process, which it seldom does.
 */
export async function recoverPickedPhotos(unnamed: Unnamed): Promise<PickedPhoto[]> {
  const result = await leavingNoCopiesOnFailure(getPendingResultAsync);
  if (result && "code" in result) throw new Error(result.message);
  return result?.assets?.map((asset, at) => fromAsset(asset, unnamed(at))) ?? [];
}
