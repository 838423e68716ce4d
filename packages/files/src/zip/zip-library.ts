// This build is plain JavaScript, and Metro, Node and Jest all load the same file. The default one
// needs WebAssembly, which Hermes lacks. Its Blob and text readers don't work there either.
export * as zip from "@zip.js/zip.js/index-native.cjs";
export type { Entry, FileEntry } from "@zip.js/zip.js/index-native.cjs";

/** Keeps a browser and Node on the path that a phone takes. */
export const PORTABLE = { useWebWorkers: false, useCompressionStream: false } as const;
