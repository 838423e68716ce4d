// The native half of expo-image-manipulator.
import { doubleNativeModule, onAppKilled } from "../../support/native";
import { settle } from "../../support/settle";
import { partThatFits } from "../file-system/handle";
import { toPath } from "../file-system/uris";
import { leaveInCache, pictureBytes, readPicture } from "./picture";

interface Bounds {
  maxWidth?: number;
  maxHeight?: number;
}

let waiting: (() => void)[] | null = null;

export const resizer = {
  /** Photos that are decoded and not yet released: now, and the most at any one time. */
  decoded: 0,
  mostDecoded: 0,
  /** From now on a photo takes as long as the test wants: until `finishNext` or `resume`. */
  pause: () => void (waiting = []),
  finishNext: () => settle(() => waiting?.shift()?.()),
  resume: () =>
    settle(() => {
      for (const finish of waiting ?? []) finish();
      waiting = null;
    }),
};

function load(uri: string, { maxWidth = Infinity, maxHeight = Infinity }: Bounds) {
  const { scene, exif, ...stored } = readPicture(toPath(uri));
  const isTurned = Number(exif?.Orientation) >= 5;
  const [width, height] = isTurned ? [stored.height, stored.width] : [stored.width, stored.height];
  const scale = Math.min(1, maxWidth / width, maxHeight / height);
  return { scene, width: Math.round(width * scale), height: Math.round(height * scale) };
}

doubleNativeModule("ExpoImageManipulator", {
  manipulate(uri: string, bounds: Bounds = {}) {
    let holders = 1;
    const release = () => void (--holders === 0 && resizer.decoded--);
    resizer.mostDecoded = Math.max(resizer.mostDecoded, ++resizer.decoded);
    return {
      release,
      async renderAsync() {
        if (waiting) await new Promise<void>((finish) => waiting?.push(finish));
        const picture = load(uri, bounds);
        holders++;
        return {
          release,
          async saveAsync({ format = "jpeg" } = {}) {
            const content = partThatFits(pictureBytes({ ...picture, format }));
            const { width, height } = picture;
            return { uri: leaveInCache("ImageManipulator", `.${format}`, content), width, height };
          },
        };
      },
    };
  },
});

function reset() {
  waiting = null;
  resizer.decoded = resizer.mostDecoded = 0;
}
beforeEach(reset);
onAppKilled(reset);
