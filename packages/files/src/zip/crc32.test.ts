import { crc32 as zlibCrc32 } from "node:zlib";
import * as fc from "fast-check";
import { expect, test } from "vitest";
import { crc32 } from "./crc32.ts";

test("the checksum is zlib's, at any length and wherever the bytes start in their buffer", () => {
  const property = fc.property(fc.uint8Array({ size: "large" }), fc.nat(7), (bytes, start) => {
    expect(crc32(bytes.subarray(start))).toBe(zlibCrc32(bytes.subarray(start)));
  });
  fc.assert(property, { seed: 1 });
});
