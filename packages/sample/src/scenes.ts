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

function paint([top, horizon, far, near]: (typeof PALETTES)[number], shift: number): Bytes {
  const { width, height } = SCENE_SIZE;
  const ridge = (x: number, level: number, wave: number): number =>
    height * (level + 0.06 * Math.sin(x / wave + shift * 2));
  // Each row starts with a zero byte: PNG's "no filter".
  const stride = width * 3 + 1;
  const pixels = new Uint8Array(stride * height);
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) {
      const sun = 30 - Math.hypot(x - 110 - shift * 60, y - 110);
      const layers = [
        [horizon, y / (height * 0.6)],
        [0xfff6dd, sun],
        [far, y - ridge(x, 0.6, 70)],
        [near, y - ridge(x, 0.8, 110)],
      ] as const;
      for (let channel = 0; channel < 3; channel += 1) {
        const of = (color: number): number => (color >> (16 - channel * 8)) & 255;
        pixels[y * stride + 1 + x * 3 + channel] = layers.reduce(
          (under, [color, cover]) => under + (of(color) - under) * Math.min(1, Math.max(0, cover)),
          of(top),
        );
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
