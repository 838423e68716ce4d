import type { PhotoFiles } from "@meetup/files";
import { PHOTO_FOLDER } from "@meetup/model";
import { Directory, File, Paths } from "expo-file-system";
import { deleteIfThere, readIfThere, writeWhole } from "../storage/files";
import { announcePhoto } from "./photo-arrivals";

export function storedFile(root: readonly string[], fileUri: string): File {
  return new File(Paths.document, ...root, fileUri);
}

/** `root` is the folder, inside the document directory, that each `fileUri` starts from. */
export function createPhotoFiles(root: readonly string[]): PhotoFiles {
  const folder = (): Directory => new Directory(Paths.document, ...root, PHOTO_FOLDER);
  const fileAt = (fileUri: string): File => storedFile(root, fileUri);

  return {
    list: async () => {
      if (!folder().exists) return [];
      return folder()
        .list()
        .filter((entry) => entry instanceof File)
        .map((file) => ({
          fileUri: `${PHOTO_FOLDER}/${file.name}`,
          writtenAt: file.lastModified ?? 0,
        }));
    },
    read: async (fileUri) => readIfThere(fileAt(fileUri)),
    write: async (fileUri, bytes) => {
      await writeWhole(fileAt(fileUri), bytes);
      announcePhoto(fileUri);
    },
    remove: async (fileUri) => deleteIfThere(fileAt(fileUri)),
  };
}
