export type { Task } from "./task.ts";
export type { FileSink, FileSource, PhotoFiles } from "./files.ts";
export { FILE_LIMITS } from "./limits.ts";
export { pngWithoutMetadata } from "./png.ts";
export { countSteps } from "./task.ts";
export { crc32 } from "./zip/crc32.ts";
export { ZipError, type ZipProblem } from "./zip/zip-error.ts";
export { filesIn, type ArchiveFile } from "./zip/zip-reader.ts";
export { createArchiveWriter } from "./zip/zip-writer.ts";
