import CRC32 from "crc-32";
import { zlibSync } from "fflate";

type Bytes = Uint8Array<ArrayBuffer>;

export const SCENE_SIZE = { width: 480, height: 360 } as const;

/** The top of the sky, the horizon, the far hills and the near hills. */
const PALETTES = [
  [0xf6c79b, 0xe58b76, 0x75587f, 0x463c5e],
  [0xa9d5f2, 0xeaf3e2, 0x8dbb87, 0x4f8560],
  [0x323a6b, 0xb06d94, 0x45395c, 0x25222f],
  [0x8fc7e8, 0xfbe9c8, 0x5fa3bd, 0x2f6f92],
  [0xf9e3a8, 0xf3b27a, 0xb9744f, 0x6f4436],
] as const;

const SUN = 0xfff6dd;

/** One channel of a colour, laid over what is under it. */
function cover(under: number, color: number, channel: number, opacity: number): number {
  const level = (color >> (16 - channel * 8)) & 255;
  return under + (level - under) * Math.min(1, Math.max(0, opacity));
}

function paint([top, horizon, far, near]: (typeof PALETTES)[number], shift: number): Bytes {
  const { width, height } = SCENE_SIZE;
  const ridge = (x: number, level: number, wave: number): number =>
    height * (level + 0.06 * Math.sin(x / wave + shift * 2));
  // Each row starts with a zero byte: PNG's "no filter".
  const stride = width * 3 + 1;
  const pixels = new Uint8Array(stride * height);
  for (let x = 0; x < width; x += 1) {
    const [farRidge, nearRidge] = [ridge(x, 0.6, 70), ridge(x, 0.8, 110)];
    for (let y = 0; y < height; y += 1) {
      const sun = 30 - Math.sqrt((x - 110 - shift * 60) ** 2 + (y - 110) ** 2);
      for (let channel = 0; channel < 3; channel += 1) {
        let level = cover(0, top, channel, 1);
        level = cover(level, horizon, channel, y / (height * 0.6));
        level = cover(level, SUN, channel, sun);
        level = cover(level, far, channel, y - farRidge);
        pixels[y * stride + 1 + x * 3 + channel] = cover(level, near, channel, y - nearRidge);
      }
    }
  }
  return pixels;
}

const uint32 = (n: number): number[] => [n >>> 24, (n >>> 16) & 255, (n >>> 8) & 255, n & 255];

function chunk(type: string, data: ArrayLike<number>): number[] {
  const body = [...new TextEncoder().encode(type), ...Array.from(data)];
  return [...uint32(data.length), ...body, ...uint32(CRC32.buf(body))];
}

/** A few small landscapes as PNG files, for the sample diary's photos to share. */
export function paintScenes(): Bytes[] {
  const header = [...uint32(SCENE_SIZE.width), ...uint32(SCENE_SIZE.height), 8, 2, 0, 0, 0];
  return PALETTES.map((palette, index) =>
    Uint8Array.from([
      ...uint32(0x89504e47),
      ...uint32(0x0d0a1a0a),
      ...chunk("IHDR", header),
      ...chunk("IDAT", zlibSync(paint(palette, index))),
      ...chunk("IEND", []),
    ]),
  );
}
