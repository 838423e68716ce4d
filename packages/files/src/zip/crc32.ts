// A backup's time is mostly its checksums, and Hermes interprets them. ZIP libraries take a byte
// per look-up; this takes two, which needs far fewer instructions.

interface Tables {
  byte: Int32Array;
  /** For the later and the earlier two bytes of a word. */
  high: Int32Array;
  low: Int32Array;
}

const POLYNOMIAL = 0xedb88320;
let tables: Tables | undefined;

const afterByte = (byte: Int32Array, crc: number): number => (byte[crc & 0xff] ?? 0) ^ (crc >>> 8);

function buildTables(): Tables {
  const byte = new Int32Array(0x100).map((_, value) => {
    let crc = value;
    for (let bit = 0; bit < 8; bit += 1) crc = (crc >>> 1) ^ (crc & 1 ? POLYNOMIAL : 0);
    return crc;
  });
  const high = new Int32Array(0x10000).map((_, pair) => afterByte(byte, afterByte(byte, pair)));
  const low = high.map((crc) => (high[crc & 0xffff] ?? 0) ^ (crc >>> 16));
  return { byte, high, low };
}

/** ZIP's CRC-32. It reads words in the device's order, which is little-endian on every phone. */
export function crc32(data: Uint8Array): number {
  const { byte, high, low } = (tables ??= buildTables());
  const bytes = data.byteOffset % 4 === 0 ? data : new Uint8Array(data);
  const count = bytes.length >>> 2;
  const words = new Int32Array(bytes.buffer, bytes.byteOffset, count);
  let crc = -1;
  for (let at = 0; at < count; at += 1) {
    crc ^= words[at] ?? 0;
    crc = (low[crc & 0xffff] ?? 0) ^ (high[crc >>> 16] ?? 0);
  }
  for (const value of bytes.subarray(count * 4)) crc = afterByte(byte, crc ^ value);
  return ~crc >>> 0;
}
