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
  [0xc9d6e8, 0xf7f1ee, 0xaebfd4, 0xf1f5fa],
  [0xf3c4d3, 0xfdf0e4, 0xb5c98e, 0x7a9e62],
  [0x14304a, 0x3f8a8c, 0x1f5260, 0x112c38],
  [0x7fd0d6, 0xe6f7ee, 0x2fa3b0, 0xf0d9a6],
  [0xd8dfd2, 0xf6ecd2, 0xd9903f, 0x9c4a2c],
  [0xb9aee6, 0xfbdcd2, 0x9480c4, 0x5d4f96],
  [0x6fb1ea, 0xdff0fa, 0x9db65a, 0xe8c34e],
  [0xd9585a, 0xfbc078, 0x8f3a52, 0x4a2438],
  [0xbfd8d0, 0xf3f5e6, 0x6f9c8a, 0x2f5a4e],
] as const;

/** It shares no factor with the number of palettes, so each pairing comes up once. */
const LANDSCAPES = 9;

const SUN = 0xfff6dd;
const SUN_RADIUS = 30;

// A pixel is one byte: a shade in one of four blends, each from what is behind to what is in front.
const SHADES = 64;
const BLENDS = { sky: 0, sun: 1, far: 2, near: 3 };

const shade = (blend: number, share: number): number =>
  blend * SHADES + Math.round(Math.min(1, share) * (SHADES - 1));

function mix(from: number, to: number, share: number): number[] {
  return [16, 8, 0].map((shift) => {
    const [start, end] = [(from >> shift) & 255, (to >> shift) & 255];
    return Math.round(start + (end - start) * share);
  });
}

function colorTable([top, horizon, far, near]: (typeof PALETTES)[number]): number[] {
  const behindSun = mix(top, horizon, 0.5).reduce((color, level) => color * 256 + level);
  const blend = (from: number, to: number): number[] =>
    Array.from({ length: SHADES }, (_, step) => mix(from, to, step / (SHADES - 1))).flat();
  return [blend(top, horizon), blend(behindSun, SUN), blend(horizon, far), blend(far, near)].flat();
}

function paint(shift: number): Bytes {
  const { width, height } = SCENE_SIZE;
  // Each row starts with a zero byte: PNG's "no filter".
  const stride = width + 1;
  const pixels = new Uint8Array(stride * height);
  for (let y = 0; y < height; y += 1)
    pixels.fill(shade(BLENDS.sky, y / (height * 0.6)), y * stride + 1, (y + 1) * stride);

  const sun = (104 + ((shift * 2) % 5) * 9) * stride + 110 + ((shift * 4) % LANDSCAPES) * 32;
  for (let y = -SUN_RADIUS; y <= SUN_RADIUS; y += 1) {
    for (let x = -SUN_RADIUS; x <= SUN_RADIUS; x += 1) {
      const depth = SUN_RADIUS - Math.hypot(x, y);
      if (depth > 0) pixels[sun + y * stride + x] = shade(BLENDS.sun, depth);
    }
  }

  function paintHills(blend: number, level: number, wave: number): void {
    const solid = shade(blend, 1);
    for (let x = 0; x < width; x += 1) {
      const ridge = height * (level + 0.06 * Math.sin(x / wave + shift * 2));
      const edge = Math.ceil(ridge);
      pixels[edge * stride + 1 + x] = shade(blend, edge - ridge);
      for (let y = edge + 1; y < height; y += 1) pixels[y * stride + 1 + x] = solid;
    }
  }
  paintHills(BLENDS.far, 0.6, 28 + ((shift * 5) % LANDSCAPES) * 9);
  paintHills(BLENDS.near, 0.8, 110);
  return pixels;
}

const uint32 = (n: number): number[] => [n >>> 24, (n >>> 16) & 255, (n >>> 8) & 255, n & 255];

function chunk(type: string, data: ArrayLike<number>): number[] {
  const body = [...new TextEncoder().encode(type), ...Array.from(data)];
  return [...uint32(data.length), ...body, ...uint32(CRC32.buf(body))];
}

/** Small landscapes as PNG files, enough for each of the demo's photos to have its own. */
export function paintScenes(): Bytes[] {
  const header = [...uint32(SCENE_SIZE.width), ...uint32(SCENE_SIZE.height), 8, 3, 0, 0, 0];
  const colors = PALETTES.map((palette) => chunk("PLTE", colorTable(palette)));
  const shapes = Array.from({ length: LANDSCAPES }, (_, shift) =>
    chunk("IDAT", zlibSync(paint(shift), { level: 1 })),
  );
  return Array.from({ length: colors.length * shapes.length }, (_, index) =>
    Uint8Array.from([
      ...uint32(0x89504e47),
      ...uint32(0x0d0a1a0a),
      ...chunk("IHDR", header),
      ...(colors[index % colors.length] ?? []),
      ...(shapes[index % shapes.length] ?? []),
      ...chunk("IEND", []),
    ]),
  );
}
