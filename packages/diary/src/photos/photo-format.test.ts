import { expect, test } from "vitest";
import { formatToStore } from "./photo-format.ts";

// The starts of files that Pillow wrote.
test.each([
  [
    "an opaque PNG",
    "jpg",
    "iVBORw0KGgoAAAANSUhEUgAAAAgAAAAICAIAAABLbSncAAAADUlEQVR4nGP4zzAsAADHAQEAGJVTHwAAAABJRU5ErkJg",
  ],
  [
    "a PNG with an alpha channel",
    "png",
    "iVBORw0KGgoAAAANSUhEUgAAAAgAAAAICAYAAADED76LAAAAEElEQVR4nGP4z8Dwn2EUAAAKGwH/G4vgjgAAAABJRU5E",
  ],
  [
    "an opaque WebP",
    "jpg",
    "UklGRjYAAABXRUJQVlA4ICoAAACQAQCdASoIAAgAAUAmJZwAAp2hEYAA/v8hHN/eMDQAZ9pwzRH35+wAAAA=",
  ],
  [
    "an opaque WebP with EXIF",
    "jpg",
    "UklGRlIAAABXRUJQVlA4WAoAAAAIAAAABwAABwAAVlA4ICoAAACQAQCdASoIAAgAAUAmJZwAAp2hEYAA/v8hHN/eMDQA",
  ],
  ["an opaque lossless WebP", "jpg", "UklGRiIAAABXRUJQVlA4TBYAAAAvB8ABAA8Q8x/zHwaBQNL+2kNE9D9y"],
  [
    "a transparent WebP",
    "png",
    "UklGRmgAAABXRUJQVlA4WAoAAAAQAAAABwAABwAAQUxQSBEAAAABDzD/ERFCIJC0v/YQEf2PHABWUDggMAAAANABAJ0B",
  ],
  [
    "a transparent lossless WebP",
    "png",
    "UklGRiIAAABXRUJQVlA4TBYAAAAvB8ABEA8Q8x/zHwyBQNL+2kNE9D9y",
  ],
  [
    "a PNG with a clear colour",
    "png",
    "iVBORw0KGgoAAAANSUhEUgAAAAgAAAAIAQMAAAD+wSzIAAAABlBMVEUAAAD/AAAb/40iAAAAAnRSTlMA/1uRIrUAAAAMSURBVHic",
  ],
])("%s is stored as a %s", (_, format, head) => {
  expect(formatToStore(Buffer.from(head, "base64"))).toBe(format);
});

test.each([
  ["png", "GIF89a"],
  ["png", '<?xml version="1.0"?><svg/>'],
  ["png", "....ftypavif....auxC....urn:mpeg:mpegB:cicp:systems:auxiliary:alpha"],
  ["jpg", "....ftypavif"],
  ["jpg", "....ftypheic....auxC....urn:com:apple:photo:2020:aux:hdrgainmap"],
  ["jpg", ""],
])("a %s is made of a file that starts with '%s'", (format, head) => {
  expect(formatToStore(Buffer.from(head))).toBe(format);
});
