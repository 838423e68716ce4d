// The native half of expo-image-picker. The user's photo library is `disk.shared()`.
import { readFileSync, writeFileSync } from "node:fs";
import { extname, join } from "node:path";
import { Platform } from "react-native";
import { doubleNativeModule, onAppKilled } from "../../support/native";
import { settle } from "../../support/settle";
import { disk } from "../disk";
import { toContentUri } from "../file-system/uris";
import { leaveInCache, readPicture, type Picture } from "./picture";

type Access = "undetermined" | "granted" | "limited" | "denied";

interface Options {
  selectionLimit?: number;
  orderedSelection?: boolean;
  exif?: boolean;
}

const MIME_TYPES: Record<string, string> = {
  ".jpg": "image/jpeg",
  ".png": "image/png",
  ".heic": "image/heic",
};

const CANCELLED = { canceled: true, assets: null };

/** The picker that is on screen. It has no `answer` once the app behind it has been killed. */
let open: { options: Options; answer?(result: () => unknown): void } | null = null;
let pending: (() => unknown) | null = null;

function exifOf(path: string) {
  try {
    return readPicture(path).exif ?? {};
  } catch {
    return null;
  }
}

function assetOf(fileName: string, options: Options) {
  const path = join(disk.shared(), fileName);
  const mimeType = MIME_TYPES[extname(fileName)];
  // Android hands over the original itself when it can't tell what kind of file it is.
  if (!mimeType && Platform.OS === "android") return { type: null, uri: toContentUri(path) };
  const uri = leaveInCache("ImagePicker", extname(fileName), readFileSync(path));
  return { type: "image", uri, fileName, mimeType, exif: options.exif ? exifOf(path) : null };
}

function close(result: (options: Options) => unknown) {
  if (!open) throw new Error("The photo picker is not open");
  const { options, answer } = open;
  open = null;
  if (answer) return settle(() => answer(() => result(options)));
  if (Platform.OS === "android") pending = () => result(options);
  return Promise.resolve();
}

export const photoLibrary = {
  /** Android 13 and later have no such permission, which "granted" stands for. */
  access: "undetermined" as Access,
  /** What the user says when the system asks, and how often it has. */
  answer: "granted" as Access,
  timesAsked: 0,

  add(fileName: string, picture: Partial<Picture> = {}) {
    const exif = { GPSLatitude: 37.77, ...picture.exif };
    const whole = { scene: fileName, width: 4032, height: 3024, ...picture, exif };
    writeFileSync(join(disk.shared(), fileName), JSON.stringify(whole));
  },

  /** The options of the picker that is on screen, or null. */
  shown: () => open?.options ?? null,

  /** One name that is not in the library fails the whole call, after the copies before it. */
  choose: (...fileNames: string[]) =>
    close((options) => {
      const ordered = options.orderedSelection ? fileNames : [...fileNames].sort();
      return { canceled: false, assets: ordered.map((name) => assetOf(name, options)) };
    }),
  cancel: () => close(() => CANCELLED),
};

async function permission() {
  const { access } = photoLibrary;
  const granted = access === "granted" || access === "limited";
  return {
    status: granted ? "granted" : access,
    granted,
    canAskAgain: access !== "denied",
    accessPrivileges: access === "limited" ? access : granted ? "all" : "none",
    expires: "never",
  };
}

doubleNativeModule("ExponentImagePicker", {
  getMediaLibraryPermissionsAsync: permission,
  async requestMediaLibraryPermissionsAsync() {
    if (photoLibrary.access === "undetermined") {
      photoLibrary.timesAsked++;
      photoLibrary.access = photoLibrary.answer;
    }
    return permission();
  },
  async launchImageLibraryAsync(options: Options) {
    if (open) throw new Error("The photo picker is already open");
    return (await new Promise<() => unknown>((answer) => (open = { options, answer })))();
  },
  get getPendingResultAsync() {
    if (Platform.OS !== "android") return undefined;
    return async () => {
      const result = pending;
      pending = null;
      return result?.() ?? null;
    };
  },
});

// Android's picker is another app, which outlives this one.
onAppKilled(
  () => void (open = open && Platform.OS === "android" ? { options: open.options } : null),
);

beforeEach(() => {
  open = pending = null;
  Object.assign(photoLibrary, { access: "undetermined", answer: "granted", timesAsked: 0 });
});
