export type PhotoFormat = "jpg" | "png";

export const PHOTO_FOLDER = "photos";

/** A photo's `fileUri`. It is made from the id alone, never from a name that came from outside. */
export function photoFileUri(id: string, format: PhotoFormat): string {
  return `${PHOTO_FOLDER}/${id}.${format}`;
}
