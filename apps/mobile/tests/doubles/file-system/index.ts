// The native half of expo-file-system, on the test's disk.
import { copyFileSync } from "node:fs";
import { basename, join } from "node:path";
import { Platform } from "react-native";
import { doubleNativeModule } from "../../support/native";
import { disk } from "../disk";
import { FileSystemDirectory, FileSystemFile } from "./entries";
import { pickedFolders, toContentUri, toFileUri } from "./uris";

let choices: string[] = [];

export const filePicker = {
  /**
   * What the user picks next: a file or folder, by its path in `disk.shared()`. A picker that
   * opens with no choice waiting is cancelled.
   */
  willChoose: (name = ".") => void choices.push(join(disk.shared(), name)),
  revokeFolders: () => void (pickedFolders.isRevoked = true),
};

function takeChoice() {
  const path = choices.shift();
  if (path) return path;
  const code = Platform.OS === "ios" ? "ERR_FILE_PICKING_CANCELLED" : "ERR_PICKER_CANCELLED";
  throw Object.assign(new Error("The picker was cancelled by the user"), { code });
}

doubleNativeModule("FileSystem", {
  FileSystemFile,
  FileSystemDirectory,
  get documentDirectory() {
    return toFileUri(disk.documents());
  },
  get cacheDirectory() {
    return toFileUri(disk.cache());
  },
  get availableDiskSpace() {
    return disk.room();
  },

  async pickDirectoryAsync() {
    const path = takeChoice();
    pickedFolders.isRevoked = false;
    return { uri: (Platform.OS === "ios" ? toFileUri : toContentUri)(path) };
  },

  async pickFileAsync({ multipleFiles = false } = {}) {
    const path = takeChoice();
    const asAsked = (uri: string) => (multipleFiles ? [{ uri }] : { uri });
    if (Platform.OS === "android") return asAsked(toContentUri(path));
    // iOS hands over a copy, which stays until the app deletes it.
    const copy = join(disk.cache(), basename(path));
    copyFileSync(path, copy);
    return asAsked(toFileUri(copy));
  },
});

beforeEach(() => void (choices = []));
