// The native half of expo-image-picker. The user's photo library is `disk.shared()`.
import { readFileSync, writeFileSync } from "node:fs";
import { extname, join } from "node:path";
import { Platform } from "react-native";
import { doubleNativeModule, onAppKilled } from "../../support/native";
import { settle } from "../../support/settle";
import { reportAppState } from "../app-state";
import { disk } from "../disk";
import { toContentUri } from "../file-system/uris";
import { leaveInCache, pictureBytes, readPicture, type Picture } from "./picture";

type Access = "undetermined" | "granted" | "limited" | "denied";

interface Options {
  selectionLimit?: number;
  orderedSelection?: boolean;
  exif?: boolean;
}

const MIME_TYPES: Record<string, string> = {
  ".jpg": "image/jpeg",
  ".png": "image/png",
  ".webp": "image/webp",
  ".heic": "image/heic",
};

const CANCELLED = { canceled: true, assets: null };

const isAndroid = Platform.OS === "android";

/** The picker that is on screen. It has no `answer` once the call that opened it is lost. */
let open: { options: Options; answer?(result: () => unknown): void } | null = null;
/** Until a call ends, or the process does, Android reports every other as cancelled. */
let isCalling = false;
/** Android stores the request when it destroys the activity, and not when it kills the process. */
let isRequestStored = false;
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
  if (!mimeType && isAndroid) return { type: null, uri: toContentUri(path) };
  const uri = leaveInCache("ImagePicker", extname(fileName), readFileSync(path));
  return { type: "image", uri, fileName, mimeType, exif: options.exif ? exifOf(path) : null };
}

function close(result: (options: Options) => unknown) {
  if (!open) throw new Error("The photo picker is not open");
  const { options, answer } = open;
  open = null;
  if (isRequestStored && !isCalling) pending = () => result(options);
  isRequestStored = false;
  if (!answer && !isCalling) return Promise.resolve();
  return settle(() => {
    if (isAndroid) reportAppState("active");
    answer?.(() => result(options));
  });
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
    writeFileSync(join(disk.shared(), fileName), pictureBytes(whole));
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

  /** Android destroys the app's activity behind the picker, and the call will never end. */
  loseCall() {
    open = open && { options: open.options };
    isRequestStored = true;
  },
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
    if (isCalling && isAndroid) return CANCELLED;
    if (open) throw new Error("The photo picker is already open");
    isCalling = true;
    if (isAndroid) reportAppState("background");
    const result = await new Promise<() => unknown>((answer) => (open = { options, answer }));
    isCalling = false;
    return result();
  },
  get getPendingResultAsync() {
    if (!isAndroid) return undefined;
    return async () => {
      const result = pending;
      pending = null;
      return result?.() ?? null;
    };
  },
});

// Android's picker is another app, which outlives this one.
onAppKilled(() => {
  open = open && isAndroid ? { options: open.options } : null;
  isCalling = false;
});

beforeEach(() => {
  open = pending = null;
  isCalling = isRequestStored = false;
  Object.assign(photoLibrary, { access: "undetermined", answer: "granted", timesAsked: 0 });
});
