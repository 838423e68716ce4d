// The native half of react-native-view-shot.
import { crc32, deflateSync } from "node:zlib";
import { Platform, TurboModuleRegistry } from "react-native";

function chunk(name: string, data: Buffer = Buffer.alloc(0)) {
  const bytes = Buffer.concat([Buffer.alloc(4), Buffer.from(name), data, Buffer.alloc(4)]);
  bytes.writeUInt32BE(data.length);
  bytes.writeUInt32BE(crc32(bytes.subarray(4, -4)), bytes.length - 4);
  return bytes;
}

const onePixel = (...extras: Buffer[]) =>
  Buffer.concat([
    Buffer.from("89504e470d0a1a0a", "hex"),
    chunk("IHDR", Buffer.from("00000001000000010806000000", "hex")),
    chunk("sRGB", Buffer.of(0)),
    ...extras,
    chunk("IDAT", deflateSync(Buffer.of(0, 251, 247, 240, 255))),
    chunk("IEND"),
  ]);

export const viewShot = {
  /** What a capture holds, without what each system's encoder adds. */
  barePicture: onePixel(),
  failsNext: false,
};

// The test renderer gives its views no native tag.
jest
  .spyOn(require("react-native"), "findNodeHandle", "get")
  .mockReturnValue((view: unknown) => view && 1);

Object.assign(TurboModuleRegistry.getEnforcing("RNViewShot"), {
  async captureRef(_tag: number, { format, result }: { format: string; result: string }) {
    if (format !== "png" || result !== "base64") throw new Error("The double lacks these options");
    if (viewShot.failsNext) {
      viewShot.failsNext = false;
      throw new Error("Failed to capture view snapshot");
    }
    const added =
      Platform.OS === "ios"
        ? chunk("eXIf", Buffer.from("MM\0*"))
        : chunk("sBIT", Buffer.of(8, 8, 8, 8));
    return onePixel(added).toString("base64");
  },
});

beforeEach(() => void (viewShot.failsNext = false));
