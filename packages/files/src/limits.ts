const MB = 1_000_000;

/** Far above real use. They keep a wrong or hostile file from filling the memory or the disk. */
export const FILE_LIMITS = {
  jsonBytes: 200 * MB,
  photoBytes: 50 * MB,
  entries: 500_000,
  /** The ZIP's table of contents, which is read in one piece. */
  directoryBytes: 100 * MB,
  /** Photos hardly compress. Together they may unpack to this many times the file's size… */
  growth: 10,
  /** …or to this much, whichever is more. */
  growthFloorBytes: 200 * MB,
} as const;
